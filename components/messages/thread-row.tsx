import { getDateInZone } from '@traklin/domain/core/dates';
import { isStaff } from '@traklin/domain/core/roles';
import type { Thread } from '@traklin/domain/messages/records';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/badge';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useCurrentUser, useStudio } from '@/hooks/use-account';
import { useLocalToday } from '@/hooks/use-clock';
import { useDevice } from '@/hooks/use-device';
import { useFormat } from '@/hooks/use-format';
import { useRecord } from '@/hooks/use-records';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { selectLastMessage, selectUnreadCount } from '@/store/messages/selectors';

import { THREAD_APPEARANCE } from './thread-appearance';

export function ThreadRow({ thread }: { thread: Thread }) {
  const { t } = useTranslation();
  const { formatRelativeDay, formatTime } = useFormat();
  const { system } = useDevice();
  const user = useCurrentUser();
  const studio = useStudio();
  const today = useLocalToday();
  const lastMessage = useStoreSelector((state) => selectLastMessage(state, thread.id));
  const unreadCount = useStoreSelector((state) => selectUnreadCount(state, thread.id, user.id));
  const sender = useRecord('users', lastMessage?.senderId);
  const senderName = sender?.id === user.id ? t('messages.you') : (sender?.displayName ?? '');
  const previewText = lastMessage?.body.replace(/\s+/g, ' ') || t('messages.photo');

  function formatSentAt(sentAt: string) {
    const date = getDateInZone(sentAt, system.getTimeZone());
    return date === today ? formatTime(sentAt) : formatRelativeDay(date, today, 'short');
  }

  return (
    <ListRow
      title={isStaff(user) ? t(`messages.threadKinds.${thread.kind}`) : studio.name}
      subtitle={lastMessage ? `${senderName}: ${previewText}` : t('messages.emptyThreadTitle')}
      leading={
        isStaff(user) ? (
          <IconTile {...THREAD_APPEARANCE[thread.kind]} />
        ) : (
          <IconTile icon="chatbubbles-outline" />
        )
      }
      accessory={
        lastMessage && (
          <>
            <Text variant="small" tone="muted">
              {formatSentAt(lastMessage.sentAt)}
            </Text>
            <Badge count={unreadCount} />
          </>
        )
      }
      onPress={() => router.push(`/threads/${thread.id}`)}
    />
  );
}
