import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { useTheme } from '@/hooks/use-theme';

interface ProgressBarProps {
  /** 0 to 1. */
  value: number;
  /** Read by screen readers. */
  label: string;
  color?: string;
}

export function ProgressBar({ value, label, color }: ProgressBarProps) {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(Math.max(value, 0), 1) * 100);
  const backgroundColor = color ?? colors.accent;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.bar}
    >
      <View style={[StyleSheet.absoluteFill, styles.track, { backgroundColor }]} />
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: RADIUS.pill, overflow: 'hidden' },
  track: { opacity: 0.18 },
});
