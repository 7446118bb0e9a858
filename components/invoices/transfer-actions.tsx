import type { Payment } from '@traklin/domain/invoices/records';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/flex';
import { useCurrentUser } from '@/hooks/use-account';
import { useConfirmedAction } from '@/hooks/use-confirmed-action';
import { useWrite } from '@/hooks/use-write';

const ENDPOINT_NAMES = {
  confirm: 'confirmPayment',
  decline: 'declinePayment',
  withdraw: 'withdrawPayment',
} as const;

interface TransferActionsProps {
  payment: Payment;
  /** The formatted amount. */
  amount: string;
}

/** An admin confirms or declines a pending transfer, and its payer can withdraw it. */
export function TransferActions(props: TransferActionsProps) {
  const user = useCurrentUser();

  if (user.role === 'admin') {
    return (
      <Row align="stretch">
        <TransferButton {...props} action="decline" />
        <TransferButton {...props} action="confirm" />
      </Row>
    );
  }
  if (user.id !== props.payment.byUserId) return null;
  return (
    <Row>
      <TransferButton {...props} action="withdraw" />
    </Row>
  );
}

function TransferButton({
  payment,
  amount,
  action,
}: TransferActionsProps & { action: keyof typeof ENDPOINT_NAMES }) {
  const { t } = useTranslation();
  const submitWrite = useWrite();
  const { runConfirmedAction, isPending } = useConfirmedAction();

  function handlePress() {
    return runConfirmedAction(
      {
        title: t(`invoices.payments.${action}Title`),
        message: t(`invoices.payments.${action}Message`, { amount }),
        confirmLabel: t(`invoices.payments.${action}`),
        cancelLabel: t('common.back'),
        isDestructive: action !== 'confirm',
      },
      () => submitWrite(ENDPOINT_NAMES[action], { id: payment.id }),
    );
  }

  return (
    <Button
      fill
      isCompact
      variant={action === 'confirm' ? 'primary' : 'neutral'}
      label={t(`invoices.payments.${action}`)}
      isLoading={isPending}
      onPress={handlePress}
    />
  );
}
