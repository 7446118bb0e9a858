import { Platform, Pressable, StyleSheet, Switch, type SwitchProps } from 'react-native';

import type { Colors } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { CONTROL_HEIGHT, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

import { Column } from './flex';
import { IconTile } from './icon-tile';
import { Text } from './text';

const TRACK_ALPHA_HEX = '66';

/** iOS tints a track that contains the thumb; Android tints a thumb that overhangs its track. */
function getSwitchColors(colors: Colors, isOn: boolean): SwitchProps {
  if (Platform.OS === 'ios') return { trackColor: { true: colors.accent } };
  return {
    trackColor: {
      false: colors.controlBorder + TRACK_ALPHA_HEX,
      true: colors.accent + TRACK_ALPHA_HEX,
    },
    thumbColor: isOn ? colors.accent : colors.controlBorder,
    activeThumbColor: colors.accent,
  };
}

interface SwitchRowProps {
  label: string;
  hint?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  /** Removes the padding, for use outside a RowGroup. */
  isFlush?: boolean;
}

export function SwitchRow({
  label,
  hint,
  icon,
  value,
  onChange,
  disabled,
  isFlush,
}: SwitchRowProps) {
  const { colors } = useTheme();

  return (
    <Column style={[styles.row, !isFlush && styles.padded]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={disabled ? undefined : () => onChange(!value)}
        style={[styles.row, styles.label]}
      >
        {icon && <IconTile icon={icon} />}
        <Column fill gap="none">
          <Text variant="bodyStrong">{label}</Text>
          {hint ? (
            <Text variant="caption" tone="muted">
              {hint}
            </Text>
          ) : null}
        </Column>
      </Pressable>
      <Switch
        // The native Switch ignores `aria-label`.
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        {...getSwitchColors(colors, value)}
        style={styles.switch}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  padded: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  label: { flex: 1, minHeight: CONTROL_HEIGHT, paddingVertical: SPACING.xs },
  switch: { alignSelf: 'center' },
});
