import type { Services } from '@/store/services';

import { selectOptionalUser } from './selectors';

/** Keeps the crash reporter's user, by id and role only, equal to the signed-in user. */
export function trackCrashIdentity({ store, device }: Services): void {
  let reportedUser = selectOptionalUser(store.getState());
  store.subscribe(() => {
    const user = selectOptionalUser(store.getState());
    if (user?.id === reportedUser?.id && user?.role === reportedUser?.role) return;
    reportedUser = user;
    device.crashReporter.setUser(user ? { id: user.id, role: user.role } : null);
  });
}
