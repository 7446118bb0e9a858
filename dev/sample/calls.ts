import type { Call } from '@traklin/domain/calls/records';
import { createAcceptance } from '@traklin/domain/calls/revisions';
import { addDays, getWeekStartDate, MINUTE_MS } from '@traklin/domain/core/dates';
import { studios } from '@traklin/server/account/tables';
import { getEpochMs } from '@traklin/server/calls/scheduling/zones';
import { saveChanges } from '@traklin/server/records/save-changes';
import type { Services } from '@traklin/server/services';
import { runSystemWrite } from '@traklin/server/writes/run-write';
import { eq } from 'drizzle-orm';

import { SAMPLE_STUDIO_ID } from './account';
import { SAMPLE_CALL_IDS } from './call-ids';
import { SAMPLE_PROJECT_IDS } from './project-ids';
import { SAMPLE_TIME_ZONE } from './sample-context';
import { getSampleId } from './sample-id';

const adminId = getSampleId('user', 'admin');
const memberId = getSampleId('user', 'member');
const secondMemberId = getSampleId('user', 'secondMember');
const clientId = getSampleId('user', 'client');
const hebrewClientId = getSampleId('user', 'hebrewClient');

/** Returns the instant of `hour`, in the studio's zone, `dayOffset` days after next Sunday. */
type GetInstant = (dayOffset: number, hour: number) => string;

function buildSampleCall(fields: Pick<Call, 'id' | 'title' | 'startsAt'> & Partial<Call>): Call {
  const { participantIds = [adminId, memberId, clientId] } = fields;
  return {
    projectId: SAMPLE_PROJECT_IDS.penthouse,
    agenda: '',
    medium: 'video',
    durationMin: 30,
    organizerId: adminId,
    participantIds,
    replies: participantIds.map(createAcceptance),
    status: 'scheduled',
    cancelReason: '',
    roomId: getSampleId('call-room', fields.id),
    seriesId: null,
    repeat: null,
    sequence: 0,
    scheduledAt: new Date().toISOString(),
    invitationSent: true,
    notes: '',
    ...fields,
  };
}

function buildClientCalls(getInstant: GetInstant): Call[] {
  return [
    buildSampleCall({
      id: SAMPLE_CALL_IDS.done,
      title: 'Kitchen finishes',
      startsAt: getInstant(-11, 16),
      durationMin: 45,
      status: 'done',
      notes:
        'Order two more zellige samples\nMeasure the niche for the oven\nRachel prefers unlacquered brass',
    }),
    buildSampleCall({
      id: SAMPLE_CALL_IDS.cancelled,
      title: 'Rug options',
      startsAt: getInstant(-13, 17),
      status: 'cancelled',
      cancelReason: 'The samples have not arrived yet.',
    }),
    buildSampleCall({
      id: SAMPLE_CALL_IDS.unanswered,
      title: 'Lighting plan',
      startsAt: getInstant(2, 16),
      durationMin: 45,
      agenda: 'Pendant height over the island\nDimmers in the main bedroom',
      replies: [adminId, memberId].map(createAcceptance),
    }),
    buildSampleCall({
      id: SAMPLE_CALL_IDS.proposed,
      title: 'Budget review',
      startsAt: getInstant(10, 16),
      participantIds: [adminId, clientId],
      replies: [
        createAcceptance(adminId),
        { userId: clientId, status: 'declined', proposedStartsAt: getInstant(11, 17) },
      ],
    }),
    buildSampleCall({
      id: SAMPLE_CALL_IDS.phone,
      projectId: SAMPLE_PROJECT_IDS.gardenHouse,
      title: 'בחירת אריחים',
      medium: 'phone',
      startsAt: getInstant(2, 11),
      participantIds: [adminId, hebrewClientId],
    }),
  ];
}

function buildWeeklyCalls(getInstant: GetInstant): Call[] {
  const repeat = { intervalWeeks: 1, occurrenceCount: 8, timeZone: SAMPLE_TIME_ZONE };
  return Array.from({ length: repeat.occurrenceCount }, (_, index) =>
    buildSampleCall({
      id: index === 0 ? SAMPLE_CALL_IDS.weekly : getSampleId('call', 'weekly', String(index)),
      projectId: null,
      title: 'Team planning',
      startsAt: getInstant(index * 7, 9.5),
      participantIds: [adminId, memberId, secondMemberId],
      seriesId: SAMPLE_CALL_IDS.weekly,
      repeat: { ...repeat, occurrenceIndex: index },
    }),
  );
}

/** Inserts the records directly, because the API refuses a call in the past. */
export async function seedCalls(services: Services, today: string): Promise<void> {
  const getDate = (dayOffset: number) => addDays(getWeekStartDate(today, 'sun'), 7 + dayOffset);
  const getInstant: GetInstant = (dayOffset, hour) =>
    new Date(getEpochMs(getDate(dayOffset), hour * 60, SAMPLE_TIME_ZONE)).toISOString();

  const created = {
    calls: [...buildClientCalls(getInstant), ...buildWeeklyCalls(getInstant)],
    timeBlocks: [
      {
        id: getSampleId('time-block'),
        userId: adminId,
        title: 'Site visit',
        start: getInstant(2, 13),
        end: getInstant(2, 15),
      },
    ],
    closures: [
      {
        id: getSampleId('closure'),
        title: 'Design fair',
        startDate: getDate(17),
        endDate: getDate(18),
      },
    ],
  };
  await runSystemWrite(services, SAMPLE_STUDIO_ID, ({ db }) =>
    saveChanges(db, SAMPLE_STUDIO_ID, { created }),
  );
}

/** Gives the sample studio, if there is one, a call that has just started. */
export async function resetCurrentCall(services: Services): Promise<void> {
  if ((await services.db.$count(studios, eq(studios.id, SAMPLE_STUDIO_ID))) === 0) return;
  const stepMs = 5 * MINUTE_MS;
  const call = buildSampleCall({
    id: SAMPLE_CALL_IDS.current,
    title: 'Living room review',
    startsAt: new Date(Math.floor(Date.now() / stepMs) * stepMs).toISOString(),
    durationMin: 60,
  });
  await runSystemWrite(services, SAMPLE_STUDIO_ID, async ({ db }) => {
    await saveChanges(db, SAMPLE_STUDIO_ID, { removed: { calls: [call.id] } });
    await saveChanges(db, SAMPLE_STUDIO_ID, { created: { calls: [call] } });
  });
}
