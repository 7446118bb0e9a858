import { useTranslation } from 'react-i18next';

import { useConfirmedAction } from '@/hooks/use-confirmed-action';

import { IconButton } from './icon-button';

interface DeleteButtonProps {
  label: string;
  confirmTitle: string;
  confirmMessage: string;
  onDelete: () => Promise<unknown>;
  onDeleted: () => void;
}

/** The header action of an editor. It asks for confirmation before calling `onDelete`. */
export function DeleteButton({
  label,
  confirmTitle,
  confirmMessage,
  onDelete,
  onDeleted,
}: DeleteButtonProps) {
  const { t } = useTranslation();
  const { runConfirmedAction } = useConfirmedAction();

  async function handlePress() {
    const question = {
      title: confirmTitle,
      message: confirmMessage,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    };
    if (await runConfirmedAction(question, onDelete)) onDeleted();
  }

  return (
    <IconButton
      icon="trash-outline"
      variant="plain"
      tone="danger"
      label={label}
      onPress={handlePress}
    />
  );
}
