import { ALL_ROWS, NO_ROWS, type RecordSource } from '../records/record-source';
import { tasks } from './tables';

export const taskSource: RecordSource<'tasks'> = {
  table: tasks,
  visibility: { admin: ALL_ROWS, member: ALL_ROWS, client: NO_ROWS },
};
