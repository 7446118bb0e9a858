import { useAppClient } from './use-app-client';

/** Returns a function that makes the UUID of a new record. */
export function useCreateId(): () => string {
  return useAppClient().createId;
}
