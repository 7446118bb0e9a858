import { useSelector, useStore } from 'react-redux';

import type { AppStore } from '@/store/persisted-store';
import type { RootState } from '@/store/root-reducer';

export const useStoreSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();
