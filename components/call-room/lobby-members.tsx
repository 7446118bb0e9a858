import type { Roster } from '@traklin/domain/call-room/protocol';
import type { Call } from '@traklin/domain/calls/records';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import { useOtherParticipants } from '@/hooks/call-room/use-participants';
import { useCurrentUser } from '@/hooks/use-account';

/** Shows who is in the call already. `roster` is null while it loads. */
export function LobbyMembers({ call, roster }: { call: Call; roster: Roster | null }) {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const isInRoom = ({ id }: { id: string }) =>
    roster?.members.some(({ userId, isConnected }) => userId === id && isConnected);
  const presentUsers = useOtherParticipants(call).filter(isInRoom);
  const count = presentUsers.length;

  function getTitle(): string {
    if (!roster) return t('callRoom.lobby.checking');
    return count === 0 ? t('callRoom.lobby.empty') : t('callRoom.lobby.memberCount', { count });
  }

  return (
    <Card gap={count === 0 ? 'xs' : 'sm'}>
      <Text role="heading" variant="bodyStrong">
        {getTitle()}
      </Text>
      {count === 0 ? (
        <Text variant="caption" tone="muted">
          {t('callRoom.lobby.emptyHint')}
        </Text>
      ) : (
        <Row wrap gap="md">
          {presentUsers.map(({ id, displayName }) => (
            <Row key={id} style={{ maxWidth: '100%' }}>
              <Avatar name={displayName} size={30} />
              <Text variant="label" numberOfLines={1}>
                {displayName}
              </Text>
            </Row>
          ))}
        </Row>
      )}
      {isInRoom(currentUser) && (
        <Text variant="caption" tone="warning">
          {t('callRoom.lobby.onAnotherDevice')}
        </Text>
      )}
    </Card>
  );
}
