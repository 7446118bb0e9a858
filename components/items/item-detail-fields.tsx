import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/ui/date-field';
import { FieldRow } from '@/components/ui/field-row';
import { Section } from '@/components/ui/section';
import { TextField } from '@/components/ui/text-field';
import type { ItemFormValues } from '@/lib/items/item-form';

interface ItemDetailFieldsProps {
  control: Control<ItemFormValues>;
  /** Null until the item is ordered. */
  orderedAt: string | null;
}

export function ItemDetailFields({ control, orderedAt }: ItemDetailFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t('items.sections.specification')}>
        <TextField control={control} name="finish" label={t('items.fields.finish')} />
        <FieldRow>
          <TextField control={control} name="dimensions" label={t('items.fields.dimensions')} />
          <TextField control={control} name="sku" kind="code" label={t('items.fields.sku')} />
        </FieldRow>
        <TextField
          control={control}
          name="productUrl"
          kind="url"
          isNullable
          label={t('items.fields.productUrl')}
        />
        <TextField
          control={control}
          name="description"
          multiline
          label={t('items.fields.description')}
        />
      </Section>
      <Section title={t('items.sections.order')}>
        <TextField
          control={control}
          name="trackingNumber"
          kind="code"
          isNullable
          label={t('items.fields.trackingNumber')}
        />
        {orderedAt !== null && (
          <DateField
            control={control}
            name="expectedDate"
            label={t('items.fields.expectedDate')}
            minimumDate={orderedAt}
            isClearable
          />
        )}
      </Section>
    </>
  );
}
