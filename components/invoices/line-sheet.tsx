import { invoiceLineSchema, type InvoiceLine } from '@traklin/domain/invoices/records';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/ui/form-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { MoneyField } from '@/components/ui/money-field';
import { TextField } from '@/components/ui/text-field';
import { useZodForm } from '@/hooks/use-zod-form';

interface LineSheetProps {
  /** Absent for a new line. */
  line?: InvoiceLine;
  currency: string;
  onSave: (line: InvoiceLine) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function LineSheet({ line, currency, onSave, onRemove, onClose }: LineSheetProps) {
  const { t } = useTranslation();
  const form = useZodForm(invoiceLineSchema, line ?? { description: '' });

  function handleRemove() {
    onRemove();
    onClose();
  }

  return (
    <FormSheet
      title={t(line ? 'invoices.editor.editLine' : 'invoices.editor.addLine')}
      form={form}
      actions={
        line && (
          <IconButton
            icon="trash-outline"
            variant="plain"
            tone="danger"
            label={t('invoices.editor.removeLine')}
            onPress={handleRemove}
          />
        )
      }
      submitLabel={t('common.done')}
      onSubmit={onSave}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="description"
        label={t('invoices.editor.description')}
        autoFocus={!line}
        multiline
      />
      <MoneyField
        control={form.control}
        name="amountMinor"
        label={t('invoices.editor.amount')}
        hint={t('invoices.editor.amountHint')}
        currency={currency}
        allowsNegative
      />
    </FormSheet>
  );
}
