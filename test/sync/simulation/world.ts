import assert from 'node:assert/strict';

import { RECORD_KINDS } from '@traklin/domain/records';
import { startSession } from '@traklin/server/account/sessions';

import { QUEUED_ENDPOINT_NAMES } from '@/store/outbox/entry';

import { startTestServer } from '../../support/server';
import { createTestUser } from '../../support/studio';
import { drainOutbox } from './invariants';
import { createLedger } from './ledger';
import { createPhone } from './phone';
import { askAssistant } from './server-operations';
import { isInfrequentWrite, submitNamedWrite, writeGenerators } from './user-operations';

const MAX_SEEDING_PASS_COUNT = 30;
const SEEDED_ENDPOINT_NAMES = Object.keys(writeGenerators).filter(
  (name) => name !== 'deleteProject',
);

/** Creates a server, a studio and six phones. `operator` is an admin who has no phone. */
export async function createWorld(random, eventCounts) {
  const server = await startTestServer({ adapters: { mailer: { sendMail: async () => {} } } });
  const ledger = createLedger(eventCounts);
  server.services.features = [...server.services.features, ledger.serverFeature];

  const studio = await server.createStudio({ bankDetails: 'Sample Bank 12-345' });
  const usersByPhoneName = {
    admin: await studio.addUser('admin'),
    member: studio.member,
    memberTablet: studio.member,
    secondMember: await studio.addUser('member'),
    client: studio.client,
    secondClient: await studio.addUser('client'),
  };
  const phones = Object.entries(usersByPhoneName).map(([name, user]) =>
    createPhone({ name, user, apiUrl: server.url, random, ledger }),
  );

  return {
    server,
    ledger,
    phones,
    operator: studio.admin,
    startUserSession: async (user) =>
      createTestUser(server.url, await startSession(server.services, server.services.db, user.id)),
    async stop() {
      for (const phone of phones) phone.stopApp();
      await server.stop();
    },
  };
}

/** Writes from the admin's phone until every queued endpoint and every record kind has been used. */
export async function seedWorld(world, random) {
  const { phones, ledger } = world;
  const [adminPhone] = phones;
  for (const phone of phones) await phone.openApp();
  await drainOutbox(adminPhone);
  await askAssistant(world, adminPhone, random);

  const usedNames = new Set();
  const listUncovered = () => [
    ...QUEUED_ENDPOINT_NAMES.filter((name) => !usedNames.has(name)),
    ...RECORD_KINDS.filter((kind) => !ledger.savedKinds.has(kind)),
  ];
  for (let pass = 0; pass < MAX_SEEDING_PASS_COUNT && listUncovered().length > 0; pass += 1) {
    for (const name of SEEDED_ENDPOINT_NAMES) {
      // A write that always ran would use up the records that a later one needs.
      if (usedNames.has(name) && (isInfrequentWrite(name) || random.pickBoolean())) continue;
      if (!(await submitNamedWrite(world, adminPhone, random, name))) continue;
      usedNames.add(name);
      await drainOutbox(adminPhone);
    }
  }
  assert.deepEqual(listUncovered(), [], `No generator covers ${listUncovered()}`);
  assert.deepEqual(adminPhone.getState().outbox.entries, []);
}
