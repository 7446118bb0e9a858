import assert from 'node:assert/strict';
import { test } from 'node:test';

import { RECORD_KINDS } from '@traklin/domain/records';

import { exportFile } from '@/dev/documents/export-file';
import { createDefaultOptions } from '@/lib/exports/options';
import { getFormats } from '@/lib/format/formats';
import { exportDocumentTexts } from '@/locales/en/export-documents';

import { createArrayReader } from '../../dev/array-reader';
import { readPdf } from '../support/exports/read-files';
import {
  exportCsv,
  exportWorkbook,
  getPlannedText,
  planPages,
} from '../support/exports/render-files';
import { printer } from '../support/exports/shared-printer';
import { buildRecord, insertProjectRecords } from '../support/project-records';
import { server } from '../support/shared-server';

const NOW = new Date().toISOString();
const STATUS_CYCLE = ['draft', 'awaiting_approval', 'approved', 'rejected', 'ordered'];

const studio = await server.createStudio();
const { project, room, invoice } = await insertProjectRecords(studio);
const projectId = project.id;
await studio.insertRecords({
  items: Array.from({ length: 60 }, (_, index) =>
    buildRecord('items', {
      projectId,
      roomId: room.id,
      name: `Chair[${index}]`,
      quantity: index + 1,
      unitPriceMinor: 1999 + index,
      currency: 'USD',
      status: STATUS_CYCLE[index % STATUS_CYCLE.length],
      priceVisible: index % 7 !== 0,
    }),
  ),
});

// A copy made by staff also addresses the client by name, which a client's own data lacks.
await server.query(
  `update projects set client_name = '', client_address = '', client_tax_number = ''`,
);

const SCHEDULED_ITEMS_SQL = `from items where project_id = $1 and status not in ('draft', 'rejected')`;
const scheduledRows = await server.query(`select name ${SCHEDULED_ITEMS_SQL}`, [projectId]);
const expectedNames = scheduledRows.map((row) => row.name).sort();
const [{ total: expectedTotalMinor }] = await server.query(
  `select sum(quantity * unit_price_minor)::int as total ${SCHEDULED_ITEMS_SQL} and price_visible`,
  [projectId],
);

async function createSyncedJob(user, kind) {
  const target = { kind, projectId, invoiceId: invoice.id };
  const records = createArrayReader(await user.pullAll());
  return {
    target,
    options: createDefaultOptions(target, { format: 'pdf', language: 'en', paper: 'a4' }),
    source: { records, user: user.user, studio: user.studio, now: NOW, lastSyncedAt: NOW },
  };
}

test("the schedule's PDF has the database's rows and total", async () => {
  const job = await createSyncedJob(studio.admin, 'itemSchedule');
  const { text } = await readPdf((await exportFile(job, printer, async () => null)).bytes);

  assert.deepEqual(
    text.match(/Chair\[\d+\]/g).sort(),
    expectedNames.filter((name) => name.startsWith('Chair')),
  );
  assert.ok(
    text.includes(`Project total ${getFormats('en').formatMoney(expectedTotalMinor, 'USD')}`),
  );
});

test("the schedule's spreadsheets have the database's rows and total", async () => {
  const job = await createSyncedJob(studio.admin, 'itemSchedule');

  for (const { records, footer } of [
    exportCsv(job),
    (await exportWorkbook(job))['Item schedule'],
  ]) {
    assert.deepEqual(records.map((record) => record.Item).sort(), expectedNames);
    assert.equal(
      Number(footer.find((row) => row.Room === 'Project total').Total),
      expectedTotalMinor / 100,
    );
  }
});

for (const kind of ['itemSchedule', 'approvals', 'invoice']) {
  test(`the client's copy of ${kind} equals what the client exports`, async () => {
    assert.deepEqual(
      planPages(await createSyncedJob(studio.admin, kind)),
      planPages(await createSyncedJob(studio.client, kind)),
    );
  });
}

test("a report has a balance only for a member of the project's team", async () => {
  const otherMember = await studio.addUser('member');
  assert.match(getPlannedText(await createSyncedJob(studio.member, 'projectReport')), /Balance/);
  assert.doesNotMatch(
    getPlannedText(await createSyncedJob(otherMember, 'projectReport')),
    /Balance/,
  );
});

test('the studio data has every record of every kind once', async () => {
  const job = await createSyncedJob(studio.admin, 'studioData');
  const workbook = await exportWorkbook(job);

  for (const kind of RECORD_KINDS) {
    const sheet = workbook[exportDocumentTexts.recordKinds[kind]];
    const expectedIds = job.source.records.list(kind).map((record) => record.id);
    assert.deepEqual(sheet.records.map((record) => record.ID).sort(), expectedIds.sort(), kind);
  }
});

test('the Hebrew studio data has no heading or label in English', async () => {
  const job = await createSyncedJob(studio.admin, 'studioData');
  const workbook = await exportWorkbook({ ...job, options: { ...job.options, language: 'he' } });
  const labels = Object.values(workbook).flatMap(({ headings, records }) => [
    ...headings,
    ...records.map((record) => record['סטטוס'] ?? ''),
  ]);
  assert.doesNotMatch(labels.join(), /[a-z]/i);
});
