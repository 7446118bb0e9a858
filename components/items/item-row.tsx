import type { Item } from '@traklin/domain/items/records';
import { router } from 'expo-router';

import { SyncMark } from '@/components/sync/sync-mark';
import { Row } from '@/components/ui/flex';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { usePriceLabels } from '@/hooks/items/use-price-labels';
import { useFormat } from '@/hooks/use-format';
import { useRecord } from '@/hooks/use-records';
import { getRecordColor } from '@/lib/format/record-color';

import { ItemStatusChip } from './item-status-chip';
import { ItemThumbnail } from './item-thumbnail';

interface ItemRowProps {
  item: Item;
  today: string;
  showsProject?: boolean;
}

export function ItemRow({ item, today, showsProject }: ItemRowProps) {
  const { joinParts } = useFormat();
  const { breakdown, total } = usePriceLabels(item);
  const project = useRecord('projects', showsProject ? item.projectId : null);
  const isRejected = item.status === 'rejected';

  return (
    <ListRow
      title={item.name}
      subtitle={joinParts(project?.name ?? item.vendor, breakdown)}
      leading={<ItemThumbnail item={item} />}
      railColor={project && getRecordColor(project.id)}
      onPress={() => router.push(`/items/${item.id}`)}
    >
      <Row wrap justify="space-between">
        <ItemStatusChip item={item} today={today} />
        <Text variant="label" tone={isRejected ? 'muted' : 'text'} isStruck={isRejected} isTabular>
          {total}
        </Text>
      </Row>
      {isRejected && (
        <Text variant="caption" isUserText numberOfLines={4}>
          {item.approvalComment}
        </Text>
      )}
      <SyncMark recordId={item.id} />
    </ListRow>
  );
}
