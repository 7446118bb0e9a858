import type { Language } from '@traklin/domain/account/session';

export type InvoiceEvent =
  'sent' | 'voided' | 'transferReported' | 'paymentReceived' | 'paymentFailed' | 'paymentReversed';

interface EventValues {
  number: string;
  amount: string;
  studioName: string;
}

interface InvoiceMailTexts {
  labels: Record<'project' | 'balance' | 'dueDate' | 'action', string>;
  events: Record<InvoiceEvent, (values: EventValues) => { subject: string; body: string }>;
}

export const invoiceMailTexts: Record<Language, InvoiceMailTexts> = {
  en: {
    labels: {
      project: 'Project',
      balance: 'Balance due',
      dueDate: 'Due date',
      action: 'Open the invoice',
    },
    events: {
      sent: ({ number, amount, studioName }) => ({
        subject: `Invoice ${number} is ready`,
        body: `${studioName} sent you an invoice for ${amount}.`,
      }),
      voided: ({ number, studioName }) => ({
        subject: `Invoice ${number} was cancelled`,
        body: `${studioName} cancelled this invoice. Nothing more is owed on it.`,
      }),
      transferReported: ({ number, amount }) => ({
        subject: `Payment to confirm on invoice ${number}`,
        body: `A bank transfer of ${amount} was reported. Confirm it once the money has arrived.`,
      }),
      paymentReceived: ({ number, amount, studioName }) => ({
        subject: `Payment received on invoice ${number}`,
        body: `${studioName} received ${amount}.`,
      }),
      paymentFailed: ({ number, amount, studioName }) => ({
        subject: `Payment not received on invoice ${number}`,
        body: `${studioName} has not received your payment of ${amount}. Check with your bank, or message the studio.`,
      }),
      paymentReversed: ({ number, amount, studioName }) => ({
        subject: `Payment corrected on invoice ${number}`,
        body: `${studioName} had marked ${amount} as received by mistake, and has corrected the invoice.`,
      }),
    },
  },
  he: {
    labels: {
      project: 'פרויקט',
      balance: 'יתרה לתשלום',
      dueDate: 'לתשלום עד',
      action: 'פתיחת החשבונית',
    },
    events: {
      sent: ({ number, amount, studioName }) => ({
        subject: `חשבונית ${number} ממתינה לך`,
        body: `נשלחה אליך חשבונית על סך ${amount} מאת ${studioName}.`,
      }),
      voided: ({ number, studioName }) => ({
        subject: `חשבונית ${number} בוטלה`,
        body: `החשבונית בוטלה על ידי ${studioName}, ולא נותרה בה יתרה לתשלום.`,
      }),
      transferReported: ({ number, amount }) => ({
        subject: `תשלום ממתין לאישור בחשבונית ${number}`,
        body: `דווחה העברה בנקאית על סך ${amount}. יש לאשר אותה כשהכסף יתקבל.`,
      }),
      paymentReceived: ({ number, amount, studioName }) => ({
        subject: `התקבל תשלום בחשבונית ${number}`,
        body: `תשלום על סך ${amount} התקבל אצל ${studioName}.`,
      }),
      paymentFailed: ({ number, amount, studioName }) => ({
        subject: `התשלום בחשבונית ${number} לא התקבל`,
        body: `התשלום על סך ${amount} לא התקבל אצל ${studioName}. כדאי לברר בבנק או לפנות לסטודיו.`,
      }),
      paymentReversed: ({ number, amount, studioName }) => ({
        subject: `תיקון תשלום בחשבונית ${number}`,
        body: `תשלום על סך ${amount} נרשם בטעות אצל ${studioName}, והרישום בוטל.`,
      }),
    },
  },
};
