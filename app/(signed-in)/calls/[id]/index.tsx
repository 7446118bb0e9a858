import { canManageCall, getReply } from '@traklin/domain/calls/participants';
import { getJoinRefusal, isUpcomingCall } from '@traklin/domain/calls/timing';
import { isStaff } from '@traklin/domain/core/roles';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { CallActions } from '@/components/calls/detail/call-actions';
import { CallSummary } from '@/components/calls/detail/call-summary';
import { NotesSection } from '@/components/calls/detail/notes-section';
import { ParticipantRow } from '@/components/calls/detail/participant-row';
import { ProposalNotices } from '@/components/calls/detail/proposal-notices';
import { ReplyCard } from '@/components/calls/detail/reply-card';
import { JoinButton } from '@/components/calls/join-button';
import { MissingCallPage } from '@/components/calls/missing-call-page';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useCurrentUser } from '@/hooks/use-account';
import { useNow } from '@/hooks/use-clock';
import { useRecord } from '@/hooks/use-records';

export default function CallScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const user = useCurrentUser();
  const now = useNow();
  const call = useRecord('calls', id);
  const project = useRecord('projects', call?.projectId);
  if (!call) return <MissingCallPage />;

  const isUpcoming = isUpcomingCall(call, now);
  const isCancelled = call.status === 'cancelled';
  const canManage = isUpcoming && canManageCall(call, user);
  const canReply = call.organizerId !== user.id || getReply(call, user.id)?.status !== 'accepted';
  const hasNotes = call.notes !== '' || (call.startsAt <= now && !isCancelled);
  const openEditor = () => router.push(`/calls/${call.id}/edit`);

  return (
    <Page
      title={t(`calls.media.${call.medium}`)}
      subtitle={project?.name}
      actions={
        canManage && (
          <IconButton
            icon="create-outline"
            label={t('calls.form.editTitle')}
            onPress={openEditor}
          />
        )
      }
      footer={!getJoinRefusal(call, user.id, now) && <JoinButton call={call} now={now} />}
    >
      <CallSummary call={call} now={now} />
      {isCancelled && (
        <Notice
          tone="danger"
          icon="close-circle-outline"
          title={t('calls.detail.cancelled')}
          message={call.cancelReason || t('calls.detail.noReason')}
        />
      )}
      {isUpcoming && call.medium === 'phone' && !isStaff(user) && (
        <Notice
          icon="call-outline"
          tone={user.phone ? 'info' : 'warning'}
          message={
            user.phone
              ? t('calls.detail.studioWillPhone', { phone: user.phone })
              : t('calls.detail.phoneMissing')
          }
        />
      )}
      {canManage && <ProposalNotices call={call} now={now} />}
      {isUpcoming && canReply && <ReplyCard call={call} />}
      {isStaff(user) && hasNotes && <NotesSection call={call} />}
      {call.agenda !== '' && (
        <Section title={t('calls.form.agenda')}>
          <Card>
            <Text isUserText selectable>
              {call.agenda}
            </Text>
          </Card>
        </Section>
      )}
      <Section
        title={t('calls.form.participants')}
        count={call.participantIds.length}
        action={canManage ? { label: t('common.edit'), onPress: openEditor } : undefined}
      >
        <RowGroup>
          {call.participantIds.map((userId) => (
            <ParticipantRow key={userId} call={call} userId={userId} isUpcoming={isUpcoming} />
          ))}
        </RowGroup>
      </Section>
      <CallActions call={call} isUpcoming={isUpcoming} canManage={canManage} />
    </Page>
  );
}
