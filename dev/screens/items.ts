import { getSampleItemId } from '../sample/project-ids';
import type { Screen } from './screen';

const getItemRoute = (itemName: string) => `/items/${getSampleItemId(itemName)}`;

export const itemScreens: Screen[] = [
  { name: 'item-ordered', role: 'admin', route: getItemRoute('Fluted oak dining table') },
  { name: 'item-rejected', role: 'admin', route: getItemRoute('Hand-knotted wool rug') },
  {
    name: 'item-history',
    role: 'admin',
    route: getItemRoute('Dome pendant'),
    steps: ({ page }) => page.getByText('Black feels heavy').scrollIntoViewIfNeeded(),
  },
  {
    name: 'item-record-decision',
    role: 'admin',
    route: getItemRoute('Dome pendant'),
    steps: (device) => device.pressButton(device.t('items.decision.record')),
  },
  { name: 'item-new', role: 'admin', route: '/items/new' },
  { name: 'item-edit', role: 'admin', route: `${getItemRoute('Sella lounge chair')}/edit` },
  {
    name: 'item-edit-approval',
    role: 'admin',
    route: `${getItemRoute('Linen curtains')}/edit`,
    steps: ({ page, t }) => page.getByLabel(t('items.fields.finish')).scrollIntoViewIfNeeded(),
  },
  { name: 'tracker', role: 'admin', route: '/tracker' },
  {
    name: 'tracker-to-order',
    role: 'admin',
    route: '/tracker',
    steps: ({ page, t }) => page.getByRole('radio', { name: t('tracker.toOrder') }).click(),
  },
  {
    name: 'item-order-details',
    role: 'admin',
    route: getItemRoute('Fluted oak dining table'),
    steps: (device) => device.pressButton(device.t('items.editOrder')),
  },
  { name: 'tracker-empty', role: 'emptyStudioAdmin', route: '/tracker' },
];
