import { countDaysBetween } from '@traklin/domain/core/dates';
import type { Milestone } from '@traklin/domain/milestones/records';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SyncMark } from '@/components/sync/sync-mark';
import { Card } from '@/components/ui/card';
import { Checkbox } from '@/components/ui/checkbox';
import { Column, Row } from '@/components/ui/flex';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import type { TextTone } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useAction } from '@/hooks/use-action';
import { useFormat } from '@/hooks/use-format';
import { createThemedStyles } from '@/hooks/use-theme';
import { useWrite } from '@/hooks/use-write';

const MARKER_SIZE = 14;

interface MilestoneRowProps {
  milestone: Milestone;
  today: string;
  isNext: boolean;
  isFirst: boolean;
  isLast: boolean;
  onEdit: (milestone: Milestone) => void;
}

export function MilestoneRow({
  milestone,
  today,
  isNext,
  isFirst,
  isLast,
  onEdit,
}: MilestoneRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormat();
  const submitWrite = useWrite();
  const { runAction } = useAction();
  const { id, title, date, done } = milestone;
  const year = date.slice(0, 4);

  function getTiming(): { label: string; tone: TextTone } {
    const dayCount = countDaysBetween(today, date);
    if (done) return { label: t('milestones.done'), tone: 'muted' };
    if (dayCount < 0)
      return { label: t('milestones.daysOverdue', { count: -dayCount }), tone: 'danger' };
    if (dayCount === 0) return { label: t('common.today'), tone: 'accent' };
    return {
      label: t('milestones.daysAhead', { count: dayCount }),
      tone: isNext ? 'accent' : 'muted',
    };
  }
  const timing = getTiming();

  return (
    <Row gap="md">
      <Column gap="none" align="center" style={styles.date}>
        <Text variant="heading" tone={isNext ? 'accent' : 'text'}>
          {formatDate(date, 'day')}
        </Text>
        <Text variant="small" tone="muted">
          {formatDate(date, 'month')}
        </Text>
        {!today.startsWith(year) && (
          <Text variant="small" tone="muted">
            {year}
          </Text>
        )}
      </Column>
      <View style={styles.axis}>
        <View style={[styles.line, isFirst && styles.hidden]} />
        <View style={[styles.marker, isNext && styles.nextMarker, done && styles.doneMarker]} />
        <View style={[styles.line, isLast && styles.hidden]} />
      </View>
      <Card padding="none" style={[styles.card, isNext && styles.nextCard]}>
        <ListRow
          title={title}
          onPress={() => onEdit(milestone)}
          trailingAction={
            <Checkbox
              label={t('milestones.doneLabel', { title })}
              isChecked={done}
              onChange={(isChecked) =>
                runAction(() => submitWrite('updateMilestone', { id, done: isChecked }))
              }
            />
          }
        >
          <Text variant="caption" tone={timing.tone}>
            {timing.label}
          </Text>
          <SyncMark recordId={id} />
        </ListRow>
      </Card>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  date: { minWidth: 36 },
  // The negative margin extends the line across the gap between list cells.
  axis: { alignSelf: 'stretch', alignItems: 'center', marginVertical: -SPACING.md / 2 },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  hidden: { opacity: 0 },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.controlBorder,
  },
  nextMarker: { borderWidth: 4, borderColor: colors.accent },
  doneMarker: { borderColor: colors.accent, backgroundColor: colors.accent },
  card: { flex: 1 },
  nextCard: { backgroundColor: colors.accentTint },
}));
