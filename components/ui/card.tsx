import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SPACING, type Spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use-theme';

import { Touchable } from './touchable';

interface CardProps {
  children: ReactNode;
  /** With `none`, children are clipped to the corners, so that a photo can reach the edge. */
  padding?: Spacing;
  gap?: Spacing;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  padding = 'lg',
  gap = 'md',
  onPress,
  accessibilityLabel,
  style,
}: CardProps) {
  const styles = useStyles();
  const cardStyle = [
    styles.card,
    { padding: SPACING[padding], gap: SPACING[gap] },
    padding === 'none' && styles.clipped,
    style,
  ];

  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: RADIUS.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    boxShadow: shadows.card,
  },
  clipped: { overflow: 'hidden' },
}));
