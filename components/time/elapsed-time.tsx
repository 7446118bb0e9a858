import { Text } from '@/components/ui/text';
import type { TextVariant } from '@/constants/typography';
import { useNow } from '@/hooks/use-clock';
import { formatElapsedTime } from '@/lib/format/elapsed-time';

const TICK_INTERVAL_MS = 1_000;

/** A component of its own, so that only this text renders each second. */
export function ElapsedTime({ start, variant }: { start: string; variant: TextVariant }) {
  const now = useNow(TICK_INTERVAL_MS);

  return (
    <Text role="timer" variant={variant} isTabular>
      {formatElapsedTime(start, now)}
    </Text>
  );
}
