import { deriveId } from '../core/derived-id';
import type { Message, ReadMarker } from './records';

export function getReadMarkerId(threadId: string, userId: string): string {
  return deriveId(threadId, userId);
}

export function isUnread(message: Message, userId: string, readUpTo: string | undefined): boolean {
  return message.senderId !== userId && (readUpTo === undefined || message.sentAt > readUpTo);
}

/** Returns the ids of the users, other than its sender, who have read `message`. */
export function getReadBy(message: Message, threadMarkers: readonly ReadMarker[]): string[] {
  return threadMarkers
    .filter((marker) => marker.userId !== message.senderId && marker.readUpTo >= message.sentAt)
    .map((marker) => marker.userId);
}
