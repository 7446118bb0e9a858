import { ActivityIndicator, StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { background: 'accent', tone: 'onAccent' },
  secondary: { background: 'accentTint', tone: 'accent' },
  neutral: { background: 'neutralTint', tone: 'text' },
  ghost: { background: null, tone: 'accent' },
  danger: { background: 'dangerTint', tone: 'danger' },
  dangerSolid: { background: 'danger', tone: 'onAccent' },
} as const;

export interface ButtonAction {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

interface ButtonProps extends ButtonAction {
  variant?: keyof typeof VARIANTS;
  isCompact?: boolean;
  isLoading?: boolean;
  disabled?: boolean;
  /** Shares the width of a Row equally with its siblings. */
  fill?: boolean;
  accessibilityLabel?: string;
}

export function Button({
  label,
  icon,
  onPress,
  variant = 'primary',
  isCompact,
  isLoading,
  disabled,
  fill,
  accessibilityLabel,
}: ButtonProps) {
  const { colors } = useTheme();
  const { background, tone } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        fill && styles.fill,
        background && { backgroundColor: colors[background] },
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[tone]} />}
      {icon && !isLoading && <Icon name={icon} size={isCompact ? 18 : 20} tone={tone} />}
      <Text variant={isCompact ? 'label' : 'bodyStrong'} tone={tone} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.lg, gap: 6 },
  fill: { flex: 1, paddingHorizontal: SPACING.md },
});
