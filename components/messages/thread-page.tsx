import { isStaff } from '@traklin/domain/core/roles';
import type { Thread } from '@traklin/domain/messages/records';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { Row } from '@/components/ui/flex';
import { Page } from '@/components/ui/page';
import { ScrollArea } from '@/components/ui/scroll-area';
import { StatusChip } from '@/components/ui/status-chip';
import { useMarkRead } from '@/hooks/messages/use-mark-read';
import { useCurrentUser, useStudio } from '@/hooks/use-account';
import { useRecord } from '@/hooks/use-records';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { selectThreadMessages } from '@/store/messages/selectors';

import { MessageComposer } from './message-composer';
import { MessageList } from './message-list';
import { THREAD_APPEARANCE } from './thread-appearance';

export function ThreadPage({ thread }: { thread: Thread }) {
  const { t } = useTranslation();
  const isStaffUser = isStaff(useCurrentUser());
  const studio = useStudio();
  const project = useRecord('projects', thread.projectId);
  const messages = useStoreSelector((state) => selectThreadMessages(state, thread.id));
  useMarkRead(thread.id);

  return (
    <Page
      title={project?.name ?? t('messages.title')}
      subtitle={isStaffUser ? t(`messages.threadKinds.${thread.kind}`) : studio.name}
      body="fixed"
      toolbar={
        isStaffUser && (
          <Row justify="center">
            <StatusChip
              label={t(`messages.audiences.${thread.kind}`)}
              {...THREAD_APPEARANCE[thread.kind]}
            />
          </Row>
        )
      }
      footer={
        <MessageComposer
          thread={thread}
          label={t(`messages.composer.${isStaffUser ? thread.kind : 'studio'}`)}
        />
      }
    >
      {messages.length > 0 ? (
        <MessageList messages={messages} />
      ) : (
        <ScrollArea>
          <EmptyState
            icon="chatbubbles-outline"
            title={t('messages.emptyThreadTitle')}
            message={t('messages.emptyThreadMessage')}
          />
        </ScrollArea>
      )}
    </Page>
  );
}
