import { hasDeclined } from '@traklin/domain/calls/participants';
import type { Call } from '@traklin/domain/calls/records';
import { compareByStart } from '@traklin/domain/calls/series';
import { getCallStatus } from '@traklin/domain/calls/timing';
import { and } from 'drizzle-orm';

import { calls } from '../../calls/tables';
import { loadRecords } from '../../records/load-records';
import type { Entity } from '../matching/mentions';
import {
  buildRows,
  getProjectLabel,
  isInstantInRange,
  listEntities,
  matchesAny,
  type Report,
  type ReportContext,
  type ReportRow,
} from './report';

/** A project's client may have no account. Calls about that project then count as theirs. */
function involvesPerson(call: Call, { userId, projectIds = [] }: Entity): boolean {
  if (userId) return call.participantIds.includes(userId);
  return call.projectId !== null && projectIds.includes(call.projectId);
}

function buildCallRow(call: Call, context: ReportContext): ReportRow {
  const { scope, users, formats } = context;
  const otherNames = users
    .filter(({ id }) => id !== scope.actor.id && call.participantIds.includes(id))
    .map((user) => formats.formatUserText(user.displayName));
  return {
    title: call.title,
    details: [
      formats.formatDateTime(call.startsAt),
      getProjectLabel(context, call.projectId),
      otherNames.join(', '),
    ],
    path: `/calls/${call.id}`,
  };
}

function createCallReport(
  timeframe: 'past' | 'future',
  listStatuses: (context: ReportContext) => Call['status'][],
): Report {
  return {
    timeframe,
    personKinds: ['staff', 'client'],
    usesAskerZone: true,
    async build(context) {
      const { scope, query, projectIds, range, now, texts } = context;
      const condition = and(
        matchesAny(calls.projectId, projectIds),
        isInstantInRange(calls.startsAt, range, scope.actor.timeZone),
      );
      const people = listEntities(context, 'staff', 'client');
      const includedCalls = (await loadRecords(scope, 'calls', condition))
        .filter((call) => listStatuses(context).includes(getCallStatus(call, now)))
        .filter((call) => !hasDeclined(call, scope.actor.id))
        .filter(
          (call) => people.length === 0 || people.some((person) => involvesPerson(call, person)),
        )
        .sort(compareByStart);
      if (timeframe === 'past') includedCalls.reverse();

      const isAboutOthers =
        !query.isFirstPerson && (query.entities.length > 0 || query.has('team'));
      return {
        ...buildRows(includedCalls, (call) => buildCallRow(call, context)),
        notes: [isAboutOthers && texts.notes.ownCalls],
        listPath: '/calls',
      };
    },
  };
}

export const callReports = {
  calls: createCallReport('future', ({ range }) => (range ? ['scheduled', 'done'] : ['scheduled'])),
  pastCalls: createCallReport('past', () => ['done']),
  cancelledCalls: createCallReport('past', () => ['cancelled']),
};
