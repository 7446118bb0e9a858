import { DomainError } from '@traklin/domain/core/domain-error';
import { parseInput } from '@traklin/domain/core/parse-input';
import { isImage } from '@traklin/domain/files/images';
import { UNKNOWN_MIME_TYPE, uploadFileSchema } from '@traklin/domain/files/inputs';
import { uploadFile } from '@traklin/domain/files/rules';
import type { Request, Response } from 'express';
import { fileTypeFromFile } from 'file-type';

import type { CallerContext } from '../feature';
import { runWrite } from '../writes/run-write';
import { applyRule } from '../writes/write';
import { writeImageVariants } from './image-variants';
import { isFileSystemError, receiveUpload } from './receive-upload';
import {
  getStorageDirectory,
  removeUnreferencedFile,
  reserveStoragePath,
  writeDurableDirectory,
} from './storage';

/** Stores the upload in `directory`, and returns its fields with the measured type and size. */
async function storeUpload(request: Request, response: Response, directory: string) {
  const { file, fields } = await receiveUpload(request, response, directory);
  const detectedMime =
    (await fileTypeFromFile(file.path).catch(() => undefined))?.mime ?? UNKNOWN_MIME_TYPE;
  // An image that cannot be decoded is kept as an ordinary file, with no preview.
  const isUndecodable = isImage({ mime: detectedMime }) && !(await writeImageVariants(file.path));
  const mime = isUndecodable ? UNKNOWN_MIME_TYPE : detectedMime;
  return { name: file.originalname, ...fields, mime, sizeBytes: file.size };
}

export async function handleUpload(
  request: Request,
  response: Response,
  context: CallerContext,
): Promise<void> {
  const { services, studio } = context;
  const storagePath = await reserveStoragePath(services, studio.id);
  const directory = getStorageDirectory(services, storagePath);
  try {
    const fields = await writeDurableDirectory(directory, () =>
      storeUpload(request, response, directory),
    );
    const input = parseInput(uploadFileSchema, { ...fields, storagePath });
    const reply = await runWrite(context, (write) => applyRule(write, uploadFile, input));
    // A repeated idempotency key succeeds without referring to this copy.
    await removeUnreferencedFile(services, storagePath);
    response.json({
      ...reply,
      id: input.id,
      url: `${services.settings.publicUrl}/files/${input.id}`,
    });
  } catch (error) {
    if (isFileSystemError(error)) {
      throw new DomainError(
        'file_storage_unavailable',
        `Writing to FILES_DIR failed with ${error.code}`,
      );
    }
    // After any other failure the commit may still succeed, so the scheduled cleanup decides.
    if (error instanceof DomainError && error.status < 500)
      await removeUnreferencedFile(services, storagePath);
    throw error;
  }
}
