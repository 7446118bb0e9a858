import { RECORD_KINDS, type RecordKind } from '@traklin/domain/records';

/** Lists the non-empty entries of `listsByKind`, owners before the kinds that they own. */
export function listEntriesByKind<Element>(
  listsByKind: Partial<Record<RecordKind, Element[]>> = {},
): [RecordKind, Element[]][] {
  return RECORD_KINDS.filter((kind) => listsByKind[kind]?.length).map((kind) => [
    kind,
    listsByKind[kind] ?? [],
  ]);
}

export function listIds(records: readonly { id: string }[] = []): string[] {
  return records.map((record) => record.id);
}
