import type { CallEndpoint } from '@/store/endpoint-calls';

import { useAppClient } from './use-app-client';

/** Returns `submitWrite`, which queues a `worksOffline` write and sends any other at once. */
export function useWrite(): CallEndpoint {
  return useAppClient().submitWrite;
}
