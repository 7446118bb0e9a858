import { isStaff } from '@traklin/domain/core/roles';
import { listNextStatuses } from '@traklin/domain/items/statuses';
import { PROJECT_STATUSES } from '@traklin/domain/projects/records';

const UNAPPROVED_STATUSES = ['draft', 'awaiting_approval', 'rejected'];
const ORDERABLE_STATUSES = ['approved', 'ordered', 'at_vendor_shipped', 'at_warehouse'];

export function pickTeam(random, users) {
  const team = random.pickSubset(users, 0.7);
  return {
    memberIds: team.filter(isStaff).map(({ id }) => id),
    clientUserIds: team.filter((user) => !isStaff(user)).map(({ id }) => id),
  };
}

/** Input generators by endpoint name. */
export const projectWrites = {
  createProject: (context) => ({
    id: context.id,
    name: context.pickText(),
    clientName: context.pickText(),
    ...pickTeam(context, context.records.list('users')),
  }),
  updateProject: ({ pickEdit, pickRecord, pickText, pickElement }) =>
    pickEdit(pickRecord('projects'), { name: pickText(), status: pickElement(PROJECT_STATUSES) }),
  deleteProject({ pickRecord }) {
    const { id, name } = pickRecord('projects', ({ status }) => status === 'done');
    return { id, name };
  },

  createTask: ({ id, pickId, pickText }) => ({
    id,
    projectId: pickId('projects'),
    title: pickText(),
    assigneeId: pickId('users', isStaff),
  }),
  updateTask({ pickEdit, pickRecord, pickText }) {
    const task = pickRecord('tasks');
    return pickEdit(task, { title: pickText(), done: !task.done });
  },
  deleteTask: ({ pickId }) => ({ id: pickId('tasks') }),

  createMilestone: ({ id, pickId, pickText, pickDate }) => ({
    id,
    projectId: pickId('projects'),
    title: pickText(),
    date: pickDate(),
  }),
  updateMilestone: ({ pickEdit, pickRecord, pickText, pickDate }) =>
    pickEdit(pickRecord('milestones'), { title: pickText(), date: pickDate() }),
  deleteMilestone: ({ pickId }) => ({ id: pickId('milestones') }),

  createRoom: ({ id, pickId, pickText }) => ({
    id,
    projectId: pickId('projects'),
    name: pickText(),
  }),
  updateRoom: ({ pickEdit, pickRecord, pickText }) =>
    pickEdit(pickRecord('rooms'), { name: pickText() }),
  reorderRooms({ records, pickRecord }) {
    const { projectId } = pickRecord('rooms');
    return { id: projectId, roomIds: records.list('rooms', { projectId }).map(({ id }) => id) };
  },
  deleteRoom({ records, pickRecord }) {
    const { id, projectId } = pickRecord('rooms');
    const otherRoom = records.list('rooms', { projectId }).find((room) => room.id !== id);
    return { id, moveItemsToRoomId: otherRoom?.id };
  },
  submitRoomDrafts: ({ pickRecord }) => ({
    id: pickRecord('items', ({ status }) => status === 'draft').roomId,
  }),

  createItem({ id, pickRecord, pickText, pickInteger, pickBoolean, pickElement }) {
    const room = pickRecord('rooms');
    const status = pickElement(['draft', 'awaiting_approval', 'approved']);
    return {
      id,
      projectId: room.projectId,
      roomId: room.id,
      name: pickText(),
      quantity: pickInteger(1, 9),
      unitPriceMinor: pickInteger(0, 100_000),
      currency: 'USD',
      productUrl: 'https://shop.example/product',
      priceVisible: pickBoolean(),
      needsApproval: status !== 'approved',
      status,
    };
  },
  updateItem({ pickEdit, pickRecord, pickText, pickInteger }) {
    const item = pickRecord('items');
    const values = {
      name: pickText(),
      quantity: pickInteger(1, 9),
      priceVisible: !item.priceVisible,
    };
    return pickEdit(item, values);
  },
  deleteItem: ({ pickId }) => ({ id: pickId('items') }),
  setItemStage({ pickRecord, pickElement, pickBoolean }) {
    const statuses = pickBoolean(0.7) ? ORDERABLE_STATUSES : UNAPPROVED_STATUSES;
    const item = pickRecord('items', ({ status }) => statuses.includes(status));
    return { id: item.id, status: pickElement(listNextStatuses(item)) };
  },
  undoStageEvent: ({ pickId, user }) => ({
    id: pickId('stageEvents', ({ byUserId }) => byUserId === user.id),
  }),
  decideItem({ pickRecord, pickElement, pickText }) {
    const { id, revision } = pickRecord('items', ({ status }) => status === 'awaiting_approval');
    return { id, revision, status: pickElement(['approved', 'rejected']), comment: pickText() };
  },
};
