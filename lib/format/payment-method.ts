import { BANK_TRANSFER_METHOD, RECORDED_METHOD } from '@traklin/domain/invoices/records';

/** Returns the translation key of a payment's method. */
export function getPaymentMethodKey(method: string) {
  if (method === BANK_TRANSFER_METHOD) return 'invoices.payments.bankTransfer';
  return method === RECORDED_METHOD ? 'invoices.payments.recorded' : 'invoices.payments.online';
}
