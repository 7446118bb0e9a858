import type { Item } from '@traklin/domain/items/records';
import { listNextStatuses } from '@traklin/domain/items/statuses';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/ui/flex';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { useItemStage } from '@/hooks/items/use-item-stage';
import { createThemedStyles } from '@/hooks/use-theme';

import { StageBar } from './stage-bar';

const STAGE_BAR_WIDTH = 64;

/** Shows an order's stage. Pressing it moves the order to the next stage. */
export function StageButton({ item }: { item: Item }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { moveItem, isMoving } = useItemStage();
  const [nextStatus] = listNextStatuses(item);
  if (!nextStatus) return null;

  const status = t(`items.statuses.${item.status}`);
  const action = t(`items.moves.${nextStatus}`);
  return (
    <Touchable
      aria-label={t('tracker.advanceLabel', { name: item.name, status, action })}
      disabled={isMoving}
      isDimmed={false}
      onPress={() => moveItem(item, nextStatus)}
      style={styles.button}
    >
      <Column gap="xs" style={styles.stage}>
        <Text variant="small">{status}</Text>
        <StageBar status={item.status} />
      </Column>
      <Text variant="label" tone="accent" align="end">
        {action}
      </Text>
      <Icon name="arrow-forward" size={16} tone="accent" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.accentTint,
  },
  stage: { minWidth: STAGE_BAR_WIDTH, paddingBottom: SPACING.xs },
}));
