import { v5 as createUuidV5 } from 'uuid';

/** Part of the stored format: ids derived under another namespace would not match saved ones. */
const TRAKLIN_NAMESPACE = '7c1f6a52-3b0e-4d8a-9f47-5e2a8c6d1b93';

/** Returns the same UUID for the same `parts` on the phone and on the server. */
export function deriveId(...parts: string[]): string {
  return createUuidV5(parts.join('/'), TRAKLIN_NAMESPACE);
}
