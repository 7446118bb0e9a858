import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { request as createRequest } from 'node:http';
import { join } from 'node:path';

import { waitUntil } from '../../support/wait-until';
import { server } from './logged-server';

const FILE_BYTE_COUNT = 64 * 1024;

/** Counts the studio's uploads in FILES_DIR, complete or not. */
export async function countStoredUploads(studioId: string) {
  const studioDirectory = join(server.settings.filesDirectory, studioId);
  const paths = await readdir(studioDirectory, { recursive: true }).catch(() => []);
  return paths.filter((path) => path.endsWith('full')).length;
}

/** Sends the first half of an upload, and waits until the server is writing it to disk. */
export async function startPartialUpload(serverUrl: string, user, projectId: string) {
  const id = randomUUID();
  const form = new FormData();
  form.append('id', id);
  form.append('projectId', projectId);
  form.append('file', new Blob([Buffer.alloc(FILE_BYTE_COUNT)]));
  const encodedForm = new Response(form);
  const body = Buffer.from(await encodedForm.arrayBuffer());
  const previousCount = await countStoredUploads(user.studio.id);

  const request = createRequest(`${serverUrl}/files`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${user.accessToken}`,
      'Content-Type': encodedForm.headers.get('Content-Type'),
      'Content-Length': body.length,
    },
  });
  // The request always ends in a connection reset.
  request.on('error', () => {});
  request.write(body.subarray(0, FILE_BYTE_COUNT / 2));
  await waitUntil(async () => (await countStoredUploads(user.studio.id)) > previousCount);
  return { id, abort: () => request.destroy() };
}
