import { buildEdit } from '@traklin/domain/core/edit';
import { itemFieldsSchema } from '@traklin/domain/items/inputs';
import type { Item } from '@traklin/domain/items/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/ui/date-field';
import { FormSheet } from '@/components/ui/form-sheet';
import { TextField } from '@/components/ui/text-field';
import { useSaveEdit } from '@/hooks/sync/use-save-edit';
import { useZodForm } from '@/hooks/use-zod-form';

const formSchema = itemFieldsSchema.pick({ expectedDate: true, trackingNumber: true });

export function OrderDetailsSheet({ item, onClose }: { item: Item; onClose: () => void }) {
  const { t } = useTranslation();
  const saveEdit = useSaveEdit();
  const [originalItem] = useState(item);
  const form = useZodForm(formSchema, originalItem);

  return (
    <FormSheet
      title={t('items.orderDetails')}
      subtitle={item.name}
      form={form}
      onSubmit={(values) => saveEdit('updateItem', buildEdit(originalItem, values))}
      onClose={onClose}
    >
      <DateField
        control={form.control}
        name="expectedDate"
        label={t('items.fields.expectedDate')}
        minimumDate={item.orderedAt ?? undefined}
        isClearable
      />
      <TextField
        control={form.control}
        name="trackingNumber"
        kind="code"
        isNullable
        label={t('items.fields.trackingNumber')}
      />
    </FormSheet>
  );
}
