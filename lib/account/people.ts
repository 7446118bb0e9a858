import type { User } from '@traklin/domain/account/records';
import { hasAccess } from '@traklin/domain/account/status';
import { isStaff } from '@traklin/domain/core/roles';

import { compareNames } from '@/lib/format/compare-names';
import { matchesSearch } from '@/lib/format/search';

export function sortPeople(users: readonly User[]): User[] {
  return [...users].sort((first, second) => compareNames(first.displayName, second.displayName));
}

/** Returns the non-empty sections of the People screen. Deleted accounts are left out. */
export function groupPeople(users: readonly User[], query: string) {
  const people = sortPeople(users).filter((user) =>
    matchesSearch(query, user.displayName, user.email, user.phone),
  );
  const groups = [
    { key: 'staff', items: people.filter((user) => hasAccess(user) && isStaff(user)) },
    { key: 'clients', items: people.filter((user) => hasAccess(user) && !isStaff(user)) },
    { key: 'deactivated', items: people.filter((user) => user.status === 'deactivated') },
  ] as const;
  return groups.filter((group) => group.items.length > 0);
}
