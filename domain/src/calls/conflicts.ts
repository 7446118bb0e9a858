import { z } from 'zod';

import { idSchema, instantSchema } from '../core/fields';

const conflictSchema = z.object({
  /** Null when the whole studio is closed. */
  userId: idSchema.nullable(),
  /**
   * `busy` covers calls and time blocks, and `outside_hours` covers time off, so that a conflict
   * reveals nothing of a record that the caller may not see.
   */
  reason: z.enum(['busy', 'buffer', 'outside_hours', 'closure', 'short_notice']),
  /** The start of the occurrence that has the conflict. */
  startsAt: instantSchema,
});
export type Conflict = z.infer<typeof conflictSchema>;

/** The answer of a conflict check, and the `details` of a `call_clash` error. */
export const conflictReportSchema = z.object({
  conflicts: z.array(conflictSchema),
  /** Start times near the requested one that suit every occurrence. Empty without a clash. */
  nearestSlots: z.array(instantSchema),
});
export type ConflictReport = z.infer<typeof conflictReportSchema>;

/** A clash needs `allowClash`; staff may book through any other conflict. */
export function isClash(conflict: Conflict): boolean {
  return conflict.reason === 'busy';
}
