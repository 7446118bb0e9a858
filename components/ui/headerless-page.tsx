import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { READABLE_WIDTH, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use-theme';

import { ScrollBody } from './scroll-body';

/** A screen with narrow, vertically centred content. It needs no navigator and no UiProvider. */
export function HeaderlessPage({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.page, { paddingTop: insets.top }]}>
      <ScrollBody bottomInset={insets.bottom}>
        <View style={[styles.content, { paddingBottom: insets.bottom }]}>{children}</View>
      </ScrollBody>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.background },
  content: {
    ...READABLE_WIDTH,
    maxWidth: 420,
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.lg,
  },
}));
