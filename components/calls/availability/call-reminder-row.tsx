import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { useWrite } from '@/hooks/use-write';

import { PreferenceRow } from './preference-row';

const LEAD_TIMES_MIN = [null, 0, 5, 15, 30, 60, 1440];

export function CallReminderRow() {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const submitWrite = useWrite();
  const user = useCurrentUser();

  function formatLeadTime(leadMin: number | null): string {
    if (leadMin === null) return t('calls.reminder.off');
    if (leadMin === 0) return t('calls.reminder.atStart');
    return t('calls.reminder.before', { duration: formatDuration(leadMin) });
  }

  return (
    <PreferenceRow
      title={t('calls.reminder.title')}
      icon="alarm-outline"
      value={user.callReminderMin}
      choices={LEAD_TIMES_MIN}
      formatValue={formatLeadTime}
      onSave={(callReminderMin) => submitWrite('updateMe', { callReminderMin })}
    />
  );
}
