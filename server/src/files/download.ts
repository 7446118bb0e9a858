import { access, constants } from 'node:fs/promises';
import { join } from 'node:path';

import { parseInput } from '@traklin/domain/core/parse-input';
import { DomainError } from '@traklin/domain/core/domain-error';
import { isImage } from '@traklin/domain/files/images';
import {
  downloadFileSchema,
  UNKNOWN_MIME_TYPE,
  type FileVariant,
} from '@traklin/domain/files/inputs';
import type { StoredFile } from '@traklin/domain/files/records';
import type { Request, Response } from 'express';

import type { CallerContext } from '../feature';
import { loadRecords } from '../records/load-records';
import type { Services } from '../services';
import { getStorageDirectory } from './storage';
import { isFileSystemError, throwStorageError } from './storage-error';

/** Only types that a browser cannot run as a page are declared. */
function getContentType(file: StoredFile, variant: FileVariant): string {
  if (variant !== 'full') return 'image/jpeg';
  return isImage(file) || file.mime === 'application/pdf' ? file.mime : UNKNOWN_MIME_TYPE;
}

/** `sendFile` would answer an unreadable FILES_DIR with 404 or 500, and log no missing file. */
async function assertReadable({ logger }: Services, path: string): Promise<void> {
  try {
    await access(path, constants.R_OK);
  } catch (error) {
    if (!isFileSystemError(error) || error.code !== 'ENOENT') throwStorageError(error);
    logger.warn({ path }, 'A record names a file that FILES_DIR lacks');
    throw new DomainError('not_found', "The file's content is missing from FILES_DIR");
  }
}

export async function handleDownload(
  request: Request,
  response: Response,
  context: CallerContext,
): Promise<void> {
  const { id, variant } = parseInput(downloadFileSchema, { ...request.query, ...request.params });
  const [file] = await loadRecords(context, 'files', [id]);
  if (!file || (variant !== 'full' && !isImage(file))) {
    throw new DomainError('not_found', `No visible file has id ${id} and variant ${variant}`);
  }

  const directory = getStorageDirectory(context.services, file.storagePath);
  await assertReadable(context.services, join(directory, variant));
  response
    .attachment(file.name)
    .type(getContentType(file, variant))
    .set('Content-Security-Policy', "default-src 'none'; sandbox")
    .sendFile(variant, { root: directory });
}
