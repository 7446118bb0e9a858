import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SCREEN_PADDING, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/use-theme';

import { Divider } from './divider';

/** `rows` joins a group's cells into one card. `cards` only spaces cells that draw their own. */
export type ListAppearance = 'rows' | 'cards';

interface ListCellProps {
  appearance: ListAppearance;
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

export function ListCell({ appearance, isFirst, isLast, children }: ListCellProps) {
  const styles = useStyles();

  if (appearance === 'cards') {
    return <View style={[styles.cell, !isFirst && styles.spaced]}>{children}</View>;
  }
  return (
    <View style={[styles.cell, styles.row, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider isInset />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { marginHorizontal: SCREEN_PADDING },
  spaced: { marginTop: SPACING.md },
  row: {
    borderStartWidth: StyleSheet.hairlineWidth,
    borderEndWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopStartRadius: RADIUS.card,
    borderTopEndRadius: RADIUS.card,
  },
  last: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomStartRadius: RADIUS.card,
    borderBottomEndRadius: RADIUS.card,
  },
}));
