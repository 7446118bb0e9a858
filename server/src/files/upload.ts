import { parseInput } from '@traklin/domain/core/parse-input';
import { isImage } from '@traklin/domain/files/images';
import { UNKNOWN_MIME_TYPE, uploadFileSchema } from '@traklin/domain/files/inputs';
import { uploadFile } from '@traklin/domain/files/rules';
import type { Request, Response } from 'express';
import { fileTypeFromFile } from 'file-type';
import type { z } from 'zod';

import type { CallerContext } from '../feature';
import { runWrite } from '../writes/run-write';
import { applyRule } from '../writes/write';
import { writeImageVariants } from './image-variants';
import { receiveUpload } from './receive-upload';
import {
  getStorageDirectory,
  removeStorageDirectory,
  reserveStoragePath,
  writeDurableDirectory,
} from './storage';
import { throwStorageError } from './storage-error';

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

/** Saves the record of a stored upload, or removes the upload when no record will refer to it. */
async function saveFileRecord(context: CallerContext, input: z.output<typeof uploadFileSchema>) {
  let isSaved = false;
  try {
    return await runWrite(context, async (write) => {
      await applyRule(write, uploadFile, input);
      isSaved = true;
    });
  } finally {
    // A COMMIT that reports a failure can still take effect, so the scheduled removal decides then.
    if (!isSaved)
      await removeStorageDirectory(context.services, input.storagePath).catch(throwStorageError);
  }
}

export async function handleUpload(
  request: Request,
  response: Response,
  context: CallerContext,
): Promise<void> {
  const { services, studio } = context;
  const storagePath = await reserveStoragePath(services, studio.id);
  const directory = getStorageDirectory(services, storagePath);
  const input = await writeDurableDirectory(directory, async () => {
    const fields = await storeUpload(request, response, directory);
    return parseInput(uploadFileSchema, { ...fields, storagePath });
  }).catch(throwStorageError);

  const reply = await saveFileRecord(context, input);
  response.json({
    ...reply,
    id: input.id,
    url: `${services.settings.publicUrl}/files/${input.id}`,
  });
}
