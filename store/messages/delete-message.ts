import type { AppClient } from '../app-client';

/** Also discards the message's queued photos, which the server would reject once it is deleted. */
export async function deleteMessage(
  { store, submitWrite, discardEntry }: AppClient,
  id: string,
): Promise<void> {
  await submitWrite('deleteMessage', { id });
  const uploads = store.getState().outbox.entries.filter(({ input }) => input.messageId === id);
  for (const { key } of uploads) await discardEntry(key);
}
