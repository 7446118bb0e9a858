import { useTranslation } from 'react-i18next';

import { useAction } from '@/hooks/use-action';
import { useToast } from '@/hooks/use-toast';
import type { LocalFile } from '@/lib/files/local-file';
import type { DecodeFailureHandler } from '@/lib/files/pickers';
import { getErrorMessage } from '@/lib/i18n/error-messages';

import { useUploadFile } from './use-upload-file';

/** Queues what a picker returns. A refused file is named and does not stop the others. */
export function useProjectUploads(projectId: string) {
  const { t } = useTranslation();
  const uploadFile = useUploadFile();
  const { showToast } = useToast();
  const { runAction, isPending } = useAction();

  function uploadPickedFiles(pickFiles: (onFailure: DecodeFailureHandler) => Promise<LocalFile[]>) {
    return runAction(async () => {
      const failures: string[] = [];
      function addFailure(name: string, reason: string) {
        failures.push(t('files.uploadFailure', { name, reason }));
      }

      for (const file of await pickFiles((name) => addFailure(name, t('files.unreadablePhoto')))) {
        await uploadFile(file, { projectId }).catch((error: unknown) =>
          addFailure(file.name, getErrorMessage(t, error)),
        );
      }
      if (failures.length > 0) showToast({ message: failures.join('\n'), isError: true });
    });
  }

  return { uploadPickedFiles, isPending };
}
