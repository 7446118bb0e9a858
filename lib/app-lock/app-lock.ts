import type { ScreenLock, UnlockPrompt } from '@/lib/device/screen-lock';
import type { AppState } from '@/lib/device/system';

const LOCK_TIMEOUT_MS = 30_000;

/** `covered` hides the content in the background, before it is known whether the return locks. */
type LockStatus = 'unlocked' | 'covered' | 'locked';

interface AppLockOptions {
  screenLock: Pick<ScreenLock, 'requestUnlock'>;
  /** When true, the app starts locked. */
  isEnabled: boolean;
  getNowMs?: () => number;
}

export function createAppLock({
  screenLock,
  isEnabled,
  getNowMs = () => Date.now(),
}: AppLockOptions) {
  const listeners = new Set<() => void>();
  let status: LockStatus = isEnabled ? 'locked' : 'unlocked';
  let coveredAtMs = 0;
  let isPromptOpen = false;
  let isInBackground = false;

  function setStatus(nextStatus: LockStatus) {
    status = nextStatus;
    listeners.forEach((listener) => listener());
  }

  /** Turning the lock on, or signing in with it on, does not lock. */
  function setEnabled(isNowEnabled: boolean) {
    isEnabled = isNowEnabled;
    if (!isEnabled) setStatus('unlocked');
  }

  function coverContent() {
    coveredAtMs = getNowMs();
    setStatus('covered');
  }

  // The timeout runs only once unlocked, so Android's `background` during the prompt does not count.
  function handleAppStateChange(appState: AppState) {
    isInBackground = appState === 'background';
    if (isEnabled && status === 'unlocked' && isInBackground) {
      coverContent();
    } else if (status === 'covered' && appState === 'active') {
      const elapsedMs = getNowMs() - coveredAtMs;
      // A negative time means that the clock was set back, so the real time is unknown.
      setStatus(elapsedMs > LOCK_TIMEOUT_MS || elapsedMs < 0 ? 'locked' : 'unlocked');
    }
  }

  async function requestUnlock(prompt: UnlockPrompt) {
    if (isPromptOpen) return;
    isPromptOpen = true;
    const result = await screenLock.requestUnlock(prompt).catch(() => 'failed');
    isPromptOpen = false;
    // `not_set_up` unlocks too: a phone whose screen lock was removed must not be locked out.
    if (result === 'failed' || status !== 'locked') return;
    // The result can arrive after the user has left, and no further event would start the timeout.
    if (isInBackground) coverContent();
    else setStatus('unlocked');
  }

  function subscribe(listener: () => void) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }

  return { getStatus: () => status, subscribe, setEnabled, handleAppStateChange, requestUnlock };
}
