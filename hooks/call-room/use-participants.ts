import type { User } from '@traklin/domain/account/records';
import type { Call } from '@traklin/domain/calls/records';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '@/hooks/use-account';
import { useRecord, useRecords } from '@/hooks/use-records';

/** The call's participants without the current user. */
export function useOtherParticipants({ participantIds }: Call): User[] {
  const currentUser = useCurrentUser();
  const users = useRecords('users');
  return participantIds
    .filter((userId) => userId !== currentUser.id)
    .flatMap((userId) => users.find(({ id }) => id === userId) ?? []);
}

/** A member who was invited a moment ago can enter before their record has synced. */
export function useParticipantName(userId: string | undefined): string {
  const { t } = useTranslation();
  return useRecord('users', userId)?.displayName ?? t('callRoom.unknownParticipant');
}
