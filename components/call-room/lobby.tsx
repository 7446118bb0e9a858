import type { Call } from '@traklin/domain/calls/records';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Page } from '@/components/ui/page';
import { useObservable } from '@/hooks/call-room/use-observable';
import { useFormat } from '@/hooks/use-format';
import type { CallSession } from '@/lib/call-room/call-session';
import { getErrorMessage } from '@/lib/i18n/error-messages';

import { FailureNotice } from './failure-notice';
import { LobbyMembers } from './lobby-members';
import { LobbyPreview } from './lobby-preview';
import { MediaNotice } from './media-notice';

export function Lobby({ call, session }: { call: Call; session: CallSession }) {
  const { t } = useTranslation();
  const { formatDateTime, formatDuration, joinParts } = useFormat();
  const { localMedia, membership } = session;
  const { status, roster, error } = useObservable(membership);
  const { hasCamera, hasMicrophone } = useObservable(localMedia);
  const isAudioOnly = hasMicrophone && !hasCamera;

  return (
    <Page
      title={call.title}
      subtitle={joinParts(formatDateTime(call.startsAt), formatDuration(call.durationMin))}
      footer={
        <>
          {error !== null && (
            <FailureNotice
              call={call}
              title={t('callRoom.lobby.cannotJoin')}
              message={getErrorMessage(t, error)}
              onDial={membership.leaveRoom}
            />
          )}
          <Button
            label={t(isAudioOnly ? 'callRoom.lobby.joinWithAudio' : 'callRoom.lobby.join')}
            icon={isAudioOnly ? 'mic' : 'videocam'}
            isLoading={status === 'joining'}
            onPress={membership.enterRoom}
          />
        </>
      }
    >
      <MediaNotice localMedia={localMedia} />
      <LobbyPreview localMedia={localMedia} />
      {error === null && <LobbyMembers call={call} roster={roster} />}
    </Page>
  );
}
