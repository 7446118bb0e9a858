import { z } from 'zod';

import { idSchema } from '../core/fields';
import type { RoomRefusal } from './errors';

export const MAX_SDP_LENGTH = 32_768;
const MAX_CANDIDATE_LENGTH = 1_024;

const mediaStateSchema = z.object({ isMicrophoneOn: z.boolean(), isCameraOn: z.boolean() });
export type MediaState = z.infer<typeof mediaStateSchema>;

const roomMemberSchema = mediaStateSchema.extend({
  /** Identifies one membership. It survives a reconnection and changes on every new entry. */
  peerId: idSchema,
  userId: idSchema,
  /** False while the member's socket is down. Their media may still be flowing. */
  isConnected: z.boolean(),
});
export type RoomMember = z.infer<typeof roomMemberSchema>;

export const rosterSchema = z.object({
  roomId: idSchema,
  /** Rosters can arrive out of order. The one with the highest version is current. */
  version: z.number(),
  /** In order of entry. Of any two members, the later one sends the offers. */
  members: z.array(roomMemberSchema),
});
export type Roster = z.infer<typeof rosterSchema>;

export const iceServerSchema = z.object({
  urls: z.array(z.string()),
  username: z.string(),
  credential: z.string(),
});
export type IceServer = z.infer<typeof iceServerSchema>;

const candidateSchema = z.object({
  candidate: z.string().max(MAX_CANDIDATE_LENGTH),
  sdpMid: z.string().max(32).nullable(),
  sdpMLineIndex: z.int().min(0).max(15).nullable(),
});

/** `attempt` counts the peer connections between two members, so that late signals are ignored. */
const attemptSchema = z.object({ attempt: z.int().min(0) });

const signalSchema = z.discriminatedUnion('type', [
  attemptSchema.extend({
    type: z.enum(['offer', 'answer']),
    sdp: z.string().min(1).max(MAX_SDP_LENGTH),
  }),
  attemptSchema.extend({ type: z.literal('candidate'), candidate: candidateSchema }),
  // Asks the offering member for a new peer connection.
  attemptSchema.extend({ type: z.literal('restart') }),
]);
export type Signal = z.infer<typeof signalSchema>;

export const enterRoomSchema = mediaStateSchema.extend({
  roomId: idSchema,
  /** Set on an automatic re-entry, which must not displace the user's other device. */
  previousPeerId: idSchema.nullish(),
});
export type EnterRoomInput = z.infer<typeof enterRoomSchema>;

export interface EnterRoomReply {
  peerId: string;
  roster: Roster;
}

export const leaveRoomSchema = z.object({ peerId: idSchema });
export const updateMediaSchema = mediaStateSchema.extend({ peerId: idSchema });
export const sendSignalSchema = z.object({ toPeerId: idSchema, signal: signalSchema });

export interface ReceivedSignal {
  fromPeerId: string;
  signal: Signal;
}

export interface Ejection {
  peerId: string;
  refusal: RoomRefusal;
}
