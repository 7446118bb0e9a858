import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TextTone } from '@/constants/colors';
import { CONTROL_HEIGHT, SPACING } from '@/constants/layout';

import { Text } from './text';

interface DetailRowProps {
  label: string;
  value?: string;
  tone?: TextTone;
  /** For a total. */
  isStrong?: boolean;
  /** Follows `value`: a chip or a copy button. */
  children?: ReactNode;
}

/** A label and its value, as a row of a RowGroup. */
export function DetailRow({ label, value, tone, isStrong, children }: DetailRowProps) {
  return (
    <View style={styles.row}>
      <View accessible style={styles.texts}>
        <Text variant={isStrong ? 'subheading' : 'body'} tone={isStrong ? 'text' : 'muted'}>
          {label}
        </Text>
        <Text variant={isStrong ? 'subheading' : 'bodyStrong'} tone={tone} selectable>
          {value}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.lg,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
