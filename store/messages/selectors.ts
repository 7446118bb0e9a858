import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { compareStrings } from '@traklin/domain/core/compare';
import { getReadMarkerId, isUnread } from '@traklin/domain/messages/read-state';
import type { Message } from '@traklin/domain/messages/records';

import { selectUnsentEntries } from '@/store/outbox/selectors';
import { selectRecord, selectRecords } from '@/store/records/selectors';
import type { RootState } from '@/store/root-reducer';

// Hashing an id costs more than the rest of an unread count, which runs on every store change.
const getCachedReadMarkerId = weakMapMemoize(getReadMarkerId);

const sortMessages = weakMapMemoize((messages: readonly Message[]) =>
  [...messages].sort(
    (first, second) =>
      compareStrings(first.sentAt, second.sentAt) || compareStrings(first.id, second.id),
  ),
);

const filterUnread = weakMapMemoize(
  (messages: Message[], userId: string, readUpTo: string | undefined) =>
    messages.filter((message) => isUnread(message, userId, readUpTo)),
);

function selectSortedMessages(state: RootState, threadId: string): Message[] {
  return sortMessages(selectRecords(state, 'messages', { threadId }));
}

/** Oldest first. Unsent messages come last, where the server's clock will put them. */
export const selectThreadMessages = createSelector(
  [selectSortedMessages, selectUnsentEntries],
  (messages, unsentEntries) => {
    const unsentIds = new Set(unsentEntries.map((entry) => entry.input.id));
    return [
      ...messages.filter(({ id }) => !unsentIds.has(id)),
      ...messages.filter(({ id }) => unsentIds.has(id)),
    ];
  },
);

export function selectLastMessage(state: RootState, threadId: string): Message | undefined {
  return selectSortedMessages(state, threadId).at(-1);
}

export function selectUnreadMessages(
  state: RootState,
  threadId: string,
  userId: string,
): Message[] {
  const marker = selectRecord(state, 'readMarkers', getCachedReadMarkerId(threadId, userId));
  return filterUnread(selectSortedMessages(state, threadId), userId, marker?.readUpTo);
}

/** An admin can read every thread, but only those that they belong to count as unread. */
export function selectUnreadCount(state: RootState, threadId: string, userId: string): number {
  const isMember = selectRecord(state, 'threads', threadId)?.memberIds.includes(userId);
  return isMember ? selectUnreadMessages(state, threadId, userId).length : 0;
}

export function selectTotalUnreadCount(state: RootState, userId: string): number {
  return selectRecords(state, 'threads').reduce(
    (total, thread) => total + selectUnreadCount(state, thread.id, userId),
    0,
  );
}

/** The ids of the projects that have a visible thread, most recently active first. */
export function selectProjectIdsByActivity(state: RootState): string[] {
  const threads = selectRecords(state, 'threads')
    .map(({ id, projectId }) => ({ projectId, sentAt: selectLastMessage(state, id)?.sentAt ?? '' }))
    .sort(
      (first, second) =>
        compareStrings(second.sentAt, first.sentAt) ||
        compareStrings(first.projectId, second.projectId),
    );
  return [...new Set(threads.map((thread) => thread.projectId))];
}
