import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { FileViewer } from '@/components/files/file-viewer';
import { MissingRecordPage } from '@/components/ui/missing-record-page';
import { useRecord } from '@/hooks/use-records';

export default function FileScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const file = useRecord('files', id);

  if (!file) return <MissingRecordPage title={t('files.title')} message={t('files.missing')} />;
  return <FileViewer key={file.id} file={file} />;
}
