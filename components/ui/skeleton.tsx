import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use-theme';

import { Column, Row } from './flex';
import { RowGroup } from './row-group';

const PULSE_DURATION_MS = 900;

/** Pulsing placeholder rows, shown while a list loads. */
export function Skeleton({ rowCount = 4 }: { rowCount?: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={pulseStyle}
    >
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} gap="md" padding="lg">
            <View style={styles.picture} />
            <Column fill gap="sm">
              <View style={[styles.line, styles.title]} />
              <View style={[styles.line, styles.subtitle]} />
            </Column>
          </Row>
        ))}
      </RowGroup>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  picture: {
    width: 48,
    height: 48,
    borderRadius: RADIUS.control,
    backgroundColor: colors.neutralTint,
  },
  line: { height: 12, borderRadius: RADIUS.pill, backgroundColor: colors.neutralTint },
  title: { width: '70%' },
  subtitle: { width: '45%' },
}));
