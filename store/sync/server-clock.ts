import type { SendRequest } from '@/lib/api/http';
import type { AppStore } from '@/store/persisted-store';
import type { RootState } from '@/store/root-reducer';

import { updateSyncStatus } from './slice';

/** Rounding the header up keeps the estimate later than every instant in the same reply. */
const DATE_HEADER_RESOLUTION_MS = 1_000;
/** Smaller changes are ignored, so that network jitter cannot reorder successive writes. */
const CLOCK_TOLERANCE_MS = 10_000;

export function addClockOffset(instant: string, clockOffsetMs: number): string {
  return new Date(Date.parse(instant) + clockOffsetMs).toISOString();
}

/** The current instant on the server's clock, for comparison with instants that the server set. */
export function getServerNow(state: RootState): string {
  return addClockOffset(new Date().toISOString(), state.sync.clockOffsetMs);
}

/** Returns a sender that also updates `clockOffsetMs` from the `Date` header of each reply. */
export function addClockTracking(sendRequest: SendRequest, store: AppStore): SendRequest {
  return async (endpoint, input, options) => {
    const sentAtMs = Date.now();
    let serverTimeMs = NaN;
    const body = await sendRequest(endpoint, input, {
      ...options,
      onHeaders(headers) {
        serverTimeMs = Date.parse(headers.get('Date') ?? '') + DATE_HEADER_RESOLUTION_MS;
        options?.onHeaders?.(headers);
      },
    });

    // The app may have been suspended during the request, so any instant within it is plausible.
    const nearestPhoneTimeMs = Math.min(Math.max(serverTimeMs, sentAtMs), Date.now());
    const clockOffsetMs = serverTimeMs - nearestPhoneTimeMs;
    if (Math.abs(clockOffsetMs - store.getState().sync.clockOffsetMs) > CLOCK_TOLERANCE_MS) {
      store.dispatch(updateSyncStatus({ clockOffsetMs }));
    }
    return body;
  };
}
