import type { Call } from '@traklin/domain/calls/records';
import { MINUTE_MS } from '@traklin/domain/core/dates';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Column, Row } from '@/components/ui/flex';
import { HeroCard } from '@/components/ui/hero-card';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useCallFormat } from '@/hooks/calls/use-call-format';
import { useFormat } from '@/hooks/use-format';
import { getLocalDate } from '@/lib/format/local-time';

import { JoinButton } from './join-button';

const COUNTDOWN_MIN = 60;

export function NextCallCard({ call, now }: { call: Call; now: string }) {
  const { t } = useTranslation();
  const { formatDuration, formatRelativeDay, joinParts } = useFormat();
  const { formatCallTimes } = useCallFormat();
  const dayText = formatRelativeDay(getLocalDate(call.startsAt), getLocalDate(now), 'withWeekday');

  function getHeading() {
    const untilStartMin = Math.ceil((Date.parse(call.startsAt) - Date.parse(now)) / MINUTE_MS);
    if (untilStartMin <= 0) return t('calls.next.started');
    if (untilStartMin > COUNTDOWN_MIN) return t('calls.next.title');
    return t('calls.next.startsIn', { duration: formatDuration(untilStartMin) });
  }

  return (
    <HeroCard>
      <Row gap="md">
        <Column fill>
          <Touchable onPress={() => router.push(`/calls/${call.id}`)}>
            <Text variant="label" tone="accent">
              {getHeading()}
            </Text>
            <Text variant="heading" numberOfLines={2}>
              {call.title}
            </Text>
            <Text variant="caption" tone="muted">
              {joinParts(dayText, formatCallTimes(call))}
            </Text>
          </Touchable>
        </Column>
        <JoinButton call={call} now={now} size="compact" />
      </Row>
    </HeroCard>
  );
}
