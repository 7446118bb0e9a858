import type { ErrorBody } from './core/error-body';
import type { ItemStatus } from './items/records';
import type {
  Ejection,
  EnterRoomInput,
  EnterRoomReply,
  MediaState,
  ReceivedSignal,
  Roster,
  Signal,
} from './call-room/protocol';
import type { Call } from './calls/records';
import type { Message, ReadMarker } from './messages/records';
import type { Banner } from './notifications/banner';
import type { WriteReply } from './records';

/** The acknowledgement of a client event: its result, or the same error body as over HTTP. */
export type Acknowledge<Result> = (reply: Result | ErrorBody) => void;

export interface ServerToClientEvents {
  /** Something changed: pull. */
  sync(): void;
  notification(banner: Banner): void;
  'message:new'(message: Message): void;
  'message:read'(readMarker: ReadMarker): void;
  'item:stage'(event: { itemId: string; status: ItemStatus }): void;
  'call:updated'(call: Call): void;
  'call-room:roster'(roster: Roster): void;
  'call-room:signal'(event: ReceivedSignal): void;
  'call-room:ejected'(event: Ejection): void;
}

/** Each event takes one payload and an acknowledgement. */
export interface ClientToServerEvents {
  'message:send'(
    input: { id: string; threadId: string; body: string; idempotencyKey?: string },
    acknowledge: Acknowledge<WriteReply>,
  ): void;
  'call-room:enter'(input: EnterRoomInput, acknowledge: Acknowledge<EnterRoomReply>): void;
  'call-room:leave'(input: { peerId: string }, acknowledge: Acknowledge<object>): void;
  'call-room:media'(input: MediaState & { peerId: string }, acknowledge: Acknowledge<object>): void;
  'call-room:signal'(
    input: { toPeerId: string; signal: Signal },
    acknowledge: Acknowledge<object>,
  ): void;
}
