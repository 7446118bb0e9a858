import type { Item } from '@traklin/domain/items/records';
import { StyleSheet } from 'react-native';

import { FileImage } from '@/components/files/file-image';
import { RADIUS } from '@/constants/layout';

const THUMBNAIL_SIZE = 72;

export function ItemThumbnail({ item }: { item: Item }) {
  return (
    <FileImage
      fileId={item.imageFileId}
      variant="thumbnail"
      icon="cube-outline"
      style={styles.thumbnail}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    alignSelf: 'flex-start',
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: RADIUS.control,
  },
});
