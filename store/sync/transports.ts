import { DomainError } from '@traklin/domain/core/domain-error';
import { endpoints, type ParsedInput } from '@traklin/domain/endpoints';

import { isTransientError } from '@/lib/api/errors';
import type { LocalPath } from '@/lib/device/local-files';
import type { OutboxEntry } from '@/store/outbox/entry';
import { setActiveUpload } from '@/store/outbox/slice';
import type { SessionContext } from '@/store/services';

/** Progress is rounded to this many steps, which bounds the dispatches of one upload. */
const PROGRESS_STEP_COUNT = 20;

/** Resolves with false when the socket failed to deliver, so that HTTP can be tried. */
async function emitMessage({ emitEvent }: SessionContext, entry: OutboxEntry): Promise<boolean> {
  const input = entry.input as ParsedInput<'sendMessage'>;
  try {
    await emitEvent('message:send', { ...input, idempotencyKey: entry.key });
    return true;
  } catch (error) {
    if (error instanceof DomainError && isTransientError(error)) return false;
    throw error;
  }
}

async function sendUpload(context: SessionContext, entry: OutboxEntry, path: LocalPath) {
  const { api, device, store, signal } = context;
  const { key } = entry;
  const { mime, sizeBytes, ...target } = entry.input as ParsedInput<'uploadFile'>;
  if ((await device.files.getSize(path)) !== sizeBytes) {
    throw new DomainError('upload_file_missing', `${path} does not have sizeBytes ${sizeBytes}`);
  }
  if (signal.aborted) return;

  function reportProgress(exactFraction: number): void {
    const fraction = Math.floor(exactFraction * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT;
    if (fraction === store.getState().outbox.activeUpload?.fraction) return;
    store.dispatch(setActiveUpload({ key, fraction }));
  }

  const fields = Object.fromEntries(Object.entries(target).filter(([, value]) => value));
  try {
    await api.uploadFile({ path, mimeType: mime, fields, onProgress: reportProgress, signal }, key);
  } finally {
    store.dispatch(setActiveUpload(null));
  }
}

/** Delivers `entry` under its idempotency key, and rejects with the server's or the network's error. */
export async function sendEntry(context: SessionContext, entry: OutboxEntry): Promise<void> {
  if (entry.uploadPath) return sendUpload(context, entry, entry.uploadPath);
  if (entry.endpointName === 'sendMessage' && (await emitMessage(context, entry))) return;
  if (context.signal.aborted) return;
  await context.api.requestEndpoint(endpoints[entry.endpointName], entry.input, entry.key);
}
