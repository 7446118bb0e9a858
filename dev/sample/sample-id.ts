import { deriveId } from '@traklin/domain/core/derived-id';

/** Returns a stable id, so that other sample modules and the screen catalog can name a record. */
export function getSampleId(...nameParts: string[]): string {
  return deriveId('sample', ...nameParts);
}
