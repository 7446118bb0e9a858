import type { Call } from '@traklin/domain/calls/records';
import { getCallStatus } from '@traklin/domain/calls/timing';
import { useTranslation } from 'react-i18next';

import { Column, Row } from '@/components/ui/flex';
import { HeroCard } from '@/components/ui/hero-card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { IconName } from '@/constants/icons';
import { useCallFormat } from '@/hooks/calls/use-call-format';
import { useFormat } from '@/hooks/use-format';
import { getLocalDate } from '@/lib/format/local-time';

function SummaryLine({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row>
      <Icon name={icon} size={18} tone="accent" />
      <Text fill>{text}</Text>
    </Row>
  );
}

export function CallSummary({ call, now }: { call: Call; now: string }) {
  const { t } = useTranslation();
  const { formatDuration, formatRelativeDay, joinParts } = useFormat();
  const { formatCallTimes } = useCallFormat();
  const status = getCallStatus(call, now);
  const isWeekly = call.repeat?.intervalWeeks === 1;

  return (
    <HeroCard>
      <Text role="heading" variant="heading" isStruck={status === 'cancelled'}>
        {call.title}
      </Text>
      <Column gap="sm">
        <SummaryLine
          icon="calendar-outline"
          text={formatRelativeDay(getLocalDate(call.startsAt), getLocalDate(now), 'full')}
        />
        <SummaryLine
          icon="time-outline"
          text={joinParts(formatCallTimes(call), formatDuration(call.durationMin))}
        />
        {call.repeat && (
          <SummaryLine
            icon="repeat"
            text={t(isWeekly ? 'calls.repeat.weekly' : 'calls.repeat.fortnightly')}
          />
        )}
        {status === 'done' && (
          <SummaryLine icon="checkmark-circle-outline" text={t('calls.statuses.done')} />
        )}
      </Column>
    </HeroCard>
  );
}
