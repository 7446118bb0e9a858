import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FileImage } from '@/components/files/file-image';
import { UploadProgress } from '@/components/files/upload-progress';
import { Row } from '@/components/ui/flex';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS } from '@/constants/layout';

export function MessagePhotos({ fileIds }: { fileIds: string[] }) {
  const { t } = useTranslation();
  const isSingle = fileIds.length === 1;

  return (
    <Row gap="xs" wrap>
      {fileIds.map((fileId) => (
        <Touchable
          key={fileId}
          aria-label={t('messages.openPhoto')}
          onPress={() => router.push(`/files/${fileId}`)}
        >
          <FileImage
            fileId={fileId}
            variant={isSingle ? 'print' : 'thumbnail'}
            style={isSingle ? styles.single : styles.multiple}
          />
          <UploadProgress fileId={fileId} />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  single: { width: 204, height: 204, borderRadius: RADIUS.small },
  multiple: { width: 100, height: 100, borderRadius: RADIUS.small },
});
