import { listOpenProposals } from '@traklin/domain/calls/participants';
import type { Call } from '@traklin/domain/calls/records';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useParticipants } from '@/hooks/calls/use-calls';
import { useUpdateCall } from '@/hooks/calls/use-update-call';
import { useAction } from '@/hooks/use-action';
import { useFormat } from '@/hooks/use-format';

import { ClashSheet } from '../booking/clash-sheet';

/** The times that participants have proposed, each with a button that moves the call there. */
export function ProposalNotices({ call, now }: { call: Call; now: string }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { runAction } = useAction();
  const { updateCall, clashPrompt } = useUpdateCall();
  const participants = useParticipants(call.participantIds);

  return (
    <>
      {listOpenProposals(call, now).map(({ userId, startsAt }) => (
        <Notice
          key={userId}
          tone="info"
          icon="time-outline"
          title={t('calls.statuses.timeProposed')}
          message={t('calls.reply.proposal', {
            name: participants.find(({ id }) => id === userId)?.displayName,
            time: formatDateTime(startsAt),
          })}
          action={{
            label: t('calls.reply.acceptProposal'),
            onPress: () => runAction(() => updateCall(call, { startsAt }, 'this')),
          }}
        />
      ))}
      {clashPrompt && <ClashSheet {...clashPrompt} />}
    </>
  );
}
