import type { Item } from '@traklin/domain/items/records';
import { StyleSheet } from 'react-native';

import { FileImage } from '@/components/files/file-image';
import { RADIUS } from '@/constants/layout';

const THUMBNAIL_SIZE = 72;
const COMPACT_THUMBNAIL_SIZE = 48;

export function ItemThumbnail({ item, isCompact }: { item: Item; isCompact?: boolean }) {
  return (
    <FileImage
      fileId={item.imageFileId}
      variant="thumbnail"
      icon="cube-outline"
      style={isCompact ? styles.compactThumbnail : styles.thumbnail}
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
  compactThumbnail: {
    width: COMPACT_THUMBNAIL_SIZE,
    height: COMPACT_THUMBNAIL_SIZE,
    borderRadius: RADIUS.small,
  },
});
