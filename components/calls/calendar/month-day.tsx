import type { Call, Closure } from '@traklin/domain/calls/records';
import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as NativeText, View } from 'react-native';
import type { DateData } from 'react-native-calendars';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS } from '@/constants/layout';
import { FONT_FAMILIES } from '@/constants/typography';
import { useCallFormat } from '@/hooks/calls/use-call-format';
import { useFormat } from '@/hooks/use-format';
import { createThemedStyles } from '@/hooks/use-theme';
import { findClosure } from '@/lib/calls/agenda';

const MAX_LINE_COUNT = 2;

export interface MonthData {
  today: string;
  selectedDate: string;
  callsByDate: Map<string, Call[]>;
  closures: readonly Closure[];
  onSelect: (date: string) => void;
}

/** react-native-calendars passes a day nothing of ours, so its data comes through a context. */
export const MonthContext = createContext<MonthData | null>(null);

/** A plain native text takes its own direction, so a title in either script keeps its beginning. */
function Preview({ text, isMuted }: { text: string; isMuted?: boolean }) {
  const styles = useStyles();
  return (
    <NativeText
      numberOfLines={1}
      allowFontScaling={false}
      style={[styles.previewText, isMuted && styles.mutedText]}
    >
      {text}
    </NativeText>
  );
}

export function MonthDay({ date: dateData }: { date?: DateData }) {
  const { t } = useTranslation();
  const { formatDate, joinParts } = useFormat();
  const { getCallColor } = useCallFormat();
  const styles = useStyles();
  const month = use(MonthContext);
  if (!month || !dateData) return null;

  const date = dateData.dateString;
  const calls = month.callsByDate.get(date) ?? [];
  const closure = findClosure(month.closures, date);
  const previews = calls.length > MAX_LINE_COUNT ? calls.slice(0, MAX_LINE_COUNT - 1) : calls;
  const isSelected = date === month.selectedDate;
  const dayTone = date.slice(0, 7) === month.selectedDate.slice(0, 7) ? 'text' : 'muted';
  const countText = calls.length > 0 && t('calls.calendar.callCount', { count: calls.length });

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={joinParts(formatDate(date, 'full'), countText, closure?.title)}
      onPress={() => month.onSelect(date)}
      style={[styles.day, closure && styles.closed, isSelected && styles.selectedDay]}
    >
      <View
        collapsable={false}
        style={[styles.number, date === month.today && styles.today, isSelected && styles.selected]}
      >
        <Text
          variant={dayTone === 'text' ? 'label' : 'caption'}
          tone={isSelected ? 'onAccent' : dayTone}
          maxFontSizeMultiplier={1.1}
        >
          {dateData.day}
        </Text>
      </View>
      {previews.map((call) => (
        <View key={call.id} style={[styles.preview, { borderColor: getCallColor(call) }]}>
          <Preview text={call.title} />
        </View>
      ))}
      {calls.length > previews.length && (
        <Preview text={`+${calls.length - previews.length}`} isMuted />
      )}
      {closure && calls.length === 0 && <Preview text={closure.title} isMuted />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  day: {
    alignSelf: 'stretch',
    height: 54,
    gap: 1,
    margin: 1,
    padding: 1,
    borderRadius: RADIUS.small,
  },
  closed: { backgroundColor: colors.neutralTint },
  selectedDay: { backgroundColor: colors.accentTint },
  number: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 26,
    height: 26,
    borderRadius: RADIUS.pill,
  },
  today: { borderWidth: 1, borderColor: colors.accent },
  selected: { backgroundColor: colors.accent },
  preview: { borderStartWidth: 2, paddingStart: 2 },
  previewText: {
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: 10,
    lineHeight: 12,
    color: colors.text,
  },
  mutedText: { color: colors.muted, textAlign: 'center' },
}));
