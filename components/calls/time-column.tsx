import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';

/** The start and end at the head of an agenda row. */
export function TimeColumn({ start, end }: { start: string; end: string }) {
  const { formatTime } = useFormat();
  const startText = formatTime(start);
  const hasDayPeriod = startText.length > 'HH:mm'.length;
  return (
    <Column gap="none" style={hasDayPeriod ? styles.wide : styles.narrow}>
      <Text variant="label" isTabular style={styles.line}>
        {startText}
      </Text>
      <Text variant="caption" tone="muted" isTabular style={styles.line}>
        {formatTime(end)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  narrow: { minWidth: 42, alignSelf: 'flex-start' },
  wide: { minWidth: 62, alignSelf: 'flex-start' },
  line: { lineHeight: 23 },
});
