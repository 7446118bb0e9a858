import { addMinutes, clampToNow } from '../core/dates';
import { DomainError } from '../core/domain-error';
import type { idInputSchema } from '../core/fields';
import { requireRecord } from '../core/record-reader';
import type { Rule } from '../core/rule';
import type { markThreadReadSchema, sendMessageSchema } from './inputs';
import { getReadMarkerId } from './read-state';
import type { Message } from './records';

const DELETION_PERIOD_MINUTES = 10;

export function isWithinDeletionPeriod(message: Message, now: string): boolean {
  return now <= addMinutes(message.sentAt, DELETION_PERIOD_MINUTES);
}

export const sendMessage: Rule<typeof sendMessageSchema> = (input, { records, actor, now }) => {
  const { id, threadId, body, hasPhotos } = input;
  requireRecord(records, 'threads', threadId);
  if (body === '' && !hasPhotos) {
    throw new DomainError('invalid_input', 'body is empty and hasPhotos is not true', {
      fields: { body: 'required' },
    });
  }
  const message = { id, threadId, senderId: actor.id, body, fileIds: [], sentAt: now };
  return { created: { messages: [message] } };
};

export const deleteMessage: Rule<typeof idInputSchema> = ({ id }, { records, actor, now }) => {
  const message = requireRecord(records, 'messages', id);
  if (message.senderId !== actor.id) {
    throw new DomainError('forbidden', `Message ${id} has another senderId`);
  }
  if (!isWithinDeletionPeriod(message, now)) {
    throw new DomainError(
      'message_too_old',
      `sentAt ${message.sentAt} is over ${DELETION_PERIOD_MINUTES} minutes ago`,
    );
  }
  return { removed: { messages: [id], files: message.fileIds } };
};

export const markThreadRead: Rule<typeof markThreadReadSchema> = (
  input,
  { records, actor, now },
) => {
  const thread = requireRecord(records, 'threads', input.id);
  // A marker in the future would report later messages as read.
  const readUpTo = clampToNow(input.readUpTo, now);
  const marker = {
    id: getReadMarkerId(thread.id, actor.id),
    threadId: thread.id,
    userId: actor.id,
    readUpTo,
  };

  const storedMarker = records.get('readMarkers', marker.id);
  if (!storedMarker) return { created: { readMarkers: [marker] } };
  return storedMarker.readUpTo < readUpTo ? { updated: { readMarkers: [marker] } } : {};
};
