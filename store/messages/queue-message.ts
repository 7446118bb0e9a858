import type { Thread } from '@traklin/domain/messages/records';

import type { LocalFile } from '@/lib/files/local-file';

import type { AppClient } from '../app-client';

/**
 * Queues a message and its photos, and returns the photos that could not be queued. It rejects
 * only when no part was queued, so the caller can then send the whole draft again.
 */
export async function queueMessage(
  { createId, submitWrite, queueUpload }: AppClient,
  thread: Pick<Thread, 'id' | 'projectId'>,
  { body, photos }: { body: string; photos: readonly LocalFile[] },
): Promise<LocalFile[]> {
  const id = createId();
  await submitWrite('sendMessage', { id, threadId: thread.id, body, hasPhotos: photos.length > 0 });

  const failures: { photo: LocalFile; error: unknown }[] = [];
  for (const photo of photos) {
    await queueUpload(photo, { projectId: thread.projectId, messageId: id }).catch(
      (error: unknown) => failures.push({ photo, error }),
    );
  }

  const [firstFailure] = failures;
  if (firstFailure && failures.length === photos.length && body.trim() === '') {
    await submitWrite('deleteMessage', { id });
    throw firstFailure.error;
  }
  return failures.map(({ photo }) => photo);
}
