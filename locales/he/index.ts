import type { englishTexts } from '../en';
import type { Translation } from '../translation';
import { accountTexts } from './account';
import { appLockTexts } from './app-lock';
import { assistantTexts } from './assistant';
import { callRoomTexts } from './call-room';
import { callsTexts } from './calls';
import { commonTexts } from './common';
import { exportsTexts } from './exports';
import { filesTexts } from './files';
import { invoicesTexts } from './invoices';
import { itemsTexts } from './items';
import { messagesTexts } from './messages';
import { milestonesTexts } from './milestones';
import { navigationTexts } from './navigation';
import { notificationsTexts } from './notifications';
import { portalTexts } from './portal';
import { projectsTexts } from './projects';
import { roomsTexts } from './rooms';
import { settingsTexts } from './settings';
import { shareImportTexts } from './share-import';
import { syncTexts } from './sync';
import { tasksTexts } from './tasks';
import { timeTexts } from './time';
import { timeOffTexts } from './time-off';
import { trackerTexts } from './tracker';

export const hebrewTexts: Translation<typeof englishTexts> = {
  common: commonTexts,
  navigation: navigationTexts,
  account: accountTexts,
  settings: settingsTexts,
  sync: syncTexts,
  projects: projectsTexts,
  tasks: tasksTexts,
  milestones: milestonesTexts,
  rooms: roomsTexts,
  items: itemsTexts,
  tracker: trackerTexts,
  portal: portalTexts,
  files: filesTexts,
  time: timeTexts,
  timeOff: timeOffTexts,
  invoices: invoicesTexts,
  messages: messagesTexts,
  notifications: notificationsTexts,
  calls: callsTexts,
  callRoom: callRoomTexts,
  exports: exportsTexts,
  shareImport: shareImportTexts,
  assistant: assistantTexts,
  appLock: appLockTexts,
  errors: {
    ...commonTexts.errors,
    ...accountTexts.errors,
    ...syncTexts.errors,
    ...projectsTexts.errors,
    ...tasksTexts.errors,
    ...roomsTexts.errors,
    ...itemsTexts.errors,
    ...filesTexts.errors,
    ...timeTexts.errors,
    ...timeOffTexts.errors,
    ...invoicesTexts.errors,
    ...messagesTexts.errors,
    ...callsTexts.errors,
    ...callRoomTexts.errors,
  },
};
