import { useIsFocused } from '@react-navigation/native';
import type { Call } from '@traklin/domain/calls/records';
import { useEffect, useState } from 'react';

import { useAppClient } from '@/hooks/use-app-client';
import { useDevice } from '@/hooks/use-device';
import { createCallSession, type CallSession } from '@/lib/call-room/call-session';

/** The session lasts for as long as the calling component is mounted. */
export function useCallSession({ id, roomId }: Call): CallSession {
  const device = useDevice();
  const isFocused = useIsFocused();
  const { socket, emitEvent, callEndpoint } = useAppClient();
  const [session] = useState(() =>
    createCallSession({
      device,
      socket,
      emitEvent,
      roomId,
      requestGrant: () => callEndpoint('joinCall', { id }),
    }),
  );
  useEffect(() => session.openSession(), [session]);
  useEffect(() => session.localMedia.setScreenFocused(isFocused), [session, isFocused]);
  return session;
}
