import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { READABLE_WIDTH, SCREEN_PADDING, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use-theme';

export function Footer({ children, bottomInset }: { children: ReactNode; bottomInset: number }) {
  const styles = useStyles();

  return (
    <View style={[styles.footer, { paddingBottom: bottomInset }]}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    backgroundColor: colors.background,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
  content: {
    ...READABLE_WIDTH,
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: SPACING.md,
  },
}));
