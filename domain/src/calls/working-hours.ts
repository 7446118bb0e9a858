import type { Studio, User, WorkingInterval } from '../account/records';

export const DEFAULT_WORKING_MINUTES = { startMinute: 9 * 60, endMinute: 18 * 60 };
const DEFAULT_WEEKDAYS = { sun: [0, 1, 2, 3, 4], mon: [1, 2, 3, 4, 5] };

/** Returns the user's own hours, or the default hours on the studio's working days. */
export function getWorkingHours(
  user: Pick<User, 'workingHours'>,
  studio: Pick<Studio, 'weekStart'>,
): WorkingInterval[] {
  return (
    user.workingHours ??
    DEFAULT_WEEKDAYS[studio.weekStart].map((weekday) => ({ weekday, ...DEFAULT_WORKING_MINUTES }))
  );
}
