import type { Item } from '@traklin/domain/items/records';
import { router } from 'expo-router';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { FileImage } from '@/components/files/file-image';
import { DecisionButtons } from '@/components/items/decision-buttons';
import { SyncMark } from '@/components/sync/sync-mark';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/layout';
import { usePriceLabels } from '@/hooks/items/use-price-labels';
import { useFormat } from '@/hooks/use-format';
import { useRecord } from '@/hooks/use-records';

export function ApprovalCard({ item, width }: { item: Item; width: DimensionValue }) {
  const { joinParts } = useFormat();
  const { breakdown, total } = usePriceLabels(item);
  const room = useRecord('rooms', item.roomId);

  return (
    <Card padding="none" gap="none" style={{ width }}>
      <Touchable style={styles.content} onPress={() => router.push(`/items/${item.id}`)}>
        <FileImage
          fileId={item.imageFileId}
          variant="print"
          icon="cube-outline"
          style={item.imageFileId ? styles.picture : styles.placeholder}
        />
        <Column gap="none" style={styles.texts}>
          <Text variant="heading" numberOfLines={2}>
            {item.name}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {joinParts(room?.name, item.finish)}
          </Text>
          <Row wrap justify="space-between">
            <Text variant="caption" tone="muted">
              {breakdown}
            </Text>
            <Text variant="subheading" isTabular>
              {total}
            </Text>
          </Row>
          <SyncMark recordId={item.id} />
        </Column>
      </Touchable>
      <View style={styles.actions}>
        <DecisionButtons item={item} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  picture: { width: '100%', aspectRatio: 5 / 4 },
  // Grows to match the neighbouring cards that have a picture.
  placeholder: { flexGrow: 1, minHeight: 112 },
  texts: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  actions: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
