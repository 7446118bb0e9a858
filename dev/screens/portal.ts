import { getSampleItemId } from '../sample/project-ids';
import type { Screen } from './screen';

export const portalScreens: Screen[] = [
  { name: 'portal-home', role: 'client', route: '/' },
  { name: 'portal-home-hebrew', role: 'hebrewClient', route: '/' },
  {
    name: 'portal-reject',
    role: 'client',
    route: '/',
    steps: (device) =>
      device.pressButton(device.t('items.decision.rejectNamed', { name: 'Sella lounge chair' })),
  },
  { name: 'portal-approvals', role: 'client', route: '/work-list?filter=awaiting' },
  { name: 'portal-items', role: 'client', route: '/my-items' },
  {
    name: 'portal-item-hidden-price',
    role: 'client',
    route: `/items/${getSampleItemId('Walnut nightstand')}`,
  },
];
