import { getReadBy } from '@traklin/domain/messages/read-state';
import type { Message } from '@traklin/domain/messages/records';
import { isWithinDeletionPeriod } from '@traklin/domain/messages/rules';
import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui/action-sheet';
import { useCurrentUser } from '@/hooks/use-account';
import { useAppClient } from '@/hooks/use-app-client';
import { useServerNow } from '@/hooks/use-clock';
import { useConfirmedAction } from '@/hooks/use-confirmed-action';
import { useFormat } from '@/hooks/use-format';
import { useRecords } from '@/hooks/use-records';
import { useToast } from '@/hooks/use-toast';
import { deleteMessage } from '@/store/messages/delete-message';

export function MessageActions({ message, onClose }: { message: Message; onClose: () => void }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { showToast } = useToast();
  const { runAction, runConfirmedAction } = useConfirmedAction();
  const client = useAppClient();
  const now = useServerNow();
  const isOwn = message.senderId === useCurrentUser().id;
  const readerIds = getReadBy(message, useRecords('readMarkers', { threadId: message.threadId }));
  const readerNames = useRecords('users')
    .filter(({ id }) => readerIds.includes(id))
    .map((user) => user.displayName);
  const [firstFileId] = message.fileIds;

  async function copyText() {
    await setStringAsync(message.body);
    showToast({ message: t('common.copied') });
  }

  function confirmDeletion() {
    const question = {
      title: t('messages.deleteQuestion'),
      message: t('messages.deleteExplanation'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    };
    void runConfirmedAction(question, () => deleteMessage(client, message.id));
  }

  return (
    <ActionSheet
      title={formatDateTime(message.sentAt)}
      subtitle={
        readerNames.length > 0
          ? t('messages.readBy', { names: readerNames.join(', ') })
          : t('messages.notRead')
      }
      onClose={onClose}
      actions={[
        message.body !== '' && {
          icon: 'copy-outline',
          label: t('common.copy'),
          onPress: () => void runAction(copyText),
        },
        firstFileId !== undefined && {
          icon: 'image-outline',
          label: t('messages.openPhoto'),
          onPress: () => router.push(`/files/${firstFileId}`),
        },
        isOwn &&
          isWithinDeletionPeriod(message, now) && {
            icon: 'trash-outline',
            label: t('common.delete'),
            description: t('messages.deleteHint'),
            isDestructive: true,
            onPress: confirmDeletion,
          },
      ]}
    />
  );
}
