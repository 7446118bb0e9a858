import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_PADDING, SPACING } from '@/constants/layout';
import { usePageBottomPadding } from '@/hooks/use-page-layout';
import { useRefreshControl } from '@/hooks/use-refresh-control';

import { ListCell, type ListAppearance } from './list-cell';

/** FlashList lays out every cell that it is given, so it is given more only as the user scrolls. */
const INITIAL_CELL_LIMIT = 500;
/** The distance from the end, in screen heights, at which the limit doubles. */
const END_THRESHOLD = 5;

interface ListOptions<Item> {
  renderRow: (item: Item) => ReactNode;
  getKey: (item: Item) => string;
  appearance?: ListAppearance;
  /** Scrolls with the rows. Its children are padded and spaced, as are `footer`'s. */
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactNode;
}

interface ListGroup {
  key: string;
  items: readonly unknown[];
}

interface GroupedListProps<Group extends ListGroup> extends ListOptions<Group['items'][number]> {
  groups: readonly Group[];
  /** Called only for groups near the scroll position, so a long list sorts few of its rows. */
  sortItems?: (group: Group) => Group['items'];
  renderGroupHeader?: (group: Group) => ReactNode;
  renderGroupFooter?: (group: Group) => ReactNode;
}

interface Cell<Group> {
  type: 'header' | 'row' | 'footer';
  group: Group;
  rowIndex: number;
}

function buildCells<Group extends ListGroup>(
  groups: readonly Group[],
  hasHeaders: boolean,
  hasFooters: boolean,
  cellLimit: number,
  sortItems: GroupedListProps<Group>['sortItems'],
) {
  const cells: Cell<Group>[] = [];
  for (const sourceGroup of groups) {
    if (cells.length >= cellLimit) break;
    const group = sortItems ? { ...sourceGroup, items: sortItems(sourceGroup) } : sourceGroup;
    if (hasHeaders) cells.push({ type: 'header', group, rowIndex: 0 });
    group.items.forEach((_, rowIndex) => cells.push({ type: 'row', group, rowIndex }));
    if (hasFooters) cells.push({ type: 'footer', group, rowIndex: 0 });
  }
  return cells.slice(0, cellLimit);
}

/** A virtualised list of groups. Cells are recycled, so a row must not hold state of its own. */
export function GroupedList<Group extends ListGroup>({
  groups,
  sortItems,
  renderGroupHeader,
  renderGroupFooter,
  renderRow,
  getKey,
  appearance = 'rows',
  header,
  footer,
  empty,
}: GroupedListProps<Group>) {
  const paddingBottom = usePageBottomPadding();
  const refreshControl = useRefreshControl();
  const hasHeaders = renderGroupHeader !== undefined;
  const hasFooters = renderGroupFooter !== undefined;
  const [cellLimit, setCellLimit] = useState(INITIAL_CELL_LIMIT);
  const cells = buildCells(groups, hasHeaders, hasFooters, cellLimit, sortItems);

  function renderCell({ type, group, rowIndex }: Cell<Group>, cellIndex: number) {
    if (type === 'header') {
      const spacing = cellIndex === 0 ? styles.firstGroupHeader : styles.groupHeader;
      return <View style={[styles.padded, spacing]}>{renderGroupHeader?.(group)}</View>;
    }
    if (type === 'footer') return <View style={styles.padded}>{renderGroupFooter?.(group)}</View>;
    return (
      <ListCell
        appearance={appearance}
        isFirst={rowIndex === 0}
        isLast={rowIndex === group.items.length - 1}
      >
        {renderRow(group.items[rowIndex])}
      </ListCell>
    );
  }

  return (
    <FlashList
      data={cells}
      renderItem={({ item, index }) => renderCell(item, index)}
      keyExtractor={({ type, group, rowIndex }) =>
        `${group.key}/${type === 'row' ? getKey(group.items[rowIndex]) : type}`
      }
      getItemType={(cell) => cell.type}
      onEndReached={() => setCellLimit(Math.max(cellLimit, 2 * cells.length))}
      onEndReachedThreshold={END_THRESHOLD}
      ListHeaderComponent={
        <View style={[styles.padded, styles.header, Boolean(header) && styles.filledHeader]}>
          {header}
        </View>
      }
      ListFooterComponent={
        <View style={[styles.padded, Boolean(footer) && styles.filledFooter, { paddingBottom }]}>
          {footer}
        </View>
      }
      ListEmptyComponent={<View style={styles.padded}>{empty}</View>}
      // The default would scroll a row that is added at the top out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
    />
  );
}

/** A GroupedList with one untitled group. */
export function List<Item>({
  items,
  ...listOptions
}: ListOptions<Item> & { items: readonly Item[] }) {
  return <GroupedList groups={[{ key: 'items', items }]} {...listOptions} />;
}

const styles = StyleSheet.create({
  padded: { gap: SPACING.md, paddingHorizontal: SCREEN_PADDING },
  header: { paddingTop: SPACING.sm },
  filledHeader: { paddingBottom: SPACING.md },
  filledFooter: { paddingTop: SPACING.lg },
  groupHeader: { paddingTop: SPACING.xl + SPACING.xs, paddingBottom: SPACING.md },
  firstGroupHeader: { paddingTop: SPACING.sm, paddingBottom: SPACING.md },
});
