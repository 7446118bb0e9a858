import { dequal } from 'dequal';

import { addDays, addMinutes, getDateInZone } from '../core/dates';
import { DomainError } from '../core/domain-error';
import { applyEdit } from '../core/edit';
import type { idInputSchema } from '../core/fields';
import { requireRecord } from '../core/record-reader';
import type { RecordChanges, Rule, RuleContext } from '../core/rule';
import type { createTimeEntrySchema, updateTimeEntrySchema } from './inputs';
import { countMinutes, MAX_ENTRY_MINUTES } from './intervals';
import type { TimeEntry } from './records';
import { resolveTimers } from './resolve-timers';
import {
  assertDayMatchesStart,
  assertNoOverlap,
  assertValidLength,
  getEarliestDate,
  getLatestDate,
  getOccupiedInterval,
} from './validation';

function getActorTimeZone({ records, actor }: RuleContext): string {
  return requireRecord(records, 'users', actor.id).timeZone;
}

function requireOwnEntry({ records, actor }: RuleContext, id: string): TimeEntry {
  const entry = requireRecord(records, 'timeEntries', id);
  if (entry.userId === actor.id) return entry;
  throw new DomainError('forbidden', `Time entry ${id} belongs to user ${entry.userId}`);
}

/** Lists the user's running timer and the entries on the days that could overlap `entry`. */
function listAdjacentEntries({ records }: RuleContext, entry: TimeEntry): TimeEntry[] {
  const { userId, start } = entry;
  const firstDay = getEarliestDate(addMinutes(start, -MAX_ENTRY_MINUTES));
  const lastDay = getLatestDate(addMinutes(start, MAX_ENTRY_MINUTES));

  const entries = [...records.list('timeEntries', { end: null, userId })];
  for (let day = firstDay; day <= lastDay; day = addDays(day, 1)) {
    entries.push(...records.list('timeEntries', { day, userId }).filter(({ end }) => end !== null));
  }
  return entries.filter(({ id }) => id !== entry.id);
}

function listManualEntries(entries: TimeEntry[]): TimeEntry[] {
  return entries.filter((entry) => !entry.isTimer);
}

/** Resolves the timers in `nextEntries` and returns how the result differs from `storedEntries`. */
function buildChanges(
  storedEntries: TimeEntry[],
  nextEntries: TimeEntry[],
  context: RuleContext,
): RecordChanges {
  const storedById = new Map(storedEntries.map((entry) => [entry.id, entry]));
  const options = { timeZone: getActorTimeZone(context), writeKey: context.writeKey };
  const changedEntries = resolveTimers(nextEntries, options).filter(
    (entry) => !dequal(entry, storedById.get(entry.id)),
  );
  return {
    created: { timeEntries: changedEntries.filter(({ id }) => !storedById.has(id)) },
    updated: { timeEntries: changedEntries.filter(({ id }) => storedById.has(id)) },
  };
}

export const createTimeEntry: Rule<typeof createTimeEntrySchema> = (input, context) => {
  const { id, projectId, start, end = null, note = '' } = input;
  requireRecord(context.records, 'projects', projectId);

  const entry: TimeEntry = {
    id,
    userId: context.actor.id,
    projectId,
    start,
    end,
    day: input.day ?? getDateInZone(start, getActorTimeZone(context)),
    minutes: end === null ? 0 : countMinutes({ start, end }),
    note,
    isTimer: end === null,
    stoppedAt: null,
  };
  assertDayMatchesStart(entry);

  const adjacentEntries = listAdjacentEntries(context, entry);
  if (end === null) {
    // The timer may have been stopped offline long ago, so only its first minute is certain.
    const firstMinute = { start, end: addMinutes(start, 1) };
    assertNoOverlap(firstMinute, listManualEntries(adjacentEntries), context.now);
  } else {
    assertValidLength({ start, end });
    assertNoOverlap({ start, end }, adjacentEntries, context.now);
  }
  return buildChanges(adjacentEntries, [...adjacentEntries, entry], context);
};

export const updateTimeEntry: Rule<typeof updateTimeEntrySchema> = (edit, context) => {
  const stored = requireOwnEntry(context, edit.id);
  if (edit.projectId) requireRecord(context.records, 'projects', edit.projectId);

  // A stop replaces an end that a later timer set, which the stopping phone may not have received.
  const isStop = stored.isTimer && stored.stoppedAt === null && !!edit.end && !edit.was?.end;
  const entry = applyEdit<TimeEntry>(isStop ? { ...stored, end: null } : stored, edit);
  const { start, end } = entry;

  if (start !== stored.start && !edit.day) {
    entry.day = getDateInZone(start, getActorTimeZone(context));
  }
  assertDayMatchesStart(entry);

  const hasNewTimes = isStop || start !== stored.start || end !== stored.end;
  if (!hasNewTimes) return { updated: { timeEntries: [entry] } };

  if (end !== null) {
    assertValidLength({ start, end });
    entry.minutes = countMinutes({ start, end });
    entry.stoppedAt = entry.isTimer ? end : null;
  }
  const adjacentEntries = listAdjacentEntries(context, entry);
  assertNoOverlap(
    getOccupiedInterval(entry, context.now),
    isStop ? listManualEntries(adjacentEntries) : adjacentEntries,
    context.now,
  );
  return buildChanges([...adjacentEntries, stored], [...adjacentEntries, entry], context);
};

export const deleteTimeEntry: Rule<typeof idInputSchema> = ({ id }, context) => {
  const adjacentEntries = listAdjacentEntries(context, requireOwnEntry(context, id));
  // Discarding a running timer returns its time to a stopped timer that it had shortened.
  return {
    ...buildChanges(adjacentEntries, adjacentEntries, context),
    removed: { timeEntries: [id] },
  };
};
