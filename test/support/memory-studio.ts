import { randomUUID } from 'node:crypto';

import { parseInput } from '@traklin/domain/core/parse-input';
import { createArrayReader } from '@traklin/domain/core/record-reader';
import { endpoints } from '@traklin/domain/endpoints';

/** Creates a studio with one project in arrays, and runs endpoint rules against it. */
export function createMemoryStudio({ now = '2027-03-10T20:00:00.000Z', timeZone = 'UTC' } = {}) {
  const studioId = randomUUID();
  const buildUser = (role) => ({ id: randomUUID(), studioId, role, timeZone });
  const [admin, member, otherMember, client] = ['admin', 'member', 'member', 'client'].map(
    buildUser,
  );
  const project = {
    id: randomUUID(),
    clientName: 'Sample Client',
    clientAddress: '',
    clientTaxNumber: '',
    memberIds: [member.id],
  };
  const tables = {
    studios: [{ id: studioId, name: 'Sample Studio', timeZone, nextInvoiceNumber: 1 }],
    users: [admin, member, otherMember, client],
    projects: [project],
  };
  const records = createArrayReader(tables);

  function removeRecords(kind, ids) {
    tables[kind] = (tables[kind] ?? []).filter(({ id }) => !ids.includes(id));
  }

  function saveRecords(recordsByKind) {
    for (const [kind, savedRecords] of Object.entries(recordsByKind)) {
      const ids = savedRecords.map(({ id }) => id);
      removeRecords(kind, ids);
      tables[kind].push(...savedRecords);
    }
  }

  function runRule(actor, endpointName, input) {
    const endpoint = endpoints[endpointName];
    const context = { records, actor, studio: tables.studios[0], now, writeKey: randomUUID() };
    const changes = endpoint.rule(parseInput(endpoint.input, input), context);
    saveRecords(changes.created ?? {});
    saveRecords(changes.updated ?? {});
    for (const [kind, ids] of Object.entries(changes.removed ?? {})) removeRecords(kind, ids);
  }

  return { admin, member, otherMember, client, project, records, runRule, saveRecords };
}
