import type { EndpointInput } from '@traklin/domain/endpoints';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/hooks/use-confirm';
import { useWrite } from '@/hooks/use-write';
import { hasErrorCode } from '@/lib/api/errors';

type EditEndpointName = `update${'Project' | 'Task' | 'Milestone' | 'Room' | 'Item'}`;

/**
 * Returns a function that submits a form's edit, or nothing when `edit` is null. If a synced change
 * to the same field arrived while the form was open, it asks before overwriting that change.
 */
export function useSaveEdit() {
  const { t } = useTranslation();
  const submitWrite = useWrite();
  const confirm = useConfirm();

  return async function saveEdit<Name extends EditEndpointName>(
    endpointName: Name,
    edit: EndpointInput<Name> | null,
  ): Promise<void> {
    if (!edit) return;
    await submitWrite(endpointName, edit).catch(async (error: unknown) => {
      const shouldOverwrite =
        hasErrorCode(error, 'edit_conflict') &&
        (await confirm({
          title: t('projects.conflict.title'),
          message: t('projects.conflict.message'),
          confirmLabel: t('projects.conflict.keepMine'),
        }));
      if (!shouldOverwrite) throw error;
      await submitWrite(endpointName, { ...edit, was: error.details?.current });
    });
  };
}
