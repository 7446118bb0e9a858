import { getStageIndex, ORDER_STAGES } from '@traklin/domain/items/orders';
import type { ItemStatus } from '@traklin/domain/items/records';
import { View } from 'react-native';

import { Row } from '@/components/ui/flex';
import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use-theme';

/** One segment per order stage, filled up to `status`. It is decorative, so name the stage beside it. */
export function StageBar({ status }: { status: ItemStatus }) {
  const styles = useStyles();
  return (
    <Row aria-hidden gap="xs">
      {ORDER_STAGES.map((stage, stageIndex) => (
        <View
          key={stage}
          style={[styles.segment, stageIndex > getStageIndex(status) && styles.remaining]}
        />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  segment: { flex: 1, height: 5, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
  remaining: { opacity: 0.2 },
}));
