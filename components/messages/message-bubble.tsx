import { getReadBy } from '@traklin/domain/messages/read-state';
import type { Message } from '@traklin/domain/messages/records';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SyncMark } from '@/components/sync/sync-mark';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { useCurrentUser } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { useRecord, useRecords } from '@/hooks/use-records';
import { useRecordSyncState } from '@/hooks/use-sync';
import { createThemedStyles } from '@/hooks/use-theme';

import { MessagePhotos, PHOTO_ROW_WIDTH } from './message-photos';

interface MessageBubbleProps {
  message: Message;
  /** True for the first of one sender's consecutive messages. */
  isGroupStart: boolean;
  onPress: () => void;
}

export function MessageBubble({ message, isGroupStart, onPress }: MessageBubbleProps) {
  const { t } = useTranslation();
  const { formatTime, joinParts } = useFormat();
  const styles = useStyles();
  const isOwn = message.senderId === useCurrentUser().id;
  const sender = useRecord('users', message.senderId);
  const readMarkers = useRecords('readMarkers', { threadId: message.threadId });
  const syncState = useRecordSyncState(message.id);
  const readState = t(
    getReadBy(message, readMarkers).length > 0 ? 'messages.read' : 'messages.sent',
  );
  const hasPhotos = message.fileIds.length > 0;

  return (
    <View
      style={[styles.message, isOwn ? styles.own : styles.other, isGroupStart && styles.groupStart]}
    >
      {isGroupStart && !isOwn && (
        <Text variant="label" tone="muted" numberOfLines={1}>
          {sender?.displayName}
        </Text>
      )}
      <View style={[styles.bubble, isOwn && styles.ownBubble, hasPhotos && styles.photoBubble]}>
        {hasPhotos && (
          <View style={styles.photos}>
            <MessagePhotos fileIds={message.fileIds} />
          </View>
        )}
        <Touchable style={styles.texts} onPress={onPress} onLongPress={onPress}>
          {message.body !== '' && <Text isUserText>{message.body}</Text>}
          {message.body === '' && !hasPhotos && (
            <Text tone="muted">{t('messages.photoPending')}</Text>
          )}
          {syncState ? (
            <SyncMark recordId={message.id} />
          ) : (
            <Text variant="small" tone="muted" align="end">
              {joinParts(formatTime(message.sentAt), isOwn && readState)}
            </Text>
          )}
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  message: { gap: 2, paddingTop: SPACING.xs },
  groupStart: { paddingTop: SPACING.md },
  own: { alignItems: 'flex-end' },
  other: { alignItems: 'flex-start' },
  bubble: {
    maxWidth: '84%',
    borderRadius: RADIUS.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  ownBubble: { borderColor: colors.accentTint, backgroundColor: colors.accentTint },
  photoBubble: { width: PHOTO_ROW_WIDTH + 2 * (SPACING.sm + 1) },
  photos: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.sm },
  texts: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
}));
