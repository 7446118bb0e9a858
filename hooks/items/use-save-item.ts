import { needsReapproval } from '@traklin/domain/items/approval';
import { buildEdit } from '@traklin/domain/core/edit';
import { requireRecord } from '@traklin/domain/core/record-reader';
import { ITEM_PRICE_FIELDS } from '@traklin/domain/items/inputs';
import type { Item } from '@traklin/domain/items/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUploadFile } from '@/hooks/files/use-upload-file';
import { useSaveEdit } from '@/hooks/sync/use-save-edit';
import { useConfirm } from '@/hooks/use-confirm';
import { useCreateId } from '@/hooks/use-create-id';
import { useAppStore } from '@/hooks/use-store-selector';
import { useWrite } from '@/hooks/use-write';
import type { PictureValue } from '@/lib/files/local-file';
import { getImageFileId, type ItemFormValues } from '@/lib/items/item-form';
import { selectRecord, selectRecordReader } from '@/store/records/selectors';

import { useSubmitStatus } from './use-submit-status';

/**
 * Returns a function that saves the Item Editor as up to three writes: fields, picture and status.
 * It resolves to the item's id, or to null when the user declines a new round of approval.
 */
export function useSaveItem(initialItem: Item | undefined) {
  const { t } = useTranslation();
  const store = useAppStore();
  const submitWrite = useWrite();
  const submitStatus = useSubmitStatus();
  const saveEdit = useSaveEdit();
  const uploadFile = useUploadFile();
  // One id per form, so that pressing both save buttons cannot create two items.
  const [newItemId] = useState(useCreateId());
  const confirm = useConfirm();
  // What this form has saved so far, so that a retry after a failed step repeats no earlier step.
  const [savedItem, setSavedItem] = useState(initialItem);
  const [queuedPictureUri, setQueuedPictureUri] = useState<string>();

  async function savePicture(picture: PictureValue, projectId: string, itemId: string) {
    if (!picture || !('local' in picture) || picture.local.uri === queuedPictureUri) return;
    await uploadFile(picture.local, { projectId, itemId });
    setQueuedPictureUri(picture.local.uri);
  }

  async function createItem({ picture, ...values }: ItemFormValues) {
    const id = newItemId;
    await submitWrite('createItem', { ...values, id, imageFileId: getImageFileId(picture) });
    setSavedItem(selectRecord(store.getState(), 'items', id));
    await savePicture(picture, values.projectId, id);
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

    await saveEdit('updateItem', edit, ITEM_PRICE_FIELDS);
    setSavedItem({ ...item, ...values });
    await savePicture(picture, item.projectId, id);
    if (status !== item.status && !isSentBack) await submitStatus(id, status);
    return id;
  }

  function confirmReapproval() {
    return confirm({
      title: t('items.reapproval.title'),
      message: t('items.reapproval.message'),
      confirmLabel: t('items.reapproval.submit'),
    });
  }

  return function saveItem(values: ItemFormValues): Promise<string | null> {
    return savedItem ? updateItem(savedItem, values) : createItem(values);
  };
}
