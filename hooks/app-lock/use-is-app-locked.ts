import { createContext, use } from 'react';

export const AppLockedContext = createContext(false);

/** True while the lock screen covers the app, whose screens stay mounted behind it. */
export function useIsAppLocked(): boolean {
  return use(AppLockedContext);
}
