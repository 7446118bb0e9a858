import { Badge } from '@/components/ui/badge';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { selectTimeOffQueueCount } from '@/store/time-off/selectors';

export function TimeOffQueueBadge() {
  return <Badge count={useStoreSelector(selectTimeOffQueueCount)} />;
}
