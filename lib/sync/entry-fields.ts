import type { syncTexts } from '@/locales/en/sync';

export type FieldName = keyof typeof syncTexts.fields;

/** How each input field of a write is shown and edited, in display order. */
export const FIELD_TYPES = {
  name: 'text',
  displayName: 'text',
  title: 'text',
  body: 'paragraph',
  projectId: 'project',
  roomId: 'room',
  status: 'status',
  clientName: 'text',
  clientAddress: 'paragraph',
  clientTaxNumber: 'text',
  vendor: 'text',
  quantity: 'integer',
  unitPriceMinor: 'amount',
  currency: 'currency',
  productUrl: 'url',
  imageFileId: 'reference',
  needsApproval: 'boolean',
  priceVisible: 'boolean',
  sku: 'text',
  dimensions: 'text',
  finish: 'text',
  description: 'paragraph',
  leadTimeDays: 'integer',
  expectedDate: 'date',
  trackingNumber: 'text',
  assigneeId: 'assignee',
  date: 'date',
  issueDate: 'date',
  dueDate: 'date',
  startDate: 'date',
  endDate: 'date',
  start: 'instant',
  end: 'instant',
  done: 'boolean',
  lines: 'invoiceLines',
  taxRateBps: 'basisPoints',
  comment: 'paragraph',
  note: 'paragraph',
  notes: 'paragraph',
  phone: 'phone',
  locale: 'language',
  appLock: 'boolean',
  timeZone: 'timeZone',
  workingHours: 'workingHours',
  callBufferMin: 'integer',
  callNoticeHours: 'integer',
  callReminderMin: 'integer',
  mutedNotifications: 'count',
  startsAt: 'instant',
  durationMin: 'integer',
  medium: 'callMedium',
  participantIds: 'people',
  agenda: 'paragraph',
  address: 'paragraph',
  country: 'country',
  taxNumber: 'text',
  weekStart: 'weekStart',
  defaultCurrency: 'currency',
  defaultTaxRateBps: 'basisPoints',
  paymentTermsDays: 'integer',
  nextInvoiceNumber: 'integer',
  bankDetails: 'paragraph',
} as const satisfies Record<FieldName, string>;

const FIELD_NAMES = Object.keys(FIELD_TYPES) as FieldName[];
const READ_ONLY_TYPES: readonly string[] = [
  'status',
  'reference',
  'language',
  'workingHours',
  'count',
  'callMedium',
  'people',
  'country',
  'weekStart',
];

function listInputFields(input: Record<string, unknown>): FieldName[] {
  return FIELD_NAMES.filter((field) => input[field] !== undefined);
}

/** Lists every field of an edit, and the fields of any other write that were filled in. */
export function listEnteredFields(input: Record<string, unknown>): FieldName[] {
  return listInputFields(input).filter((field) => {
    // An amount is formatted with its currency.
    if (field === 'currency' && (input.unitPriceMinor !== undefined || input.lines)) return false;
    if (input.was) return true;
    return input[field] !== null && input[field] !== '' && FIELD_TYPES[field] !== 'boolean';
  });
}

export function listEditableFields(input: Record<string, unknown>): FieldName[] {
  return listInputFields(input).filter((field) => !READ_ONLY_TYPES.includes(FIELD_TYPES[field]));
}
