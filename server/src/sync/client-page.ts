import { hash } from 'node:crypto';

import { compareStrings } from '@traklin/domain/core/compare';
import { RECORD_KINDS } from '@traklin/domain/records';

import { loadAllRecords } from '../records/load-records';
import type { ReadScope } from '../records/record-source';
import { clientCursorSchema, decodeCursor, encodeCursor } from './cursor';
import type { SerializedPage } from './serialized-page';

/** 72 bits. */
const HASH_LENGTH = 12;

/**
 * What a client sees depends on other records, so each kind whose view differs from the cursor's
 * hash is sent whole. That covers every way of losing sight of a record, and names no hidden id.
 */
export async function readClientPage(
  scope: ReadScope,
  cursor: string | undefined,
): Promise<SerializedPage> {
  const recordsByKind = await loadAllRecords(scope);
  const knownHashes = decodeCursor(clientCursorSchema, cursor);
  const hashes: string[] = [];
  const replace: SerializedPage['replace'] = [];
  const recordsJson: SerializedPage['recordsJson'] = {};

  for (const [index, kind] of RECORD_KINDS.entries()) {
    const records = recordsByKind[kind];
    const json = JSON.stringify(
      records.sort((first, second) => compareStrings(first.id, second.id)),
    );
    const viewHash =
      records.length > 0 ? hash('sha256', json, 'base64url').slice(0, HASH_LENGTH) : '';
    hashes.push(viewHash);
    if (viewHash === knownHashes?.[index]) continue;
    replace.push(kind);
    if (records.length > 0) recordsJson[kind] = json;
  }
  return { cursor: encodeCursor(hashes), more: false, replace, recordsJson, removed: {} };
}
