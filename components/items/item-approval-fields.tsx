import { needsReapproval } from '@traklin/domain/items/approval';
import type { Item } from '@traklin/domain/items/records';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipsField } from '@/components/ui/chips-field';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { SwitchField } from '@/components/ui/switch-field';
import { useRecords } from '@/hooks/use-records';
import { listEditorStatuses, type ItemFormValues } from '@/lib/items/item-form';

interface ItemApprovalFieldsProps {
  control: Control<ItemFormValues>;
  item: Item | undefined;
}

export function ItemApprovalFields({ control, item }: ItemApprovalFieldsProps) {
  const { t } = useTranslation();
  const values = useWatch({ control });
  const picture = useWatch({ control, name: 'picture' });
  const decisions = useRecords('decisions', { itemId: item?.id ?? '' });
  const statuses = listEditorStatuses(item, decisions, values, picture);

  function getStatusHint() {
    if (item?.status === 'rejected' && statuses.length === 1) return t('errors.item_not_revised');
    return values.status === 'draft' ? t('items.draftHint') : undefined;
  }

  return (
    <Section title={t('items.sections.approval')}>
      {item && needsReapproval(item, decisions, values) ? (
        <Notice
          tone="warning"
          title={t('items.reapproval.title')}
          message={t('items.reapproval.message')}
        />
      ) : (
        <ChipsField
          control={control}
          name="status"
          label={t('items.fields.status')}
          hint={getStatusHint()}
          options={statuses.map((status) => ({
            value: status,
            label: t(`items.statuses.${status}`),
          }))}
        />
      )}
      <SwitchField control={control} name="needsApproval" label={t('items.fields.needsApproval')} />
      <SwitchField
        control={control}
        name="priceVisible"
        label={t('items.fields.priceVisible')}
        hint={t('items.priceVisibleHint')}
      />
    </Section>
  );
}
