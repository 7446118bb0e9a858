import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DateTimeSheet } from '@/components/ui/date-time-sheet';
import { Row } from '@/components/ui/flex';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { useFormat } from '@/hooks/use-format';

interface PeriodHeaderProps {
  period: 'month' | 'week';
  date: string;
  minimumDate?: string;
  canMoveBack?: boolean;
  onMove: (periodCount: number) => void;
  onSelectDate: (date: string) => void;
  /** Adds a Today button. */
  onSelectToday?: () => void;
}

/** The month's name, which opens a date picker, and buttons for the adjacent periods. */
export function PeriodHeader({ period, date, canMoveBack = true, ...props }: PeriodHeaderProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const title = formatDate(date, 'monthYear');
  const isMonth = period === 'month';

  return (
    <Row gap="none">
      <Touchable
        aria-label={`${t('calls.slots.chooseDate')}: ${title}`}
        onPress={() => setIsPickerOpen(true)}
        style={[styles.button, styles.title]}
      >
        <Text variant="subheading">{title}</Text>
        <Icon name="chevron-down" size={14} tone="muted" />
      </Touchable>
      {props.onSelectToday && (
        <Touchable onPress={props.onSelectToday} style={styles.button}>
          <Text variant="label" tone="accent">
            {t('common.today')}
          </Text>
        </Touchable>
      )}
      <IconButton
        icon="chevron-back"
        variant="plain"
        label={t(isMonth ? 'calls.calendar.previousMonth' : 'calls.calendar.previousWeek')}
        disabled={!canMoveBack}
        onPress={() => props.onMove(-1)}
      />
      <IconButton
        icon="chevron-forward"
        variant="plain"
        label={t(isMonth ? 'calls.calendar.nextMonth' : 'calls.calendar.nextWeek')}
        onPress={() => props.onMove(1)}
      />
      {isPickerOpen && (
        <DateTimeSheet
          mode="date"
          title={t('calls.slots.chooseDate')}
          initialValue={date}
          minimumDate={props.minimumDate}
          onSelect={props.onSelectDate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.sm,
  },
  title: { flex: 1 },
});
