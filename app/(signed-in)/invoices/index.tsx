import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ExportButton } from '@/components/exports/export-button';
import { InvoiceList } from '@/components/invoices/invoice-list';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Page } from '@/components/ui/page';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { selectSortedInvoices } from '@/store/invoices/selectors';

export default function InvoicesScreen() {
  const { t } = useTranslation();
  const invoices = useStoreSelector(selectSortedInvoices);
  const createAction = { label: t('invoices.new'), onPress: () => router.push('/invoices/new') };

  const actions = (
    <>
      {invoices.length > 0 && <ExportButton targets={[{ kind: 'invoiceList' }]} />}
      <IconButton icon="add" {...createAction} />
    </>
  );

  return (
    <Page
      title={t('invoices.title')}
      body={invoices.length > 0 ? 'fixed' : 'scroll'}
      actions={actions}
    >
      {invoices.length > 0 ? (
        <InvoiceList invoices={invoices} />
      ) : (
        <EmptyState
          icon="receipt-outline"
          title={t('invoices.list.empty')}
          message={t('invoices.list.emptyHint')}
          action={createAction}
        />
      )}
    </Page>
  );
}
