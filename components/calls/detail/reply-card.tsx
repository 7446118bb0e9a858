import { scopeSchema, type SeriesScope } from '@traklin/domain/calls/inputs';
import { getReply } from '@traklin/domain/calls/participants';
import type { Call, CallReply } from '@traklin/domain/calls/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui/action-sheet';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import { useHasFollowingCalls } from '@/hooks/calls/use-calls';
import { useReplyToCall } from '@/hooks/calls/use-reply-to-call';
import { useCurrentUser } from '@/hooks/use-account';
import { useAction } from '@/hooks/use-action';
import { useFormat } from '@/hooks/use-format';

import { CallTimeSheet } from './call-time-sheet';

type ReplyStatus = CallReply['status'];

export function ReplyCard({ call }: { call: Call }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { runAction, isPending } = useAction();
  const replyToCall = useReplyToCall();
  const hasFollowingCalls = useHasFollowingCalls(call);
  const reply = getReply(call, useCurrentUser().id);
  const [statusAwaitingScope, setStatusAwaitingScope] = useState<ReplyStatus | null>(null);
  const [isProposing, setIsProposing] = useState(false);

  function submitReply(status: ReplyStatus, scope: SeriesScope) {
    void runAction(() => replyToCall({ id: call.id, status, scope }));
  }

  function chooseStatus(status: ReplyStatus) {
    if (hasFollowingCalls) setStatusAwaitingScope(status);
    else submitReply(status, 'this');
  }

  function submitProposal(proposedStartsAt: string) {
    return replyToCall({ id: call.id, status: 'declined', proposedStartsAt });
  }

  return (
    <Card>
      <Column gap="none">
        <Text variant="subheading">{t(`calls.reply.${reply?.status ?? 'question'}`)}</Text>
        {reply?.proposedStartsAt ? (
          <Text variant="caption" tone="muted">
            {t('calls.reply.ownProposal', { time: formatDateTime(reply.proposedStartsAt) })}
          </Text>
        ) : null}
      </Column>
      <Row wrap>
        {reply?.status !== 'accepted' && (
          <Button
            isCompact
            variant={reply ? 'secondary' : 'primary'}
            label={t('calls.reply.accept')}
            disabled={isPending}
            onPress={() => chooseStatus('accepted')}
          />
        )}
        {reply?.status !== 'declined' && (
          <Button
            isCompact
            variant="neutral"
            label={t('calls.reply.decline')}
            disabled={isPending}
            onPress={() => chooseStatus('declined')}
          />
        )}
        <Button
          isCompact
          variant="neutral"
          label={t('calls.reply.otherTime')}
          accessibilityLabel={t('calls.reply.propose')}
          onPress={() => setIsProposing(true)}
        />
      </Row>
      {statusAwaitingScope && (
        <ActionSheet
          title={t(
            statusAwaitingScope === 'accepted' ? 'calls.reply.accept' : 'calls.reply.decline',
          )}
          actions={scopeSchema.options.map((scope) => ({
            label: t(`calls.scope.${scope}`),
            icon: scope === 'this' ? 'calendar-outline' : 'repeat',
            onPress: () => submitReply(statusAwaitingScope, scope),
          }))}
          onClose={() => setStatusAwaitingScope(null)}
        />
      )}
      {isProposing && (
        <CallTimeSheet
          call={call}
          title={t('calls.reply.propose')}
          submitLabel={t('calls.reply.sendProposal')}
          onSubmit={({ startsAt }) => submitProposal(startsAt)}
          onClose={() => setIsProposing(false)}
        />
      )}
    </Card>
  );
}
