import { addMinutes, MINUTES_PER_DAY } from '@traklin/domain/core/dates';
import { buildSingletonEdit } from '@traklin/domain/core/edit';

const isScheduled = ({ status }) => status === 'scheduled';

const uploadTargets = [
  ({ pickId }) => ({ projectId: pickId('projects') }),
  ({ pickRecord }) => {
    const item = pickRecord('items');
    return { projectId: item.projectId, itemId: item.id };
  },
  ({ pickRecord, user }) => {
    const message = pickRecord('messages', ({ senderId }) => senderId === user.id);
    const thread = pickRecord('threads', ({ id }) => id === message.threadId);
    return { projectId: thread.projectId, messageId: message.id };
  },
  () => ({ purpose: 'logo' }),
];

/** Input generators by endpoint name. */
export const communicationWrites = {
  updateMe: ({ user, pickText }) => buildSingletonEdit(user, { displayName: pickText() }),
  updateStudio: ({ pickRecord, pickText }) =>
    buildSingletonEdit(pickRecord('studios'), { address: pickText() }),

  sendMessage: ({ id, pickId, pickText }) => ({
    id,
    threadId: pickId('threads'),
    body: pickText(),
  }),
  deleteMessage: ({ pickId, user }) => ({
    id: pickId('messages', ({ senderId }) => senderId === user.id),
  }),
  markThreadRead: ({ pickId }) => ({ id: pickId('threads') }),

  uploadFile: (context) => context.pickElement(uploadTargets)(context),
  deleteFile: ({ pickId }) => ({ id: pickId('files', ({ messageId }) => messageId === null) }),

  createCall: ({ id, records, pickRecord, pickText, pickInstant, pickSubset }) => {
    const project = pickRecord('projects');
    const candidateIds = [...project.memberIds, ...project.clientUserIds];
    return {
      id,
      projectId: project.id,
      title: pickText(),
      medium: 'phone',
      startsAt: pickInstant(MINUTES_PER_DAY, 30 * MINUTES_PER_DAY),
      durationMin: 30,
      participantIds: pickSubset(candidateIds, 0.5).filter((userId) =>
        records.get('users', userId),
      ),
      allowClash: true,
    };
  },
  replyToCall: ({ pickId, pickElement }) => ({
    id: pickId('calls', isScheduled),
    status: pickElement(['accepted', 'declined']),
  }),
  updateCall({ pickEdit, pickRecord }) {
    const call = pickRecord('calls', isScheduled);
    return {
      ...pickEdit(call, { participantIds: call.participantIds.slice(0, -1) }),
      allowClash: true,
    };
  },
  updateCallNotes: ({ pickEdit, pickRecord, pickText }) =>
    pickEdit(pickRecord('calls'), { notes: pickText() }),
  cancelCall: ({ pickId }) => ({ id: pickId('calls', isScheduled) }),

  createTimeBlock({ id, pickText, pickInstant }) {
    const start = pickInstant(MINUTES_PER_DAY, 30 * MINUTES_PER_DAY);
    return { id, title: pickText(), start, end: addMinutes(start, 60) };
  },
  deleteTimeBlock: ({ pickId }) => ({ id: pickId('timeBlocks') }),
  createClosure({ id, pickText, pickDate }) {
    const date = pickDate();
    return { id, title: pickText(), startDate: date, endDate: date };
  },
  deleteClosure: ({ pickId }) => ({ id: pickId('closures') }),
};
