import { useTranslation } from 'react-i18next';

import { useAction } from '@/hooks/use-action';
import { useToast } from '@/hooks/use-toast';
import type { LocalFile } from '@/lib/files/local-file';
import { getErrorMessage } from '@/lib/i18n/error-messages';

import { useUploadFile } from './use-upload-file';

/** Queues what a picker returns. A refused file is named and does not stop the others. */
export function useProjectUploads(projectId: string) {
  const { t } = useTranslation();
  const uploadFile = useUploadFile();
  const { showToast } = useToast();
  const { runAction, isPending } = useAction();

  function uploadPickedFiles(pickFiles: () => Promise<LocalFile[]>) {
    return runAction(async () => {
      const failures: string[] = [];
      for (const file of await pickFiles()) {
        await uploadFile(file, { projectId }).catch((error: unknown) => {
          failures.push(
            t('files.uploadFailure', { name: file.name, reason: getErrorMessage(t, error) }),
          );
        });
      }
      if (failures.length > 0) showToast({ message: failures.join('\n'), isError: true });
    });
  }

  return { uploadPickedFiles, isPending };
}
