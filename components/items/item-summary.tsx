import { isStaff } from '@traklin/domain/core/roles';
import type { Item } from '@traklin/domain/items/records';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FileImage } from '@/components/files/file-image';
import { SyncMark } from '@/components/sync/sync-mark';
import { Column, Row } from '@/components/ui/flex';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS } from '@/constants/layout';
import { usePriceLabels } from '@/hooks/items/use-price-labels';
import { useCurrentUser } from '@/hooks/use-account';
import { useToday } from '@/hooks/use-clock';

import { ItemStatusChip } from './item-status-chip';
import { NoClientNotice } from './no-client-notice';
import { RejectionNotice } from './rejection-notice';

/** A longer name is set smaller, so that the price stays on the first screen. */
const MAX_TITLE_LENGTH = 40;

/** The top of an item's screen: its picture, status and price. */
export function ItemSummary({ item }: { item: Item }) {
  const { t } = useTranslation();
  const today = useToday();
  const user = useCurrentUser();
  const { breakdown, total } = usePriceLabels(item);

  return (
    <>
      {item.imageFileId ? (
        <Touchable
          aria-label={t('items.viewPicture')}
          onPress={() => router.push(`/files/${item.imageFileId}`)}
        >
          <FileImage fileId={item.imageFileId} variant="print" style={styles.picture} />
        </Touchable>
      ) : (
        <FileImage fileId={null} variant="print" icon="cube-outline" style={styles.placeholder} />
      )}
      <Column gap="xs">
        <Row wrap>
          <ItemStatusChip item={item} today={today} />
          <SyncMark recordId={item.id} />
        </Row>
        <Text
          role="heading"
          variant={item.name.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
          selectable
        >
          {item.name}
        </Text>
        <Row wrap align="baseline" justify="space-between">
          <Text tone="muted">{breakdown}</Text>
          <Text variant="heading" tone="accent" isTabular>
            {total}
          </Text>
        </Row>
      </Column>
      {isStaff(user) && !item.priceVisible && (
        <Notice tone="neutral" icon="eye-off-outline" message={t('items.priceHidden')} />
      )}
      {isStaff(user) && <NoClientNotice item={item} />}
      {isStaff(user) && <RejectionNotice item={item} />}
      {item.description !== '' && (
        <Text isUserText selectable>
          {item.description}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picture: { width: '100%', aspectRatio: 5 / 4, borderRadius: RADIUS.sheet },
  placeholder: { width: '100%', aspectRatio: 3, borderRadius: RADIUS.sheet },
});
