import { dequal } from 'dequal';
import { useEffect } from 'react';

import { useAppStore, useStoreSelector } from '@/hooks/use-store-selector';
import { saveLaunchFigures } from '@/store/projects/launch-figures';
import { selectCurrentFigures } from '@/store/projects/summaries';

/** Keeps the figures that the next launch shows first up to date. */
export function useSaveLaunchFigures(today: string): void {
  const store = useAppStore();
  const figures = useStoreSelector((state) => selectCurrentFigures(state, today), dequal);
  useEffect(() => {
    if (figures) store.dispatch(saveLaunchFigures(figures));
  }, [store, figures]);
}
