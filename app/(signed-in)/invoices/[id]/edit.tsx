import { buildEdit } from '@traklin/domain/core/edit';
import { createInvoiceSchema, invoiceFieldsSchema } from '@traklin/domain/invoices/inputs';
import type { Invoice } from '@traklin/domain/invoices/records';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InvoiceForm, type InvoiceFormValues } from '@/components/invoices/invoice-form';
import { MissingRecordPage } from '@/components/ui/missing-record-page';
import { useSaveEdit } from '@/hooks/sync/use-save-edit';
import { useRecord } from '@/hooks/use-records';
import { goBack } from '@/lib/navigation/go-back';

const AMOUNT_FIELDS = ['lines', 'currency'] as const;

export default function EditInvoiceScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const invoice = useRecord('invoices', id);
  if (!invoice)
    return <MissingRecordPage title={t('invoices.title')} message={t('invoices.detail.missing')} />;
  return <DraftEditor invoice={invoice} />;
}

function DraftEditor({ invoice }: { invoice: Invoice }) {
  const saveEdit = useSaveEdit();
  const [original] = useState(invoice);
  const defaultValues = createInvoiceSchema.parse(original);

  async function handleSubmit(values: InvoiceFormValues) {
    const edit = buildEdit(original, invoiceFieldsSchema.parse(values), AMOUNT_FIELDS);
    await saveEdit('updateInvoice', edit, AMOUNT_FIELDS);
    goBack();
  }

  return <InvoiceForm isNew={false} defaultValues={defaultValues} onSubmit={handleSubmit} />;
}
