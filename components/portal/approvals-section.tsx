import { listAwaitingItems } from '@traklin/domain/items/schedule';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { SCREEN_PADDING, SPACING } from '@/constants/layout';
import { useRecords } from '@/hooks/use-records';

import { ApprovalCard } from './approval-card';

const MAX_CARD_COUNT = 6;
const MAX_CARD_WIDTH = 300;
/** Leaves the edge of the next card visible, which shows that the row scrolls. */
const CARD_WIDTH_RATIO = 0.78;

export function ApprovalsSection({ projectId }: { projectId: string }) {
  const { t } = useTranslation();
  const windowWidth = useWindowDimensions().width;
  const items = listAwaitingItems(useRecords('items', { projectId }));
  if (items.length === 0) return <Notice tone="success" message={t('portal.nothingAwaiting')} />;

  const hasSeveralItems = items.length > 1;
  const cardWidth = hasSeveralItems
    ? Math.min(windowWidth * CARD_WIDTH_RATIO, MAX_CARD_WIDTH)
    : '100%';
  const seeAllAction = {
    label: t('common.seeAll'),
    onPress: () => router.push(`/work-list?filter=awaiting&projectId=${projectId}`),
  };

  return (
    <Section
      title={t('portal.awaiting')}
      count={items.length}
      action={hasSeveralItems ? seeAllAction : undefined}
    >
      <ScrollView
        horizontal
        scrollEnabled={hasSeveralItems}
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={[styles.cards, !hasSeveralItems && styles.singleCard]}
      >
        {items.slice(0, MAX_CARD_COUNT).map((item) => (
          <ApprovalCard key={item.id} item={item} width={cardWidth} />
        ))}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -SCREEN_PADDING },
  cards: { gap: SPACING.md, paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.xs },
  singleCard: { width: '100%' },
});
