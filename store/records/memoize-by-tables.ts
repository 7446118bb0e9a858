import { weakMapMemoize } from '@reduxjs/toolkit';
import type { RecordKind } from '@traklin/domain/records';

import type { RootState } from '@/store/root-reducer';

/**
 * For a selector that visits every project or thread, and would otherwise do so on each dispatch.
 * `select` must read no state other than the records of `kinds`.
 */
export function memoizeByTables<Arguments extends unknown[], Result>(
  kinds: RecordKind[],
  select: (state: RootState, ...selectorArguments: Arguments) => Result,
): typeof select {
  const getCacheEntry = weakMapMemoize((..._keys: unknown[]): { result?: Result } => ({}));
  return (state, ...selectorArguments) => {
    const tables = kinds.map((kind) => state.overlay.tables[kind]);
    const cacheEntry = getCacheEntry(...tables, ...selectorArguments);
    cacheEntry.result ??= select(state, ...selectorArguments);
    return cacheEntry.result;
  };
}
