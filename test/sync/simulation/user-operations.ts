import { endpoints } from '@traklin/domain/endpoints';

import { buildOverwritingInput, selectServerRecord } from '@/store/outbox/conflict';
import { QUEUED_ENDPOINT_NAMES } from '@/store/outbox/entry';
import { selectRejectedEntries } from '@/store/outbox/selectors';
import { selectCurrentUser } from '@/store/session/selectors';

import { SAMPLE_PHOTO } from '../../support/memory-device';
import { billingWrites } from './billing-writes';
import { communicationWrites } from './communication-writes';
import { projectWrites } from './project-writes';
import { createWriteContext, NoCandidateError } from './write-context';

export const writeGenerators = { ...projectWrites, ...billingWrites, ...communicationWrites };

/** Creations outweigh deletions, so that records accumulate. Projects stay few, so that they fill. */
export function isInfrequentWrite(endpointName) {
  return endpointName.startsWith('delete') || endpointName === 'createProject';
}

/** Edits are the most frequent, because only they can conflict. */
function getWeight(endpointName) {
  if (isInfrequentWrite(endpointName)) return 1;
  return endpointName.startsWith('update') ? 6 : 3;
}

const WEIGHTED_ENDPOINT_NAMES = Object.keys(writeGenerators).flatMap((endpointName) =>
  Array(getWeight(endpointName)).fill(endpointName),
);

function generateInput(phone, random, endpointName) {
  const { role } = selectCurrentUser(phone.getState());
  if (!endpoints[endpointName].roles.includes(role)) return undefined;
  try {
    return writeGenerators[endpointName](createWriteContext(phone, random));
  } catch (error) {
    if (error instanceof NoCandidateError) return undefined;
    throw error;
  }
}

async function submitInput({ ledger }, phone, endpointName, input) {
  const isAccepted = await phone.runAction(async (client) => {
    if (endpointName === 'uploadFile') await client.queueUpload(SAMPLE_PHOTO, input);
    else await client.submitWrite(endpointName, input);

    if (QUEUED_ENDPOINT_NAMES.includes(endpointName)) {
      const { key } = client.store.getState().outbox.entries.at(-1);
      ledger.queuedWrites.set(key, { phone, endpointName });
    }
  });
  ledger.countEvent(isAccepted ? 'write.accepted' : 'write.refusedOrInterrupted');
  return isAccepted;
}

/** Resolves with whether the phone accepted a generated write to `endpointName`. */
export async function submitNamedWrite(world, phone, random, endpointName) {
  const input = generateInput(phone, random, endpointName);
  return input !== undefined && submitInput(world, phone, endpointName, input);
}

export async function submitRandomWrite(world, phone, random) {
  // `updateMe` always has an input, so the loop ends.
  for (;;) {
    const endpointName = random.pickElement(WEIGHTED_ENDPOINT_NAMES);
    const input = generateInput(phone, random, endpointName);
    if (input) return submitInput(world, phone, endpointName, input);
  }
}

/** Retries, discards or overwrites with ("keep mine") one entry under "Needs attention". */
export async function resolveRejection({ ledger }, phone, random) {
  const entry = random.pickElement(selectRejectedEntries(phone.getState()));
  if (!entry) return;
  ledger.countEvent(
    entry.rejection.code === 'edit_conflict' ? 'rejection.conflict' : 'rejection.other',
  );

  await phone.runAction(async (client) => {
    if (random.pickBoolean(0.2)) return client.retryEntry(entry.key);

    const queuedWrite = { phone, endpointName: entry.endpointName };
    ledger.queuedWrites.delete(entry.key);
    const serverRecord = selectServerRecord(phone.getState(), entry);
    if (entry.rejection.code !== 'edit_conflict' || !serverRecord || random.pickBoolean()) {
      return client.discardEntry(entry.key);
    }

    await client.editEntry(entry.key, buildOverwritingInput(entry, serverRecord));
    const { entries } = client.store.getState().outbox;
    const replacement = entries.find(({ sequence }) => sequence === entry.sequence);
    ledger.queuedWrites.set(replacement.key, queuedWrite);
  });
}
