import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SPACING, type Spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use-theme';

import { ColorRail } from './color-rail';
import { Touchable } from './touchable';

interface CardProps {
  children: ReactNode;
  /** With `none`, children are clipped to the corners, so that a photo can reach the edge. */
  padding?: Spacing;
  gap?: Spacing;
  railColor?: string;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  padding = 'lg',
  gap = 'md',
  railColor,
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
  const content = (
    <>
      {railColor && <ColorRail color={railColor} />}
      {children}
    </>
  );

  if (!onPress) return <View style={cardStyle}>{content}</View>;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={cardStyle}>
      {content}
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
