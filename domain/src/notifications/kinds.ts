/** The kinds that a user can switch off in Settings. */
export const NOTIFICATION_KINDS = [
  'messages',
  'approvals',
  'invoices',
  'timeOff',
  'calls',
] as const;

export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];
