import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { buildJobDocument } from '@/lib/exports/export-job';

import { createExportFixture } from '../support/exports/export-fixture';
import {
  exportCsv,
  exportWorkbook,
  getPlannedText,
  planPages,
} from '../support/exports/render-files';

/** The visible total is 1,350.00. The sofa's price is the only source of the digits 777. */
function createMixedFixture({ hiddenPriceMinor = 77_700 } = {}) {
  const fixture = createExportFixture();
  fixture.addItem({ name: 'Pendant', productUrl: 'https://lighting.example/pendant' });
  fixture.addItem({ name: 'Mirror', status: 'draft', unitPriceMinor: 10_000, quantity: 1 });
  fixture.addItem({ name: 'Rug', status: 'rejected' });
  const sofa = fixture.addItem({
    name: 'Sofa',
    status: 'awaiting_approval',
    quantity: 1,
    unitPriceMinor: hiddenPriceMinor,
    priceVisible: false,
    productUrl: `https://trade.example/${hiddenPriceMinor}`,
  });
  fixture.addDecision(sofa, { quantity: 1, unitPriceMinor: hiddenPriceMinor });
  fixture.addRecord('milestones', {
    projectId: fixture.project.id,
    title: 'Handover',
    date: '2027-03-01',
    done: false,
  });
  return fixture;
}

const fixture = createMixedFixture();
const listScheduledNames = (options) =>
  exportCsv(fixture.createJob('itemSchedule', options)).records.map((record) => record.Item);

describe("the client's copy, which is the default", () => {
  const otherFixture = createMixedFixture({ hiddenPriceMinor: 123_456_789 });

  for (const kind of ['itemSchedule', 'specSheets', 'approvals', 'projectReport']) {
    test(`${kind} is the same whatever a hidden price and its link are`, () => {
      assert.deepEqual(planPages(fixture.createJob(kind)), planPages(otherFixture.createJob(kind)));
    });

    test(`${kind} shows a hidden price in the studio's copy`, () => {
      assert.match(getPlannedText(fixture.createJob(kind, { audience: 'studio' })), /₪777\.00/);
    });
  }

  test('spreadsheets are the same whatever a hidden price and its link are', async () => {
    const [job, otherJob] = [fixture, otherFixture].map(({ createJob }) =>
      createJob('itemSchedule'),
    );
    assert.deepEqual(exportCsv(job), exportCsv(otherJob));
    assert.deepEqual(await exportWorkbook(job), await exportWorkbook(otherJob));
  });

  test('leaves out draft and rejected items', () => {
    assert.deepEqual(listScheduledNames(), ['Pendant', 'Sofa']);
  });

  test('counts what it leaves out', () => {
    const { omissions } = buildJobDocument(fixture.createJob('itemSchedule')).document;
    assert.deepEqual(
      omissions.map(({ reason, count }) => [reason, count]),
      [
        ['drafts', 1],
        ['rejected', 1],
        ['hiddenPrices', 1],
      ],
    );
  });

  test('says that its totals leave out a hidden price', () => {
    assert.match(getPlannedText(fixture.createJob('itemSchedule')), /Totals leave out 1 item/);
  });

  test('keeps prices hidden when drafts are included', () => {
    const text = getPlannedText(fixture.createJob('itemSchedule', { includeDrafts: true }));
    assert.match(text, /Project total \| ₪1,450\.00/);
    assert.doesNotMatch(text, /777/);
  });

  test('lists an included rejected item without adding it to the total', () => {
    const text = getPlannedText(fixture.createJob('itemSchedule', { includeRejected: true }));
    assert.match(text, /Rug.*Project total \| ₪1,350\.00/);
  });

  test('has no milestones section, because clients see none', () => {
    assert.doesNotMatch(getPlannedText(fixture.createJob('projectReport')), /Milestones|Handover/);
  });
});

test("the studio's copy includes drafts", () => {
  assert.deepEqual(listScheduledNames({ audience: 'studio' }), ['Pendant', 'Mirror', 'Sofa']);
});

test("the studio's copy says so in its file name", () => {
  const { document } = buildJobDocument(fixture.createJob('itemSchedule', { audience: 'studio' }));
  assert.deepEqual(document.fileNameParts, ['Loft', 'Item schedule', '2027-01-07', 'Studio copy']);
});

test("the studio's copy is marked on every page", () => {
  const largeFixture = createExportFixture();
  for (let index = 0; index < 30; index += 1) largeFixture.addItem();
  const pages = planPages(largeFixture.createJob('itemSchedule', { audience: 'studio' }));
  assert.ok(pages.length > 1 && pages.every((page) => page.includes('Studio copy')));
});

for (const kind of ['itemSchedule', 'specSheets']) {
  test(`a vendor's copy of ${kind} has no price, link or client name`, () => {
    const markup = planPages(fixture.createJob(kind, { audience: 'vendor' })).join('');
    assert.doesNotMatch(markup, /₪|\.example|Sample Client/);
  });

  test(`${kind} without vendors has no vendor name or link`, () => {
    const markup = planPages(fixture.createJob(kind, { includeVendors: false })).join('');
    assert.doesNotMatch(markup, /Sample Lighting|\.example/);
  });
}

test("a vendor's spreadsheet has no price columns", () => {
  const { headings } = exportCsv(fixture.createJob('itemSchedule', { audience: 'vendor' }));
  assert.deepEqual(headings, [
    'Room',
    'Item',
    'SKU',
    'Finish',
    'Dimensions',
    'Vendor',
    'Qty',
    'Lead time (days)',
    'Status',
  ]);
});

test('a report has no balance section when the exporter holds no invoices', () => {
  assert.doesNotMatch(getPlannedText(fixture.createJob('projectReport')), /Balance|Owed/);
});

test("a client cannot make the studio's copy", () => {
  const job = fixture.createJob('itemSchedule', { user: fixture.client, audience: 'studio' });
  assert.doesNotMatch(getPlannedText(job), /Studio copy|777/);
});

test('only an admin can export the studio data', () => {
  const job = fixture.createJob('studioData', { user: fixture.member });
  assert.throws(() => buildJobDocument(job), { code: 'forbidden' });
});
