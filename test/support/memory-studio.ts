import { randomUUID } from 'node:crypto';

import { createMemoryTables } from './memory-tables';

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
  const { records, saveRecords, applyRule } = createMemoryTables({
    studios: [{ id: studioId, name: 'Sample Studio', timeZone, nextInvoiceNumber: 1 }],
    users: [admin, member, otherMember, client],
    projects: [project],
  });
  const runRule = (actor, endpointName, input) => applyRule(endpointName, input, { actor, now });

  return { admin, member, otherMember, client, project, records, runRule, saveRecords };
}
