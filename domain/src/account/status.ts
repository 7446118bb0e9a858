import type { User } from './records';

/** An invited user counts, so that they can be given work before their first sign-in. */
export const STATUSES_WITH_ACCESS: User['status'][] = ['invited', 'active'];

export function hasAccess(user: Pick<User, 'status'>): boolean {
  return STATUSES_WITH_ACCESS.includes(user.status);
}
