import { addDays } from '@traklin/domain/core/dates';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { useFormat } from '@/hooks/use-format';
import { useLanguage } from '@/hooks/use-language';
import { createThemedStyles } from '@/hooks/use-theme';

import { Text } from './text';
import { Touchable } from './touchable';

const MAX_FONT_SCALE = 1.3;

interface WeekStripProps {
  /** The first of the seven dates. */
  startDate: string;
  today: string;
  selectedDate: string | null;
  onSelect: (date: string) => void;
  /** Whether a dot shows under `date`. */
  isMarked?: (date: string) => boolean;
  isDisabled?: (date: string) => boolean;
  /** A few characters under `date`, such as its total hours. Replaces the dot. */
  getCaption?: (date: string) => string;
}

export function WeekStrip(props: WeekStripProps) {
  const styles = useStyles();
  const dates = Array.from({ length: 7 }, (_, index) => addDays(props.startDate, index));

  return (
    <View role="radiogroup" style={styles.strip}>
      {dates.map((date) => (
        <Day key={date} date={date} {...props} />
      ))}
    </View>
  );
}

function Day({
  date,
  today,
  selectedDate,
  onSelect,
  isMarked,
  isDisabled,
  getCaption,
}: WeekStripProps & { date: string }) {
  const styles = useStyles();
  const { formatDate, joinParts } = useFormat();
  const { language } = useLanguage();
  const isSelected = date === selectedDate;
  const caption = getCaption?.(date);
  const detailTone = isSelected ? 'onAccent' : 'muted';

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={joinParts(formatDate(date, 'full'), caption)}
      disabled={isDisabled?.(date)}
      onPress={() => onSelect(date)}
      style={[styles.day, date === today && styles.today, isSelected && styles.selected]}
    >
      <Text variant="small" tone={detailTone} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {formatDate(date, language === 'he' ? 'weekdayNarrow' : 'weekdayShort')}
      </Text>
      <Text
        variant="subheading"
        tone={isSelected ? 'onAccent' : 'text'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {formatDate(date, 'day')}
      </Text>
      {caption === undefined ? (
        <View
          collapsable={false}
          style={[
            styles.dot,
            isMarked?.(date) && (isSelected ? styles.selectedDot : styles.selected),
          ]}
        />
      ) : (
        <Text variant="small" tone={detailTone} isTabular maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {caption}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { flexDirection: 'row' },
  day: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  today: { borderColor: colors.accent },
  selected: { backgroundColor: colors.accent },
  dot: { width: 5, height: 5, borderRadius: RADIUS.pill },
  selectedDot: { backgroundColor: colors.onAccent },
}));
