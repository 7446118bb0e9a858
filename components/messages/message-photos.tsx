import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FileImage } from '@/components/files/file-image';
import { UploadProgress } from '@/components/files/upload-progress';
import { Row } from '@/components/ui/flex';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACING } from '@/constants/layout';

export const PHOTO_ROW_WIDTH = 216;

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
  single: { width: PHOTO_ROW_WIDTH, aspectRatio: 1, borderRadius: RADIUS.small },
  multiple: {
    width: (PHOTO_ROW_WIDTH - SPACING.xs) / 2,
    aspectRatio: 1,
    borderRadius: RADIUS.small,
  },
});
