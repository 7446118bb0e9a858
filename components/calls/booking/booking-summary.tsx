import { Column } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import { useCallFormat } from '@/hooks/calls/use-call-format';
import { useFormat } from '@/hooks/use-format';

import { LocalTimes } from './local-times';

interface BookingSummaryProps {
  startsAt: string;
  durationMin: number;
  participantIds: string[];
}

/** The chosen time in every participant's zone, shown above a form's submit button. */
export function BookingSummary(booking: BookingSummaryProps) {
  const { formatInstantDate, joinParts } = useFormat();
  const { formatCallTimes } = useCallFormat();
  if (!booking.startsAt) return null;

  return (
    <Column gap="none">
      <Text variant="label" align="center">
        {joinParts(formatInstantDate(booking.startsAt, 'full'), formatCallTimes(booking))}
      </Text>
      <LocalTimes startsAt={booking.startsAt} participantIds={booking.participantIds} />
    </Column>
  );
}
