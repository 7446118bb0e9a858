import type { ReactNode } from 'react';

import { useRefreshControl } from '@/hooks/use-refresh-control';

import { ScrollBody } from './scroll-body';

/** Padded scrolling content with pull-to-refresh, for one segment of a `fixed` page. */
export function ScrollArea({ children }: { children: ReactNode }) {
  const refreshControl = useRefreshControl();

  return (
    <ScrollBody bottomInset={0} refreshControl={refreshControl}>
      {children}
    </ScrollBody>
  );
}
