import type { Item } from '@traklin/domain/items/records';
import { useTranslation } from 'react-i18next';

import { DetailRow } from '@/components/ui/detail-row';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { useAction } from '@/hooks/use-action';
import { useDevice } from '@/hooks/use-device';

const SPECIFICATION_FIELDS = ['vendor', 'finish', 'dimensions', 'sku'] as const;

export function ItemSpecification({ item }: { item: Item }) {
  const { t } = useTranslation();
  const { system } = useDevice();
  const { runAction } = useAction();
  const { productUrl, leadTimeDays } = item;

  return (
    <RowGroup>
      {SPECIFICATION_FIELDS.filter((field) => item[field] !== '').map((field) => (
        <DetailRow key={field} label={t(`items.fields.${field}`)} value={item[field]} />
      ))}
      {leadTimeDays !== null && (
        <DetailRow
          label={t('items.fields.leadTime')}
          value={t('common.dayCount', { count: leadTimeDays })}
        />
      )}
      {productUrl !== null && (
        <ListRow
          icon="open-outline"
          title={t('items.openProductPage')}
          onPress={() => runAction(() => system.openUrl(productUrl))}
        />
      )}
    </RowGroup>
  );
}
