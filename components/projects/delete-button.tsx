import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { useAction } from '@/hooks/use-action';
import { useConfirm } from '@/hooks/use-confirm';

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
  const confirm = useConfirm();
  const { runAction } = useAction();

  async function handlePress() {
    const isConfirmed = await confirm({
      title: confirmTitle,
      message: confirmMessage,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed && (await runAction(onDelete))) onDeleted();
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
