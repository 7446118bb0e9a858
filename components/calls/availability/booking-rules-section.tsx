import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/row-group';
import { Section } from '@/components/ui/section';
import { useCurrentUser } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { useWrite } from '@/hooks/use-write';

import { PreferenceRow } from './preference-row';

const BUFFERS_MIN = [0, 5, 10, 15, 30, 45, 60];
const NOTICES_HOURS = [0, 2, 4, 12, 24, 48, 168];

export function BookingRulesSection() {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const submitWrite = useWrite();
  const user = useCurrentUser();

  function formatMinutes(minuteCount: number): string {
    return minuteCount === 0 ? t('common.none') : formatDuration(minuteCount);
  }

  function formatHours(hourCount: number): string {
    const isSeveralDays = hourCount > 24 && hourCount % 24 === 0;
    return isSeveralDays
      ? t('common.dayCount', { count: hourCount / 24 })
      : formatMinutes(hourCount * 60);
  }

  return (
    <Section title={t('calls.availability.rules')}>
      <RowGroup>
        <PreferenceRow
          title={t('calls.availability.buffer')}
          icon="cafe-outline"
          value={user.callBufferMin}
          choices={BUFFERS_MIN}
          formatValue={formatMinutes}
          onSave={(callBufferMin) => submitWrite('updateMe', { callBufferMin })}
        />
        <PreferenceRow
          title={t('calls.availability.notice')}
          icon="hourglass-outline"
          value={user.callNoticeHours}
          choices={NOTICES_HOURS}
          formatValue={formatHours}
          onSave={(callNoticeHours) => submitWrite('updateMe', { callNoticeHours })}
        />
      </RowGroup>
    </Section>
  );
}
