import { canManageCall, getReply, listOpenProposals } from '@traklin/domain/calls/participants';
import type { Call } from '@traklin/domain/calls/records';
import { isUpcomingCall } from '@traklin/domain/calls/timing';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '@/components/ui/status-chip';
import { useCurrentUser } from '@/hooks/use-account';

/** Marks a call that is cancelled, declined or needs an answer; otherwise renders nothing. */
export function CallStatusChip({ call, now }: { call: Call; now: string }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const reply = getReply(call, user.id);
  const hasProposal = listOpenProposals(call, now).length > 0;

  if (call.status === 'cancelled') {
    return <StatusChip tone="danger" label={t('calls.statuses.cancelled')} />;
  }
  if (!isUpcomingCall(call, now)) return null;
  if (hasProposal && canManageCall(call, user)) {
    return <StatusChip tone="info" label={t('calls.statuses.timeProposed')} />;
  }
  if (!reply) return <StatusChip tone="warning" label={t('calls.statuses.replyNeeded')} />;
  return reply.status === 'declined' ? <StatusChip label={t('calls.statuses.declined')} /> : null;
}
