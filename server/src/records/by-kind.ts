import { RECORD_KINDS, type RecordKind } from '@traklin/domain/records';

/** Lists the non-empty entries of `listsByKind`, owners before the kinds that they own. */
export function listEntriesByKind<Element>(
  listsByKind: Partial<Record<RecordKind, Element[]>> = {},
): [RecordKind, Element[]][] {
  return RECORD_KINDS.flatMap((kind) => {
    const list = listsByKind[kind];
    return list?.length ? [[kind, list] satisfies [RecordKind, Element[]]] : [];
  });
}

export function listIds(records: readonly { id: string }[] = []): string[] {
  return records.map((record) => record.id);
}
