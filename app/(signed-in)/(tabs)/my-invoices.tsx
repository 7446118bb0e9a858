import type { Invoice } from '@traklin/domain/invoices/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportButton } from '@/components/exports/export-button';
import { BalanceCard } from '@/components/invoices/balance-card';
import { ClientInvoiceCard } from '@/components/invoices/client-invoice-card';
import { PaySheet } from '@/components/invoices/pay-sheet';
import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { Page } from '@/components/ui/page';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { selectSortedInvoices } from '@/store/invoices/selectors';

export default function ClientInvoicesScreen() {
  const { t } = useTranslation();
  const invoices = useStoreSelector(selectSortedInvoices);
  const [invoiceToPay, setInvoiceToPay] = useState<Invoice | null>(null);

  return (
    <Page
      title={t('invoices.title')}
      body="fixed"
      actions={invoices.length > 0 && <ExportButton targets={[{ kind: 'invoiceList' }]} />}
    >
      <List
        items={invoices}
        appearance="cards"
        getKey={(invoice) => invoice.id}
        renderRow={(invoice) => <ClientInvoiceCard invoice={invoice} onPay={setInvoiceToPay} />}
        header={
          invoices.length > 0 && (
            <BalanceCard label={t('invoices.list.toPay')} invoices={invoices} />
          )
        }
        empty={
          <EmptyState
            icon="receipt-outline"
            title={t('invoices.list.empty')}
            message={t('invoices.list.emptyClientHint')}
          />
        }
      />
      {invoiceToPay && <PaySheet invoice={invoiceToPay} onClose={() => setInvoiceToPay(null)} />}
    </Page>
  );
}
