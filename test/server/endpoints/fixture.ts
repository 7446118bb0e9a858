import { randomUUID } from 'node:crypto';

import { decodeJwt } from 'jose';
import sharp from 'sharp';

import { insertProjectRecords } from '../../support/project-records';

export const IMAGE = new Blob([
  await sharp({ create: { width: 1, height: 1, channels: 3, background: 'white' } })
    .png()
    .toBuffer(),
]);

/**
 * Adds a project to `studio` and returns what an endpoint's id fields may refer to, by name. With
 * `hasUpload`, `file` has bytes on disk.
 */
export async function createFixture(studio, { caller, client = studio.client, hasUpload = false }) {
  const records = await insertProjectRecords(studio, { owner: caller, client });
  if (hasUpload) {
    const input = {
      id: randomUUID(),
      projectId: records.project.id,
      messageId: records.message.id,
    };
    records.file = await caller.call('uploadFile', input, { file: IMAGE });
  }
  return {
    ...records,
    caller,
    client,
    member: studio.member,
    session: { id: decodeJwt(caller.accessToken).sid },
  };
}
