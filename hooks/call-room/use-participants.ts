import type { User } from '@traklin/domain/account/records';
import type { Call } from '@traklin/domain/calls/records';
import { useTranslation } from 'react-i18next';

import { useParticipants } from '@/hooks/calls/use-calls';
import { useCurrentUser } from '@/hooks/use-account';
import { useRecord } from '@/hooks/use-records';

/** The call's participants without the current user. */
export function useOtherParticipants(call: Call): User[] {
  const currentUser = useCurrentUser();
  return useParticipants(call.participantIds).filter(({ id }) => id !== currentUser.id);
}

/** A member who was invited a moment ago can enter before their record has synced. */
export function useParticipantName(userId: string | undefined): string {
  const { t } = useTranslation();
  return useRecord('users', userId)?.displayName ?? t('callRoom.unknownParticipant');
}
