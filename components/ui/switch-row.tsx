import { Pressable, StyleSheet, Switch } from 'react-native';

import { THEMES } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { CONTROL_HEIGHT, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

import { Column } from './flex';
import { IconTile } from './icon-tile';
import { Text } from './text';

const THUMB_COLOR = THEMES.light.colors.surface;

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
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        trackColor={{ false: colors.controlBorder, true: colors.accent }}
        thumbColor={THUMB_COLOR}
        activeThumbColor={THUMB_COLOR}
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
