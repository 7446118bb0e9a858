import { needsRealEnd } from '@traklin/domain/time/intervals';
import type { TimeEntry } from '@traklin/domain/time/records';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Row } from '@/components/ui/flex';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_SIZE, READABLE_WIDTH, SCREEN_PADDING, SPACING } from '@/constants/layout';
import { useStopTimer } from '@/hooks/time/use-stop-timer';
import { useNow } from '@/hooks/use-clock';
import { useRecord } from '@/hooks/use-records';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { createThemedStyles } from '@/hooks/use-theme';
import { selectRunningTimer } from '@/store/time/selectors';

import { ElapsedTime } from './elapsed-time';
import { TimeEntrySheet } from './time-entry-sheet';

/** The bar above the tabs. It renders nothing unless a timer runs. */
export function TimerBar() {
  const timer = useStoreSelector(selectRunningTimer);
  return timer ? <RunningTimerBar key={timer.id} timer={timer} /> : null;
}

function RunningTimerBar({ timer }: { timer: TimeEntry }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const project = useRecord('projects', timer.projectId);
  const isTooLong = needsRealEnd(timer, useNow());
  const [isAskingForEnd, setIsAskingForEnd] = useState(false);
  const { stopTimer, isStopping } = useStopTimer(() => setIsAskingForEnd(true));

  return (
    <View style={isTooLong ? styles.warningBar : styles.bar}>
      <Row gap="none" style={styles.content}>
        <Touchable
          accessibilityHint={t('time.timer.open')}
          onPress={() => router.push('/time')}
          style={styles.summary}
        >
          <Icon name="stopwatch-outline" size={18} tone={isTooLong ? 'warning' : 'accent'} />
          <Text fill variant="label" numberOfLines={1}>
            {isTooLong ? t('time.realEnd.label') : project?.name}
          </Text>
          <ElapsedTime start={timer.start} variant="subheading" />
        </Touchable>
        <IconButton
          icon="stop-circle"
          variant="plain"
          tone={isTooLong ? 'warning' : 'accent'}
          label={t('time.timer.stop')}
          disabled={isStopping}
          onPress={() => stopTimer(timer)}
        />
      </Row>
      {isAskingForEnd && (
        <TimeEntrySheet
          target={{ mode: 'end', entry: timer }}
          onClose={() => setIsAskingForEnd(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { backgroundColor: colors.accentTint },
  warningBar: { backgroundColor: colors.warningTint },
  content: { ...READABLE_WIDTH, paddingEnd: SPACING.sm },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingStart: SCREEN_PADDING,
  },
}));
