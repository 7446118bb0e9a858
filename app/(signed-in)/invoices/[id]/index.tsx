import { useLocalSearchParams } from 'expo-router';

import { InvoiceDetail } from '@/components/invoices/invoice-detail';
import { MissingInvoicePage } from '@/components/invoices/missing-invoice-page';
import { useRecord } from '@/hooks/use-records';

export default function InvoiceScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const invoice = useRecord('invoices', id);
  const project = useRecord('projects', invoice?.projectId);

  if (!invoice || !project) return <MissingInvoicePage />;
  return <InvoiceDetail invoice={invoice} project={project} />;
}
