import { DomainError } from '@traklin/domain/core/domain-error';
import type { EndpointInput } from '@traklin/domain/endpoints';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/hooks/use-confirm';
import { useWrite } from '@/hooks/use-write';

/** Returns a function that saves an edit of the studio, and asks before overwriting another's. */
export function useSaveStudio() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const submitWrite = useWrite();

  function confirmOverwrite() {
    return confirm({
      title: t('account.studio.conflictTitle'),
      message: t('errors.edit_conflict'),
      confirmLabel: t('account.studio.keepMine'),
      cancelLabel: t('common.unsaved.keepEditing'),
    });
  }

  return (edit: EndpointInput<'updateStudio'>) =>
    submitWrite('updateStudio', edit).catch(async (error: unknown) => {
      const isConflict = error instanceof DomainError && error.code === 'edit_conflict';
      if (!isConflict || !(await confirmOverwrite())) throw error;
      return submitWrite('updateStudio', { ...edit, was: undefined });
    });
}
