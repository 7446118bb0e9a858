import type { PaymentOutcome } from '@traklin/domain/invoices/payment-rules';
import type { Invoice, Payment, PaymentMethod } from '@traklin/domain/invoices/records';

/** A payment method that confirms its own payments. An entry point hands these to the server. */
export interface PaymentProvider {
  method: PaymentMethod;
  /** Runs in a job that is retried on failure, so it must be idempotent for `payment.id`. */
  chargePayment(payment: Payment, invoice: Invoice): Promise<PaymentOutcome>;
}
