import { StyleSheet } from 'react-native';

import type { TextTone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use-theme';

import { Icon } from './icon';
import { Touchable } from './touchable';

const ICON_TONES = {
  surface: 'text',
  plain: 'muted',
  tinted: 'accent',
  primary: 'onAccent',
  danger: 'onAccent',
} as const;

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_TONES;
  tone?: TextTone;
  size?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  tone,
  size = MIN_TOUCH_SIZE,
  disabled,
}: IconButtonProps) {
  const styles = useStyles();

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], { width: size, height: size }]}
    >
      <Icon name={icon} size={size / 2} tone={tone ?? ICON_TONES[variant]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  surface: {
    backgroundColor: colors.surface,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  plain: { backgroundColor: 'transparent' },
  tinted: { backgroundColor: colors.accentTint },
  primary: { backgroundColor: colors.accent },
  danger: { backgroundColor: colors.danger },
}));
