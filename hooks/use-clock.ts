import { getDateInZone, MINUTE_MS } from '@traklin/domain/core/dates';
import { useEffect, useState, useSyncExternalStore } from 'react';

import type { System, Unsubscribe } from '@/lib/device/system';
import { getLocalDate } from '@/lib/format/local-time';
import { selectStudio } from '@/store/session/selectors';
import { addClockOffset } from '@/store/sync/server-clock';

import { useDevice } from './use-device';
import { useStoreSelector } from './use-store-selector';

const getNow = () => new Date().toISOString();

/** Timers are suspended in the background, so a change of app state also counts as a tick. */
function subscribeToClock(system: System, intervalMs: number, onTick: () => void): Unsubscribe {
  const timer = setInterval(onTick, intervalMs);
  const unsubscribeFromAppState = system.onAppStateChange(onTick);
  return () => {
    clearInterval(timer);
    unsubscribeFromAppState();
  };
}

/** The current instant, updated every `intervalMs`. */
export function useNow(intervalMs = MINUTE_MS): string {
  const { system } = useDevice();
  const [now, setNow] = useState(getNow);
  useEffect(
    () => subscribeToClock(system, intervalMs, () => setNow(getNow())),
    [system, intervalMs],
  );
  return now;
}

/** Like `useNow`, on the server's clock: for time limits that start at an instant the server set. */
export function useServerNow(intervalMs = MINUTE_MS): string {
  const clockOffsetMs = useStoreSelector((state) => state.sync.clockOffsetMs);
  return addClockOffset(useNow(intervalMs), clockOffsetMs);
}

/** The current date in the studio's time zone. The caller renders again only when it changes. */
export function useToday(): string {
  const { system } = useDevice();
  const timeZone = useStoreSelector((state) => selectStudio(state).timeZone);
  return useSyncExternalStore(
    (onTick) => subscribeToClock(system, MINUTE_MS, onTick),
    () => getDateInZone(getNow(), timeZone),
  );
}

/** The current date in the phone's time zone. */
export function useLocalToday(): string {
  return getLocalDate(useNow());
}
