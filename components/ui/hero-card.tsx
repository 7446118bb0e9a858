import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use-theme';

/** The one tinted card at the top of a home screen. */
export function HeroCard({ children }: { children: ReactNode }) {
  const styles = useStyles();

  return (
    <View style={styles.card}>
      <View style={[styles.arch, styles.outerArch]} />
      <View style={[styles.arch, styles.innerArch]} />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, scheme }) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.xl,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.accentTint,
    overflow: 'hidden',
  },
  arch: {
    position: 'absolute',
    bottom: -SPACING.xxl,
    borderTopStartRadius: RADIUS.pill,
    borderTopEndRadius: RADIUS.pill,
    backgroundColor: 'white',
    opacity: scheme === 'light' ? 0.28 : 0.025,
  },
  outerArch: { top: 20, end: 20, width: 128 },
  innerArch: { top: 44, end: 44, width: 80 },
}));
