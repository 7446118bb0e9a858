import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { READABLE_WIDTH, SCREEN_PADDING, SPACING } from '@/constants/layout';

/** Controls that stay in place above scrolling content. */
export function Toolbar({ children }: { children: ReactNode }) {
  return <View style={styles.toolbar}>{children}</View>;
}

const styles = StyleSheet.create({
  toolbar: {
    ...READABLE_WIDTH,
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
});
