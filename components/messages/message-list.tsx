import { FlashList } from '@shopify/flash-list';
import { getDateInZone } from '@traklin/domain/core/dates';
import type { Message } from '@traklin/domain/messages/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { SCREEN_PADDING, SPACING } from '@/constants/layout';
import { useLocalToday } from '@/hooks/use-clock';
import { useDevice } from '@/hooks/use-device';
import { useFormat } from '@/hooks/use-format';

import { MessageActions } from './message-actions';
import { MessageBubble } from './message-bubble';

const PAGE_SIZE = 40;

/** Opens at the newest of `messages`, and adds a page of older ones on scrolling to the top. */
export function MessageList({ messages }: { messages: Message[] }) {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormat();
  const timeZone = useDevice().system.getTimeZone();
  const today = useLocalToday();
  const [startIndex, setStartIndex] = useState(Math.max(0, messages.length - PAGE_SIZE));
  const [selectedMessage, setSelectedMessage] = useState<Message | null>(null);

  function renderMessage(message: Message, previous: Message | undefined) {
    const date = getDateInZone(message.sentAt, timeZone);
    const isNewDay = !previous || getDateInZone(previous.sentAt, timeZone) !== date;
    return (
      <View style={styles.row}>
        {isNewDay && (
          <Text variant="label" tone="muted" align="center" style={styles.day}>
            {formatRelativeDay(date, today, 'withWeekday')}
          </Text>
        )}
        <MessageBubble
          message={message}
          isGroupStart={isNewDay || previous.senderId !== message.senderId}
          onPress={() => setSelectedMessage(message)}
        />
      </View>
    );
  }

  return (
    <>
      <FlashList
        role="log"
        aria-label={t('messages.title')}
        data={messages.slice(startIndex)}
        keyExtractor={(message) => message.id}
        renderItem={({ item, index }) => renderMessage(item, messages[startIndex + index - 1])}
        onStartReached={() => setStartIndex(Math.max(0, startIndex - PAGE_SIZE))}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          autoscrollToBottomThreshold: 0.5,
        }}
        contentContainerStyle={styles.content}
        keyboardDismissMode="on-drag"
      />
      {selectedMessage && (
        <MessageActions message={selectedMessage} onClose={() => setSelectedMessage(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.md },
  row: { paddingHorizontal: SCREEN_PADDING },
  day: { paddingTop: SPACING.xl },
});
