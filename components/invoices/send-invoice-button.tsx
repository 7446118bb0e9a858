import type { Invoice } from '@traklin/domain/invoices/records';
import type { Project } from '@traklin/domain/projects/records';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useStudio } from '@/hooks/use-account';
import { useToday } from '@/hooks/use-clock';
import { useConfirmedAction } from '@/hooks/use-confirmed-action';
import { useFormat } from '@/hooks/use-format';
import { useToast } from '@/hooks/use-toast';
import { useWrite } from '@/hooks/use-write';

export function SendInvoiceButton({ invoice, project }: { invoice: Invoice; project: Project }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { showToast } = useToast();
  const studio = useStudio();
  const today = useToday();
  const submitWrite = useWrite();
  const { runConfirmedAction, isPending } = useConfirmedAction();

  async function handlePress() {
    const paragraphs = [
      t('invoices.detail.sendMessage', {
        amount: formatMoney(invoice.totalMinor, invoice.currency),
      }),
      invoice.dueDate < today && t('invoices.detail.dueDatePassed'),
      project.clientUserIds.length === 0 && t('invoices.detail.noPortalClient'),
      studio.bankDetails === '' && t('invoices.detail.noBankDetails'),
    ];
    const isSent = await runConfirmedAction(
      {
        title: t('invoices.detail.sendTitle'),
        message: paragraphs.filter(Boolean).join('\n\n'),
        confirmLabel: t('common.send'),
      },
      () => submitWrite('sendInvoice', { id: invoice.id }),
    );
    if (isSent) showToast({ message: t('invoices.detail.sent') });
  }

  return (
    <Button
      fill
      label={t('invoices.detail.send')}
      disabled={invoice.lines.length === 0}
      isLoading={isPending}
      onPress={handlePress}
    />
  );
}
