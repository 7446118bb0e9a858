import { createContext, use, type ReactNode } from 'react';

import { SPACING } from '@/constants/layout';

interface PageSync {
  /** Shown in the header of every page. */
  indicator?: ReactNode;
  /** Runs on pull-to-refresh. */
  refresh?: () => Promise<unknown>;
}

export const PageSyncContext = createContext<PageSync>({});

export const PageBottomPaddingContext = createContext<number>(SPACING.xl);

/** The padding that keeps the end of scrolling content clear of the home bar and quick-add. */
export function usePageBottomPadding(): number {
  return use(PageBottomPaddingContext);
}
