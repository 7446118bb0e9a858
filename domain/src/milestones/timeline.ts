import { compareStrings } from '../core/compare';
import type { Milestone } from './records';

export function sortMilestones(milestones: readonly Milestone[]): Milestone[] {
  return [...milestones].sort(
    (first, second) =>
      compareStrings(first.date, second.date) || compareStrings(first.id, second.id),
  );
}

/** Returns the earliest milestone that is not done, even if its date has passed. */
export function findNextMilestone(milestones: readonly Milestone[]): Milestone | undefined {
  return sortMilestones(milestones).find((milestone) => !milestone.done);
}
