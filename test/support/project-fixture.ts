import { randomUUID } from 'node:crypto';

import { createMemoryTables } from './memory-tables';

/** Wednesday, 12:00 in the fixture studio's zone. */
export const FIXTURE_NOW = '2027-03-10T10:00:00.000Z';

/** Creates an in-memory studio with one project and one room, for unit tests of rules. */
export function createProjectFixture() {
  const studio = { id: randomUUID(), timeZone: 'Asia/Jerusalem' };
  const [admin, member, client] = ['admin', 'member', 'client'].map((role) => ({
    id: randomUUID(),
    role,
    studioId: studio.id,
  }));
  const { records, saveRecords, applyRule } = createMemoryTables({
    studios: [studio],
    users: [admin, member, client],
  });
  const saveRecord = (kind, record) => saveRecords({ [kind]: [record] });

  function applyWrite(endpointName, input, { actor = admin, now = FIXTURE_NOW } = {}) {
    applyRule(endpointName, input, { actor, now });
  }

  /** Runs a create endpoint and returns the new record's id. */
  function createRecord(endpointName, fields, options) {
    const id = randomUUID();
    applyWrite(endpointName, { id, ...fields }, options);
    return id;
  }

  const projectId = createRecord('createProject', { name: 'Loft', clientName: 'Sample client' });
  const roomId = createRecord('createRoom', { projectId, name: 'Kitchen' });

  function createItem(fields = {}) {
    const defaults = { name: 'Pendant', quantity: 3, unitPriceMinor: 45_000, currency: 'ILS' };
    return createRecord('createItem', { projectId, roomId, ...defaults, ...fields });
  }

  function createDecidedItem(status, fields = {}) {
    const id = createItem({ status: 'awaiting_approval', ...fields });
    applyWrite('decideItem', { id, status, revision: 1, comment: 'Noted' }, { actor: client });
    return id;
  }

  return {
    admin,
    member,
    client,
    projectId,
    roomId,
    records,
    saveRecord,
    applyWrite,
    createRecord,
    createItem,
    createDecidedItem,
    getItem: (id) => records.get('items', id),
  };
}
