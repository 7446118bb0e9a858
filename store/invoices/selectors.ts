import { createSelector } from '@reduxjs/toolkit';
import { sortInvoices } from '@traklin/domain/invoices/listing';
import { BANK_TRANSFER_METHOD } from '@traklin/domain/invoices/records';
import { canManageProject } from '@traklin/domain/projects/team';

import { selectSortedProjects } from '@/store/projects/selectors';
import { selectRecords } from '@/store/records/selectors';
import type { RootState } from '@/store/root-reducer';
import { selectCurrentUser } from '@/store/session/selectors';

export const selectSortedInvoices = createSelector(
  [(state: RootState) => selectRecords(state, 'invoices')],
  sortInvoices,
);

export const selectBillableProjects = createSelector(
  [selectSortedProjects, selectCurrentUser],
  (projects, user) => projects.filter((project) => canManageProject(user, project)),
);

export function selectTransferQueueCount(state: RootState): number {
  if (selectCurrentUser(state).role !== 'admin') return 0;
  return selectRecords(state, 'payments', { status: 'pending', method: BANK_TRANSFER_METHOD })
    .length;
}
