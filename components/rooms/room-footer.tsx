import { isSubmittableDraft } from '@traklin/domain/items/approval';
import type { Item } from '@traklin/domain/items/records';
import type { Room } from '@traklin/domain/rooms/records';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { SPACING } from '@/constants/layout';
import { useConfirmedAction } from '@/hooks/use-confirmed-action';
import { useRecord } from '@/hooks/use-records';
import { useWrite } from '@/hooks/use-write';

/** The next step for a room of the schedule: its first item, or approval of its drafts. */
export function RoomFooter({ room, items }: { room: Room; items: readonly Item[] }) {
  const { t } = useTranslation();
  const submitWrite = useWrite();
  const { runConfirmedAction } = useConfirmedAction();
  const project = useRecord('projects', room.projectId);
  const hasClient = Boolean(project?.clientUserIds.length);
  const itemIds = items.filter(isSubmittableDraft).map((item) => item.id);
  const submitLabel = t('rooms.submitDrafts', { count: itemIds.length });

  async function submitDrafts() {
    await runConfirmedAction(
      {
        title: submitLabel,
        message: hasClient ? t('rooms.submitHint', { name: room.name }) : t('items.noClient'),
        confirmLabel: t('common.send'),
      },
      () => submitWrite('submitRoomDrafts', { id: room.id, itemIds }),
    );
  }

  if (items.length === 0) {
    return (
      <Button
        isCompact
        variant="neutral"
        icon="add"
        label={t('rooms.addFirstItem')}
        onPress={() => router.push(`/items/new?projectId=${room.projectId}&roomId=${room.id}`)}
      />
    );
  }
  if (itemIds.length === 0) return null;
  return (
    <View style={styles.afterRows}>
      <Button
        isCompact
        variant="secondary"
        icon="send-outline"
        label={submitLabel}
        onPress={submitDrafts}
      />
    </View>
  );
}

const styles = StyleSheet.create({ afterRows: { paddingTop: SPACING.sm } });
