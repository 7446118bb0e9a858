import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/layout';

import { ColorRail } from './color-rail';
import { Icon } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';
import { Touchable } from './touchable';

/** Below this window width, divided by the font scale, `value` and `trailing` move under the title. */
const MIN_INLINE_WIDTH = 330;

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  /** Muted text at the end of the row. */
  value?: string;
  icon?: IconName;
  /** A picture or avatar before the title. */
  leading?: ReactNode;
  /** Static content at the end, such as a chip or an amount. */
  trailing?: ReactNode;
  /** Narrow content that stays at the end on every screen, such as a badge, an icon or a time. */
  accessory?: ReactNode;
  /** Controls. They sit outside the row's press target, so screen readers can reach them. */
  leadingAction?: ReactNode;
  trailingAction?: ReactNode;
  /** Further lines under the subtitle. */
  children?: ReactNode;
  railColor?: string;
  hasChevron?: boolean;
  isDestructive?: boolean;
  isDone?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
}

export function ListRow(props: ListRowProps) {
  const { leadingAction, trailingAction, railColor, onPress } = props;
  const bodyStyle = [
    styles.body,
    Boolean(leadingAction) && styles.afterAction,
    Boolean(trailingAction) && styles.beforeAction,
  ];

  return (
    <View style={styles.row}>
      {railColor && <ColorRail color={railColor} />}
      {leadingAction && <View style={styles.leadingAction}>{leadingAction}</View>}
      {onPress ? (
        <Touchable
          aria-label={props.accessibilityLabel}
          onPress={() => onPress()}
          style={bodyStyle}
        >
          <RowContent {...props} />
        </Touchable>
      ) : (
        <View style={bodyStyle}>
          <RowContent {...props} />
        </View>
      )}
      {trailingAction && <View style={styles.trailingAction}>{trailingAction}</View>}
    </View>
  );
}

function RowContent(props: ListRowProps) {
  const { title, subtitle, value, icon, leading, trailing, isDestructive, isDone } = props;
  const titleTone = isDestructive ? 'danger' : 'text';
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_INLINE_WIDTH;

  const details = (
    <>
      {value ? (
        <Text tone="muted" numberOfLines={2} style={!isStacked && styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing && (
        <View style={isStacked ? styles.stackedTrailing : styles.trailing}>{trailing}</View>
      )}
    </>
  );

  return (
    <>
      {icon && <IconTile icon={icon} tone={isDestructive ? 'danger' : 'accent'} />}
      {leading}
      <View style={styles.texts}>
        <Text
          variant="bodyStrong"
          tone={isDone ? 'muted' : titleTone}
          isStruck={isDone}
          numberOfLines={2}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
        {props.children}
        {isStacked && details}
      </View>
      {!isStacked && details}
      {props.accessory && <View style={styles.trailing}>{props.accessory}</View>}
      {props.hasChevron && <Icon name="chevron-forward" size={18} tone="muted" />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  afterAction: { paddingStart: SPACING.xs },
  beforeAction: { paddingEnd: SPACING.sm },
  leadingAction: { paddingStart: SPACING.sm },
  trailingAction: { flexDirection: 'row', alignItems: 'center', paddingEnd: SPACING.md },
  texts: { flex: 1, gap: 2 },
  value: { maxWidth: '45%' },
  stackedTrailing: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  trailing: { maxWidth: '45%', alignItems: 'flex-end', gap: SPACING.xs },
});
