import type { ImportedItem } from '@traklin/domain/share-import/imported-item';
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { RADIUS } from '@/constants/layout';
import { useFormat } from '@/hooks/use-format';

const PICTURE_SIZE = 56;

export function ProductPreview({ item }: { item: ImportedItem }) {
  const { formatMoney, joinParts } = useFormat();
  const { name, vendor, unitPriceMinor, currency, image } = item;
  const price =
    unitPriceMinor !== null && currency !== null && formatMoney(unitPriceMinor, currency);
  const picture = image ? (
    <Image
      source={{ uri: image }}
      cachePolicy="none"
      accessibilityLabel={name}
      style={styles.picture}
    />
  ) : (
    <IconTile icon="link-outline" size={PICTURE_SIZE} />
  );

  return (
    <RowGroup>
      <ListRow title={name} subtitle={joinParts(vendor, price)} leading={picture} />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  picture: { width: PICTURE_SIZE, height: PICTURE_SIZE, borderRadius: RADIUS.control },
});
