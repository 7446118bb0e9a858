import type { RecordKind, RecordOf } from '../records';
import { DomainError } from './domain-error';

/** Equality on scalar fields. The first field selects the index, so put the most selective first. */
export type RecordFilter<Kind extends RecordKind> = {
  [Field in keyof RecordOf<Kind>]?: Extract<
    RecordOf<Kind>[Field],
    string | number | boolean | null
  >;
};

/** Read access to the records that one actor may see, on the phone and on the server alike. */
export interface RecordReader {
  get<Kind extends RecordKind>(kind: Kind, id: string): RecordOf<Kind> | undefined;
  /** The order of the result is unspecified. */
  list<Kind extends RecordKind>(kind: Kind, filter?: RecordFilter<Kind>): readonly RecordOf<Kind>[];
}

/** Returns the record, or throws `not_found` when it is absent or hidden from the actor. */
export function requireRecord<Kind extends RecordKind>(
  records: RecordReader,
  kind: Kind,
  id: string,
): RecordOf<Kind> {
  const record = records.get(kind, id);
  if (!record) throw new DomainError('not_found', `No visible record in ${kind} has id ${id}`);
  return record;
}

export function matchesFilter<Kind extends RecordKind>(
  record: RecordOf<Kind>,
  filter: RecordFilter<Kind>,
): boolean {
  return Object.entries(filter).every(
    ([field, value]) => record[field as keyof typeof record] === value,
  );
}
