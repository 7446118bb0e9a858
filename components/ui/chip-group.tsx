import { ScrollView, StyleSheet, View } from 'react-native';

import { SCREEN_PADDING, SPACING } from '@/constants/layout';

import { Chip } from './chip';
import type { ChoiceProps, OptionValue } from './option';

/** A single choice among chips that wrap onto further lines. */
export function ChipGroup<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
  disabled,
  wrap = true,
}: ChoiceProps<Value> & { disabled?: boolean; wrap?: boolean }) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, wrap && styles.wrapped]}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          count={option.count}
          isSelected={option.value === value}
          disabled={disabled}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

/** A ChipGroup on one line that scrolls to the edges of the screen. */
export function FilterChips<Value extends OptionValue>(props: ChoiceProps<Value>) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {/* In a row exactly as wide as its chips, Yoga's rounding can wrap the last one. */}
      <ChipGroup {...props} wrap={false} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', columnGap: SPACING.sm },
  wrapped: { flexWrap: 'wrap' },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_PADDING },
  scrollerContent: { flexGrow: 1, paddingHorizontal: SCREEN_PADDING },
});
