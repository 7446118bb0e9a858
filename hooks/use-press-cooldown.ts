import { useSyncExternalStore } from 'react';

/** Longer than the double-tap interval of iOS and Android. */
const COOLDOWN_MS = 500;

const listeners = new Set<() => void>();
let isCooldownActive = false;

function setCooldownActive(isActive: boolean): void {
  isCooldownActive = isActive;
  for (const listener of listeners) listener();
}

function subscribeToCooldown(listener: () => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

function startCooldown(): void {
  setCooldownActive(true);
  setTimeout(() => setCooldownActive(false), COOLDOWN_MS);
}

/**
 * For buttons that act without confirmation and change what is under the finger. The cooldown is
 * shared, because the second tap of a double tap can land on another record's button.
 */
export function usePressCooldown() {
  const isCoolingDown = useSyncExternalStore(subscribeToCooldown, () => isCooldownActive);
  return { isCoolingDown, startCooldown };
}
