import { randomUUID } from 'node:crypto';

import { getInvoiceTotals } from '@traklin/domain/invoices/figures';
import { buildInvoiceParties } from '@traklin/domain/invoices/parties';

import { createDefaultOptions } from '@/lib/exports/options';

import { createArrayReader } from '../../../dev/array-reader';

const NOW = '2027-01-07T10:00:00.000Z';
const LAST_SYNCED_AT = '2027-01-07T07:30:00.000Z';

const STUDIO_FIELDS = {
  name: 'Sample Studio',
  timeZone: 'Asia/Jerusalem',
  weekStart: 'sun',
  logoFileId: null,
  address: '1 Sample Street',
  phone: '+972 3-555-0100',
  country: 'DE',
  defaultCurrency: 'ILS',
  defaultTaxRateBps: null,
  paymentTermsDays: 30,
  nextInvoiceNumber: 43,
  taxNumber: '515000001',
  bankDetails: 'IBAN DE00 1234',
};
const PROJECT_FIELDS = {
  name: 'Loft',
  clientName: 'Sample Client',
  clientAddress: '2 Sample Road',
  clientTaxNumber: '',
  clientUserIds: [],
  memberIds: [],
  status: 'active',
  startDate: '2026-10-01',
};
const ITEM_FIELDS = {
  name: 'Pendant',
  vendor: 'Sample Lighting',
  quantity: 3,
  unitPriceMinor: 45_000,
  currency: 'ILS',
  productUrl: null,
  imageFileId: null,
  status: 'approved',
  priceVisible: true,
  revision: 1,
  sku: '',
  dimensions: '',
  finish: '',
  description: '',
  leadTimeDays: 14,
  orderedAt: null,
  expectedDate: null,
  trackingNumber: null,
};
const INVOICE_FIELDS = {
  number: '0042',
  issueDate: '2027-01-03',
  dueDate: '2027-02-02',
  lines: [{ description: 'Design fee', amountMinor: 100_000 }],
  taxRateBps: null,
  paidMinor: 0,
  currency: 'ILS',
  status: 'sent',
};
const DECISION_FIELDS = {
  status: 'approved',
  revision: 1,
  quantity: 3,
  unitPriceMinor: 45_000,
  currency: 'ILS',
  comment: '',
  at: '2027-01-04T08:00:00.000Z',
  recordedByStaff: false,
};
const TIME_ENTRY_FIELDS = {
  start: '2027-01-05T08:00:00.000Z',
  end: '2027-01-05T09:30:00.000Z',
  day: '2027-01-05',
  minutes: 90,
  note: '',
};

/** Creates an in-memory studio with one project and one room, on Thursday 7 January 2027. */
export function createExportFixture(fields = {}) {
  const recordsByKind = {};
  let recordCount = 0;

  function addRecord(kind, recordFields) {
    recordCount += 1;
    const record = {
      id: randomUUID(),
      createdAt: new Date(recordCount).toISOString(),
      ...recordFields,
    };
    (recordsByKind[kind] ??= []).push(record);
    return record;
  }

  const studio = addRecord('studios', { ...STUDIO_FIELDS, ...fields.studio });
  const [admin, member, client] = ['admin', 'member', 'client'].map((role) =>
    addRecord('users', { role, status: 'active', displayName: `Sample ${role}`, ...fields.user }),
  );
  const project = addRecord('projects', { ...PROJECT_FIELDS, ...fields.project });
  const projectId = project.id;
  const addRoom = (room) => addRecord('rooms', { projectId, sortOrder: recordCount, ...room });
  const room = addRoom({ name: 'Kitchen', ...fields.room });

  function addInvoice(invoiceFields) {
    const invoice = { ...INVOICE_FIELDS, ...invoiceFields };
    const { totalMinor } = getInvoiceTotals(invoice);
    const parties = invoice.status === 'draft' ? null : buildInvoiceParties(studio, project);
    return addRecord('invoices', { projectId, totalMinor, parties, ...invoice });
  }

  function createTarget(kind) {
    if (kind === 'invoice') return { kind, invoiceId: recordsByKind.invoices[0].id };
    if (kind === 'timesheet') return { kind, startDate: '2027-01-04', endDate: '2027-01-10' };
    return { kind, projectId };
  }

  /** `kind` covers the project, the first invoice or the current week. */
  function createJob(kind, { user = admin, target: targetFields, ...options } = {}) {
    const target = { ...createTarget(kind), ...targetFields };
    const defaults = createDefaultOptions(target, { format: 'pdf', language: 'en', paper: 'a4' });
    const records = createArrayReader(recordsByKind);
    return {
      target,
      options: { ...defaults, ...options },
      source: { records, user, studio, now: NOW, lastSyncedAt: LAST_SYNCED_AT },
    };
  }

  return {
    studio,
    admin,
    member,
    client,
    project,
    room,
    addRecord,
    addRoom,
    addInvoice,
    createJob,
    addItem: (item) => addRecord('items', { ...ITEM_FIELDS, projectId, roomId: room.id, ...item }),
    addDecision: (item, decision) =>
      addRecord('decisions', {
        ...DECISION_FIELDS,
        itemId: item.id,
        byUserId: client.id,
        ...decision,
      }),
    addTimeEntry: (entry) =>
      addRecord('timeEntries', { ...TIME_ENTRY_FIELDS, projectId, userId: admin.id, ...entry }),
  };
}

/**
 * Creates a studio with `rowCount` rows for every document, whose every user-entered field holds
 * `createText(maxLength, fieldId)`. Each `fieldId` is unique and alphanumeric.
 */
export function createFilledFixture(createText, rowCount = 1) {
  const fill = (maxLengths, prefix) =>
    Object.fromEntries(
      Object.entries(maxLengths).map(([field, length]) => [
        field,
        createText(length, prefix + field),
      ]),
    );
  const fixture = createExportFixture({
    studio: fill({ name: 120, address: 300, taxNumber: 120, bankDetails: 500 }, 'studio'),
    user: fill({ displayName: 120 }, 'user'),
    project: fill({ name: 120, clientName: 120, clientAddress: 300, clientTaxNumber: 120 }, 'p'),
    room: fill({ name: 120 }, 'room'),
  });
  const itemLengths = {
    name: 120,
    vendor: 120,
    sku: 120,
    dimensions: 120,
    finish: 120,
    description: 2000,
    trackingNumber: 120,
  };
  const rowIds = Array.from({ length: rowCount }, (_, index) => index);

  for (const rowId of rowIds) {
    const item = fixture.addItem({
      ...fill(itemLengths, `item${rowId}`),
      status: 'ordered',
      orderedAt: '2026-12-01',
      expectedDate: '2026-12-15',
    });
    fixture.addDecision(item, fill({ comment: 2000 }, `decision${rowId}`));
    fixture.addTimeEntry(fill({ note: 500 }, `entry${rowId}`));
    fixture.addRecord('milestones', {
      ...fill({ title: 120 }, `milestone${rowId}`),
      projectId: fixture.project.id,
      date: '2027-02-01',
      done: false,
    });
  }
  fixture.addInvoice({
    lines: rowIds.map((rowId) => ({
      ...fill({ description: 500 }, `line${rowId}`),
      amountMinor: 100,
    })),
    taxRateBps: 1800,
  });
  return fixture;
}
