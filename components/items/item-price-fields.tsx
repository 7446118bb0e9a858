import { itemFieldsSchema } from '@traklin/domain/items/inputs';
import { getLineTotal } from '@traklin/domain/items/schedule';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CurrencyField } from '@/components/ui/currency-field';
import { FieldRow } from '@/components/ui/field-row';
import { Row } from '@/components/ui/flex';
import { MoneyField } from '@/components/ui/money-field';
import { NumberField } from '@/components/ui/number-field';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import type { ItemFormValues } from '@/lib/items/item-form';

export function ItemPriceFields({ control }: { control: Control<ItemFormValues> }) {
  const { t } = useTranslation();
  const currency = useWatch({ control, name: 'currency' });
  return (
    <>
      <FieldRow>
        <MoneyField
          control={control}
          name="unitPriceMinor"
          currency={currency}
          label={t('items.fields.unitPrice')}
        />
        <CurrencyField control={control} name="currency" label={t('items.fields.currency')} />
      </FieldRow>
      <FieldRow>
        <NumberField control={control} name="quantity" label={t('items.fields.quantity')} />
        <NumberField
          control={control}
          name="leadTimeDays"
          label={t('items.fields.leadTime')}
          suffix={t('items.days')}
        />
      </FieldRow>
    </>
  );
}

const lineSchema = itemFieldsSchema.pick({ quantity: true, unitPriceMinor: true, currency: true });

/** Quantity × unit price, shown while both are valid. */
export function ItemFormTotal({ control }: { control: Control<ItemFormValues> }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const line = lineSchema.safeParse(useWatch({ control })).data;
  const total = line && getLineTotal(line);
  if (!total) return null;

  return (
    <Row justify="space-between">
      <Text tone="muted">{t('items.total')}</Text>
      <Text variant="subheading" isTabular>
        {formatMoney(total.amountMinor, total.currency)}
      </Text>
    </Row>
  );
}
