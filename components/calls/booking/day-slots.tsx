import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/flex';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import type { useSlotCalendar } from '@/hooks/calls/use-slot-calendar';
import { useFormat } from '@/hooks/use-format';
import { useTheme } from '@/hooks/use-theme';
import { isNightSlot, listSuggestedSlots } from '@/lib/calls/suggestions';
import { getLocalDate } from '@/lib/format/local-time';
import { getErrorMessage } from '@/lib/i18n/error-messages';

import { SlotGrid } from './slot-grid';

interface DaySlotsProps {
  calendar: ReturnType<typeof useSlotCalendar>;
  value: string;
  /** Also lists `value` when it is not a free slot. */
  canChooseAnyTime: boolean;
  onChange: (startsAt: string) => void;
}

/** The suggested times of the selected day, together with the chosen time if it is on that day. */
export function DaySlots({ calendar, value, canChooseAnyTime, onChange }: DaySlotsProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { colors } = useTheme();
  const { selectedDate, nextFreeDate, error, isLoading } = calendar;

  if (error) {
    const action = { label: t('common.retry'), onPress: calendar.refetch };
    return <Notice tone="warning" message={getErrorMessage(t, error)} action={action} />;
  }

  const freeSlots = calendar.slotsByDate.get(selectedDate) ?? [];
  const slots = new Set(listSuggestedSlots(freeSlots));
  const isValueBookable = canChooseAnyTime || freeSlots.includes(value);
  if (value && isValueBookable && getLocalDate(value) === selectedDate) slots.add(value);
  if (slots.size > 0 && !isLoading) {
    const nightSlots = [...slots].filter(isNightSlot).sort();
    const daytimeSlots = [...slots].filter((slot) => !isNightSlot(slot)).sort();
    return (
      <Column gap="sm">
        {daytimeSlots.length > 0 && (
          <SlotGrid
            label={t('calls.slots.suggested')}
            slots={daytimeSlots}
            value={value}
            onChange={onChange}
          />
        )}
        {nightSlots.length > 0 && (
          <>
            <Text variant="caption" tone="muted" align="center">
              {t('calls.slots.night')}
            </Text>
            <SlotGrid
              label={t('calls.slots.night')}
              slots={nightSlots}
              value={value}
              onChange={onChange}
            />
          </>
        )}
      </Column>
    );
  }

  return (
    <Column gap="sm" align="center" justify="center" style={styles.message}>
      {isLoading && <ActivityIndicator aria-hidden color={colors.accent} />}
      <Text variant="caption" tone="muted" align="center">
        {t(isLoading ? 'calls.slots.loading' : 'calls.slots.none')}
      </Text>
      {nextFreeDate && (
        <Button
          isCompact
          variant="secondary"
          label={t('calls.slots.next', { date: formatDate(nextFreeDate, 'withWeekday') })}
          onPress={() => calendar.selectDate(nextFreeDate)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ message: { minHeight: 96 } });
