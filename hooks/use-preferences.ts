import { updatePreferences, type Preferences } from '@/store/preferences/slice';

import { useAppStore, useStoreSelector } from './use-store-selector';

export function usePreferences() {
  const store = useAppStore();
  const preferences: Preferences = useStoreSelector((state) => state.preferences);
  return {
    preferences,
    updatePreferences: (changes: Partial<Preferences>) => {
      store.dispatch(updatePreferences(changes));
    },
  };
}
