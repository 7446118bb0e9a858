import { addDays, addMinutes } from '@traklin/domain/core/dates';
import { buildEdit } from '@traklin/domain/core/edit';

import { selectRecordReader } from '@/store/records/selectors';
import { selectCurrentUser } from '@/store/session/selectors';

/** Thrown by a generator when the phone shows no record that it could act on. */
export class NoCandidateError extends Error {}

/** Half of all picks come from this many records, so that different phones contend for them. */
const CONTENDED_RECORD_COUNT = 2;

function requireCandidate(candidate) {
  if (!candidate) throw new NoCandidateError();
  return candidate;
}

/** Creates what a generator builds its input from: the phone's visible records and random values. */
export function createWriteContext(phone, random) {
  const records = selectRecordReader(phone.getState());
  const user = selectCurrentUser(phone.getState());
  const now = new Date().toISOString();

  function pickRecord(kind, isCandidate = (_record) => true) {
    const candidates = records.list(kind).filter(isCandidate);
    candidates.sort((first, second) => first.id.localeCompare(second.id));
    const candidateCount = random.pickBoolean() ? CONTENDED_RECORD_COUNT : candidates.length;
    return requireCandidate(random.pickElement(candidates.slice(0, candidateCount)));
  }

  return {
    ...random,
    records,
    user,
    id: phone.getClient().createId(),
    pickRecord,
    pickId: (kind, isCandidate) => pickRecord(kind, isCandidate).id,
    pickDate: () => addDays(now.slice(0, 10), random.pickInteger(1, 300)),
    pickInstant: (minMinutes, maxMinutes) =>
      addMinutes(now, random.pickInteger(minMinutes, maxMinutes)),
    isOwn: (record) => record.userId === user.id,

    /** Edits one of `values`' fields, with its visible value as `was`. */
    pickEdit(record, values) {
      const [field, value] = random.pickElement(Object.entries(values));
      return requireCandidate(buildEdit(record, { [field]: value }));
    },
  };
}
