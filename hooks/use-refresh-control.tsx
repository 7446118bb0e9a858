import { use } from 'react';
import { RefreshControl } from 'react-native';

import { useAction } from './use-action';
import { PageSyncContext } from './use-page-layout';
import { useTheme } from './use-theme';

/** Returns a scroll view's pull-to-refresh control, or undefined in a sheet and when signed out. */
export function useRefreshControl() {
  const { refresh } = use(PageSyncContext);
  const { colors } = useTheme();
  const { runAction, isPending } = useAction();
  if (!refresh) return undefined;

  return (
    <RefreshControl
      refreshing={isPending}
      onRefresh={() => runAction(refresh)}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}
