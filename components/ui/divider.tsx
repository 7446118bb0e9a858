import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use-theme';

export function Divider({ isInset }: { isInset?: boolean }) {
  const styles = useStyles();
  return <View style={[styles.divider, isInset && styles.inset]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: colors.border },
  inset: { marginHorizontal: SPACING.lg },
}));
