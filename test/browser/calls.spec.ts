import { addMinutes } from '@traklin/domain/core/dates';
import ICAL from 'ical.js';

import { expect, test } from '../support/browser/fixtures';
import { buildCall } from '../support/call-builders';
import {
  bookCalls,
  BOOKING_DATE,
  createCallStudio,
  getInstant,
  pullCalls,
} from '../support/call-studio';

async function pickValue(device, buttonName, value) {
  await device.pressButton(buttonName);
  await device.fillPicker(value);
  await device.pressButton('Done');
}

function getSlot(device, name) {
  return device.page.getByRole('radio', { name, exact: true });
}

test('a client books an offered slot in their own zone and adds it to their calendar', async ({
  server,
  openDevice,
}) => {
  const { client } = await createCallStudio(server);
  const device = await openDevice(client, { timezoneId: 'Asia/Kolkata' });
  await device.pressButton('Book a call');
  await device.page.getByLabel('Title').fill('Tile samples');
  await pickValue(device, /^Choose a date/, BOOKING_DATE);
  await getSlot(device, '3:30 PM').click();
  await expect(device.page.getByText('10:00 AM for the studio')).toBeVisible();
  await device.pressButton('Book');

  await device.pressButton('Add to calendar');
  const { bytes } = await device.receiveSharedFile();
  const event = ICAL.Component.fromString(Buffer.from(bytes).toString()).getFirstSubcomponent(
    'vevent',
  );
  expect(event.getFirstPropertyValue('dtstart').toJSDate().toISOString()).toBe(getInstant('10:00'));
});

test('a slot that was taken while a client filled in the form is no longer offered', async ({
  server,
  openDevice,
}) => {
  const { admin, member, client } = await createCallStudio(server);
  const device = await openDevice(client);
  await device.openRoute(`/calls/new?date=${BOOKING_DATE}`);
  await device.page.getByLabel('Title').fill('Tile samples');
  await getSlot(device, '10:00 AM').click();
  await bookCalls(admin, [member]);
  await device.pressButton('Book');

  await expect(getSlot(device, '10:45 AM')).toBeVisible();
  await expect(getSlot(device, '10:00 AM')).toBeHidden();
});

test('a clash names who is busy and books the nearest free time', async ({
  server,
  openDevice,
}) => {
  const { admin, member, client, projectId } = await createCallStudio(server);
  await bookCalls(admin, [client]);
  const device = await openDevice(member);
  await device.openRoute(`/calls/new?projectId=${projectId}&date=${BOOKING_DATE}`);
  await device.page.getByLabel('Title').fill('Lighting');
  await pickValue(device, 'Another time', '10:00');
  await device.pressButton('Book');

  await expect(device.page.getByRole('dialog')).toContainText('Test client is busy then.');
  await device.pressButton(/^10:45/);
  await expect(device.page.getByRole('button', { name: 'Reschedule' })).toBeVisible();
  expect((await pullCalls(member))[0].startsAt).toBe(getInstant('10:45'));
});

test('the studio moves a call to the time that a client proposed', async ({
  server,
  openDevice,
}) => {
  const { member, client } = await createCallStudio(server);
  const [{ id }] = await bookCalls(member, [client]);
  const clientDevice = await openDevice(client);
  const memberDevice = await openDevice(member);
  await memberDevice.openRoute(`/calls/${id}`);
  await clientDevice.openRoute(`/calls/${id}`);

  await clientDevice.pressButton('Propose another time');
  await getSlot(clientDevice, '2:00 PM').click();
  await clientDevice.pressButton('Decline and propose');
  await memberDevice.pressButton('Move the call to this time');

  await expect(clientDevice.page.getByText('You’re going')).toBeVisible();
  expect((await pullCalls(client))[0].startsAt).toBe(getInstant('14:00'));
});

test('a series is booked, edited from its second call and cancelled from its third', async ({
  server,
  openDevice,
}) => {
  const { member, client, projectId } = await createCallStudio(server);
  const device = await openDevice(member);
  const { page } = device;
  await device.openRoute(`/calls/new?projectId=${projectId}&date=${BOOKING_DATE}`);
  await page.getByLabel('Title').fill('Planning');
  await getSlot(device, '10:00 AM').click();
  await page.getByRole('radio', { name: 'Weekly' }).click();
  await device.pressButton('Book');
  await expect(page.getByRole('button', { name: 'Reschedule' })).toBeVisible();
  const calls = await pullCalls(client);

  await device.openRoute(`/calls/${calls[1].id}/edit`);
  await page.getByRole('radio', { name: 'This and the following' }).click();
  await page.getByLabel('Title').fill('Site update');
  await device.pressButton('Save');
  await expect(page.getByLabel('Title')).toBeHidden();

  await device.openRoute(`/calls/${calls[2].id}`);
  await device.pressButton('Cancel call');
  await page.getByRole('radio', { name: 'This and the following' }).click();
  await page.getByLabel('Reason').fill('The site is closed');
  await device.pressButton('Cancel call');
  await expect(page.getByText('This call was cancelled')).toBeVisible();

  expect((await pullCalls(client)).map((call) => [call.title, call.cancelReason])).toEqual([
    ['Planning', ''],
    ['Site update', ''],
    ['Site update', 'The site is closed'],
    ['Site update', 'The site is closed'],
  ]);
});

test('Join on the Calls tab enters the room, and leaving returns to the tab', async ({
  studio,
  openDevice,
}) => {
  await bookCalls(studio.member, [studio.client], { startsAt: new Date().toISOString() });
  const { page, pressButton } = await openDevice(studio.member);
  await page.getByRole('tab', { name: 'Calls' }).click();
  await page
    .getByRole('button', { name: /^Join .*Kitchen review/ })
    .first()
    .click();
  await pressButton('Join now');
  await expect(page.getByRole('timer')).toBeVisible();

  await pressButton('Leave call');
  await expect(page.getByText('Happening now')).toBeVisible();
});

test('accepting a declined call asks for confirmation when its time has been taken', async ({
  server,
  openDevice,
}) => {
  const { admin, member, client } = await createCallStudio(server);
  const [{ id }] = await bookCalls(admin, [member]);
  await member.call('replyToCall', { id, status: 'declined' });
  await bookCalls(client, [member]);
  const { page, openRoute, pressButton } = await openDevice(member);
  await openRoute(`/calls/${id}`);

  await pressButton('Accept');
  await pressButton('Accept anyway');
  await expect(page.getByText('You’re going')).toBeVisible();
});

test('a local time that does not exist is explained', async ({ studio, openDevice }) => {
  const year = new Date().getFullYear() + 1;
  const lastSundayOfMarch = `${year}-03-${31 - new Date(`${year}-03-31`).getUTCDay()}`;
  const device = await openDevice(studio.member, { timezoneId: 'Europe/London' });
  await device.openRoute(`/calls/new?date=${lastSundayOfMarch}`);
  await pickValue(device, 'Another time', '01:30');
  await expect(device.page.getByRole('alert')).toContainText('because the clocks go forward');
});

test('a line of the notes becomes a task', async ({ server, openDevice }) => {
  const { member, projectId, insertRecords } = await createCallStudio(server);
  const startsAt = addMinutes(new Date().toISOString(), -24 * 60);
  const call = buildCall({ projectId, participantIds: [member.id], startsAt, status: 'done' });
  await insertRecords({ calls: [call] });
  const device = await openDevice(member);
  await device.openRoute(`/calls/${call.id}`);

  await device.pressButton('Add notes');
  await device.page.getByLabel('Decisions and next steps').fill('Prefers brass\n- Order samples');
  await device.pressButton('Save');
  await device.pressButton('Make a task: Order samples');
  await expect
    .poll(async () => (await member.pullAll()).tasks)
    .toMatchObject([{ projectId, title: 'Order samples' }]);
});

test('offline, calls stay readable and booking requires a connection', async ({
  server,
  openDevice,
}) => {
  const { member, client } = await createCallStudio(server);
  await bookCalls(member, [client]);
  const device = await openDevice(member);
  await device.setOffline(true);
  await device.openRoute('/calls');
  await expect(
    device.page.getByRole('button', { name: /Next call.*Kitchen review/ }),
  ).toBeVisible();

  await device.pressButton('Book a call');
  await expect(device.page.getByText('Booking a call requires a connection.')).toBeVisible();
});

test('working hours and a time block shape the slots that a client is offered', async ({
  server,
  openDevice,
}) => {
  const { member, client } = await createCallStudio(server);
  const device = await openDevice(member);
  await device.openRoute('/availability');
  await device.pressButton(/^Tuesday/);
  await pickValue(device, /^Until/, '12:30');
  await device.pressButton('Save');
  await device.pressButton('Block time');
  await device.page.getByLabel('Reason').fill('Site visit');
  await pickValue(device, /^Date/, BOOKING_DATE);
  await device.pressButton('Save');

  const query = { participantIds: member.id, from: getInstant('00:00'), dayCount: 1 };
  await expect
    .poll(() => client.call('getCallAvailability', query))
    .toEqual({ slots: [getInstant('12:00')] });
});

test("choosing a day with calls folds the month and shows that day's agenda", async ({
  server,
  openDevice,
}) => {
  const { member, client } = await createCallStudio(server);
  await bookCalls(member, [client]);
  const device = await openDevice(member);
  await device.openRoute('/calls');
  await pickValue(device, /^Choose a date/, `${BOOKING_DATE.slice(0, 7)}-01`);
  await device.page.getByRole('radio', { name: '1 call' }).click();

  await expect(device.page.getByRole('radio')).toHaveCount(7);
  await expect(
    device.page.getByRole('button', { name: /^10:00.*Kitchen review/ }),
  ).toBeInViewport();
});

test('swiping the calendar shows the next month', async ({ studio, openDevice }) => {
  const device = await openDevice(studio.member);
  const { page } = device;
  await device.openRoute('/calls');
  await pickValue(device, /^Choose a date/, '2027-03-10');
  await page.getByRole('radio', { name: 'March 20' }).hover();
  await page.mouse.down();
  await page.mouse.move(
    40,
    (await page.getByRole('radio', { name: 'March 20' }).boundingBox()).y + 27,
    { steps: 10 },
  );
  await page.mouse.up();
  await expect(page.getByText('April 2027')).toBeVisible();
});
