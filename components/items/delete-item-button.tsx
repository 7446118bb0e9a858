import { useNavigationState } from '@react-navigation/native';
import type { Item } from '@traklin/domain/items/records';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { DeleteButton } from '@/components/ui/delete-button';
import { useWrite } from '@/hooks/use-write';
import { goBack } from '@/lib/navigation/go-back';

/** `onDeleted` must clear the editor's unsaved changes, so that it can close without a question. */
export function DeleteItemButton({ item, onDeleted }: { item: Item; onDeleted: () => void }) {
  const { t } = useTranslation();
  const submitWrite = useWrite();
  const previousRouteName = useNavigationState((state) => state.routes.at(-2)?.name);

  function leaveEditor() {
    onDeleted();
    // The deleted item's own screen closes together with its editor.
    if (previousRouteName === 'items/[id]/index') router.dismiss(2);
    else goBack();
  }

  return (
    <DeleteButton
      label={t('items.delete')}
      confirmTitle={t('items.deleteQuestion')}
      confirmMessage={t('items.deleteHint', { name: item.name })}
      onDelete={() => submitWrite('deleteItem', { id: item.id })}
      onDeleted={leaveEditor}
    />
  );
}
