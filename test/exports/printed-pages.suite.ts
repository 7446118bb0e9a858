import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { exportFile } from '@/dev/documents/export-file';
import { PAGE_MARGINS } from '@/lib/exports/pdf/page-geometry';

import { createExportFixture, createFilledFixture } from '../support/exports/export-fixture';
import { countOccurrences, readPdf, removeWhitespace } from '../support/exports/read-files';
import { planPages } from '../support/exports/render-files';
import { printer } from '../support/exports/shared-printer';

/** The field that identifies a row in each PDF, as `createFilledFixture` names it. */
const ROW_FIELDS = {
  invoice: (rowId) => ({ fieldId: `line${rowId}description`, maxLength: 500 }),
  itemSchedule: (rowId) => ({ fieldId: `item${rowId}name`, maxLength: 120 }),
  specSheets: (rowId) => ({ fieldId: `item${rowId}description`, maxLength: 2000 }),
  orderStatus: (rowId) => ({ fieldId: `item${rowId}trackingNumber`, maxLength: 120 }),
  approvals: (rowId) => ({ fieldId: `decision${rowId}comment`, maxLength: 2000 }),
  projectReport: (rowId) => ({ fieldId: `milestone${rowId}title`, maxLength: 120 }),
  timesheet: (rowId) => ({ fieldId: `entry${rowId}note`, maxLength: 500 }),
};
const PDF_KINDS = Object.keys(ROW_FIELDS);
/** WebKit enlarges every length by this much when it prints. */
const ENLARGED_CSS = 'section>*{zoom:1.067}';

async function printJob(job, extraCss = '') {
  const printPdf = (request) =>
    printer.printPdf({ ...request, html: request.html.replace('</style>', `${extraCss}</style>`) });
  const { bytes } = await exportFile(job, { printPdf }, async () => null);
  return { ...(await readPdf(bytes)), bytes };
}

/** An overflowing page would push its footer onto a page of its own. */
function assertPlannedPages(pdf, job) {
  const pageCount = planPages(job).length;
  assert.equal(pdf.pages.length, pageCount);
  if (job.options.language !== 'en') return;
  for (const [index, page] of pdf.pages.entries()) {
    assert.match(page.text, new RegExp(`Page ${index + 1} of ${pageCount}`));
  }
}

function createScheduleJob(itemCount) {
  const fixture = createExportFixture();
  for (let index = 0; index < itemCount; index += 1) fixture.addItem({ name: `Pendant[${index}]` });
  return fixture.createJob('itemSchedule');
}

function findFullPageItemCount() {
  let itemCount = 1;
  while (planPages(createScheduleJob(itemCount + 1)).length === 1) itemCount += 1;
  return itemCount;
}

describe('item schedule', () => {
  const fullPageCount = findFullPageItemCount();

  for (const itemCount of [0, 1, fullPageCount, fullPageCount + 1, 300]) {
    for (const [size, css] of [
      ['normal', ''],
      ['enlarged', ENLARGED_CSS],
    ]) {
      test(`${itemCount} items at ${size} size print once each on the planned pages`, async () => {
        const job = createScheduleJob(itemCount);
        const pdf = await printJob(job, css);

        assertPlannedPages(pdf, job);
        const expectedNames = Array.from({ length: itemCount }, (_, index) => `Pendant[${index}]`);
        assert.deepEqual(pdf.text.match(/Pendant\[\d+\]/g) ?? [], expectedNames);
      });
    }
  }

  test('embeds both typefaces', async () => {
    const pdfSource = (await printJob(createScheduleJob(1))).bytes.toString('latin1');
    const fontNames = new Set(pdfSource.match(/(?<=\/FontName \/[A-Z]{6}\+)[A-Za-z]+/g));
    assert.deepEqual([...fontNames].sort(), ['Assistant', 'FrankRuhlLibre']);
  });

  test('prints on Letter paper when it is chosen', async () => {
    const job = createExportFixture().createJob('itemSchedule', { paper: 'letter' });
    const [page] = (await printJob(job)).pages;
    assert.deepEqual([page.width, page.height], [612, 792]);
  });
});

describe('longest allowed texts, enlarged', () => {
  const ROW_COUNT = 4;
  const CASES = [
    { name: 'prose', filler: ' walnut veneer with a Matt lacquer', language: 'en', paper: 'a4' },
    { name: 'one wide word', filler: 'W', language: 'he', paper: 'letter' },
    { name: 'many line breaks', filler: '\nWm', language: 'en', paper: 'letter' },
  ];

  for (const { name, filler, language, paper } of CASES) {
    const createText = (maxLength, fieldId) => fieldId.padEnd(maxLength, filler).trim();

    for (const kind of PDF_KINDS) {
      test(`${kind} with ${name} keeps every row whole on the planned pages`, async () => {
        const fixture = createFilledFixture(createText, ROW_COUNT);
        const job = fixture.createJob(kind, { language, paper, audience: 'studio' });
        const pdf = await printJob(job, ENLARGED_CSS);

        assertPlannedPages(pdf, job);
        for (let rowId = 0; rowId < ROW_COUNT; rowId += 1) {
          const { fieldId, maxLength } = ROW_FIELDS[kind](rowId);
          const expectedText = removeWhitespace(createText(maxLength, fieldId));
          assert.equal(countOccurrences(removeWhitespace(pdf.text), expectedText), 1, fieldId);
        }
        const runsInMargins = pdf.pages.flatMap(({ runs, width }) =>
          runs.filter(
            (run) =>
              run.text.trim() &&
              (run.left < PAGE_MARGINS.left - 1 ||
                run.left + run.width > width - PAGE_MARGINS.right + 1),
          ),
        );
        assert.deepEqual(runsInMargins, []);
      });
    }
  }
});

describe('user text', () => {
  test('markup, formulas, quotes and line breaks print as text', async () => {
    const text = `=SUM(A1) <b>"bold"</b>\n'next' &amp; </style>`;
    const pdf = await printJob(createFilledFixture(() => text).createJob('invoice'));
    assert.ok(removeWhitespace(pdf.text).includes(removeWhitespace(`Amount ${text} ₪1.00`)));
  });

  test('mixed-direction strings read left to right on a Hebrew page', async () => {
    const strings = [
      '-450.00',
      '2027-0042-A',
      '120 × 60',
      '10:00–11:00',
      '+972 50-123-4567',
      '3M Ltd.',
    ];
    const fixture = createExportFixture();
    for (const text of strings) fixture.addItem({ name: text, dimensions: text });
    const pdf = await printJob(fixture.createJob('itemSchedule', { language: 'he' }));

    const visualText = pdf.pages
      .flatMap(({ runs }) =>
        runs.toSorted(
          (first, second) =>
            Math.round(second.baseline - first.baseline) || first.left - second.left,
        ),
      )
      .map((run) => removeWhitespace(run.text))
      .join('');
    for (const text of strings) {
      assert.equal(countOccurrences(visualText, removeWhitespace(text)), 2, text);
    }
  });

  test('Hebrew mirrors the columns', async () => {
    const fixture = createExportFixture();
    fixture.addItem({ name: 'Pendant', quantity: 77 });
    const [{ runs }] = (await printJob(fixture.createJob('itemSchedule', { language: 'he' })))
      .pages;

    const findLeftEdge = (text) => runs.find((run) => run.text === text).left;
    assert.ok(findLeftEdge('Pendant') > findLeftEdge('77'));
  });
});
