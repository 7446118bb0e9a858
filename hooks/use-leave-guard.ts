import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useConfirmDiscard } from './use-confirm-discard';

/** Asks before the header's button, Android's back button or iOS's swipe removes the screen. */
export function useLeaveGuard(hasUnsavedChanges: boolean) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
}
