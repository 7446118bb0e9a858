import { accountScreens } from './account';
import { callRoomScreens } from './call-room';
import { assistantScreens } from './assistant';
import { callScreens } from './calls';
import { exportScreens } from './exports';
import { fileScreens } from './files';
import { invoiceScreens } from './invoices';
import { messageScreens } from './messages';
import { itemScreens } from './items';
import { portalScreens } from './portal';
import { projectScreens } from './projects';
import type { Screen } from './screen';
import { settingsScreens } from './settings';
import { shareImportScreens } from './share-import';
import { syncScreens } from './sync';
import { timeScreens } from './time';
import { timeOffScreens } from './time-off';

export const screens: Screen[] = [
  ...accountScreens,
  ...projectScreens,
  ...itemScreens,
  ...shareImportScreens,
  ...portalScreens,
  ...callScreens,
  ...callRoomScreens,
  ...settingsScreens,
  ...syncScreens,
  ...timeScreens,
  ...timeOffScreens,
  ...invoiceScreens,
  ...exportScreens,
  ...fileScreens,
  ...messageScreens,
  ...assistantScreens,
];
