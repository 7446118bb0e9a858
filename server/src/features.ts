import { accountFeature } from './account/feature';
import type { Feature } from './feature';
import { mailFeature } from './mail/feature';
import { pagesFeature } from './pages/feature';
import { syncFeature } from './sync/feature';

export const features: Feature[] = [
  // `onSave` hooks run in this order.
  accountFeature,
  mailFeature,
  pagesFeature,
  syncFeature,
];
