import { randomUUID } from 'node:crypto';

import { buildProjectThreads } from '@traklin/domain/messages/threads';
import {
  recordSchemas,
  type RecordKind,
  type RecordOf,
  type RecordsByKind,
} from '@traklin/domain/records';

import { FUTURE_DATE, generateObject } from './generate-value';

export function buildRecord<Kind extends RecordKind>(
  kind: Kind,
  fields: Partial<RecordOf<Kind>>,
): RecordOf<Kind> {
  return generateObject(recordSchemas[kind], { id: randomUUID(), ...fields });
}

/**
 * Inserts a project of `client`, with the studio's admin and member as its team, and records of
 * every kind. Personal records belong to `owner`. Returns the records by descriptive name.
 */
export async function insertProjectRecords(
  studio,
  { client = studio.client, owner = studio.member } = {},
) {
  const recordsByKind: RecordsByKind = {};
  function addRecord(kind, fields) {
    const record = buildRecord(kind, fields);
    (recordsByKind[kind] ??= []).push(record);
    return record;
  }

  const now = new Date().toISOString();
  const userId = owner.id;
  const memberIds = [studio.admin.id, studio.member.id];
  const project = addRecord('projects', {
    studioId: studio.id,
    memberIds,
    clientUserIds: [client.id],
  });
  const projectId = project.id;
  const [teamThread, thread] = buildProjectThreads(project).map((fields) =>
    addRecord('threads', fields),
  );

  const addFile = (fields = {}) =>
    addRecord('files', {
      projectId,
      uploadedBy: userId,
      mime: 'image/png',
      storagePath: randomUUID(),
      ...fields,
    });
  const room = addRecord('rooms', { projectId, name: 'Kitchen' });
  const draftRoom = addRecord('rooms', { projectId, name: 'Study' });
  const file = addFile();
  const draftItemFile = addFile();

  const itemFields = {
    projectId,
    roomId: room.id,
    unitPriceMinor: 45_000,
    productUrl: 'https://shop.example.com/pendant',
    needsApproval: true,
    priceVisible: true,
    status: 'awaiting_approval',
  };
  const item = addRecord('items', { ...itemFields, imageFileId: file.id });
  const hiddenPriceItem = addRecord('items', {
    ...itemFields,
    status: 'ordered',
    priceVisible: false,
  });
  const draftItem = addRecord('items', {
    ...itemFields,
    status: 'draft',
    roomId: draftRoom.id,
    imageFileId: draftItemFile.id,
  });
  const addStageEvent = (itemId) =>
    addRecord('stageEvents', { itemId, status: 'ordered', at: now, byUserId: userId });
  const addDecision = (itemId) =>
    addRecord('decisions', { itemId, unitPriceMinor: 45_000, byUserId: client.id });

  const invoiceFields = {
    projectId,
    totalMinor: 100_000,
    paidMinor: 0,
    lines: [{ description: 'Design', amountMinor: 100_000 }],
  };
  const invoice = addRecord('invoices', { ...invoiceFields, status: 'sent', number: randomUUID() });
  const addMessage = (threadId) =>
    addRecord('messages', { threadId, senderId: userId, sentAt: now });
  const message = addMessage(thread.id);
  const teamMessage = addMessage(teamThread.id);

  const records = {
    project,
    thread,
    teamThread,
    room,
    draftRoom,
    file,
    draftItemFile,
    item,
    hiddenPriceItem,
    draftItem,
    invoice,
    message,
    teamMessage,
    task: addRecord('tasks', { projectId }),
    doneTask: addRecord('tasks', { projectId, done: true, doneAt: now }),
    milestone: addRecord('milestones', { projectId }),
    stageEvent: addStageEvent(hiddenPriceItem.id),
    draftStageEvent: addStageEvent(draftItem.id),
    decision: addDecision(hiddenPriceItem.id),
    draftDecision: addDecision(draftItem.id),
    draftInvoice: addRecord('invoices', { ...invoiceFields, status: 'draft', number: '' }),
    payment: addRecord('payments', {
      invoiceId: invoice.id,
      method: 'bank_transfer',
      byUserId: userId,
    }),
    readMarker: addRecord('readMarkers', { threadId: thread.id, userId }),
    teamReadMarker: addRecord('readMarkers', { threadId: teamThread.id, userId }),
    projectFile: addFile({ itemId: item.id }),
    messageFile: addFile({ messageId: message.id }),
    teamMessageFile: addFile({ messageId: teamMessage.id }),
    timeEntry: addRecord('timeEntries', {
      projectId,
      userId,
      day: '2020-01-06',
      start: '2020-01-06T09:00:00.000Z',
      end: '2020-01-06T09:01:00.000Z',
    }),
    timeOffRequest: addRecord('timeOffRequests', {
      userId,
      startDate: '2099-01-05',
      endDate: '2099-01-05',
    }),
    call: addRecord('calls', {
      projectId,
      startsAt: `${FUTURE_DATE}T15:00:00.000Z`,
      organizerId: userId,
      invitationSent: true,
      participantIds: [...new Set([userId, studio.member.id, client.id])],
    }),
    timeBlock: addRecord('timeBlocks', {
      userId,
      start: '2099-01-06T09:00:00.000Z',
      end: '2099-01-06T10:00:00.000Z',
    }),
    closure: addRecord('closures', { startDate: '2099-01-07', endDate: '2099-01-07' }),
    assistantTurn: addRecord('assistantTurns', { userId }),
  };
  await studio.insertRecords(recordsByKind);
  return records;
}
