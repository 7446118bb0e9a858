import { buildEdit } from '@traklin/domain/core/edit';
import { createInvoiceSchema, invoiceFieldsSchema } from '@traklin/domain/invoices/inputs';
import type { Invoice } from '@traklin/domain/invoices/records';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { InvoiceForm, type InvoiceFormValues } from '@/components/invoices/invoice-form';
import { MissingInvoicePage } from '@/components/invoices/missing-invoice-page';
import { useRecord } from '@/hooks/use-records';
import { useWrite } from '@/hooks/use-write';
import { goBack } from '@/lib/navigation/go-back';

export default function EditInvoiceScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const invoice = useRecord('invoices', id);
  return invoice ? <DraftEditor invoice={invoice} /> : <MissingInvoicePage />;
}

function DraftEditor({ invoice }: { invoice: Invoice }) {
  const submitWrite = useWrite();
  const [original] = useState(invoice);
  const defaultValues = createInvoiceSchema.parse(original);

  async function handleSubmit(values: InvoiceFormValues) {
    const edit = buildEdit(original, invoiceFieldsSchema.parse(values), ['lines', 'currency']);
    if (edit) await submitWrite('updateInvoice', edit);
    goBack();
  }

  return <InvoiceForm isNew={false} defaultValues={defaultValues} onSubmit={handleSubmit} />;
}
