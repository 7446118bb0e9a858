import { needsReapproval } from '@traklin/domain/items/approval';
import { buildEdit } from '@traklin/domain/core/edit';
import { requireRecord } from '@traklin/domain/core/record-reader';
import { ITEM_PRICE_FIELDS } from '@traklin/domain/items/inputs';
import type { Item } from '@traklin/domain/items/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUploadFile } from '@/hooks/files/use-upload-file';
import { useSaveEdit } from '@/hooks/projects/use-save-edit';
import { useConfirm } from '@/hooks/use-confirm';
import { useCreateId } from '@/hooks/use-create-id';
import { useAppStore } from '@/hooks/use-store-selector';
import { useWrite } from '@/hooks/use-write';
import { type ItemFormValues } from '@/lib/items/item-form';
import { selectRecord, selectRecordReader } from '@/store/records/selectors';
import { getServerNow } from '@/store/sync/server-clock';

/** Returns undefined for a local picture, whose upload sets `imageFileId` itself. */
function getImageFileId(picture: ItemFormValues['picture']): string | null | undefined {
  if (picture === null) return null;
  return 'fileId' in picture ? picture.fileId : undefined;
}

/**
 * Returns a function that saves the Item Editor as up to three writes: fields, status and picture.
 * It resolves to the item's id, or to null when the user declines a new round of approval.
 */
export function useSaveItem(initialItem: Item | undefined) {
  const { t } = useTranslation();
  const store = useAppStore();
  const submitWrite = useWrite();
  const saveEdit = useSaveEdit();
  const uploadFile = useUploadFile();
  const createId = useCreateId();
  const confirm = useConfirm();
  // What this form has saved so far, so that a retry after a failed step repeats no earlier step.
  const [savedItem, setSavedItem] = useState(initialItem);

  async function createItem({ picture, ...values }: ItemFormValues) {
    const id = createId();
    await submitWrite('createItem', { ...values, id, imageFileId: getImageFileId(picture) });
    setSavedItem(selectRecord(store.getState(), 'items', id));
    return id;
  }

  async function updateItem(item: Item, { picture, status, ...values }: ItemFormValues) {
    const { id } = item;
    const edit = buildEdit(
      item,
      { ...values, imageFileId: getImageFileId(picture) },
      ITEM_PRICE_FIELDS,
    );
    // The stored item is read again because the client may have approved it while the form was open.
    const records = selectRecordReader(store.getState());
    const isSentBack = needsReapproval(
      requireRecord(records, 'items', id),
      records.list('decisions', { itemId: id }),
      edit ?? {},
    );
    if (isSentBack && !(await confirmReapproval())) return null;

    await saveEdit('updateItem', edit);
    setSavedItem({ ...item, ...values });
    if (status !== item.status && !isSentBack) {
      await submitWrite('setItemStage', { id, status, at: getServerNow(store.getState()) });
    }
    return id;
  }

  function confirmReapproval() {
    return confirm({
      title: t('items.reapproval.title'),
      message: t('items.reapproval.message'),
      confirmLabel: t('items.reapproval.submit'),
    });
  }

  return async function saveItem(values: ItemFormValues): Promise<string | null> {
    const { picture, projectId } = values;
    const itemId = await (savedItem ? updateItem(savedItem, values) : createItem(values));
    if (itemId && picture && 'local' in picture)
      await uploadFile(picture.local, { projectId, itemId });
    return itemId;
  };
}
