import { recordPaymentSchema } from '@traklin/domain/invoices/inputs';
import type { Invoice } from '@traklin/domain/invoices/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/ui/form-sheet';
import { MoneyField } from '@/components/ui/money-field';
import { Notice } from '@/components/ui/notice';
import { TextField } from '@/components/ui/text-field';
import { usePayableAmount } from '@/hooks/invoices/use-payable-amount';
import { useCreateId } from '@/hooks/use-create-id';
import { useFormat } from '@/hooks/use-format';
import { useWrite } from '@/hooks/use-write';
import { useZodForm } from '@/hooks/use-zod-form';

export function RecordPaymentSheet({
  invoice,
  onClose,
}: {
  invoice: Invoice;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const submitWrite = useWrite();
  const payableMinor = usePayableAmount(invoice);
  const [id] = useState(useCreateId());
  const form = useZodForm(recordPaymentSchema, {
    id,
    invoiceId: invoice.id,
    amountMinor: payableMinor,
    providerRef: '',
  });

  return (
    <FormSheet
      title={t('invoices.payments.record')}
      form={form}
      onSubmit={(values) => submitWrite('recordPayment', values)}
      onClose={onClose}
    >
      <MoneyField
        control={form.control}
        name="amountMinor"
        label={t('invoices.payments.amountReceived')}
        hint={t('invoices.pay.upTo', { amount: formatMoney(payableMinor, invoice.currency) })}
        currency={invoice.currency}
      />
      <TextField
        control={form.control}
        name="providerRef"
        label={t('invoices.payments.reference')}
        placeholder={t('common.optional')}
      />
      <Notice message={t('invoices.payments.recordHint')} />
    </FormSheet>
  );
}
