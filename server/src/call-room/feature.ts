import type { Feature } from '../feature';
import { ejectMembersWithoutAccess } from './eject-members';
import { forwardSignal } from './forward-signal';
import { joinCall } from './join-call';
import { enterRoom, leaveRoom, updateMediaState } from './membership';
import { watchSocket } from './socket-presence';

export const callRoomFeature: Feature = {
  handlers: { joinCall },
  socketHandlers: {
    'call-room:enter': enterRoom,
    'call-room:leave': leaveRoom,
    'call-room:media': updateMediaState,
    'call-room:signal': forwardSignal,
  },
  onConnection: watchSocket,
  onSave: ejectMembersWithoutAccess,
};
