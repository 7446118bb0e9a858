import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { strFromU8, unzipSync } from 'fflate';
import sharp from 'sharp';

import { buildJobDocument } from '@/lib/exports/export-job';
import { renderCsv } from '@/lib/exports/spreadsheet/render-csv';
import { renderXlsx, WorkbookSizeError } from '@/lib/exports/spreadsheet/render-xlsx';

import { createExportFixture, createFilledFixture } from '../support/exports/export-fixture';
import { exportCsv, exportWorkbook } from '../support/exports/render-files';

const TABLE_KINDS = ['itemSchedule', 'orderStatus', 'timesheet', 'invoiceList'];

/** Returns the text of each file in the workbook's archive, by path. */
async function unzipWorkbook(job, pictures = new Map()) {
  const files = unzipSync(await renderXlsx(buildJobDocument(job).document, pictures));
  return Object.fromEntries(Object.entries(files).map(([path, bytes]) => [path, strFromU8(bytes)]));
}

function createScheduleJob(itemFields, options) {
  const fixture = createExportFixture();
  fixture.addItem(itemFields);
  return fixture.createJob('itemSchedule', options);
}

async function createPicture() {
  const create = { width: 200, height: 100, channels: 3, background: 'teal' };
  const jpeg = await sharp({ create }).jpeg().toBuffer();
  return {
    jpeg,
    pictures: new Map([['picture', `data:image/jpeg;base64,${jpeg.toString('base64')}`]]),
  };
}

for (const rowCount of [0, 1, 300]) {
  test(`${rowCount} items with the longest names appear once each in both formats`, async () => {
    const createText = (maxLength, fieldId) => fieldId.padEnd(maxLength, 'ש');
    const job = createFilledFixture(createText, rowCount).createJob('itemSchedule');
    const expectedNames = Array.from({ length: rowCount }, (_, index) =>
      createText(120, `item${index}name`),
    );

    for (const { records } of [exportCsv(job), (await exportWorkbook(job))['Item schedule']]) {
      assert.deepEqual(
        records.map((record) => record.Item),
        expectedNames,
      );
    }
  });
}

describe('workbook', () => {
  test("holds amounts as numbers in the currency's major unit", async () => {
    const workbook = await exportWorkbook(
      createScheduleJob({ currency: 'KWD', unitPriceMinor: 1234 }),
    );
    const [record] = workbook['Item schedule'].records;
    assert.deepEqual([record.Qty, record['Unit price'], record.Total], [3, 1.234, 3.702]);
  });

  test('formats amounts in their currency', async () => {
    const files = await unzipWorkbook(createScheduleJob({ currency: 'KWD' }));
    assert.match(files['xl/styles.xml'], /formatCode="&quot;KWD &quot;#,##0\.000"/);
  });

  test('holds dates as dates', async () => {
    const fixture = createExportFixture();
    fixture.addInvoice();
    const workbook = await exportWorkbook(fixture.createJob('invoiceList'));
    assert.deepEqual(workbook['Invoice list'].records[0]['Due date'], new Date('2027-02-02'));
  });

  test('is refused past 250,000 rows', async () => {
    const { document } = buildJobDocument(createScheduleJob());
    document.blocks[0].groups = [{ rows: new Array(250_001).fill({}) }];
    await assert.rejects(renderXlsx(document, new Map()), WorkbookSizeError);
  });

  test('keeps text as text and amounts as numbers in a large sheet', async () => {
    const fixture = createExportFixture();
    for (let index = 0; index < 2001; index += 1) fixture.addItem({ name: '=SUM(A1)' });
    const { records } = (await exportWorkbook(fixture.createJob('itemSchedule')))['Item schedule'];
    assert.deepEqual(
      [records.length, records[2000].Item, records[2000].Total],
      [2001, '=SUM(A1)', 1350],
    );
  });

  test('stops at the next time slice after a cancel', async (context) => {
    const { document } = buildJobDocument(createScheduleJob());
    const controller = new AbortController();
    const onProgress = context.mock.fn();
    function* iterateRows() {
      setTimeout(() => controller.abort());
      for (let index = 0; index < 1e8; index += 1) yield [null];
      assert.fail('The timer did not run between rows');
    }
    document.blocks = [
      { type: 'dataSheet', name: 'Rows', headings: ['A'], rowCount: 1, iterateRows },
    ];

    const bytes = await renderXlsx(document, new Map(), { signal: controller.signal, onProgress });

    assert.deepEqual([bytes, onProgress.mock.callCount()], [null, 0]);
  });

  test('freezes the heading row', async () => {
    const files = await unzipWorkbook(createScheduleJob());
    assert.match(files['xl/worksheets/sheet1.xml'], /<pane[^>]*ySplit="1"[^>]*state="frozen"/);
  });

  test('is right-to-left in Hebrew', async () => {
    const files = await unzipWorkbook(createScheduleJob({}, { language: 'he' }));
    assert.match(files['xl/worksheets/sheet1.xml'], /rightToLeft="1"/);
  });

  test("embeds an item's picture with its proportions", async () => {
    const { pictures } = await createPicture();

    const files = await unzipWorkbook(createScheduleJob({ imageFileId: 'picture' }), pictures);

    const [, width, height] = /cx="(\d+)" cy="(\d+)"/.exec(files['xl/drawings/drawing1.xml']);
    assert.equal(width / height, 2);
  });

  test("holds a picture's bytes unchanged", async () => {
    const { jpeg, pictures } = await createPicture();
    const { document } = buildJobDocument(createScheduleJob({ imageFileId: 'picture' }));
    const files = unzipSync(await renderXlsx(document, pictures));
    assert.deepEqual(Buffer.from(files['xl/media/sheet1-image1.jpeg']), jpeg);
  });
});

describe('CSV', () => {
  test('starts with a UTF-8 byte order mark', () => {
    const bytes = renderCsv(buildJobDocument(createScheduleJob()).document);
    assert.deepEqual([...bytes.slice(0, 3)], [0xef, 0xbb, 0xbf]);
  });

  test('keeps Hebrew, without direction control characters', () => {
    const { records, footer } = exportCsv(createScheduleJob({ name: 'מנורה' }, { language: 'he' }));
    assert.deepEqual([records[0]['פריט'], footer[0]['חדר']], ['מנורה', 'סה״כ Kitchen']);
  });
});

describe('user text', () => {
  const TEXT = `=SUM(A1) <b>"bold", 'quoted'</b>\n&P; next`;
  const fixture = createFilledFixture(() => TEXT);
  const listUserCells = (records) =>
    records.flatMap(Object.values).filter((cell) => String(cell).includes('SUM'));

  for (const kind of TABLE_KINDS) {
    test(`is escaped against formulas in the ${kind} CSV`, () => {
      const { records, footer } = exportCsv(fixture.createJob(kind));
      assert.deepEqual(new Set(listUserCells(records)), new Set([`'${TEXT}`]));
      assert.ok(listUserCells(footer).every((cell) => cell.startsWith(`'${TEXT}`)));
    });

    test(`is stored unchanged, as text, in the ${kind} workbook`, async () => {
      const job = fixture.createJob(kind);
      const [{ records }] = Object.values(await exportWorkbook(job));
      assert.deepEqual(new Set(listUserCells(records)), new Set([TEXT]));
      assert.doesNotMatch((await unzipWorkbook(job))['xl/worksheets/sheet1.xml'], /<f[ >]/);
    });
  }
});
