import type { Call } from './records';

export function getClientCallView(call: Call): Call {
  return { ...call, notes: '' };
}
