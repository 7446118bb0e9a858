import { hasDeclined } from '@traklin/domain/calls/participants';
import type { Call } from '@traklin/domain/calls/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { StatusChip } from '@/components/ui/status-chip';
import { useObservable } from '@/hooks/call-room/use-observable';
import { useOtherParticipants } from '@/hooks/call-room/use-participants';
import { useCurrentUser } from '@/hooks/use-account';
import type { CallSession } from '@/lib/call-room/call-session';

import { PhoneSheet } from './phone-sheet';

const STATUS_TONES = { inCall: 'success', declined: 'danger', notJoined: 'neutral' } as const;

interface PeopleSheetProps {
  call: Call;
  session: CallSession;
  onClose: () => void;
}

export function PeopleSheet({ call, session, onClose }: PeopleSheetProps) {
  const { t } = useTranslation();
  const [isPhoneSheetOpen, setIsPhoneSheetOpen] = useState(false);
  const currentUser = useCurrentUser();
  const otherUsers = useOtherParticipants(call);
  const { roster } = useObservable(session.membership);

  function getStatus(userId: string) {
    if (roster?.members.some((member) => member.userId === userId)) return 'inCall';
    return hasDeclined(call, userId) ? 'declined' : 'notJoined';
  }

  return (
    <Sheet title={t('callRoom.people')} onClose={onClose}>
      <RowGroup>
        {[currentUser, ...otherUsers].map(({ id, displayName }) => (
          <ListRow
            key={id}
            title={displayName}
            subtitle={id === currentUser.id ? t('callRoom.you') : undefined}
            leading={<Avatar name={displayName} />}
            trailing={
              <StatusChip
                tone={STATUS_TONES[getStatus(id)]}
                label={t(`callRoom.statuses.${getStatus(id)}`)}
              />
            }
          />
        ))}
      </RowGroup>
      <Button
        variant="secondary"
        icon="call-outline"
        label={t('callRoom.phone.title')}
        onPress={() => setIsPhoneSheetOpen(true)}
      />
      {isPhoneSheetOpen && (
        <PhoneSheet
          call={call}
          onDial={session.membership.leaveRoom}
          onClose={() => setIsPhoneSheetOpen(false)}
        />
      )}
    </Sheet>
  );
}
