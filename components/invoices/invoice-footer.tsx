import type { Invoice } from '@traklin/domain/invoices/records';
import type { Project } from '@traklin/domain/projects/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InvoiceExportButton } from '@/components/exports/invoice-export-button';
import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/flex';
import { usePayableAmount } from '@/hooks/invoices/use-payable-amount';
import { useCurrentUser } from '@/hooks/use-account';

import { PaySheet } from './pay-sheet';
import { RecordPaymentSheet } from './record-payment-sheet';
import { SendInvoiceButton } from './send-invoice-button';

export function InvoiceFooter({ invoice, project }: { invoice: Invoice; project: Project }) {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const isPayable = usePayableAmount(invoice) > 0;
  const [openSheet, setOpenSheet] = useState<'pay' | 'record' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const hasMainAction = invoice.status === 'draft' || (isPayable && role !== 'member');

  return (
    <Row>
      <Column fill={!hasMainAction}>
        <InvoiceExportButton invoiceId={invoice.id} />
      </Column>
      {invoice.status === 'draft' && <SendInvoiceButton invoice={invoice} project={project} />}
      {isPayable && role === 'client' && (
        <Button fill label={t('invoices.pay.action')} onPress={() => setOpenSheet('pay')} />
      )}
      {isPayable && role === 'admin' && (
        <Button fill label={t('invoices.payments.record')} onPress={() => setOpenSheet('record')} />
      )}
      {openSheet === 'pay' && <PaySheet invoice={invoice} onClose={closeSheet} />}
      {openSheet === 'record' && <RecordPaymentSheet invoice={invoice} onClose={closeSheet} />}
    </Row>
  );
}
