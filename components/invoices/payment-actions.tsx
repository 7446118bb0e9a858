import { isPaymentReversible } from '@traklin/domain/invoices/payment-rules';
import { BANK_TRANSFER_METHOD, type Payment } from '@traklin/domain/invoices/records';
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
  reverse: 'reversePayment',
} as const;

const BUTTON_VARIANTS = {
  confirm: 'primary',
  decline: 'neutral',
  withdraw: 'neutral',
  reverse: 'ghost',
} as const;

interface PaymentActionsProps {
  payment: Payment;
  /** The formatted amount. */
  amount: string;
}

/** An admin confirms, declines or reverses a payment. Its payer can withdraw a pending transfer. */
export function PaymentActions(props: PaymentActionsProps) {
  const user = useCurrentUser();

  const { payment } = props;
  if (user.role === 'admin' && isPaymentReversible(payment)) {
    return (
      <Row>
        <PaymentButton {...props} action="reverse" />
      </Row>
    );
  }
  if (payment.status !== 'pending' || payment.method !== BANK_TRANSFER_METHOD) return null;
  if (user.role === 'admin') {
    return (
      <Row align="stretch">
        <PaymentButton {...props} action="decline" />
        <PaymentButton {...props} action="confirm" />
      </Row>
    );
  }
  if (user.id !== payment.byUserId) return null;
  return (
    <Row>
      <PaymentButton {...props} action="withdraw" />
    </Row>
  );
}

function PaymentButton({
  payment,
  amount,
  action,
}: PaymentActionsProps & { action: keyof typeof ENDPOINT_NAMES }) {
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
      variant={BUTTON_VARIANTS[action]}
      label={t(`invoices.payments.${action}`)}
      isLoading={isPending}
      onPress={handlePress}
    />
  );
}
