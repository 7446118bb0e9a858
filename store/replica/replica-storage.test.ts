import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createMemoryDevice, createMemoryDisk } from '@/test/support/memory-device';
import { addRecords, buildTask } from '@/test/support/store-builders';

import { MANIFEST_KEY } from './manifest';
import { createReplicaStorage } from './replica-storage';

function buildSnapshot(cursor, tables) {
  return {
    userId: 'user',
    cursor,
    syncedAt: '2027-03-10T10:00:00.000Z',
    tables,
    unloadedKinds: [],
  };
}

const buildTasks = (taskCount) => Array.from({ length: taskCount }, () => buildTask());
const tasks = buildTasks(300);
const oldSnapshot = buildSnapshot('old', addRecords({}, { tasks }));
const doneTasks = tasks.map((task) => ({ ...task, done: true }));
const newSnapshot = buildSnapshot('new', addRecords(oldSnapshot.tables, { tasks: doneTasks }));

function openStorage(disk, beforeWrite) {
  return createReplicaStorage(createMemoryDevice('', { disk, beforeWrite }).keyValueStorage);
}

/** `beforeWrite` sees only the writes that follow the save of `snapshot`. */
async function createSavedStorage(snapshot, beforeWrite) {
  const disk = createMemoryDisk();
  let isSaved = false;
  const storage = openStorage(disk, (key, value) => isSaved && beforeWrite?.(key, value));
  await storage.saveSnapshot(snapshot);
  isSaved = true;
  return { disk, storage };
}

function createFailingWriter(failedWriteIndex) {
  let writeIndex = 0;
  return () => {
    if (writeIndex++ === failedWriteIndex) throw new Error('Simulated write failure');
  };
}

test('a save interrupted at any write leaves the old or the new version whole', async () => {
  const loadedCursors = new Set();
  for (let writeIndex = 0; writeIndex < 12; writeIndex += 1) {
    const { disk, storage } = await createSavedStorage(
      oldSnapshot,
      createFailingWriter(writeIndex),
    );
    await storage.saveSnapshot(newSnapshot).catch(() => {});

    const loaded = await openStorage(disk).loadSnapshot();
    assert.deepEqual(loaded, loaded.cursor === 'old' ? oldSnapshot : newSnapshot);
    loadedCursors.add(loaded.cursor);
  }
  assert.deepEqual([...loadedCursors], ['old', 'new']);
});

test('the save after a failed one leaves no unused keys', async () => {
  const { disk, storage } = await createSavedStorage(oldSnapshot, createFailingWriter(2));
  const expectedKeyCount = disk.values.size;
  await assert.rejects(storage.saveSnapshot(newSnapshot));

  await storage.saveSnapshot(newSnapshot);

  assert.equal(disk.values.size, expectedKeyCount);
});

test('one edit among 20,000 records writes under 100 KB', async () => {
  const manyTasks = buildTasks(20_000);
  const tables = addRecords({}, { tasks: manyTasks });
  let byteCount = 0;
  const { storage } = await createSavedStorage(buildSnapshot('old', tables), (_key, value) => {
    byteCount += value?.length ?? 0;
  });

  const editedTables = addRecords(tables, { tasks: [{ ...manyTasks[0], done: true }] });
  await storage.saveSnapshot(buildSnapshot('new', editedTables));

  assert.ok(byteCount > 0 && byteCount < 100_000, `byteCount is ${byteCount}`);
});

test("a large replica's tasks are left out of the first load and read on request", async () => {
  const tables = addRecords({}, { tasks: buildTasks(10_001) });
  const { disk } = await createSavedStorage(buildSnapshot('old', tables));
  const storage = openStorage(disk);

  const snapshot = await storage.loadSnapshot();
  await storage.saveSnapshot(snapshot);

  assert.deepEqual(snapshot.unloadedKinds, ['tasks']);
  assert.deepEqual(await storage.loadTable('tasks'), tables.tasks);
});

test('a small table is stored under one key', async () => {
  const { disk } = await createSavedStorage(
    buildSnapshot('old', addRecords({}, { tasks: buildTasks(50) })),
  );
  assert.equal([...disk.values.keys()].filter((key) => key.includes('/tasks/')).length, 1);
});

test('a segment that outgrows its length limit is divided', async () => {
  const { disk, storage } = await createSavedStorage(oldSnapshot);
  const longTasks = tasks.map((task) => ({ ...task, title: 'x'.repeat(2_000) }));

  await storage.saveSnapshot(buildSnapshot('new', addRecords({}, { tasks: longTasks })));

  assert.ok([...disk.values.values()].every((value) => value.length <= 48_000));
});

test('a table that grows over many saves is read back whole', async () => {
  const { disk, storage } = await createSavedStorage(oldSnapshot);
  let { tables } = oldSnapshot;
  for (let saveIndex = 0; saveIndex < 200; saveIndex += 1) {
    tables = addRecords(tables, { tasks: buildTasks(3) });
    await storage.saveSnapshot(buildSnapshot('new', tables));
  }

  assert.deepEqual((await openStorage(disk).loadSnapshot()).tables, tables);
});

test('a replica with a missing segment is not loaded', async () => {
  const { disk } = await createSavedStorage(oldSnapshot);
  disk.values.delete([...disk.values.keys()].find((key) => key.includes('/tasks/')));
  await assert.rejects(openStorage(disk).loadSnapshot(), /Stored table tasks/);
});

test('a replica of another format version is not loaded', async () => {
  const { disk } = await createSavedStorage(oldSnapshot);
  const manifest = JSON.parse(disk.values.get(MANIFEST_KEY));
  disk.values.set(MANIFEST_KEY, JSON.stringify({ ...manifest, formatVersion: 0 }));

  assert.equal(await openStorage(disk).loadSnapshot(), null);
});
