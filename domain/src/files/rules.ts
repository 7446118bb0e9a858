import { DomainError } from '../core/domain-error';
import type { idInputSchema } from '../core/fields';
import { requireRecord } from '../core/record-reader';
import { isStaff } from '../core/roles';
import type { RecordChanges, Rule, RuleContext } from '../core/rule';
import { isRevisionChange } from '../items/approval';
import { MAX_MESSAGE_PHOTOS } from '../messages/records';
import { isImage } from './images';
import type { uploadFileSchema } from './inputs';
import { MAX_FILE_BYTES, type StoredFile } from './records';

function createFieldError(field: string, code: string, reason: string): DomainError {
  return new DomainError('invalid_input', `${field} ${reason}`, { fields: { [field]: code } });
}

function assertImage(file: StoredFile): void {
  if (!isImage(file)) throw new DomainError('file_not_image', `mime ${file.mime} is not an image`);
}

function assertSameProject(file: StoredFile, target: { id: string; projectId: string }): void {
  if (target.projectId === file.projectId) return;
  throw new DomainError('not_found', `Target ${target.id} is not in projectId ${file.projectId}`);
}

function attachAsLogo(file: StoredFile, { actor, studio }: RuleContext): RecordChanges {
  if (actor.role !== 'admin')
    throw new DomainError('forbidden', 'purpose logo requires role admin');
  assertImage(file);
  return {
    created: { files: [{ ...file, projectId: null, itemId: null, messageId: null }] },
    updated: { studios: [{ ...studio, logoFileId: file.id }] },
    removed: { files: studio.logoFileId ? [studio.logoFileId] : [] },
  };
}

function attachToMessage(
  file: StoredFile,
  messageId: string,
  { records, actor }: RuleContext,
): RecordChanges {
  const message = requireRecord(records, 'messages', messageId);
  assertSameProject(file, requireRecord(records, 'threads', message.threadId));
  if (message.senderId !== actor.id) {
    throw new DomainError('forbidden', `Message ${messageId} has another senderId`);
  }
  if (file.itemId) throw createFieldError('itemId', 'invalid_value', 'excludes messageId');
  if (message.fileIds.length >= MAX_MESSAGE_PHOTOS) {
    throw new DomainError(
      'too_many_photos',
      `Message ${messageId} has ${MAX_MESSAGE_PHOTOS} files`,
    );
  }
  assertImage(file);
  return {
    created: { files: [file] },
    updated: { messages: [{ ...message, fileIds: [...message.fileIds, file.id] }] },
  };
}

function attachToItem(
  file: StoredFile,
  itemId: string,
  { records, now }: RuleContext,
): RecordChanges {
  const item = requireRecord(records, 'items', itemId);
  assertSameProject(file, item);
  if (!isImage(file)) return { created: { files: [file] } };

  const changes = { imageFileId: file.id, updatedAt: now };
  const isRevised = isRevisionChange(item, records.list('decisions', { itemId }), changes);
  const revision = isRevised ? item.revision + 1 : item.revision;
  return {
    created: { files: [file] },
    updated: { items: [{ ...item, ...changes, revision }] },
  };
}

export const uploadFile: Rule<typeof uploadFileSchema> = (input, context) => {
  const { records, actor, now } = context;
  const { id, name, mime, sizeBytes, projectId = null, itemId = null, messageId = null } = input;
  if (records.get('files', id)) throw new DomainError('id_taken', `A file has id ${id}`);
  if (sizeBytes === 0) throw new DomainError('file_empty', 'sizeBytes is 0');
  if (sizeBytes > MAX_FILE_BYTES) {
    throw new DomainError('file_too_large', `sizeBytes ${sizeBytes} exceeds ${MAX_FILE_BYTES}`);
  }

  const file = {
    id,
    projectId,
    itemId,
    messageId,
    name,
    storagePath: input.storagePath,
    mime,
    sizeBytes,
    uploadedBy: actor.id,
    createdAt: now,
  };
  if (input.purpose === 'logo') return attachAsLogo(file, context);

  if (!projectId) throw createFieldError('projectId', 'required', 'is required');
  requireRecord(records, 'projects', projectId);
  if (messageId) return attachToMessage(file, messageId, context);

  if (!isStaff(actor)) throw new DomainError('forbidden', 'Role client requires messageId');
  return itemId ? attachToItem(file, itemId, context) : { created: { files: [file] } };
};

export const deleteFile: Rule<typeof idInputSchema> = ({ id }, { records, actor, studio, now }) => {
  const file = requireRecord(records, 'files', id);
  if (file.messageId) {
    throw new DomainError('file_belongs_to_message', `File ${id} has messageId ${file.messageId}`);
  }
  if (!file.projectId) {
    if (actor.role !== 'admin')
      throw new DomainError('forbidden', 'Deleting the logo requires role admin');
    return { updated: { studios: [{ ...studio, logoFileId: null }] }, removed: { files: [id] } };
  }

  const items = records
    .list('items', { projectId: file.projectId, imageFileId: id })
    .map((item) => ({ ...item, imageFileId: null, updatedAt: now }));
  return { updated: { items }, removed: { files: [id] } };
};
