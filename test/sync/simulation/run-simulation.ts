import assert from 'node:assert/strict';

import { isStaff } from '@traklin/domain/core/roles';

import { selectOptionalUser } from '@/store/session/selectors';

import { assertInvariants } from './invariants';
import { createRandom } from './random';
import {
  askAssistant,
  changeRole,
  changeTeam,
  deactivateAndReactivate,
  restoreBackup,
  takeBackup,
} from './server-operations';
import { resolveRejection, submitRandomWrite } from './user-operations';
import { createWorld, seedWorld } from './world';

/** Each round has one backup and one restore, and ends with a check of the invariants. */
const OPERATIONS_PER_ROUND = 200;
/** A long run starts over on a new database after this many rounds, which keeps its rate constant. */
const ROUNDS_PER_WORLD = 10;

function toggleConnection({ ledger }, { network }, random) {
  network.isOffline = !network.isOffline && random.pickBoolean();
  if (network.isOffline) ledger.countEvent('disconnect');
}

async function killImmediately({ ledger }, phone) {
  ledger.countEvent('kill');
  await phone.launchApp();
}

const killDuringStorageWrite = (_world, phone, random) =>
  phone.scheduleKill(random.pickInteger(0, 12));
const syncPhone = (_world, phone) => phone.runAction((client) => client.syncNow());

function requireOpenApp(operation) {
  return async (world, phone, random) => (await phone.openApp()) && operation(world, phone, random);
}

const WEIGHTED_OPERATIONS = [
  [110, requireOpenApp(submitRandomWrite)],
  [36, requireOpenApp(syncPhone)],
  [16, requireOpenApp(resolveRejection)],
  [18, toggleConnection],
  [8, killDuringStorageWrite],
  [3, killImmediately],
  [5, changeTeam],
  [2, changeRole],
  [1, deactivateAndReactivate],
  [1, requireOpenApp(askAssistant)],
].flatMap(([weight, operation]) => Array(weight).fill(operation));

async function removeFaults(world) {
  const { phones } = world;
  for (const phone of phones) {
    Object.assign(phone.network, { isOffline: false, hasFaults: false });
    phone.scheduleKill(Infinity);
  }
  for (const phone of phones) {
    // The sync reveals a revoked session, after which the app needs a second sign-in.
    await requireOpenApp(syncPhone)(world, phone);
    assert.ok(await phone.openApp(), `${phone.name} cannot sign in`);
  }
}

/**
 * Disconnects a staff phone whose cursor is ahead of the backup. It returns only after the restored
 * database has reached that version again with other writes, so only the nonce tells them apart.
 */
async function disconnectSyncedPhone(world, random) {
  const staffPhones = world.phones.filter((phone) => {
    const user = selectOptionalUser(phone.getState());
    return user && isStaff(user);
  });
  const phone = random.pickElement(staffPhones);
  if (!phone) return undefined;
  Object.assign(phone.network, { isOffline: false, hasFaults: false });
  await requireOpenApp(syncPhone)(world, phone);
  phone.network.isOffline = true;
  return phone;
}

async function runRound(world, random) {
  const backupIndex = random.pickInteger(0, OPERATIONS_PER_ROUND / 2);
  const restoreIndex = backupIndex + random.pickInteger(10, OPERATIONS_PER_ROUND / 4);
  for (const phone of world.phones) phone.network.hasFaults = true;
  let activePhones = world.phones;

  for (let index = 0; index < OPERATIONS_PER_ROUND; index += 1) {
    if (index === backupIndex) await takeBackup(world);
    if (index === restoreIndex) {
      const disconnectedPhone = await disconnectSyncedPhone(world, random.createChild());
      activePhones = world.phones.filter((phone) => phone !== disconnectedPhone);
      await restoreBackup(world, random);
    }
    const runOperation = random.pickElement(WEIGHTED_OPERATIONS);
    await runOperation(world, random.pickElement(activePhones), random.createChild());
    world.ledger.countEvent('operation');
  }
  await removeFaults(world);
  await assertInvariants(world);
}

/** Runs at least `operationCount` operations and returns the count of each kind of event. */
export async function runSimulation({ seed, operationCount, onProgress }) {
  const random = createRandom(seed);
  const eventCounts = { operation: 0 };

  while (eventCounts.operation < operationCount) {
    const world = await createWorld(random, eventCounts);
    try {
      await seedWorld(world, random.createChild());
      for (
        let round = 0;
        round < ROUNDS_PER_WORLD && eventCounts.operation < operationCount;
        round += 1
      ) {
        await runRound(world, random);
      }
    } finally {
      await world.stop();
    }
    onProgress(eventCounts.operation);
  }
  return eventCounts;
}
