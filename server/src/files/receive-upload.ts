import { promisify } from 'node:util';

import { DomainError } from '@traklin/domain/core/domain-error';
import { MAX_FILE_BYTES } from '@traklin/domain/files/records';
import type { Request, Response } from 'express';
import multer from 'multer';

import { isFileSystemError } from './storage-error';

const MULTIPART_LIMITS = { fileSize: MAX_FILE_BYTES, files: 1, fields: 20, fieldSize: 4_096 };

function translateMultipartError(error: unknown): unknown {
  if (isFileSystemError(error)) return error;
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
    return new DomainError(
      'file_too_large',
      `file exceeds the limit of 25 MB (${MAX_FILE_BYTES} bytes)`,
    );
  }
  return new DomainError(
    'invalid_input',
    'The body must be complete multipart form data with one file part, named file',
  );
}

/** Streams the part named `file` to `<directory>/full`, and returns it with the text fields. */
export async function receiveUpload(request: Request, response: Response, directory: string) {
  const storage = multer.diskStorage({
    destination: directory,
    filename: (_request, _file, setFileName) => setFileName(null, 'full'),
  });
  const parseMultipart = multer({
    storage,
    limits: MULTIPART_LIMITS,
    defParamCharset: 'utf8',
  }).single('file');
  try {
    await promisify(parseMultipart)(request, response);
  } catch (error) {
    throw translateMultipartError(error);
  }

  const { file } = request;
  if (!file) {
    throw new DomainError('invalid_input', 'The body has no part named file', {
      fields: { file: 'required' },
    });
  }
  return { file, fields: request.body as Record<string, unknown> };
}
