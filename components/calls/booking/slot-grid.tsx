import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/layout';
import { useFormat } from '@/hooks/use-format';
import { createThemedStyles } from '@/hooks/use-theme';

const CELL_PADDING = 3;

interface SlotGridProps {
  label: string;
  slots: readonly string[];
  value: string;
  onChange: (startsAt: string) => void;
}

export function SlotGrid({ label, slots, value, onChange }: SlotGridProps) {
  const { formatTime } = useFormat();
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {slots.map((slot) => (
        <Touchable
          key={slot}
          role="radio"
          aria-checked={slot === value}
          onPress={() => onChange(slot)}
          style={styles.cell}
        >
          <View style={[styles.slot, slot === value && styles.selected]}>
            <Text variant="label" tone={slot === value ? 'onAccent' : 'accent'} align="center">
              {formatTime(slot)}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '25%', padding: CELL_PADDING },
  slot: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE - CELL_PADDING,
    borderRadius: RADIUS.control,
    backgroundColor: colors.accentTint,
  },
  selected: { backgroundColor: colors.accent },
}));
