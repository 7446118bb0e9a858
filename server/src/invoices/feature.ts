import { DomainError } from '@traklin/domain/core/domain-error';
import type { ParsedInput } from '@traklin/domain/endpoints';
import { payInvoice } from '@traklin/domain/invoices/payment-rules';
import { BANK_TRANSFER_METHOD, type PaymentMethod } from '@traklin/domain/invoices/records';

import type { CallerContext, Feature } from '../feature';
import { enqueueJob } from '../jobs/job';
import type { Services } from '../services';
import { runWrite } from '../writes/run-write';
import { applyRule } from '../writes/write';
import { chargePaymentJob } from './charge-payment-job';
import { notifyOfInvoiceChanges } from './notifications';

function listProviderMethods({ paymentProviders = [] }: Services): PaymentMethod[] {
  return paymentProviders.map(({ method }) => method);
}

async function handlePayInvoice(input: ParsedInput<'payInvoice'>, context: CallerContext) {
  const hasProvider = listProviderMethods(context.services).some(({ id }) => id === input.method);
  if (!hasProvider && input.method !== BANK_TRANSFER_METHOD) {
    throw new DomainError('payment_method_unavailable', `method ${input.method} is not offered`, {
      fields: { method: 'payment_method_unavailable' },
    });
  }

  return runWrite(context, async (write) => {
    const { created } = await applyRule(write, payInvoice, input);
    if (!hasProvider || !created) return;
    await enqueueJob(write.db, chargePaymentJob, {
      studioId: write.studio.id,
      paymentId: input.id,
    });
  });
}

export const invoicesFeature: Feature = {
  handlers: {
    listPaymentMethods: async (_input, { services }) => ({
      methods: listProviderMethods(services),
    }),
    payInvoice: handlePayInvoice,
  },
  onSave: notifyOfInvoiceChanges,
  jobs: [chargePaymentJob],
};
