import { DomainError } from '@traklin/domain/core/domain-error';

export function isFileSystemError(error: unknown): error is NodeJS.ErrnoException {
  return error instanceof Error && 'syscall' in error;
}

/** Throws `error`, or for a file system error the 503 that makes the phone retry. */
export function throwStorageError(error: unknown): never {
  if (!isFileSystemError(error)) throw error;
  throw new DomainError(
    'file_storage_unavailable',
    `${error.syscall} in FILES_DIR failed with ${error.code}`,
  );
}
