import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { InvoiceDetail } from '@/components/invoices/invoice-detail';
import { MissingRecordPage } from '@/components/ui/missing-record-page';
import { useRecord } from '@/hooks/use-records';

export default function InvoiceScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const invoice = useRecord('invoices', id);
  const project = useRecord('projects', invoice?.projectId);

  if (!invoice || !project)
    return <MissingRecordPage title={t('invoices.title')} message={t('invoices.detail.missing')} />;
  return <InvoiceDetail invoice={invoice} project={project} />;
}
