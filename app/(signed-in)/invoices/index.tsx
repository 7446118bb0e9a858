import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ExportButton } from '@/components/exports/export-button';
import { InvoiceList } from '@/components/invoices/invoice-list';
import { EmptyState } from '@/components/ui/empty-state';
import { Column } from '@/components/ui/flex';
import { IconButton } from '@/components/ui/icon-button';
import { Page } from '@/components/ui/page';
import { useRecord } from '@/hooks/use-records';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { selectSortedInvoices } from '@/store/invoices/selectors';

export default function InvoicesScreen() {
  const { t } = useTranslation();
  const { projectId } = useLocalSearchParams<{ projectId?: string }>();
  const project = useRecord('projects', projectId);
  const allInvoices = useStoreSelector(selectSortedInvoices);
  const invoices = project
    ? allInvoices.filter((invoice) => invoice.projectId === project.id)
    : allInvoices;
  const createAction = {
    label: t('invoices.new'),
    onPress: () => router.push({ pathname: '/invoices/new', params: { projectId } }),
  };

  const actions = (
    <>
      {!project && invoices.length > 0 && <ExportButton targets={[{ kind: 'invoiceList' }]} />}
      <IconButton icon="add" {...createAction} />
    </>
  );

  return (
    <Page
      title={t('invoices.title')}
      subtitle={project?.name}
      body={invoices.length > 0 ? 'fixed' : 'scroll'}
      actions={actions}
    >
      {invoices.length > 0 ? (
        <InvoiceList invoices={invoices} />
      ) : (
        <Column>
          <EmptyState
            icon="receipt-outline"
            title={t('invoices.list.empty')}
            message={t('invoices.list.emptyHint')}
            action={createAction}
          />
        </Column>
      )}
    </Page>
  );
}
