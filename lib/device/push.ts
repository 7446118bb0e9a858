import type { Unsubscribe } from './system';

export interface PushMessage {
  /** Showing a message again under the same id replaces the first. */
  id: string;
  title: string;
  body: string;
  /** The route that a tap opens, such as `/calls/<id>`. */
  path: string;
}

export interface Push {
  /** Asks for permission when needed, and resolves with whether it is granted. */
  register(): Promise<boolean>;
  /** Fires when the user taps a notification. */
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
  show(message: PushMessage): Promise<void>;
}
