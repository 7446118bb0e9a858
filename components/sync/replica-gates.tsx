import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Skeleton } from '@/components/ui/skeleton';
import { READABLE_WIDTH, SCREEN_PADDING } from '@/constants/layout';
import { useAreRecordsLoaded } from '@/hooks/use-records';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { createThemedStyles } from '@/hooks/use-theme';
import { selectHasSynced } from '@/store/records/selectors';

import { FirstSyncProgress } from './first-sync-progress';

/** Shows the first sync's progress instead of `children`, which would show an empty studio. */
export function FirstSyncGate({ children }: PropsWithChildren) {
  const hasSynced = useStoreSelector(selectHasSynced);
  if (hasSynced) return children;
  return (
    <GateScreen>
      <FirstSyncProgress />
    </GateScreen>
  );
}

/** Shows a skeleton instead of `children` while a launch still reads large kinds from storage. */
export function RecordsGate({ children }: PropsWithChildren) {
  const areRecordsLoaded = useAreRecordsLoaded();
  if (areRecordsLoaded) return children;
  return (
    <GateScreen>
      <Skeleton rowCount={6} />
    </GateScreen>
  );
}

function GateScreen({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <View style={styles.content}>{children}</View>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { ...READABLE_WIDTH, flex: 1, padding: SCREEN_PADDING },
}));
