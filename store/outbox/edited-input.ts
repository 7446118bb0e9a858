import { getDateInZone } from '@traklin/domain/core/dates';
import type { RecordReader } from '@traklin/domain/core/record-reader';
import type { ParsedInput } from '@traklin/domain/endpoints';

import type { OutboxEntry } from './entry';

type Input = OutboxEntry['input'];

/** A file whose item or message was deleted goes to the project's files. */
function unlinkUploadTargets(input: ParsedInput<'uploadFile'>, records: RecordReader): Input {
  const { itemId, messageId } = input;
  return {
    ...input,
    itemId: itemId && records.get('items', itemId)?.id,
    messageId: messageId && records.get('messages', messageId)?.id,
  };
}

/** A line whose item is not in the invoice's project keeps its description and amount. */
function unlinkInvoiceItems(
  input: ParsedInput<'updateInvoice'> & { projectId?: string },
  records: RecordReader,
): Input {
  const projectId = input.projectId ?? records.get('invoices', input.id)?.projectId;
  const lines = input.lines?.map(({ itemId, ...line }) => {
    const item = itemId ? records.get('items', itemId) : undefined;
    return item && item.projectId === projectId ? { ...line, itemId } : line;
  });
  return { ...input, lines };
}

function unlinkItemImage(input: ParsedInput<'updateItem'>, records: RecordReader): Input {
  const { imageFileId } = input;
  return { ...input, imageFileId: imageFileId && records.get('files', imageFileId)?.id };
}

/** Updates the fields that the edit form of a rejected write does not let the user change. */
export function completeEditedInput(
  entry: OutboxEntry,
  input: Input,
  records: RecordReader,
  timeZone: string,
): Input {
  switch (entry.endpointName) {
    case 'uploadFile':
      return unlinkUploadTargets(input as ParsedInput<'uploadFile'>, records);
    case 'createInvoice':
    case 'updateInvoice':
      return unlinkInvoiceItems(input as ParsedInput<'updateInvoice'>, records);
    case 'createItem':
    case 'updateItem':
      return unlinkItemImage(input as ParsedInput<'updateItem'>, records);
    case 'createTimeEntry':
    case 'updateTimeEntry':
      if (typeof input.start !== 'string' || input.start === entry.input.start) return input;
      return { ...input, day: getDateInZone(input.start, timeZone) };
    default:
      return input;
  }
}
