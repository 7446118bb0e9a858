import { createText } from '../values';
import type { DataContext } from './data-context';

export function buildProjectSheets(context: DataContext) {
  const { buildRecordSheet, createLabel, createBoolean, createNumber } = context;
  const { createDate, createInstant, createName, createUserName, createUserNames } = context;

  return {
    projects: buildRecordSheet('projects', (project) => project.name, {
      project: (project) => createText(project.name),
      status: (project) => createLabel(`projects.statuses.${project.status}`),
      client: (project) => createText(project.clientName),
      address: (project) => createText(project.clientAddress),
      clientTaxNumber: (project) => createText(project.clientTaxNumber),
      clientAccounts: (project) => createUserNames(project.clientUserIds),
      team: (project) => createUserNames(project.memberIds),
      start: (project) => createDate(project.startDate),
      created: (project) => createInstant(project.createdAt),
    }),
    tasks: buildRecordSheet('tasks', (task) => task.createdAt, {
      project: (task) => createName('projects', task.projectId),
      task: (task) => createText(task.title),
      assignee: (task) => createUserName(task.assigneeId),
      targetDate: (task) => createDate(task.dueDate),
      done: (task) => createBoolean(task.done),
      doneAt: (task) => createInstant(task.doneAt),
      created: (task) => createInstant(task.createdAt),
      projectId: (task) => createText(task.projectId),
      personId: (task) => createText(task.assigneeId),
    }),
    milestones: buildRecordSheet('milestones', (milestone) => milestone.date, {
      project: (milestone) => createName('projects', milestone.projectId),
      milestone: (milestone) => createText(milestone.title),
      date: (milestone) => createDate(milestone.date),
      done: (milestone) => createBoolean(milestone.done),
      projectId: (milestone) => createText(milestone.projectId),
    }),
    rooms: buildRecordSheet('rooms', (room) => room.projectId, {
      project: (room) => createName('projects', room.projectId),
      room: (room) => createText(room.name),
      sortOrder: (room) => createNumber(room.sortOrder),
      projectId: (room) => createText(room.projectId),
    }),
    files: buildRecordSheet('files', (file) => file.createdAt, {
      project: (file) => createName('projects', file.projectId),
      file: (file) => createText(file.name),
      item: (file) => createName('items', file.itemId),
      type: (file) => createText(file.mime),
      sizeBytes: (file) => createNumber(file.sizeBytes),
      addedBy: (file) => createUserName(file.uploadedBy),
      date: (file) => createInstant(file.createdAt),
      projectId: (file) => createText(file.projectId),
      itemId: (file) => createText(file.itemId),
      messageId: (file) => createText(file.messageId),
      personId: (file) => createText(file.uploadedBy),
    }),
  };
}
