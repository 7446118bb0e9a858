import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { DOCUMENT_CATALOG } from '@/lib/exports/catalog';

import { createExportFixture, createFilledFixture } from '../support/exports/export-fixture';
import {
  exportCsv,
  exportWorkbook,
  getPlannedText,
  planPages,
} from '../support/exports/render-files';

function getInvoiceText(invoiceFields, { studio, language = 'en' } = {}) {
  const fixture = createExportFixture({ studio });
  fixture.addInvoice(invoiceFields);
  return getPlannedText(fixture.createJob('invoice', { language }));
}

test("a document states its last sync in the studio's time zone", () => {
  const text = getPlannedText(createExportFixture().createJob('itemSchedule'));
  assert.match(text, /Data last synced Jan 7, 2027, 9:30\sAM/);
});

test("a document uses the phone's regional date format", () => {
  const job = createExportFixture().createJob('itemSchedule');
  job.source.languageTags = ['en-GB'];
  assert.match(getPlannedText(job), /Date \| 7 Jan 2027/);
});

test("the letterhead has the studio's phone number", () => {
  assert.match(getPlannedText(createExportFixture().createJob('itemSchedule')), /\+972 3-555-0100/);
});

test('a specification sheet names its project above the item', () => {
  const fixture = createExportFixture();
  fixture.addItem();
  assert.match(getPlannedText(fixture.createJob('specSheets')), /Loft · Kitchen.*Pendant/);
});

describe('invoice', () => {
  test('prints a negative line with a minus sign, not a hyphen', () => {
    const lines = [
      { description: 'Fee', amountMinor: 9000 },
      { description: 'Deposit', amountMinor: -5000 },
    ];
    assert.match(getInvoiceText({ lines }), /Deposit \| \u2212₪50\.00/);
  });

  test('keeps its last two lines, totals and bank details on one page', () => {
    for (let lineCount = 2; lineCount <= 30; lineCount += 1) {
      const fixture = createExportFixture();
      fixture.addInvoice({
        lines: Array(lineCount).fill({ description: 'Fee', amountMinor: 100 }),
      });
      assert.match(planPages(fixture.createJob('invoice')).at(-1), /Fee.*Fee.*Balance due.*IBAN/);
    }
  });

  test('shows tax rounded once, the amount paid and the balance', () => {
    const lines = [{ description: 'Fee', amountMinor: 13_866 }];
    assert.match(
      getInvoiceText({ lines, taxRateBps: 1900, paidMinor: 5000 }).replaceAll(' | ', ' '),
      /Subtotal ₪138.66 Tax 19% ₪26.35 Total ₪165.01 Paid ₪50.00 Balance due ₪115.01/,
    );
  });

  test('names the parties as they were when it was sent', () => {
    const fixture = createExportFixture();
    fixture.addInvoice();
    fixture.studio.bankDetails = 'Changed bank';
    fixture.project.clientName = 'Changed client';
    assert.match(getPlannedText(fixture.createJob('invoice')), /Sample Client.*IBAN DE00 1234/);
  });

  const lines = Array.from({ length: 50 }, () => ({ description: 'Fee', amountMinor: 100 }));
  for (const [mark, fields] of Object.entries({
    Draft: { status: 'draft' },
    Void: { status: 'void' },
    Paid: { paidMinor: 5000 },
  })) {
    test(`is marked ${mark} on every page`, () => {
      const fixture = createExportFixture();
      fixture.addInvoice({ lines, ...fields });
      const marks = planPages(fixture.createJob('invoice')).map(
        (page) => /class="mark-[^>]*>(\w+)/.exec(page)?.[1],
      );
      assert.deepEqual(marks, [mark, mark, mark]);
    });
  }

  test('asks for no payment when it is void', () => {
    assert.doesNotMatch(getInvoiceText({ status: 'void' }), /Balance due|IBAN/);
  });

  test('of an Israeli studio is a payment request in English', () => {
    assert.match(
      getInvoiceText({}, { studio: { country: 'IL' } }),
      /דרישת תשלום.*not a tax invoice or receipt/,
    );
  });

  test('of an Israeli studio is a payment request in Hebrew', () => {
    assert.match(
      getInvoiceText({}, { studio: { country: 'IL' }, language: 'he' }),
      /דרישת תשלום.*אינו מהווה חשבונית מס או קבלה/,
    );
  });
});

describe('item schedule', () => {
  const fixture = createExportFixture();
  const bedroom = fixture.addRoom({ name: 'Bedroom' });
  fixture.addItem();
  fixture.addItem({
    name: 'Futon',
    vendor: 'Sample Beds',
    roomId: bedroom.id,
    currency: 'JPY',
    quantity: 1,
  });
  const listNames = (options) =>
    exportCsv(fixture.createJob('itemSchedule', options)).records.map((record) => record.Item);

  test('totals each room and the project by currency', () => {
    const totals = exportCsv(fixture.createJob('itemSchedule')).footer.filter((row) => row.Total);
    assert.deepEqual(
      totals.map((row) => `${row.Room} ${row.Total} ${row.Currency}`),
      [
        'Kitchen total 1350 ILS',
        'Bedroom total 45000 JPY',
        'Project total 1350 ILS',
        'Project total 45000 JPY',
      ],
    );
  });

  test("prints the total in the studio's currency first and adds the others to it", () => {
    const euroFixture = createExportFixture();
    euroFixture.addItem({ currency: 'EUR', quantity: 1 });
    euroFixture.addItem();
    assert.match(
      getPlannedText(euroFixture.createJob('itemSchedule')),
      /Project total \| ₪1,350\.00 \| \+\s€450\.00/,
    );
  });

  test('says that prices are before tax', () => {
    assert.match(getPlannedText(fixture.createJob('itemSchedule')), /Prices are before tax/);
  });

  test('covers only the chosen rooms', () => {
    assert.deepEqual(listNames({ roomIds: [bedroom.id] }), ['Futon']);
  });

  test('covers only the chosen vendor', () => {
    assert.deepEqual(listNames({ vendor: 'Sample Lighting' }), ['Pendant']);
  });
});

describe('order status', () => {
  const fixture = createExportFixture();
  fixture.addItem({ name: 'Not ordered' });
  const order = fixture.addItem({
    status: 'at_vendor_shipped',
    orderedAt: '2026-12-20',
    expectedDate: '2027-01-03',
  });
  fixture.addRecord('stageEvents', {
    itemId: order.id,
    status: 'at_vendor_shipped',
    at: '2026-12-27T23:30:00.000Z',
  });

  test("dates each stage and counts late days by the studio's day", () => {
    const { records } = exportCsv(fixture.createJob('orderStatus'));
    assert.deepEqual(
      records.map((record) => [
        record.Ordered,
        record.Shipped,
        record.Delivered,
        record['Days late'],
      ]),
      [['2026-12-20', '2026-12-28', '', '4']],
    );
  });

  test('can be grouped by vendor', () => {
    const text = getPlannedText(fixture.createJob('orderStatus', { groupBy: 'vendor' }));
    assert.match(text, /Sample Lighting \| 3 \| Pendant \| Kitchen/);
  });
});

describe('approvals record', () => {
  test('shows the quantity and price that were decided on, not the current ones', () => {
    const fixture = createExportFixture();
    fixture.addDecision(fixture.addItem({ revision: 2 }), { quantity: 2, unitPriceMinor: 40_000 });
    assert.match(
      getPlannedText(fixture.createJob('approvals')),
      /Revised since this decision.*\| 2 \| ₪400.00 \| ₪800.00/,
    );
  });

  test('says when staff recorded the decision', () => {
    const fixture = createExportFixture();
    fixture.addDecision(fixture.addItem(), { byUserId: fixture.member.id, recordedByStaff: true });
    assert.match(
      getPlannedText(fixture.createJob('approvals')),
      /Sample member.*Recorded by the studio/,
    );
  });
});

describe('timesheet', () => {
  const fixture = createExportFixture();
  fixture.addTimeEntry({ note: 'Own' });
  fixture.addTimeEntry({ note: 'Colleague', userId: fixture.member.id, day: '2027-01-06' });
  fixture.addTimeEntry({ note: 'Last week', day: '2027-01-03' });
  fixture.addTimeEntry({ note: 'Running', end: null, minutes: 0 });
  const listNotes = (options) =>
    exportCsv(fixture.createJob('timesheet', options)).records.map((record) => record.Note);

  test("lists the exporter's finished entries of the week", () => {
    assert.deepEqual(listNotes(), ['Own']);
  });

  test('covers a chosen range', () => {
    assert.deepEqual(listNotes({ startDate: '2026-12-01' }), ['Last week', 'Own']);
  });

  test('covers the team for an admin', () => {
    assert.deepEqual(listNotes({ includeTeam: true }), ['Own', 'Colleague']);
  });

  test('never covers the team for a member', () => {
    assert.deepEqual(listNotes({ includeTeam: true, user: fixture.member }), ['Colleague']);
  });

  test('sums hours by project and day', async () => {
    const workbook = await exportWorkbook(fixture.createJob('timesheet', { includeTeam: true }));
    const [record] = workbook['By project'].records;
    assert.deepEqual(
      [record['Mon 4'], record['Tue 5'], record['Wed 6'], record.Hours],
      [null, 1.5, 1.5, 3],
    );
  });
});

describe('invoiced amounts', () => {
  const fixture = createExportFixture();
  fixture.addInvoice({ number: '0001', paidMinor: 40_000 });
  fixture.addInvoice({ number: '0002', status: 'void' });
  fixture.addInvoice({ number: '', status: 'draft' });
  fixture.addInvoice({ number: '0003', issueDate: '2027-01-06' });

  test('the invoice list totals only issued invoices', () => {
    const [total] = exportCsv(fixture.createJob('invoiceList')).footer;
    assert.deepEqual([total.Invoiced, total.Paid, total.Owed], ['2000', '400', '1600']);
  });

  test('the invoice list has every number issued within the dates', () => {
    const { records } = exportCsv(fixture.createJob('invoiceList', { endDate: '2027-01-05' }));
    assert.deepEqual(
      records.map((record) => record.Number),
      ['0001', '0002'],
    );
  });

  test("the project report's balance counts only issued invoices", () => {
    assert.match(
      getPlannedText(fixture.createJob('projectReport')).replaceAll(' | ', ' '),
      /Invoiced ₪2,000.00 Paid ₪400.00 Owed ₪1,600.00/,
    );
  });
});

for (const [kind, { formats }] of Object.entries(DOCUMENT_CATALOG)) {
  if (!formats.includes('pdf')) continue;

  test(`markup in any field of ${kind} is escaped`, () => {
    const job = createFilledFixture(() => '<b>').createJob(kind, { audience: 'studio' });
    const markup = planPages(job).join('');
    assert.match(markup, /&lt;b&gt;/);
    assert.doesNotMatch(markup, /<b>/);
  });
}

test('a quote in a product link cannot end its attribute', () => {
  const fixture = createExportFixture();
  fixture.addItem({ productUrl: 'https://shop.example/"style="' });
  assert.match(
    planPages(fixture.createJob('specSheets'))[0],
    /href="https:\/\/shop.example\/&quot;style=&quot;"/,
  );
});
