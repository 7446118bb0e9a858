import { Badge } from '@/components/ui/badge';
import { useCurrentUser } from '@/hooks/use-account';
import { useAreRecordsLoaded } from '@/hooks/use-records';
import { useStoreSelector } from '@/hooks/use-store-selector';
import { selectTotalUnreadCount } from '@/store/messages/selectors';

export function UnreadBadge() {
  const userId = useCurrentUser().id;
  const isLoaded = useAreRecordsLoaded();
  const unreadCount = useStoreSelector((state) =>
    isLoaded ? selectTotalUnreadCount(state, userId) : 0,
  );
  return <Badge count={unreadCount} />;
}
