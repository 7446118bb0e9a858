import { RECORD_KINDS, type RecordsByKind } from '@traklin/domain/records';

import type { ExportSource } from '@/lib/exports/documents/context';
import type { PictureReader } from '@/lib/exports/pictures';

import { createArrayReader } from '../array-reader';
import { callEndpoint } from '../sample/api-user';
import { getSampleCredentials } from '../sample/people';

async function pullRecords(
  apiUrl: string,
  headers: Record<string, string>,
): Promise<RecordsByKind> {
  let page = await callEndpoint(apiUrl, 'pullChanges', {}, headers);
  const pages = [page];
  while (page.more) {
    page = await callEndpoint(apiUrl, 'pullChanges', { cursor: page.cursor }, headers);
    pages.push(page);
  }
  return Object.fromEntries(
    RECORD_KINDS.map((kind) => [
      kind,
      pages.flatMap<unknown>(({ records }) => records[kind] ?? []),
    ]),
  );
}

/** Signs in as the sample studio's admin and returns what that admin's phone would hold. */
export async function loadSampleSource(apiUrl: string) {
  const { accessToken, user, studio } = await callEndpoint(
    apiUrl,
    'login',
    getSampleCredentials('admin'),
  );
  const headers = { Authorization: `Bearer ${accessToken}` };
  const records = createArrayReader(await pullRecords(apiUrl, headers));
  const now = new Date().toISOString();
  const source: ExportSource = { records, user, studio, now, lastSyncedAt: now };

  const readPicture: PictureReader = async (fileId, variant) => {
    const response = await fetch(`${apiUrl}/files/${fileId}?variant=${variant}`, { headers });
    if (!response.ok) throw new Error(`GET /files/${fileId} answered ${response.status}`);
    const base64 = Buffer.from(await response.arrayBuffer()).toString('base64');
    return `data:${response.headers.get('Content-Type')};base64,${base64}`;
  };
  return { source, readPicture };
}
