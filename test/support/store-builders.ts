import { randomUUID } from 'node:crypto';

import { patchTables } from '@/store/records/table';

/** Returns `tables` with the records of `recordsByKind` added or replaced. */
export function addRecords(tables, recordsByKind) {
  const patches = Object.entries(recordsByKind).map(([kind, records]) => [
    kind,
    new Map(records.map((record) => [record.id, record])),
  ]);
  return patchTables(tables, new Map(patches));
}

export function buildTask(fields = {}) {
  return {
    id: randomUUID(),
    projectId: randomUUID(),
    title: 'Measure the hall',
    dueDate: null,
    assigneeId: null,
    done: false,
    doneAt: null,
    createdAt: '2027-03-10T10:00:00.000Z',
    ...fields,
  };
}

export function buildOutboxEntry(fields = {}) {
  return {
    sequence: 1,
    key: randomUUID(),
    endpointName: 'updateTask',
    input: {},
    queuedAt: '2027-03-10T10:00:00.000Z',
    subject: '',
    changedIds: [],
    referencedIds: [],
    ...fields,
  };
}
