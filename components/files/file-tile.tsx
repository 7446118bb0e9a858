import { isImage } from '@traklin/domain/files/images';
import type { StoredFile } from '@traklin/domain/files/records';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { SyncMark } from '@/components/sync/sync-mark';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { useRecord } from '@/hooks/use-records';

import { FileImage } from './file-image';
import { UploadProgress } from './upload-progress';

export const FILE_TILE_PADDING = SPACING.xs;

export function FileTile({ file }: { file: StoredFile }) {
  const item = useRecord('items', file.itemId);

  return (
    <Touchable style={styles.tile} onPress={() => router.push(`/files/${file.id}`)}>
      <View>
        <FileImage
          fileId={isImage(file) ? file.id : null}
          variant="thumbnail"
          icon={isImage(file) ? 'image-outline' : 'document-text-outline'}
          style={styles.picture}
        />
        <UploadProgress fileId={file.id} />
      </View>
      <Text variant="caption" numberOfLines={2}>
        {item?.name ?? file.name}
      </Text>
      <SyncMark recordId={file.id} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { gap: SPACING.xs, paddingHorizontal: FILE_TILE_PADDING, paddingBottom: SPACING.md },
  picture: { aspectRatio: 1, borderRadius: RADIUS.control },
});
