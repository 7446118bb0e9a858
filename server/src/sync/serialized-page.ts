import type { RecordKind } from '@traklin/domain/records';
import type { SyncPage } from '@traklin/domain/sync/page';

/** A page whose records are already JSON, so that PostgreSQL's output needs no parsing. */
export interface SerializedPage extends Omit<SyncPage, 'records'> {
  recordsJson: Partial<Record<RecordKind, string>>;
}

export function serializePage({ recordsJson, ...fields }: SerializedPage): string {
  const members = Object.entries(recordsJson).map(([kind, json]) => `"${kind}":${json}`);
  return `${JSON.stringify(fields).slice(0, -1)},"records":{${members.join(',')}}}`;
}
