import { accountScreens } from './account';
import { callScreens } from './calls';
import { invoiceScreens } from './invoices';
import type { Screen } from './screen';
import { settingsScreens } from './settings';
import { timeScreens } from './time';
import { timeOffScreens } from './time-off';

export const screens: Screen[] = [
  ...accountScreens,
  ...callScreens,
  ...settingsScreens,
  ...timeScreens,
  ...timeOffScreens,
  ...invoiceScreens,
];
