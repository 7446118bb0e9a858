import { useTranslation } from 'react-i18next';

import { useConfirm } from './use-confirm';

/** Returns a function that asks whether to discard a form's unsaved changes. */
export function useConfirmDiscard() {
  const { t } = useTranslation();
  const confirm = useConfirm();

  return () =>
    confirm({
      title: t('common.unsaved.title'),
      message: t('common.unsaved.message'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.unsaved.keepEditing'),
      isDestructive: true,
    });
}
