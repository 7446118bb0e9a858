import type { Call, CallReply } from '@traklin/domain/calls/records';
import { getCallStatus } from '@traklin/domain/calls/timing';

import { removeIsolates } from '@/lib/i18n/bidi';

import { createText } from '../values';
import type { DataContext } from './data-context';

function listReplierIds({ replies }: Call, status: CallReply['status']): string[] {
  return replies.filter((reply) => reply.status === status).map((reply) => reply.userId);
}

export function buildConversationSheets(context: DataContext) {
  const { records, now, buildRecordSheet, createLabel, createNumber } = context;
  const { createInstant, createName, createUserName, createUserNames } = context;

  function createProjectName({ threadId }: { threadId: string }) {
    return createName('projects', records.get('threads', threadId)?.projectId ?? null);
  }

  function createThreadName({ threadId }: { threadId: string }) {
    const thread = records.get('threads', threadId);
    return thread ? createLabel(`messages.threadKinds.${thread.kind}`) : null;
  }

  return {
    threads: buildRecordSheet('threads', (thread) => thread.projectId, {
      project: (thread) => createName('projects', thread.projectId),
      thread: (thread) => createThreadName({ threadId: thread.id }),
      participants: (thread) => createUserNames(thread.memberIds),
      projectId: (thread) => createText(thread.projectId),
    }),
    messages: buildRecordSheet('messages', (message) => message.sentAt, {
      project: createProjectName,
      thread: createThreadName,
      date: (message) => createInstant(message.sentAt),
      sender: (message) => createUserName(message.senderId),
      message: (message) => createText(message.body),
      photos: (message) => createNumber(message.fileIds.length || null),
      threadId: (message) => createText(message.threadId),
      personId: (message) => createText(message.senderId),
    }),
    readMarkers: buildRecordSheet('readMarkers', (marker) => marker.threadId, {
      project: createProjectName,
      thread: createThreadName,
      person: (marker) => createUserName(marker.userId),
      readUpTo: (marker) => createInstant(marker.readUpTo),
      threadId: (marker) => createText(marker.threadId),
      personId: (marker) => createText(marker.userId),
    }),
    calls: buildRecordSheet('calls', (call) => call.startsAt, {
      title: (call) => createText(call.title),
      project: (call) => createName('projects', call.projectId),
      type: (call) => createLabel(`calls.media.${call.medium}`),
      start: (call) => createInstant(call.startsAt),
      minutes: (call) => createNumber(call.durationMin),
      status: (call) => createLabel(`exports.callStatuses.${getCallStatus(call, now)}`),
      organizer: (call) => createUserName(call.organizerId),
      participants: (call) => createUserNames(call.participantIds),
      acceptedBy: (call) => createUserNames(listReplierIds(call, 'accepted')),
      declinedBy: (call) => createUserNames(listReplierIds(call, 'declined')),
      agenda: (call) => createText(call.agenda),
      notes: (call) => createText(call.notes),
      cancelReason: (call) => createText(call.cancelReason),
      projectId: (call) => createText(call.projectId),
    }),
    assistantTurns: buildRecordSheet('assistantTurns', (turn) => turn.at, {
      date: (turn) => createInstant(turn.at),
      question: (turn) => createText(turn.question),
      answer: (turn) => createText(removeIsolates(turn.answer)),
    }),
  };
}
