import { View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use-theme';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  count?: number;
  isSelected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  disabled?: boolean;
}

export function Chip({
  label,
  onPress,
  icon,
  count,
  isSelected = false,
  role = 'button',
  disabled,
}: ChipProps) {
  const styles = useStyles();
  const tone = isSelected ? 'onAccent' : 'text';

  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Text variant="label" tone={tone}>
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="caption" tone={isSelected ? 'onAccent' : 'muted'}>
            {count}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { minWidth: MIN_TOUCH_SIZE, maxWidth: '100%', paddingVertical: SPACING.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE - 2 * SPACING.xs,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
