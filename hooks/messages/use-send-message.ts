import type { Thread } from '@traklin/domain/messages/records';

import { useAppClient } from '@/hooks/use-app-client';
import type { LocalFile } from '@/lib/files/local-file';

export function useSendMessage() {
  const { createId, submitWrite, queueUpload } = useAppClient();

  return async function sendMessage(
    thread: Pick<Thread, 'id' | 'projectId'>,
    body: string,
    photos: readonly LocalFile[],
  ): Promise<void> {
    const id = createId();
    await submitWrite('sendMessage', {
      id,
      threadId: thread.id,
      body,
      hasPhotos: photos.length > 0,
    });
    for (const photo of photos)
      await queueUpload(photo, { projectId: thread.projectId, messageId: id });
  };
}
