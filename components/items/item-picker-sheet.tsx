import { OptionSheet } from '@/components/ui/option-sheet';
import { useFormat } from '@/hooks/use-format';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { selectSchedule } from '@/store/items/selectors';

import { ItemThumbnail } from './item-thumbnail';

interface ItemPickerSheetProps {
  title: string;
  projectId: string;
  onSelect: (itemId: string) => void;
  onClose: () => void;
}

/** Lists a project's items in schedule order. The room tells apart items with the same name. */
export function ItemPickerSheet({ projectId, ...sheetProps }: ItemPickerSheetProps) {
  const { joinParts } = useFormat();
  const { rooms } = useStoreSelector((state) => selectSchedule(state, projectId));
  const options = rooms.flatMap(({ room, items }) =>
    items.map((item) => ({
      value: item.id,
      label: item.name,
      description: joinParts(room.name, item.vendor),
      leading: <ItemThumbnail item={item} isCompact />,
    })),
  );

  return <OptionSheet {...sheetProps} options={options} selectedValues={[]} />;
}
