export const ALL_ROLES = ['admin', 'member', 'client'] as const;
export const STAFF_ROLES = ['admin', 'member'] as const;
export const ADMIN_ROLES = ['admin'] as const;

export type Role = (typeof ALL_ROLES)[number];

/** The user on whose behalf a rule or query runs. */
export interface Actor {
  id: string;
  role: Role;
  studioId: string;
}

export function isStaff(user: { role: Role }): boolean {
  return user.role !== 'client';
}
