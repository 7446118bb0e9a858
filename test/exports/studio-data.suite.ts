import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { createExportFixture } from '../support/exports/export-fixture';
import { exportWorkbook } from '../support/exports/render-files';

async function readFirstRecord(fixture, sheetName) {
  return (await exportWorkbook(fixture.createJob('studioData')))[sheetName].records[0];
}

describe('studio data', () => {
  test('has the name and the id of a related record', async () => {
    const fixture = createExportFixture();
    fixture.addItem();
    const record = await readFirstRecord(fixture, 'Items');
    assert.deepEqual([record.Room, record['Room ID']], ['Kitchen', fixture.room.id]);
  });

  test("holds a payment in the major unit of its invoice's currency", async () => {
    const fixture = createExportFixture();
    const invoiceId = fixture.addInvoice({ currency: 'KWD' }).id;
    fixture.addRecord('payments', { invoiceId, amountMinor: 1234, status: 'succeeded' });
    const record = await readFirstRecord(fixture, 'Payments');
    assert.deepEqual([record.Amount, record.Currency], [1.234, 'KWD']);
  });

  test('gives an invoice the status that the screens show today', async () => {
    const fixture = createExportFixture();
    fixture.addInvoice({ status: 'sent', dueDate: '2027-01-06' });
    assert.equal((await readFirstRecord(fixture, 'Invoices')).Status, 'Overdue');
  });

  test('holds a date as a date', async () => {
    const fixture = createExportFixture();
    fixture.addTimeEntry({ day: '2027-01-05' });
    assert.deepEqual((await readFirstRecord(fixture, 'Time entries')).Date, new Date('2027-01-05'));
  });

  for (const [start, expectedTime] of [
    ['2027-01-04T22:00:00.000Z', '2027-01-05T00:00Z'],
    ['2026-07-01T09:00:00.000Z', '2026-07-01T12:00Z'],
  ]) {
    test(`shows ${start} in the studio's time zone`, async () => {
      const fixture = createExportFixture();
      fixture.addTimeEntry({ start });
      assert.deepEqual(
        (await readFirstRecord(fixture, 'Time entries')).Start,
        new Date(expectedTime),
      );
    });
  }
});
