import type { TimeEntry } from '@traklin/domain/time/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncMark } from '@/components/sync/sync-mark';
import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/flex';
import { HeroCard } from '@/components/ui/hero-card';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useStopTimer } from '@/hooks/time/use-stop-timer';
import type { TimeEntryFormTarget } from '@/hooks/time/use-time-entry-form';
import { useLocalToday } from '@/hooks/use-clock';
import { useFormat } from '@/hooks/use-format';
import { useRecord } from '@/hooks/use-records';
import { getLocalDate } from '@/lib/format/local-time';

import { ElapsedTime } from './elapsed-time';
import { StartTimerSheet } from './start-timer-sheet';

interface RunningTimerCardProps {
  timer: TimeEntry;
  onOpenForm: (target: TimeEntryFormTarget) => void;
}

export function RunningTimerCard({ timer, onOpenForm }: RunningTimerCardProps) {
  const { t } = useTranslation();
  const { formatTime, formatDateTime } = useFormat();
  const project = useRecord('projects', timer.projectId);
  const today = useLocalToday();
  const { stopTimer, isStopping } = useStopTimer((entry) => onOpenForm({ mode: 'end', entry }));
  const [isSwitching, setIsSwitching] = useState(false);

  return (
    <HeroCard>
      <Row align="flex-start">
        <Column fill gap="none">
          <Text variant="label" tone="accent">
            {getLocalDate(timer.start) === today
              ? t('time.timer.startedAt', { time: formatTime(timer.start) })
              : t('time.timer.startedOn', { dateTime: formatDateTime(timer.start) })}
          </Text>
          <ElapsedTime start={timer.start} variant="display" />
          <Text variant="subheading" numberOfLines={2}>
            {project?.name}
          </Text>
          {timer.note !== '' && (
            <Text tone="muted" isUserText numberOfLines={2}>
              {timer.note}
            </Text>
          )}
          <SyncMark recordId={timer.id} />
        </Column>
        <IconButton
          icon="create-outline"
          label={t('time.timer.edit')}
          onPress={() => onOpenForm({ mode: 'edit', entry: timer })}
        />
      </Row>
      <Row>
        <Button
          fill
          icon="stop"
          label={t('time.timer.stop')}
          isLoading={isStopping}
          onPress={() => stopTimer(timer)}
        />
        <IconButton
          icon="swap-horizontal"
          label={t('time.timer.new')}
          onPress={() => setIsSwitching(true)}
        />
      </Row>
      {isSwitching && <StartTimerSheet onClose={() => setIsSwitching(false)} />}
    </HeroCard>
  );
}
