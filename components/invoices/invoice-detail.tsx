import { isStaff } from '@traklin/domain/core/roles';
import { getInvoiceBalance } from '@traklin/domain/invoices/figures';
import type { Invoice } from '@traklin/domain/invoices/records';
import type { Project } from '@traklin/domain/projects/records';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ExportButton } from '@/components/exports/export-button';
import { Notice } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { Section } from '@/components/ui/section';
import { useInvoiceTitle } from '@/hooks/invoices/use-invoice-title';
import { useCurrentUser, useStudio } from '@/hooks/use-account';

import { InvoiceFooter } from './invoice-footer';
import { InvoiceLines } from './invoice-lines';
import { InvoiceMenu } from './invoice-menu';
import { InvoiceParties } from './invoice-parties';
import { InvoiceSummary } from './invoice-summary';
import { PaymentsSection } from './payments-section';

export function InvoiceDetail({ invoice, project }: { invoice: Invoice; project: Project }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const studio = useStudio();
  const awaitsPayment = invoice.status === 'draft' || getInvoiceBalance(invoice) > 0;
  const title = useInvoiceTitle(invoice);

  const actions = (
    <>
      <ExportButton targets={[{ kind: 'invoice', invoiceId: invoice.id }]} />
      {isStaff(user) && invoice.status !== 'void' && <InvoiceMenu invoice={invoice} />}
    </>
  );

  return (
    <Page
      title={title}
      subtitle={project.name}
      actions={actions}
      footer={<InvoiceFooter invoice={invoice} project={project} />}
    >
      <InvoiceSummary invoice={invoice} />
      {invoice.status === 'draft' && (
        <Notice
          message={t('invoices.detail.draftHint')}
          action={{
            label: t('invoices.detail.edit'),
            onPress: () => router.push(`/invoices/${invoice.id}/edit`),
          }}
        />
      )}
      {user.role === 'admin' && studio.bankDetails === '' && awaitsPayment && (
        <Notice
          tone="warning"
          message={t('invoices.detail.bankDetailsNeeded')}
          action={{
            label: t('invoices.detail.addBankDetails'),
            onPress: () => router.push('/settings/studio'),
          }}
        />
      )}
      <PaymentsSection invoice={invoice} />
      <Section title={t('invoices.detail.lines')}>
        <InvoiceLines invoice={invoice} />
      </Section>
      <InvoiceParties invoice={invoice} project={project} />
    </Page>
  );
}
