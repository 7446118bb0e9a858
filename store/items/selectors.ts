import { createSelector } from '@reduxjs/toolkit';
import type { StageEvent } from '@traklin/domain/items/records';
import { buildSchedule } from '@traklin/domain/items/schedule';

import { selectRecord, selectRecords } from '@/store/records/selectors';
import type { RootState } from '@/store/root-reducer';

export const selectSchedule = createSelector(
  [
    (state: RootState, projectId: string) => selectRecords(state, 'rooms', { projectId }),
    (state: RootState, projectId: string) => selectRecords(state, 'items', { projectId }),
  ],
  buildSchedule,
);

export const selectVendorNames = createSelector(
  [(state: RootState) => selectRecords(state, 'items')],
  (items) => [...new Set(items.map((item) => item.vendor))].sort(),
);

/** Returns the stage event that moved the item to its current status. */
export function selectLatestStageEvent(state: RootState, itemId: string): StageEvent | undefined {
  const status = selectRecord(state, 'items', itemId)?.status;
  return selectRecords(state, 'stageEvents', { itemId }).find((event) => event.status === status);
}
