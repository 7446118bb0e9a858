import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { compareStrings } from '@traklin/domain/core/compare';
import { isUnread } from '@traklin/domain/messages/read-state';
import type { Message } from '@traklin/domain/messages/records';

import { selectUnsentEntries } from '@/store/outbox/selectors';
import { memoizeByTables } from '@/store/records/memoize-by-tables';
import { selectRecord, selectRecords } from '@/store/records/selectors';
import type { RootState } from '@/store/root-reducer';

function compareMessages(first: Message, second: Message): number {
  return compareStrings(first.sentAt, second.sentAt) || compareStrings(first.id, second.id);
}

const sortMessages = weakMapMemoize((messages: readonly Message[]) =>
  [...messages].sort(compareMessages),
);

// These two run for every thread of the studio, so they avoid sorting the whole thread.
const findLastMessage = weakMapMemoize((messages: readonly Message[]) =>
  messages.length === 0
    ? undefined
    : messages.reduce((last, message) => (compareMessages(message, last) > 0 ? message : last)),
);

const listUnreadMessages = weakMapMemoize(
  (messages: readonly Message[], userId: string, readUpTo: string | undefined) =>
    messages.filter((message) => isUnread(message, userId, readUpTo)).sort(compareMessages),
);

function selectSortedMessages(state: RootState, threadId: string): Message[] {
  return sortMessages(selectRecords(state, 'messages', { threadId }));
}

/** Oldest first. Unsent messages come last, where the server's clock will put them. */
export const selectThreadMessages = createSelector(
  [selectSortedMessages, selectUnsentEntries],
  (messages, unsentEntries) => {
    if (unsentEntries.length === 0) return messages;
    const unsentIds = new Set(unsentEntries.map((entry) => entry.input.id));
    return [
      ...messages.filter(({ id }) => !unsentIds.has(id)),
      ...messages.filter(({ id }) => unsentIds.has(id)),
    ];
  },
);

export function selectLastMessage(state: RootState, threadId: string): Message | undefined {
  return findLastMessage(selectRecords(state, 'messages', { threadId }));
}

export function selectUnreadMessages(
  state: RootState,
  threadId: string,
  userId: string,
): Message[] {
  const marker = selectRecords(state, 'readMarkers', { threadId }).find(
    (candidate) => candidate.userId === userId,
  );
  return listUnreadMessages(
    selectRecords(state, 'messages', { threadId }),
    userId,
    marker?.readUpTo,
  );
}

/** An admin can read every thread, but only those that they belong to count as unread. */
export function selectUnreadCount(state: RootState, threadId: string, userId: string): number {
  const isMember = selectRecord(state, 'threads', threadId)?.memberIds.includes(userId);
  return isMember ? selectUnreadMessages(state, threadId, userId).length : 0;
}

export const selectTotalUnreadCount = memoizeByTables(
  ['threads', 'messages', 'readMarkers'],
  (state, userId: string) =>
    selectRecords(state, 'threads').reduce(
      (total, thread) => total + selectUnreadCount(state, thread.id, userId),
      0,
    ),
);

/** The ids of the projects that have a visible thread, most recently active first. */
export const selectProjectIdsByActivity = memoizeByTables(['threads', 'messages'], (state) => {
  const threads = selectRecords(state, 'threads')
    .map(({ id, projectId }) => ({ projectId, sentAt: selectLastMessage(state, id)?.sentAt ?? '' }))
    .sort(
      (first, second) =>
        compareStrings(second.sentAt, first.sentAt) ||
        compareStrings(first.projectId, second.projectId),
    );
  return [...new Set(threads.map((thread) => thread.projectId))];
});
