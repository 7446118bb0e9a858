import { createContext, use } from 'react';

import type { AppClient } from '@/store/app-client';

export const AppClientContext = createContext<AppClient | null>(null);

export function useAppClient(): AppClient {
  const client = use(AppClientContext);
  if (!client) throw new Error('useAppClient was called outside StoreProvider');
  return client;
}
