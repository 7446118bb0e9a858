import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { useAction } from '@/hooks/use-action';
import { useToast } from '@/hooks/use-toast';

interface RemovableRowProps {
  title: string;
  subtitle: string;
  canRemove?: boolean;
  onRemove: () => Promise<unknown>;
  /** Runs when the user taps Undo. */
  onRestore: () => Promise<unknown>;
}

export function RemovableRow({ title, subtitle, canRemove = true, ...props }: RemovableRowProps) {
  const { t } = useTranslation();
  const { runAction, isPending } = useAction();
  const { showToast } = useToast();

  async function removeRow() {
    if (!(await runAction(props.onRemove))) return;
    showToast({
      message: t('calls.availability.removed', { title }),
      action: { label: t('common.undo'), onPress: () => runAction(props.onRestore) },
    });
  }

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailingAction={
        canRemove && (
          <IconButton
            icon="trash-outline"
            variant="plain"
            label={t('calls.availability.removeNamed', { title })}
            disabled={isPending}
            onPress={removeRow}
          />
        )
      }
    />
  );
}
