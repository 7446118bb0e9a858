import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ThreadPage } from '@/components/messages/thread-page';
import { MissingRecordPage } from '@/components/ui/missing-record-page';
import { useRecord } from '@/hooks/use-records';

export default function ThreadScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const thread = useRecord('threads', id);

  if (!thread)
    return <MissingRecordPage title={t('messages.title')} message={t('messages.missing')} />;
  return <ThreadPage key={thread.id} thread={thread} />;
}
