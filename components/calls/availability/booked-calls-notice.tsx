import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useRecords } from '@/hooks/use-records';
import { listCallsInRange, type InstantRange } from '@/lib/calls/agenda';

/** Warns that blocking `range` does not cancel the calls already booked in it. */
export function BookedCallsNotice({ range }: { range: InstantRange }) {
  const { t } = useTranslation();
  const count = listCallsInRange(useRecords('calls', { status: 'scheduled' }), range).length;
  if (count === 0) return null;
  return <Notice tone="warning" message={t('calls.availability.bookedCalls', { count })} />;
}
