import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, test } from 'node:test';

import { MAX_FILE_BYTES } from '@traklin/domain/files/records';
import { getThreadId } from '@traklin/domain/messages/threads';
import sharp from 'sharp';

import { createJpeg } from '../support/images';
import { AWAITING, createLoftProject } from '../support/loft-project';
import { server } from '../support/shared-server';

const jpeg = await createJpeg();

async function createFixture() {
  const studio = await server.createStudio();
  const project = await createLoftProject(studio);

  async function uploadFile(user, fields = {}, bytes = jpeg) {
    const input = { id: randomUUID(), projectId: project.projectId, ...fields };
    const reply = await user.call('uploadFile', input, { file: new Blob([bytes]) });
    return reply.records.files[0];
  }

  async function sendMessage(user, threadKind) {
    const id = randomUUID();
    await user.call('sendMessage', {
      id,
      threadId: getThreadId(project.projectId, threadKind),
      body: 'Look',
    });
    return id;
  }

  const listStoredFiles = () => readdir(join(server.settings.filesDirectory, studio.id));
  return { ...studio, ...project, uploadFile, sendMessage, listStoredFiles };
}

describe('uploads', () => {
  test('a download returns the uploaded bytes', async () => {
    const { admin, member, uploadFile } = await createFixture();
    const { id } = await uploadFile(admin);
    assert.deepEqual(await member.call('downloadFile', { id }), jpeg);
  });

  test('a Hebrew name survives in the download header', async () => {
    const { admin, uploadFile } = await createFixture();
    const { id } = await uploadFile(admin, { name: 'תוכנית מטבח.jpg' });
    const { headers } = await admin.request('downloadFile', { id });
    assert.match(
      decodeURIComponent(headers.get('Content-Disposition')),
      /^attachment;.*UTF-8''תוכנית מטבח\.jpg$/,
    );
  });

  for (const content of ['<html><p>Page</p></html>', '<?xml version="1.0"?><svg></svg>']) {
    test(`${content} is not served as a page, whatever type the caller declares`, async () => {
      const { admin, uploadFile } = await createFixture();
      const { id } = await uploadFile(admin, { name: 'page.html', mime: 'text/html' }, content);
      const { headers } = await admin.request('downloadFile', { id });
      assert.equal(headers.get('Content-Type'), 'application/octet-stream');
    });
  }

  test('a thumbnail is reduced and upright', async () => {
    const { admin, uploadFile } = await createFixture();
    const { id } = await uploadFile(
      admin,
      {},
      await createJpeg({ width: 1_600, height: 800, orientation: 6 }),
    );
    const { width, height } = await sharp(
      await admin.call('downloadFile', { id, variant: 'thumbnail' }),
    ).metadata();
    assert.deepEqual({ width, height }, { width: 160, height: 320 });
  });

  test('a corrupt image is kept as an ordinary file', async () => {
    const { admin, uploadFile } = await createFixture();
    assert.equal(
      (await uploadFile(admin, {}, jpeg.subarray(0, 40))).mime,
      'application/octet-stream',
    );
  });

  test('an image of 4,000 megapixels is kept as an ordinary file', async () => {
    const { admin, uploadFile } = await createFixture();
    const oversizeJpeg = Buffer.from(jpeg);
    // Height and width follow the frame header's marker, length and precision.
    const sizeOffset = oversizeJpeg.lastIndexOf('ffc0', undefined, 'hex') + 5;
    oversizeJpeg.writeUInt16BE(64_000, sizeOffset);
    oversizeJpeg.writeUInt16BE(62_500, sizeOffset + 2);
    assert.equal((await uploadFile(admin, {}, oversizeJpeg)).mime, 'application/octet-stream');
  });

  test('a file of exactly 25 MB is accepted', async () => {
    const { admin, uploadFile } = await createFixture();
    assert.equal(
      (await uploadFile(admin, {}, Buffer.alloc(MAX_FILE_BYTES))).sizeBytes,
      MAX_FILE_BYTES,
    );
  });

  test('a file over 25 MB is refused and not stored', async () => {
    const { admin, uploadFile, listStoredFiles } = await createFixture();
    await assert.rejects(uploadFile(admin, {}, Buffer.alloc(MAX_FILE_BYTES + 1)), {
      status: 413,
      code: 'file_too_large',
    });
    assert.deepEqual(await listStoredFiles(), []);
  });

  test('an empty file is refused', async () => {
    const { admin, uploadFile } = await createFixture();
    await assert.rejects(uploadFile(admin, {}, ''), { code: 'file_empty' });
  });

  test('a second upload under the same id leaves the first bytes', async () => {
    const { admin, uploadFile } = await createFixture();
    const { id } = await uploadFile(admin);
    await assert.rejects(uploadFile(admin, { id }, 'other bytes'), { code: 'id_taken' });
    assert.deepEqual(await admin.call('downloadFile', { id }), jpeg);
  });

  test('a repeated idempotency key stores one copy', async () => {
    const { admin, projectId, listStoredFiles } = await createFixture();
    const request = [
      { id: randomUUID(), projectId },
      { file: new Blob([jpeg]), idempotencyKey: randomUUID() },
    ];
    await admin.call('uploadFile', ...request);
    await admin.call('uploadFile', ...request);
    assert.equal((await listStoredFiles()).length, 1);
  });

  test('deleting a project removes its files from the disk', async () => {
    const { admin, projectId, uploadFile, listStoredFiles } = await createFixture();
    await uploadFile(admin);
    await admin.call('deleteProject', { id: projectId, name: 'Loft' });
    await server.waitForJobs();
    assert.deepEqual(await listStoredFiles(), []);
  });

  test('the scheduled cleanup keeps a file that has a record', async () => {
    const { admin, uploadFile } = await createFixture();
    const { id } = await uploadFile(admin);
    await server.runDelayedJobs();
    assert.deepEqual(await admin.call('downloadFile', { id }), jpeg);
  });
});

describe('file access', () => {
  test("a client downloads a visible item's picture", async () => {
    const { admin, client, createItem, uploadFile } = await createFixture();
    const { id } = await uploadFile(admin, { itemId: await createItem(AWAITING) });
    assert.deepEqual(await client.call('downloadFile', { id }), jpeg);
  });

  test("a client cannot download a draft item's picture", async () => {
    const { admin, client, createItem, uploadFile } = await createFixture();
    const { id } = await uploadFile(admin, { itemId: await createItem() });
    await assert.rejects(client.call('downloadFile', { id, variant: 'thumbnail' }), {
      status: 404,
    });
  });

  test("a client cannot upload to the project's files", async () => {
    const { client, uploadFile } = await createFixture();
    await assert.rejects(uploadFile(client), { status: 403 });
  });

  test('a member cannot change the logo', async () => {
    const { member, uploadFile } = await createFixture();
    await assert.rejects(uploadFile(member, { purpose: 'logo' }), { status: 403 });
  });

  test("a member outside the team cannot download a message's photo", async () => {
    const { admin, addUser, uploadFile, sendMessage } = await createFixture();
    const { id } = await uploadFile(admin, { messageId: await sendMessage(admin, 'team') });
    await assert.rejects((await addUser('member')).call('downloadFile', { id }), { status: 404 });
  });

  test("a photo cannot be attached to another user's message", async () => {
    const { admin, client, uploadFile, sendMessage } = await createFixture();
    await assert.rejects(uploadFile(client, { messageId: await sendMessage(admin, 'client') }), {
      status: 403,
    });
  });

  test("a message's photo cannot be an item's picture", async () => {
    const { admin, createItem, uploadFile, sendMessage } = await createFixture();
    const fields = {
      messageId: await sendMessage(admin, 'team'),
      itemId: await createItem(AWAITING),
    };
    await assert.rejects(uploadFile(admin, fields), { status: 400 });
  });

  test('deleting a message deletes its photos', async () => {
    const { admin, client, uploadFile, sendMessage } = await createFixture();
    const messageId = await sendMessage(client, 'client');
    const { id } = await uploadFile(client, { messageId });
    await client.call('deleteMessage', { id: messageId });
    await assert.rejects(admin.call('downloadFile', { id }), { status: 404 });
  });
});
