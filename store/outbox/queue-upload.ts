import { parseInput } from '@traklin/domain/core/parse-input';
import { endpoints, type EndpointInput } from '@traklin/domain/endpoints';

import type { LocalFile } from '@/lib/files/local-file';
import { throwStorageFull } from '@/lib/stored-value';
import type { ActiveSession } from '@/store/session/active-session';

export type UploadTarget = Partial<
  Pick<EndpointInput<'uploadFile'>, 'id' | 'projectId' | 'itemId' | 'messageId' | 'purpose'>
>;

/** Resolves with the file's id once its bytes and its outbox entry are on disk. */
export async function queueUpload(
  { context, outbox, syncLoop, recordsLoaded }: ActiveSession,
  { uri, name, mime }: LocalFile,
  target: UploadTarget,
): Promise<string> {
  const { device, createId } = context;
  const id = target.id ?? createId();
  const input = parseInput(endpoints.uploadFile.input, { ...target, id, name, mime });
  // The name is not the file's id, so that a refused duplicate cannot delete the original's bytes.
  const uploadPath = outbox.getUploadPath(createId());

  await recordsLoaded;
  try {
    // The system may purge the cache directory that cameras and pickers write to.
    await device.files.copyFromUri(uri, uploadPath).catch(throwStorageFull);
    const sizeBytes = (await device.files.getSize(uploadPath)) ?? 0;
    await outbox.addWrite({
      endpointName: 'uploadFile',
      input: { ...input, sizeBytes },
      uploadPath,
    });
  } catch (error) {
    await device.files.remove(uploadPath);
    throw error;
  }
  void syncLoop.sendUploads();
  return input.id;
}
