import { getInvoiceBalance } from '@traklin/domain/invoices/figures';
import { sortInvoices } from '@traklin/domain/invoices/listing';
import type { Invoice } from '@traklin/domain/invoices/records';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { useRecords } from '@/hooks/use-records';

import { ClientInvoiceCard } from './client-invoice-card';
import { PaySheet } from './pay-sheet';

/** The unpaid invoices of a project, on Client Home. */
export function ClientInvoicesSection({ projectId }: { projectId: string }) {
  const { t } = useTranslation();
  const invoices = useRecords('invoices', { projectId });
  const [invoiceToPay, setInvoiceToPay] = useState<Invoice | null>(null);
  if (invoices.length === 0) return null;

  const unpaidInvoices = sortInvoices(invoices).filter((invoice) => getInvoiceBalance(invoice) > 0);
  return (
    <Section
      title={t('invoices.title')}
      action={{ label: t('common.seeAll'), onPress: () => router.navigate('/my-invoices') }}
    >
      {unpaidInvoices.map((invoice) => (
        <ClientInvoiceCard key={invoice.id} invoice={invoice} onPay={setInvoiceToPay} />
      ))}
      {unpaidInvoices.length === 0 && (
        <Notice tone="success" message={t('invoices.list.nothingOwed')} />
      )}
      {invoiceToPay && <PaySheet invoice={invoiceToPay} onClose={() => setInvoiceToPay(null)} />}
    </Section>
  );
}
