import { setTimeout as sleep } from 'node:timers/promises';

import type { PaymentProvider } from '@traklin/server/invoices/payment-provider';

/** Long enough to see the pending state in the app. */
const CONFIRMATION_DELAY_MS = 1_500;

export const testCardProvider: PaymentProvider = {
  method: {
    id: 'test_card',
    label: { en: 'Test card', he: 'כרטיס בדיקה' },
    description: {
      en: 'No card is charged. The server confirms the payment a moment later.',
      he: 'שום כרטיס לא יחויב. השרת יאשר את התשלום כעבור רגע.',
    },
  },
  async chargePayment(payment) {
    await sleep(CONFIRMATION_DELAY_MS);
    return { status: 'succeeded', providerRef: `TEST-${payment.id.slice(0, 8).toUpperCase()}` };
  },
};
