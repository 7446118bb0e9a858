import { getDateInZone } from '@traklin/domain/core/dates';
import type { RecordReader } from '@traklin/domain/core/record-reader';
import type { ParsedInput } from '@traklin/domain/endpoints';

import type { OutboxEntry } from './entry';

type Input = OutboxEntry['input'];

/** Updates the fields that the edit form of a rejected write does not show. */
export function completeEditedInput(
  entry: OutboxEntry,
  input: Input,
  records: RecordReader,
  timeZone: string,
): Input {
  if (entry.uploadPath) {
    // A file whose item or message was deleted goes to the project's files.
    const { itemId, messageId } = input as ParsedInput<'uploadFile'>;
    return {
      ...input,
      itemId: itemId && records.get('items', itemId)?.id,
      messageId: messageId && records.get('messages', messageId)?.id,
    };
  }
  if (typeof input.start === 'string' && input.start !== entry.input.start) {
    return { ...input, day: getDateInZone(input.start, timeZone) };
  }
  return input;
}
