import { getReply } from '@traklin/domain/calls/participants';

import { Badge } from '@/components/ui/badge';
import { useCurrentUser } from '@/hooks/use-account';
import { useRecords } from '@/hooks/use-records';

/** Counts the invitations that need a reply. A series counts once. */
export function CallsBadge() {
  const user = useCurrentUser();
  const invitationIds = useRecords('calls', { status: 'scheduled' })
    .filter((call) => !getReply(call, user.id))
    .map((call) => call.seriesId ?? call.id);
  return <Badge count={new Set(invitationIds).size} />;
}
