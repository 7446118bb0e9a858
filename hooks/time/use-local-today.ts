import { useNow } from '@/hooks/use-clock';
import { getLocalDate } from '@/lib/time/local-time';

/** The date in the phone's zone, in which hours are logged. `useToday` gives the studio's date. */
export function useLocalToday(): string {
  return getLocalDate(useNow());
}
