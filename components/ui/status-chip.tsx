import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

import { Icon } from './icon';
import { Text } from './text';

interface StatusChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function StatusChip({ label, tone = 'neutral', icon }: StatusChipProps) {
  const { colors } = useTheme();

  return (
    <View style={styles.container}>
      <View style={[styles.chip, { backgroundColor: colors[`${tone}Tint`] }]}>
        {icon && <Icon name={icon} size={14} tone={tone} />}
        <Text variant="small" tone={tone}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the chip at its content width inside a column that stretches its children.
  container: { flexDirection: 'row', maxWidth: '100%' },
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
});
