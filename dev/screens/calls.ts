import type { BrowserDevice } from '../automation/browser-device';
import { SAMPLE_CALL_IDS } from '../sample/call-ids';
import { SAMPLE_PROJECT_IDS } from '../sample/project-ids';
import type { Screen } from './screen';

const BOOKING_ROUTE = `/calls/new?projectId=${SAMPLE_PROJECT_IDS.penthouse}`;

const getCallRoute = (name: keyof typeof SAMPLE_CALL_IDS) => `/calls/${SAMPLE_CALL_IDS[name]}`;

function selectView(device: BrowserDevice, view: 'upcoming' | 'past') {
  return device.page.getByRole('tab', { name: device.t(`calls.views.${view}`) }).click();
}

function selectFirstSlot({ page, t }: BrowserDevice) {
  const slots = page.getByRole('radiogroup', { name: t('calls.slots.suggested') });
  return slots.getByRole('radio').first().click();
}

export const callScreens: Screen[] = [
  { name: 'calls-month-client', role: 'client', route: '/calls' },
  { name: 'calls-month', role: 'admin', route: '/calls' },
  {
    name: 'calls-week',
    role: 'admin',
    route: '/calls',
    steps: ({ page }) => page.getByRole('radio', { checked: true }).last().click(),
  },
  {
    name: 'calls-upcoming',
    role: 'admin',
    route: '/calls',
    steps: (device) => selectView(device, 'upcoming'),
  },
  {
    name: 'calls-past',
    role: 'client',
    route: '/calls',
    steps: (device) => selectView(device, 'past'),
  },
  {
    name: 'calls-empty',
    role: 'emptyStudioAdmin',
    route: '/calls',
    steps: (device) => selectView(device, 'upcoming'),
  },
  { name: 'calls-book', role: 'admin', route: BOOKING_ROUTE },
  {
    name: 'calls-book-repeat',
    role: 'admin',
    route: BOOKING_ROUTE,
    async steps(device) {
      await selectFirstSlot(device);
      await device.page.getByRole('radio', { name: device.t('calls.repeat.fortnightly') }).click();
      await device.page.getByLabel(device.t('calls.repeat.count')).scrollIntoViewIfNeeded();
    },
  },
  { name: 'calls-book-client', role: 'client', route: '/calls/new' },
  { name: 'calls-detail', role: 'admin', route: getCallRoute('current') },
  { name: 'calls-detail-invitation', role: 'client', route: getCallRoute('unanswered') },
  { name: 'calls-detail-proposal', role: 'admin', route: getCallRoute('proposed') },
  { name: 'calls-detail-phone', role: 'admin', route: getCallRoute('phone') },
  { name: 'calls-detail-notes', role: 'admin', route: getCallRoute('done') },
  { name: 'calls-detail-cancelled', role: 'client', route: getCallRoute('cancelled') },
  { name: 'calls-edit', role: 'admin', route: `${getCallRoute('weekly')}/edit` },
  {
    name: 'calls-reschedule',
    role: 'admin',
    route: getCallRoute('weekly'),
    async steps(device) {
      await device.pressButton(device.t('calls.detail.reschedule'));
      await selectFirstSlot(device);
    },
  },
  {
    name: 'calls-clash',
    role: 'admin',
    route: getCallRoute('phone'),
    async steps(device) {
      await device.pressButton(device.t('calls.detail.reschedule'));
      await device.pressButton(device.t('calls.slots.otherTime'));
      await device.fillPicker('13:00');
      await device.pressButton(device.t('common.done'));
      await device.pressButton(device.t('calls.detail.move'));
    },
  },
  {
    name: 'calls-propose',
    role: 'client',
    route: getCallRoute('unanswered'),
    steps: (device) => device.pressButton(device.t('calls.reply.propose')),
  },
  {
    name: 'calls-cancel',
    role: 'admin',
    route: getCallRoute('weekly'),
    steps: (device) => device.pressButton(device.t('calls.cancel.title')),
  },
  {
    name: 'calls-notes-sheet',
    role: 'admin',
    route: getCallRoute('done'),
    steps: (device) => device.pressButton(device.t('common.edit')),
  },
  { name: 'calls-availability', role: 'admin', route: '/availability' },
  {
    name: 'calls-working-day',
    role: 'admin',
    route: '/availability',
    async steps(device) {
      await device.page.getByRole('button', { name: '9:00' }).first().click();
      await device.pressButton(device.t('calls.availability.addHours'));
    },
  },
  {
    name: 'calls-time-block',
    role: 'admin',
    route: '/availability',
    steps: (device) => device.pressButton(device.t('calls.availability.addBlock')),
  },
  {
    name: 'calls-closure',
    role: 'admin',
    route: '/availability',
    steps: (device) => device.pressButton(device.t('calls.availability.addClosure')),
  },
];
