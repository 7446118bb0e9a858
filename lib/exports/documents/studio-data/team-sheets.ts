import { createDuration, createText } from '../values';
import type { DataContext } from './data-context';

export function buildTeamSheets(context: DataContext) {
  const { buildRecordSheet, createLabel, createNumber } = context;
  const { createDate, createInstant, createName, createUserName } = context;

  return {
    studios: buildRecordSheet('studios', (studio) => studio.name, {
      name: (studio) => createText(studio.name),
      address: (studio) => createText(studio.address),
      country: (studio) => createText(studio.country),
      phone: (studio) => createText(studio.phone),
      timeZone: (studio) => createText(studio.timeZone),
      taxNumber: (studio) => createText(studio.taxNumber),
      bankDetails: (studio) => createText(studio.bankDetails),
      currency: (studio) => createText(studio.defaultCurrency),
      taxRate: ({ defaultTaxRateBps }) =>
        createNumber(defaultTaxRateBps && defaultTaxRateBps / 100),
      paymentTermsDays: (studio) => createNumber(studio.paymentTermsDays),
      nextInvoiceNumber: (studio) => createNumber(studio.nextInvoiceNumber),
    }),
    users: buildRecordSheet('users', (user) => user.displayName, {
      name: (user) => createText(user.displayName),
      role: (user) => createLabel(`common.roles.${user.role}`),
      status: (user) => createLabel(`exports.accountStatuses.${user.status}`),
      email: (user) => createText(user.email),
      phone: (user) => createText(user.phone),
      timeZone: (user) => createText(user.timeZone),
    }),
    timeEntries: buildRecordSheet('timeEntries', (entry) => entry.start, {
      date: (entry) => createDate(entry.day),
      person: (entry) => createUserName(entry.userId),
      project: (entry) => createName('projects', entry.projectId),
      note: (entry) => createText(entry.note),
      start: (entry) => createInstant(entry.start),
      end: (entry) => createInstant(entry.end),
      minutes: (entry) => createNumber(entry.minutes),
      hours: (entry) => createDuration(entry.minutes),
      projectId: (entry) => createText(entry.projectId),
      personId: (entry) => createText(entry.userId),
    }),
    timeOffRequests: buildRecordSheet('timeOffRequests', (request) => request.startDate, {
      person: (request) => createUserName(request.userId),
      type: (request) => createLabel(`timeOff.types.${request.type}`),
      from: (request) => createDate(request.startDate),
      to: (request) => createDate(request.endDate),
      note: (request) => createText(request.note),
      status: (request) => createLabel(`timeOff.statuses.${request.status}`),
      decidedBy: (request) => createUserName(request.decidedBy),
      personId: (request) => createText(request.userId),
    }),
    timeBlocks: buildRecordSheet('timeBlocks', (block) => block.start, {
      person: (block) => createUserName(block.userId),
      title: (block) => createText(block.title),
      start: (block) => createInstant(block.start),
      end: (block) => createInstant(block.end),
      personId: (block) => createText(block.userId),
    }),
    closures: buildRecordSheet('closures', (closure) => closure.startDate, {
      title: (closure) => createText(closure.title),
      from: (closure) => createDate(closure.startDate),
      to: (closure) => createDate(closure.endDate),
    }),
  };
}
