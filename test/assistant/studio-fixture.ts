import { answerQuestion } from '@traklin/server/assistant/answer-question';

import { buildRecord } from '../support/project-records';
import { server } from '../support/shared-server';

// Text that the client must never receive contains MARKER.

/** Wednesday 13 January in the studio's zone, and still the 12th in UTC. */
const NOW = '2027-01-12T22:30:00.000Z';

const studio = await server.createStudio({ timeZone: 'Asia/Jerusalem', weekStart: 'sun' });
export const { admin, client } = studio;
export const member = await studio.addUser('member', {
  displayName: 'Daniel Peretz',
  timeZone: 'America/New_York',
});
const colleague = await studio.addUser('member', { displayName: 'Noa Shalev' });

const buildProject = (fields) =>
  buildRecord('projects', { studioId: studio.id, status: 'active', ...fields });
const loft = buildProject({
  name: 'Loft',
  clientName: 'Rachel Adler',
  memberIds: [member.id],
  clientUserIds: [client.id],
});
export const villa = buildProject({
  name: 'Villa MARKER',
  clientName: 'Levi',
  memberIds: [colleague.id],
  clientUserIds: [],
});
const kitchen = buildRecord('rooms', { projectId: loft.id, name: 'Kitchen' });
const study = buildRecord('rooms', { projectId: loft.id, name: 'Study' });

const buildTask = (fields) =>
  buildRecord('tasks', {
    projectId: loft.id,
    title: 'Task MARKER',
    done: false,
    assigneeId: null,
    ...fields,
  });
const buildItem = (fields) =>
  buildRecord('items', {
    projectId: loft.id,
    roomId: kitchen.id,
    vendor: 'Flos',
    quantity: 1,
    unitPriceMinor: 10_000,
    currency: 'USD',
    priceVisible: true,
    ...fields,
  });
const buildInvoice = (fields) =>
  buildRecord('invoices', {
    projectId: loft.id,
    status: 'sent',
    currency: 'USD',
    issueDate: '2027-01-01',
    dueDate: '2027-01-13',
    paidMinor: 0,
    ...fields,
  });
const buildEntry = (user, day, minutes) =>
  buildRecord('timeEntries', {
    projectId: loft.id,
    userId: user.id,
    day,
    minutes,
    start: `${day}T08:00:00.000Z`,
    end: `${day}T12:00:00.000Z`,
  });
const buildCall = (fields) =>
  buildRecord('calls', {
    projectId: loft.id,
    status: 'scheduled',
    organizerId: member.id,
    participantIds: [member.id, client.id],
    notes: 'MARKER',
    ...fields,
  });

export const pendant = buildItem({
  name: 'Pendant',
  status: 'ordered',
  expectedDate: '2027-01-10',
  quantity: 3,
});
await studio.insertRecords({
  projects: [loft, villa],
  rooms: [kitchen, study],
  tasks: [
    buildTask({ title: 'Measure MARKER', dueDate: '2027-01-12' }),
    buildTask({ dueDate: '2027-01-13', assigneeId: member.id }),
    buildTask({ dueDate: '2027-01-17' }),
    buildTask({ dueDate: '2027-01-01', done: true }),
    ...Array.from({ length: 12 }, () => buildTask({ projectId: villa.id, dueDate: '2027-01-02' })),
  ],
  items: [
    pendant,
    buildItem({
      name: 'Desk',
      roomId: study.id,
      vendor: 'Vitra',
      status: 'ordered',
      expectedDate: '2027-01-11',
    }),
    buildItem({
      name: 'Stool',
      status: 'awaiting_approval',
      priceVisible: false,
      unitPriceMinor: 77_700,
    }),
    buildItem({ name: 'Rug', status: 'rejected' }),
    buildItem({
      name: 'Curtain MARKER',
      roomId: study.id,
      vendor: 'Vendor MARKER',
      status: 'draft',
    }),
  ],
  invoices: [
    buildInvoice({ number: '0041', totalMinor: 100_000, paidMinor: 40_000, dueDate: '2027-01-12' }),
    buildInvoice({ number: '0042', totalMinor: 5_000, currency: 'EUR' }),
    buildInvoice({ number: '0043', totalMinor: 88_800, projectId: villa.id }),
    buildInvoice({ number: '', totalMinor: 99_900, status: 'draft' }),
  ],
  timeEntries: [
    buildEntry(member, '2027-01-10', 60),
    buildEntry(member, '2027-01-11', 90),
    buildEntry(colleague, '2027-01-11', 120),
  ],
  calls: [
    buildCall({ title: 'Evening review', startsAt: '2027-01-13T01:00:00.000Z' }),
    buildCall({
      title: 'Cancelled review',
      startsAt: '2027-01-13T02:00:00.000Z',
      status: 'cancelled',
    }),
    buildCall({
      title: 'Team MARKER',
      startsAt: '2027-01-14T15:00:00.000Z',
      participantIds: [member.id],
    }),
  ],
});

export function askQuestion(user, question) {
  return answerQuestion(
    { db: server.services.db, studio: studio.studio, actor: user.user },
    question,
    NOW,
  );
}
