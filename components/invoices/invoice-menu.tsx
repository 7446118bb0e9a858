import type { Invoice } from '@traklin/domain/invoices/records';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui/action-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { useInvoiceTitle } from '@/hooks/invoices/use-invoice-title';
import { useConfirmedAction } from '@/hooks/use-confirmed-action';
import { useFormat } from '@/hooks/use-format';
import { useWrite } from '@/hooks/use-write';
import { goBack } from '@/lib/navigation/go-back';

/** The staff's header action: edit or delete a draft, or void a sent invoice. */
export function InvoiceMenu({ invoice }: { invoice: Invoice }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const title = useInvoiceTitle(invoice);
  const submitWrite = useWrite();
  const { runConfirmedAction, isPending } = useConfirmedAction();
  const [isOpen, setIsOpen] = useState(false);
  const { id, paidMinor, currency } = invoice;
  const isDraft = invoice.status === 'draft';

  async function handleDelete() {
    const isDeleted = await runConfirmedAction(
      {
        title: t('invoices.detail.deleteTitle'),
        message: t('invoices.detail.deleteMessage'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      },
      () => submitWrite('deleteInvoice', { id }),
    );
    if (isDeleted) goBack();
  }

  function handleVoid() {
    const paragraphs = [
      t('invoices.detail.voidMessage'),
      paidMinor > 0 &&
        t('invoices.detail.voidPaidMessage', { amount: formatMoney(paidMinor, currency) }),
    ];
    return runConfirmedAction(
      {
        title: t('invoices.detail.voidTitle'),
        message: paragraphs.filter(Boolean).join('\n\n'),
        confirmLabel: t('invoices.detail.void'),
        cancelLabel: t('common.back'),
        isDestructive: true,
      },
      () => submitWrite('voidInvoice', { id }),
    );
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.moreActions')}
        disabled={isPending}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ActionSheet
          title={title}
          actions={[
            isDraft && {
              label: t('invoices.detail.edit'),
              icon: 'create-outline',
              onPress: () => router.push(`/invoices/${id}/edit`),
            },
            isDraft && {
              label: t('invoices.detail.delete'),
              icon: 'trash-outline',
              isDestructive: true,
              onPress: handleDelete,
            },
            !isDraft && {
              label: t('invoices.detail.void'),
              icon: 'ban-outline',
              isDestructive: true,
              onPress: handleVoid,
            },
          ]}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
