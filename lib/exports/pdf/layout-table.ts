import type { Pictures, RowGroup, Table, TotalRow } from '../model';
import { joinFragments, layoutBox, type FlowFragment, type Fragment } from './fragment';
import {
  layoutColumnHeadings,
  layoutRow,
  layoutTotal,
  type TableLayout,
} from './layout-table-rows';
import { layoutText } from './layout-text';
import { resolveColumns } from './table-columns';

function layoutTableHeader(table: Table, layout: TableLayout, hasRows: boolean): Fragment {
  const heading = table.hasHeading
    ? layoutBox('sectionHeading', [layoutText(table.name, 'heading', layout.width)])
    : layoutBox('spacer', []);
  const columnHeadings = hasRows ? layoutColumnHeadings(layout) : layoutBox('columnHeadings', []);
  return joinFragments([heading, columnHeadings]);
}

/** Totals stay on the page of the row that precedes them. */
function appendTotals(fragments: FlowFragment[], totals: TotalRow[], layout: TableLayout) {
  const lastFragment = fragments.at(-1);
  if (!lastFragment || totals.length === 0) return fragments;
  const firstPrimaryTotal = totals.find((total) => total.isPrimary);
  const totalRows = totals.map((total) => layoutTotal(total, layout, total === firstPrimaryTotal));
  return [
    ...fragments.slice(0, -1),
    { ...lastFragment, keepWithNext: true },
    joinFragments(totalRows),
  ];
}

function layoutGroup(group: RowGroup, tableHeader: Fragment, layout: TableLayout): FlowFragment[] {
  const headings = group.title
    ? [layoutBox('groupHeading', [layoutText(group.title, 'groupTitle', layout.width)])]
    : [];
  const continuationHeader = joinFragments([tableHeader, ...headings]);
  const fragments = [
    ...headings.map((heading) => ({
      ...heading,
      keepWithNext: true,
      continuationHeader: tableHeader,
    })),
    ...group.rows.map((row) => ({ ...layoutRow(row, layout), continuationHeader })),
  ];
  return appendTotals(fragments, group.totals ?? [], layout);
}

export function layoutTable(table: Table, pictures: Pictures, width: number): FlowFragment[] {
  const layout = { columns: resolveColumns(table, width), width, noteKey: table.noteKey, pictures };
  const groups = table.groups.filter((group) => group.rows.length > 0);
  const header = layoutTableHeader(table, layout, groups.length > 0);
  const body =
    groups.length > 0
      ? groups.flatMap((group) => layoutGroup(group, header, layout))
      : [layoutBox('row', [layoutText(table.emptyText ?? '', 'totalLabel', width)])];

  return [{ ...header, keepWithNext: true }, ...appendTotals(body, table.totals ?? [], layout)];
}
