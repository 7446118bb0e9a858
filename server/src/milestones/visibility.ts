import { ALL_ROWS, NO_ROWS, type RecordSource } from '../records/record-source';
import { milestones } from './tables';

export const milestoneSource: RecordSource<'milestones'> = {
  table: milestones,
  visibility: { admin: ALL_ROWS, member: ALL_ROWS, client: NO_ROWS },
};
