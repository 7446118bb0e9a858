import { getReply } from '@traklin/domain/calls/participants';
import type { Call } from '@traklin/domain/calls/records';
import { isStaff } from '@traklin/domain/core/roles';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/avatar';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { StatusChip } from '@/components/ui/status-chip';
import { useCallFormat } from '@/hooks/calls/use-call-format';
import { useCurrentUser } from '@/hooks/use-account';
import { useAction } from '@/hooks/use-action';
import { useDevice } from '@/hooks/use-device';
import { useFormat } from '@/hooks/use-format';
import { useRecord } from '@/hooks/use-records';
import { getPhoneUrl } from '@/lib/format/phone-url';

const REPLY_TONES = { accepted: 'success', declined: 'danger', unanswered: 'neutral' } as const;

interface ParticipantRowProps {
  call: Call;
  userId: string;
  isUpcoming: boolean;
}

export function ParticipantRow({ call, userId, isUpcoming }: ParticipantRowProps) {
  const { t } = useTranslation();
  const { joinParts } = useFormat();
  const { formatForeignTime } = useCallFormat();
  const { system } = useDevice();
  const { runAction } = useAction();
  const currentUser = useCurrentUser();
  const user = useRecord('users', userId);

  const name = user?.displayName ?? t('calls.formerParticipant');
  const isCurrentUser = userId === currentUser.id;
  const replyStatus = getReply(call, userId)?.status ?? 'unanswered';
  // A client receives no other person's zone.
  const showsLocalTime = user && isUpcoming && !isCurrentUser && isStaff(currentUser);
  const time = showsLocalTime && formatForeignTime(call.startsAt, user.timeZone);
  const phoneUrl = call.medium === 'phone' && !isCurrentUser && getPhoneUrl(user?.phone ?? '');

  return (
    <ListRow
      title={name}
      subtitle={joinParts(
        isCurrentUser && t('calls.detail.you'),
        userId === call.organizerId && t('calls.detail.organizer'),
        time && t('calls.detail.localTime', { time }),
      )}
      leading={<Avatar name={name} />}
      trailing={
        isUpcoming && (
          <StatusChip tone={REPLY_TONES[replyStatus]} label={t(`calls.statuses.${replyStatus}`)} />
        )
      }
      trailingAction={
        phoneUrl ? (
          <IconButton
            icon="call"
            variant="tinted"
            label={t('calls.detail.phoneParticipant', { name })}
            onPress={() => runAction(() => system.openUrl(phoneUrl))}
          />
        ) : null
      }
    />
  );
}
