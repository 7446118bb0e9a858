import { accountFeature } from './account/feature';
import { assistantFeature } from './assistant/feature';
import { callRoomFeature } from './call-room/feature';
import { callsFeature } from './calls/feature';
import type { Feature } from './feature';
import { filesFeature } from './files/feature';
import { invoicesFeature } from './invoices/feature';
import { itemsFeature } from './items/feature';
import { jobsFeature } from './jobs/feature';
import { mailFeature } from './mail/feature';
import { messagesFeature } from './messages/feature';
import { pagesFeature } from './pages/feature';
import { shareImportFeature } from './share-import/feature';
import { syncFeature } from './sync/feature';
import { timeOffFeature } from './time-off/feature';

export const features: Feature[] = [
  // `onSave` hooks run in this order.
  accountFeature,
  assistantFeature,
  callsFeature,
  callRoomFeature,
  filesFeature,
  invoicesFeature,
  itemsFeature,
  jobsFeature,
  mailFeature,
  messagesFeature,
  pagesFeature,
  shareImportFeature,
  syncFeature,
  timeOffFeature,
];
