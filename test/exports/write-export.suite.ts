import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';

import { buildJobDocument } from '@/lib/exports/export-job';
import { preparePreview } from '@/lib/exports/prepare-preview';
import { writeExport } from '@/lib/exports/write-export';

import { createExportFixture } from '../support/exports/export-fixture';

function createFakeServices(onPrint = async () => {}) {
  const paths = new Set();
  return {
    paths,
    files: {
      writeBytes: async (path) => paths.add(path),
      async remove(directory) {
        for (const path of paths) if (path.startsWith(`${directory}/`)) paths.delete(path);
      },
    },
    printer: { printToFile: ({ outputPath }) => onPrint().then(() => paths.add(outputPath)) },
    readFonts: async () => ({ regular: '', semibold: '', serif: '' }),
    readPicture: async (fileId) => (fileId === 'missing' ? null : 'data:image/jpeg;base64,'),
  };
}

function createJobWithPictures(fileIds, kind = 'itemSchedule') {
  const fixture = createExportFixture();
  for (const imageFileId of fileIds) fixture.addItem({ imageFileId });
  return fixture.createJob(kind);
}

function createRequest(fields) {
  const { document } = buildJobDocument(createJobWithPictures(['stored']));
  return { document, format: 'pdf', paper: 'a4', ...fields };
}

const createFileIds = (count) => Array.from({ length: count }, (_, index) => `file-${index}`);

test('gives the share sheet a named file and its type', async () => {
  const { path, mimeType } = await writeExport(
    createRequest({ format: 'csv' }),
    createFakeServices(),
  );
  assert.match(path, /^cache\/exports\/\d+\/Loft - Item schedule - 2027-01-07\.csv$/);
  assert.equal(mimeType, 'text/csv');
});

test('keeps only the three latest temporary files', async () => {
  const services = createFakeServices();
  const files = [];
  for (let index = 0; index < 5; index += 1)
    files.push(await writeExport(createRequest(), services));
  assert.deepEqual(
    [...services.paths],
    files.slice(2).map((file) => file.path),
  );
});

test('does not print after a cancel', async (context) => {
  const onPrint = context.mock.fn(async () => {});
  const file = await writeExport(
    createRequest({ signal: AbortSignal.abort() }),
    createFakeServices(onPrint),
  );
  assert.deepEqual([file, onPrint.mock.callCount()], [null, 0]);
});

test('removes a file that finishes printing after a cancel', async () => {
  const controller = new AbortController();
  const services = createFakeServices(async () => controller.abort());
  const file = await writeExport(createRequest({ signal: controller.signal }), services);
  assert.deepEqual([file, services.paths.size], [null, 0]);
});

test('prints one document at a time', async () => {
  const events = [];
  const services = createFakeServices(async () => {
    events.push('start');
    await setImmediate();
    events.push('end');
  });
  await Promise.all([
    writeExport(createRequest(), services),
    writeExport(createRequest(), services),
  ]);
  assert.deepEqual(events, ['start', 'end', 'start', 'end']);
});

test('a print that hangs times out and does not block the next', async (context) => {
  context.mock.timers.enable({ apis: ['setTimeout'] });
  const pendingExport = writeExport(
    createRequest(),
    createFakeServices(() => new Promise(() => {})),
  );
  await setImmediate();
  context.mock.timers.tick(120_000);

  await assert.rejects(pendingExport, { name: 'TimeoutError' });
  assert.notEqual(await writeExport(createRequest(), createFakeServices()), null);
});

test('the preview counts unavailable pictures, but not items that have none', async () => {
  const preview = await preparePreview(
    createJobWithPictures(['stored', 'missing', null]),
    createFakeServices(),
  );
  assert.equal(preview.missingPictureCount, 1);
});

test('an unavailable picture becomes a placeholder', async () => {
  const preview = await preparePreview(createJobWithPictures(['missing']), createFakeServices());
  assert.match(preview.pagedDocument.pages[0], /picture-placeholder/);
});

for (const [kind, maxCount] of [
  ['itemSchedule', 600],
  ['specSheets', 100],
]) {
  test(`${kind} keeps ${maxCount} pictures`, () => {
    const job = createJobWithPictures(createFileIds(maxCount), kind);
    assert.equal(buildJobDocument(job).pictureOverflow, null);
  });

  test(`${kind} is offered without pictures past ${maxCount}`, async () => {
    const job = createJobWithPictures(createFileIds(maxCount + 1), kind);
    const { pictureOverflow, pagedDocument } = await preparePreview(job, createFakeServices());
    assert.deepEqual(pictureOverflow, { pictureCount: maxCount + 1, maxCount });
    assert.doesNotMatch(pagedDocument.pages.join(''), /<img/);
  });
}
