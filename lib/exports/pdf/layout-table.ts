import type { RowGroup, Table } from '../model';
import { joinFragments, layoutBox, type FlowFragment, type Fragment } from './fragment';
import {
  layoutColumnHeadings,
  layoutRow,
  layoutTotal,
  type TableLayout,
} from './layout-table-rows';
import { layoutHeading, layoutText } from './layout-text';
import { resolveColumns } from './table-columns';

/** Rows of one line. Pairing taller rows would leave large gaps at the foot of pages. */
const MAX_PAIRED_ROW_HEIGHT = 30;

function layoutTableHeading(table: Table, width: number, suffix?: string): Fragment {
  return table.hasHeading
    ? layoutBox('sectionHeading', [layoutHeading(table.name, 'heading', width, suffix)])
    : layoutBox('spacer', []);
}

function layoutGroupHeadings({ title }: RowGroup, width: number, suffix?: string): Fragment[] {
  if (title === undefined) return [];
  return [layoutBox('groupHeading', [layoutHeading(title, 'groupTitle', width, suffix)])];
}

/** Totals stay on the page of the row that precedes them. */
function appendTotals(
  fragments: FlowFragment[],
  { totals = [], keepWithNext }: Pick<Table, 'totals' | 'keepWithNext'>,
  layout: TableLayout,
) {
  const lastFragment = fragments.at(-1);
  if (!lastFragment || totals.length === 0) return fragments;
  const firstPrimaryTotal = totals.find((total) => total.isPrimary);
  const totalRows = totals.map((total, index) => {
    // A total in several currencies is labelled once.
    const label = total.label === totals[index - 1]?.label ? '' : total.label;
    return layoutTotal({ ...total, label }, layout, total === firstPrimaryTotal);
  });
  return [
    ...fragments.slice(0, -1),
    { ...lastFragment, keepWithNext: true },
    { ...joinFragments(totalRows), keepWithNext },
  ];
}

/** Keeps the first two and the last two rows together, so that no short row is alone on a page. */
function pairEdgeRows(rows: FlowFragment[]): FlowFragment[] {
  return rows.map((row, index) => {
    const nextRow = rows[index + 1];
    const isEdgePair = index === 0 || index === rows.length - 2;
    if (!nextRow || !isEdgePair) return row;
    return { ...row, keepWithNext: Math.max(row.height, nextRow.height) <= MAX_PAIRED_ROW_HEIGHT };
  });
}

function layoutGroup(group: RowGroup, tableHeader: Fragment, layout: TableLayout): FlowFragment[] {
  const continuedHeadings = layoutGroupHeadings(group, layout.width, layout.continuedLabel);
  const continuationHeader = joinFragments([tableHeader, ...continuedHeadings]);
  const fragments = [
    ...layoutGroupHeadings(group, layout.width).map((heading) => ({
      ...heading,
      keepWithNext: true,
      continuationHeader: tableHeader,
    })),
    ...pairEdgeRows(group.rows.map((row) => ({ ...layoutRow(row, layout), continuationHeader }))),
  ];
  return appendTotals(fragments, group, layout);
}

export function layoutTable(
  table: Table,
  page: Omit<TableLayout, 'columns' | 'noteKey'>,
): FlowFragment[] {
  const { width, continuedLabel } = page;
  const layout = { ...page, columns: resolveColumns(table, width), noteKey: table.noteKey };
  const heading = layoutTableHeading(table, width);
  const groups = table.groups.filter((group) => group.rows.length > 0);
  if (groups.length === 0) {
    const emptyRow = layoutBox('row', [layoutText(table.emptyText ?? '', 'mutedBody', width)]);
    const emptyTable = joinFragments([heading, layoutBox('columnHeadings', []), emptyRow]);
    return appendTotals([emptyTable], table, layout);
  }

  const columnHeadings = layoutColumnHeadings(layout);
  const continuedHeader = joinFragments([
    layoutTableHeading(table, width, continuedLabel),
    columnHeadings,
  ]);
  const body = groups.flatMap((group) => layoutGroup(group, continuedHeader, layout));
  return [
    { ...joinFragments([heading, columnHeadings]), keepWithNext: true },
    ...appendTotals(body, table, layout),
  ];
}
