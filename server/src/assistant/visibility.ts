import { eq } from 'drizzle-orm';

import type { RecordSource, RowCondition } from '../records/record-source';
import { assistantTurns } from './tables';

const isOwnTurn: RowCondition = (viewer) => eq(assistantTurns.userId, viewer.id);

export const assistantTurnSource: RecordSource<'assistantTurns'> = {
  table: assistantTurns,
  visibility: { admin: isOwnTurn, member: isOwnTurn, client: isOwnTurn },
};
