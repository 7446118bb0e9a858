import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemEditor } from '@/components/items/item-editor';
import { MissingRecordPage } from '@/components/ui/missing-record-page';
import { useRecord } from '@/hooks/use-records';

export default function EditItemScreen() {
  const { t } = useTranslation();
  const { id, resubmit } = useLocalSearchParams<{ id: string; resubmit?: string }>();
  // The first value is kept, so that a sync cannot replace or remove what is being typed.
  const [item] = useState(useRecord('items', id));
  if (!item) return <MissingRecordPage title={t('items.edit')} message={t('items.missing')} />;

  return <ItemEditor item={item} prefill={resubmit ? { status: 'awaiting_approval' } : {}} />;
}
