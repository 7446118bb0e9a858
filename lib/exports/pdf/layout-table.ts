import type { RowGroup, Table, TotalRow } from '../model';
import { joinFragments, layoutBox, type FlowFragment, type Fragment } from './fragment';
import {
  layoutColumnHeadings,
  layoutRow,
  layoutTotal,
  type TableLayout,
} from './layout-table-rows';
import { layoutHeading, layoutText } from './layout-text';
import { resolveColumns } from './table-columns';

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
function appendTotals(fragments: FlowFragment[], totals: TotalRow[], layout: TableLayout) {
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
    joinFragments(totalRows),
  ];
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
    ...group.rows.map((row) => ({ ...layoutRow(row, layout), continuationHeader })),
  ];
  return appendTotals(fragments, group.totals ?? [], layout);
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
    return appendTotals([emptyTable], table.totals ?? [], layout);
  }

  const columnHeadings = layoutColumnHeadings(layout);
  const continuedHeader = joinFragments([
    layoutTableHeading(table, width, continuedLabel),
    columnHeadings,
  ]);
  const body = groups.flatMap((group) => layoutGroup(group, continuedHeader, layout));
  return [
    { ...joinFragments([heading, columnHeadings]), keepWithNext: true },
    ...appendTotals(body, table.totals ?? [], layout),
  ];
}
