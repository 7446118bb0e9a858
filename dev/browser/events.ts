import type { Unsubscribe } from '@/lib/device/system';

export function addListener(target: EventTarget, type: string, listener: () => void): Unsubscribe {
  target.addEventListener(type, listener);
  return () => target.removeEventListener(type, listener);
}
