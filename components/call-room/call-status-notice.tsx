import type { Call } from '@traklin/domain/calls/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useObservable } from '@/hooks/call-room/use-observable';
import { useParticipantName } from '@/hooks/call-room/use-participants';
import { useDelayedFlag } from '@/hooks/use-delayed-flag';
import type { CallSession } from '@/lib/call-room/call-session';

import { FailureNotice } from './failure-notice';

const RECONNECTING_NOTICE_DELAY_MS = 2_000;
const SERVER_TIMEOUT_MS = 15_000;

/** Shows the most serious of: a failure, a reconnection in progress, and an empty room. */
export function CallStatusNotice({ call, session }: { call: Call; session: CallSession }) {
  const { t } = useTranslation();
  const { status } = useObservable(session.membership);
  const { peers } = useObservable(session.mesh);
  const isReconnecting = useDelayedFlag(status === 'rejoining', RECONNECTING_NOTICE_DELAY_MS);
  const isServerUnreachable = useDelayedFlag(status === 'rejoining', SERVER_TIMEOUT_MS);
  const hasMedia = peers.some((peer) => peer.status === 'connected');
  const failedPeer = peers.find((peer) => peer.failure && peer.isConnected);
  const failedPeerName = useParticipantName(failedPeer?.userId);
  const [hasHadPeers, setHasHadPeers] = useState(false);
  if (peers.length > 0 && !hasHadPeers) setHasHadPeers(true);

  function renderFailure(title: string, message: string) {
    return (
      <FailureNotice
        call={call}
        title={title}
        message={message}
        onDial={session.membership.leaveRoom}
      />
    );
  }

  if (isServerUnreachable && !hasMedia) {
    return renderFailure(t('callRoom.failures.offlineTitle'), t('callRoom.failures.offline'));
  }
  if (isReconnecting) {
    return (
      <Notice tone="warning" icon="sync-outline" message={t('callRoom.statuses.reconnecting')} />
    );
  }
  if (failedPeer?.failure) {
    return renderFailure(
      t('callRoom.failures.peerTitle', { name: failedPeerName }),
      t(`callRoom.failures.${failedPeer.failure}`),
    );
  }
  if (peers.length > 0) return null;
  return (
    <Notice
      tone="neutral"
      icon="hourglass-outline"
      message={t(hasHadPeers ? 'callRoom.othersLeft' : 'callRoom.waiting')}
    />
  );
}
