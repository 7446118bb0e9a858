import { payInvoiceSchema } from '@traklin/domain/invoices/inputs';
import { BANK_TRANSFER_METHOD, type Invoice } from '@traklin/domain/invoices/records';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { ChipsField } from '@/components/ui/chips-field';
import { FormSheet } from '@/components/ui/form-sheet';
import { MoneyField } from '@/components/ui/money-field';
import { Notice } from '@/components/ui/notice';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { usePayableAmount } from '@/hooks/invoices/use-payable-amount';
import { usePaymentMethods } from '@/hooks/invoices/use-payment-methods';
import { useCreateId } from '@/hooks/use-create-id';
import { useField } from '@/hooks/use-field';
import { useFormat } from '@/hooks/use-format';
import { useIsOnline } from '@/hooks/use-sync';
import { useToast } from '@/hooks/use-toast';
import { useWrite } from '@/hooks/use-write';
import { useZodForm } from '@/hooks/use-zod-form';

import { TransferDetails } from './transfer-details';

export function PaySheet({ invoice, onClose }: { invoice: Invoice; onClose: () => void }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { showToast } = useToast();
  const submitWrite = useWrite();
  const isOnline = useIsOnline();
  const methodOptions = usePaymentMethods();
  // Both are fixed while the sheet is open, so a retry repeats the same request and pays once.
  const [id] = useState(useCreateId());
  const [payableMinor] = useState(usePayableAmount(invoice));
  const [isInFull, setIsInFull] = useState(true);

  const schema = payInvoiceSchema.extend({
    amountMinor: payInvoiceSchema.shape.amountMinor.max(payableMinor),
  });
  const form = useZodForm(schema, {
    id,
    invoiceId: invoice.id,
    amountMinor: payableMinor,
    method: BANK_TRANSFER_METHOD,
  });
  const method = useWatch({ control: form.control, name: 'method' });
  const amountError = useField(form.control, 'amountMinor').error;
  const isTransfer = method === BANK_TRANSFER_METHOD;
  const methodDescription = methodOptions.find(({ value }) => value === method)?.description ?? '';
  const payableAmount = formatMoney(payableMinor, invoice.currency);

  function selectPortion(nextIsInFull: boolean) {
    setIsInFull(nextIsInFull);
    if (nextIsInFull) form.resetField('amountMinor');
  }

  async function handleSubmit(values: z.output<typeof payInvoiceSchema>) {
    await submitWrite('payInvoice', values);
    showToast({
      message: t(isTransfer ? 'invoices.pay.transferReported' : 'invoices.pay.processing'),
    });
  }

  return (
    <FormSheet
      title={t('invoices.pay.title', { number: invoice.number })}
      form={form}
      submitLabel={t(isTransfer ? 'invoices.pay.transferMade' : 'invoices.pay.payNow')}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      {!isOnline && (
        <Notice tone="warning" icon="cloud-offline-outline" message={t('invoices.pay.offline')} />
      )}
      <SegmentedControl
        label={t('invoices.pay.portion')}
        options={[
          { value: true, label: t('invoices.pay.inFull') },
          { value: false, label: t('invoices.pay.inPart') },
        ]}
        value={isInFull}
        onChange={selectPortion}
      />
      {isInFull ? (
        <Text variant="display" align="center" isTabular selectable>
          {payableAmount}
        </Text>
      ) : (
        <MoneyField
          control={form.control}
          name="amountMinor"
          label={t('invoices.pay.amount')}
          hint={t('invoices.pay.upTo', { amount: payableAmount })}
          currency={invoice.currency}
        />
      )}
      {isInFull && amountError && <Notice tone="danger" message={amountError} />}
      {methodOptions.length > 1 && (
        <ChipsField
          control={form.control}
          name="method"
          label={t('invoices.pay.method')}
          options={methodOptions}
        />
      )}
      <Notice message={methodDescription} />
      {isTransfer && <TransferDetails invoice={invoice} />}
    </FormSheet>
  );
}
