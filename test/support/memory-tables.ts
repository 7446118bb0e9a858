import { randomUUID } from 'node:crypto';

import { parseInput } from '@traklin/domain/core/parse-input';
import { endpoints } from '@traklin/domain/endpoints';

import { createArrayReader } from '../../dev/array-reader';

/** Runs endpoint rules against `tables`, which holds an array of records for each kind. */
export function createMemoryTables(tables) {
  const records = createArrayReader(tables);

  function removeRecords(kind, ids) {
    tables[kind] = (tables[kind] ?? []).filter(({ id }) => !ids.includes(id));
  }

  function saveRecords(recordsByKind) {
    for (const [kind, savedRecords] of Object.entries(recordsByKind)) {
      const ids = savedRecords.map(({ id }) => id);
      removeRecords(kind, ids);
      tables[kind].push(...savedRecords);
    }
  }

  function applyRule(endpointName, input, { actor, now }) {
    const endpoint = endpoints[endpointName];
    const context = { records, actor, studio: tables.studios[0], now, writeKey: randomUUID() };
    const changes = endpoint.rule(parseInput(endpoint.input, input), context);
    saveRecords(changes.created ?? {});
    saveRecords(changes.updated ?? {});
    for (const [kind, ids] of Object.entries(changes.removed ?? {})) removeRecords(kind, ids);
  }

  return { records, saveRecords, applyRule };
}
