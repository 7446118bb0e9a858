import { settlePayment, type PaymentOutcome } from '@traklin/domain/invoices/payment-rules';

import { loadStudio } from '../account/load-session';
import type { Job } from '../jobs/job';
import { loadRecords } from '../records/load-records';
import { runSystemWrite } from '../writes/run-write';

export const chargePaymentJob: Job<{ studioId: string; paymentId: string }> = {
  name: 'charge_payment',
  async run({ studioId, paymentId }, services) {
    const scope = { db: services.db, studio: await loadStudio(services.db, studioId), actor: null };
    const [payment] = await loadRecords(scope, 'payments', [paymentId]);
    if (payment?.status !== 'pending') return;
    const [invoice] = await loadRecords(scope, 'invoices', [payment.invoiceId]);
    if (!invoice) return;

    // The provider is called outside the write, which holds the studio's lock.
    const provider = services.paymentProviders?.find(({ method }) => method.id === payment.method);
    const outcome: PaymentOutcome = provider
      ? await provider.chargePayment(payment, invoice)
      : { status: 'failed' };

    await runSystemWrite(services, studioId, async ({ read, save, studio, now }) => {
      const changes = await read((records) => {
        const isPending = records.get('payments', paymentId)?.status === 'pending';
        return isPending ? settlePayment(payment, outcome, { records, studio, now }) : {};
      });
      await save(changes);
    });
  },
};
