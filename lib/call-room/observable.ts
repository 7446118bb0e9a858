import type { Unsubscribe } from '@/lib/device/system';

export interface Observable<State> {
  getState(): State;
  subscribe(listener: () => void): Unsubscribe;
}

/** Holds state for `useSyncExternalStore`. Media streams cannot be kept in the Redux store. */
export function createObservable<State extends object>(initialState: State) {
  let state = initialState;
  const listeners = new Set<() => void>();

  return {
    getState: () => state,
    updateState(changes: Partial<State>): void {
      state = { ...state, ...changes };
      for (const listener of listeners) listener();
    },
    subscribe(listener: () => void): Unsubscribe {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
