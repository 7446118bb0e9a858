import type { Conflict } from '@traklin/domain/calls/conflicts';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useCallFormat } from '@/hooks/calls/use-call-format';
import { useParticipants } from '@/hooks/calls/use-calls';
import { useFormat } from '@/hooks/use-format';

interface ConflictNoticesProps {
  conflicts: Conflict[];
  /** The requested start. Dates are listed only when a later occurrence has a conflict. */
  startsAt: string;
}

/** One notice for each reason, naming the people it concerns. */
export function ConflictNotices({ conflicts, startsAt }: ConflictNoticesProps) {
  const reasons = [...new Set(conflicts.map((conflict) => conflict.reason))];
  return reasons.map((reason) => (
    <ConflictNotice
      key={reason}
      reason={reason}
      startsAt={startsAt}
      conflicts={conflicts.filter((conflict) => conflict.reason === reason)}
    />
  ));
}

function ConflictNotice({
  reason,
  conflicts,
  startsAt,
}: ConflictNoticesProps & Pick<Conflict, 'reason'>) {
  const { t } = useTranslation();
  const { formatInstantDate } = useFormat();
  const { formatList } = useCallFormat();
  const users = useParticipants([...new Set(conflicts.flatMap(({ userId }) => userId ?? []))]);
  const names = formatList(users.map((user) => user.displayName));
  const starts = [...new Set(conflicts.map((conflict) => conflict.startsAt))];
  const dates = formatList(starts.map((start) => formatInstantDate(start, 'short')));

  return (
    <Notice
      tone={reason === 'busy' ? 'danger' : 'warning'}
      message={t(`calls.conflicts.${reason}`, { names, count: users.length })}
    >
      {starts.some((start) => start !== startsAt) && (
        <Text variant="caption">{t('calls.conflicts.dates', { dates })}</Text>
      )}
    </Notice>
  );
}
