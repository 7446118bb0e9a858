import assert from 'node:assert/strict';

import { compareStrings } from '@traklin/domain/core/compare';
import { RECORD_KINDS } from '@traklin/domain/records';

import { isBackgroundWrite } from '@/store/outbox/entry';
import { selectSendableEntries, selectUnsentEntries } from '@/store/outbox/selectors';
import { getTable } from '@/store/records/table';

import { listForbiddenRecords } from './visibility';

/** Refusals that precede the server's idempotency check, so they can follow a lost reply. */
const PRE_IDEMPOTENCY_CODES = ['forbidden', 'server_error'];

function listReplicaRecords(phone) {
  const { tables } = phone.getState().replica.snapshot;
  const compareIds = (first, second) => compareStrings(first.id, second.id);
  return Object.fromEntries(
    RECORD_KINDS.map((kind) => [kind, getTable(tables, kind).flat().sort(compareIds)]),
  );
}

export async function drainOutbox(phone) {
  const client = phone.getClient();
  do {
    await client.sendUploads();
    await client.syncNow();
    assert.equal(
      phone.getState().sync.errorCode,
      null,
      `${phone.name} failed to sync without faults`,
    );
  } while (selectSendableEntries(phone.getState()).length > 0);
}

function assertWritesAppliedOnce({ ledger }) {
  assert.deepEqual(ledger.listRepeatedKeys(), [], 'A write was applied more than once');

  for (const [key, write] of ledger.queuedWrites) {
    if (ledger.isRolledBack(key)) continue;
    const label = `${write.endpointName} ${key} of ${write.phone.name}`;
    const entry = selectUnsentEntries(write.phone.getState()).find((unsent) => unsent.key === key);
    if (ledger.countApplications(key) === 0) {
      assert.ok(entry || isBackgroundWrite(write), `${label} was lost`);
    } else if (entry?.rejection) {
      const { code } = entry.rejection;
      assert.ok(
        PRE_IDEMPOTENCY_CODES.includes(code),
        `${label} was applied, yet rejected as ${code}`,
      );
    }
  }
}

function assertReplicaEquals(phone, expectedRecords) {
  const records = listReplicaRecords(phone);
  for (const kind of RECORD_KINDS) {
    const label = `${kind} of ${phone.name} against a fresh sync`;
    assert.deepEqual({ [label]: records[kind] }, { [label]: expectedRecords[kind] });
  }
}

async function assertReplicaCorrect(world, phone, studioRecords) {
  const freshSession = await world.startUserSession(phone.user);
  const expectedRecords = await freshSession.pullAll();
  await phone.getClient().syncNow();
  assertReplicaEquals(phone, expectedRecords);

  // Launched offline, the app can only hold what it had stored.
  phone.network.isOffline = true;
  await phone.launchApp();
  await phone.getClient().syncNow();
  assertReplicaEquals(phone, expectedRecords);
  phone.network.isOffline = false;

  assert.deepEqual(
    listForbiddenRecords(phone.user.id, listReplicaRecords(phone), studioRecords),
    [],
  );
  assert.deepEqual(phone.crashErrors, []);
}

/** Requires a network without faults and a signed-in app on every phone. */
export async function assertInvariants(world) {
  for (const phone of world.phones) await drainOutbox(phone);
  assertWritesAppliedOnce(world);

  const studioRecords = await world.operator.pullAll();
  for (const phone of world.phones) await assertReplicaCorrect(world, phone, studioRecords);
}
