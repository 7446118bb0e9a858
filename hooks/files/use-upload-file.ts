import { useAppClient } from '@/hooks/use-app-client';

/** Returns a function that queues an upload and resolves with the file's id. */
export function useUploadFile() {
  return useAppClient().queueUpload;
}
