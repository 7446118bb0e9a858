import assert from 'node:assert/strict';
import { test } from 'node:test';

import ICAL from 'ical.js';

import { buildCall } from '../../../../test/support/call-builders';
import { buildCalendarFile } from './calendar-file';

function buildFile(options = {}) {
  return buildCalendarFile({
    method: 'REQUEST',
    call: buildCall(),
    description: '',
    url: 'https://studio.example.test/open?path=%2Fcalls%2F1',
    now: '2027-03-01T00:00:00.000Z',
    organizer: { name: 'Sample designer', email: 'studio@example.test' },
    attendee: { name: 'Sample client', email: 'client@example.test', hasAccepted: false },
    alarmMin: 30,
    ...options,
  });
}

function parseEvent(file) {
  return ICAL.Component.fromString(file).getFirstSubcomponent('vevent');
}

test('a title with separators and line breaks stays one text value', () => {
  const title = 'Tiles; grout, \\ sealant\nSTATUS:CANCELLED';
  const event = parseEvent(buildFile({ call: buildCall({ title }) }));
  assert.equal(event.getFirstPropertyValue('summary'), title);
  assert.equal(event.getFirstPropertyValue('status'), 'CONFIRMED');
});

test('a quotation mark in a Hebrew acronym becomes gershayim', () => {
  const organizer = { name: 'סטודיו לדוגמה בע"מ', email: 'studio@example.test' };
  const property = parseEvent(buildFile({ organizer })).getFirstProperty('organizer');
  assert.equal(property.getParameter('cn'), 'סטודיו לדוגמה בע״מ');
});

test('the attendee is not asked for a mailed reply', () => {
  assert.equal(parseEvent(buildFile()).getFirstProperty('attendee').getParameter('rsvp'), 'FALSE');
});

test("the alarm follows the reader's reminder lead time", () => {
  const alarm = parseEvent(buildFile()).getFirstSubcomponent('valarm');
  assert.equal(alarm.getFirstPropertyValue('trigger').toSeconds(), -30 * 60);
});

test('a lead time of zero puts the alarm at the start', () => {
  const alarm = parseEvent(buildFile({ alarmMin: 0 })).getFirstSubcomponent('valarm');
  assert.equal(alarm.getFirstPropertyValue('trigger').toSeconds(), 0);
});

test("the alarm follows all of the event's properties", () => {
  assert.ok(buildFile().includes('END:VALARM\r\nEND:VEVENT'));
});

test('the file ends with CRLF', () => {
  assert.ok(buildFile().endsWith('END:VCALENDAR\r\n'));
});
