import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { CALL_COLORS } from '@/constants/call-colors';
import type { IconName } from '@/constants/icons';
import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use-theme';

const CIRCLE_SIZE = 54;

interface ControlButtonProps {
  icon: IconName;
  label: string;
  /** Says what a press does, where `label` only names the control. */
  accessibilityLabel?: string;
  variant?: 'neutral' | 'selected' | 'leave';
  disabled?: boolean;
  onPress: () => void;
}

export function ControlButton({
  icon,
  label,
  accessibilityLabel,
  variant = 'neutral',
  disabled,
  onPress,
}: ControlButtonProps) {
  const styles = useStyles();

  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <View style={[styles.circle, styles[variant]]}>
        <Icon name={icon} size={24} tone={variant === 'selected' ? 'onAccent' : 'text'} />
      </View>
      <Text variant="small" tone="muted" align="center" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { flex: 1, maxWidth: 76, alignItems: 'center', gap: SPACING.xs },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  neutral: { backgroundColor: colors.neutralTint },
  selected: { backgroundColor: colors.text },
  // Ionicons has no hang-up glyph, so the handset is turned face down.
  leave: { backgroundColor: CALL_COLORS.leave, transform: [{ rotate: '135deg' }] },
}));
