import type { Call } from '@traklin/domain/calls/records';
import { useEffect } from 'react';

import { useCallSession } from '@/hooks/call-room/use-call-session';
import { useObservable } from '@/hooks/call-room/use-observable';
import { goBack } from '@/lib/navigation/go-back';

import { ActiveCall } from './active-call';
import { Lobby } from './lobby';
import { RefusalPage } from './refusal-page';

export function CallRoom({ call }: { call: Call }) {
  const session = useCallSession(call);
  const { status, refusal } = useObservable(session.membership);
  const hasLeft = status === 'closed' && !refusal;

  useEffect(() => {
    if (hasLeft) goBack();
  }, [hasLeft]);

  if (hasLeft) return null;
  if (refusal) return <RefusalPage call={call} refusal={refusal} />;
  if (status === 'lobby' || status === 'joining') return <Lobby call={call} session={session} />;
  return <ActiveCall call={call} session={session} />;
}
