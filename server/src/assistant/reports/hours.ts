import { isStaff } from '@traklin/domain/core/roles';
import type { TimeEntry } from '@traklin/domain/time/records';
import { sumMinutes } from '@traklin/domain/time/timesheet';
import { and } from 'drizzle-orm';

import { loadRecords } from '../../records/load-records';
import { timeEntries } from '../../time/tables';
import {
  buildRows,
  isDateInRange,
  listEntities,
  matchesAny,
  type Report,
  type ReportContext,
} from './report';

/** Returns the users whose hours are asked for, or undefined for the whole team. */
function listUserIds(context: ReportContext): string[] | undefined {
  const { query, scope } = context;
  const namedUserIds = listEntities(context, 'staff').flatMap((entity) => entity.userId ?? []);
  if (namedUserIds.length > 0) return namedUserIds;
  return scope.actor.role === 'admin' && !query.isFirstPerson ? undefined : [scope.actor.id];
}

function sumByName(
  entries: TimeEntry[],
  field: 'userId' | 'projectId',
  records: readonly { id: string; name: string }[],
) {
  return records
    .map(({ id, name }) => ({
      name,
      minutes: sumMinutes(entries.filter((entry) => entry[field] === id)),
    }))
    .filter(({ minutes }) => minutes > 0)
    .sort((first, second) => second.minutes - first.minutes);
}

export const hoursReport: Report = {
  timeframe: 'past',
  personKinds: ['staff'],
  usesAskerZone: true,
  async build(context) {
    const { scope, query, projects, users, projectIds, range, texts, formats } = context;
    const { actor } = scope;
    if (!isStaff(actor)) return { restriction: texts.restrictions.hours };
    const userIds = listUserIds(context);
    if (actor.role === 'member' && userIds?.some((userId) => userId !== actor.id)) {
      return { restriction: texts.restrictions.otherHours };
    }

    const condition = and(
      matchesAny(timeEntries.userId, userIds),
      matchesAny(timeEntries.projectId, projectIds),
      isDateInRange(timeEntries.day, range),
    );
    const entries = await loadRecords(scope, 'timeEntries', condition);
    const isByProject = userIds?.length === 1 || (query.has('project') && !projectIds);
    const people = users.map(({ id, displayName }) => ({ id, name: displayName }));
    const totals = isByProject
      ? sumByName(entries, 'projectId', projects)
      : sumByName(entries, 'userId', people);

    const namesStaff = listEntities(context, 'staff').length > 0;
    const ownerLabel = userIds ? formats.formatUserText(actor.displayName) : texts.wholeTeam;
    const isPartialTotal = actor.role === 'member' && !namesStaff && !query.isFirstPerson;
    return {
      ...buildRows(totals, ({ name, minutes }) => ({
        title: name,
        details: [formats.formatDuration(minutes)],
        path: '/time',
      })),
      total: formats.formatDuration(sumMinutes(entries)),
      filterLabels: [...(namesStaff ? [] : [ownerLabel]), ...(range ? [] : [texts.allTime])],
      notes: [
        isPartialTotal && texts.restrictions.otherHours,
        entries.some((entry) => entry.end === null) && texts.notes.runningTimer,
      ],
      listPath: '/time',
    };
  },
};
