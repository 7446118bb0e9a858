import { ScrollView, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use-theme';

import type { ChoiceProps, OptionValue } from './option';
import { Text } from './text';
import { Touchable } from './touchable';

const SEGMENT_INSET = 3;

/** Switches between views of one screen. It scrolls when large text makes it overflow. */
export function SegmentedControl<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const styles = useStyles();

  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.track}
      contentContainerStyle={styles.segments}
    >
      <View role="tablist" aria-label={label} style={styles.segments}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              style={styles.target}
            >
              <View collapsable={false} style={[styles.segment, isSelected && styles.selected]}>
                <Text variant="label" tone={isSelected ? 'accent' : 'muted'}>
                  {option.label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors, shadows, scheme }) => ({
  track: {
    flexGrow: 0,
    flexShrink: 0,
    borderRadius: RADIUS.control,
    backgroundColor: scheme === 'light' ? colors.neutralTint : colors.surface,
  },
  segments: { flexGrow: 1, flexDirection: 'row' },
  target: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, padding: SEGMENT_INSET },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.control - SEGMENT_INSET,
  },
  selected: {
    backgroundColor: scheme === 'light' ? colors.surface : colors.border,
    boxShadow: shadows.card,
  },
}));
