import type { Pictures, Row, TotalRow } from '../model';
import { BOX_STYLES, COLUMN_GAP } from './box-styles';
import { layoutBox, type Fragment } from './fragment';
import { layoutPicture, THUMBNAIL_SIZE } from './layout-picture';
import { estimateValueWidth, layoutParts, layoutText, layoutValue } from './layout-text';
import { MAX_ENGINE_SCALE } from './page-geometry';
import { getColumnCss, getTotalStyleName, type TableColumn } from './table-columns';

const EMPTY_CELL_TEXT = '–';
const NOTE_INSET = 2 * BOX_STYLES.rowNote.paddingInline + 2;

export interface TableLayout {
  columns: TableColumn[];
  width: number;
  noteKey: string | undefined;
  pictures: Pictures;
  continuedLabel: string;
}

export function layoutColumnHeadings({ columns }: TableLayout): Fragment {
  const cells = columns.map((column) => {
    const label = column.content === 'picture' ? '' : column.mainField.label;
    return layoutBox('cell', [layoutText(label, 'label', column.width)], getColumnCss(column));
  });
  return layoutBox('columnHeadings', cells);
}

function layoutMainValue(value: Row[string], column: TableColumn, pictures: Pictures) {
  const { width, grow, mainField } = column;
  if (!value) return grow > 0 ? null : layoutText(EMPTY_CELL_TEXT, 'mutedBody', width);
  if (value.type === 'picture') {
    return layoutPicture(value.fileId, pictures, { variant: 'thumbnail', height: THUMBNAIL_SIZE });
  }
  if (value.type === 'status') return layoutValue(value, 'status', width);
  return layoutValue(value, mainField.isEmphasized ? 'strong' : 'body', width);
}

function layoutCell(row: Row, column: TableColumn, pictures: Pictures): Fragment {
  const mainLine = layoutMainValue(row[column.mainField.key], column, pictures);
  const detailLines = column.detailFields.map(({ key, label, isUnlabeled }) => {
    const text = row[key]?.text;
    if (!text) return null;
    return layoutParts(isUnlabeled ? [text] : [label, text], ': ', 'detail', column.width);
  });
  return layoutBox('cell', [mainLine, ...detailLines], getColumnCss(column));
}

export function layoutRow(row: Row, { columns, width, noteKey, pictures }: TableLayout): Fragment {
  const cells = columns.map((column) => layoutCell(row, column, pictures));
  const note = noteKey === undefined ? null : row[noteKey];
  return layoutBox('row', [
    layoutBox('cells', cells),
    note ? layoutBox('rowNote', [layoutValue(note, 'body', width - NOTE_INSET)]) : null,
  ]);
}

/** The label spans the columns before the first one that has a total. */
export function layoutTotal(total: TotalRow, layout: TableLayout, hasRule: boolean): Fragment {
  const firstIndex = layout.columns.findIndex((column) => column.mainField.key in total.values);
  const isSingleAmount = firstIndex === layout.columns.length - 1;
  const styleName = getTotalStyleName(total);

  const cells = layout.columns.slice(firstIndex).map((column) => {
    const value = total.values[column.mainField.key];
    const valueWidth = value ? estimateValueWidth(value, styleName) * MAX_ENGINE_SCALE : 0;
    return { value, column: { ...column, width: Math.max(column.width, Math.ceil(valueWidth)) } };
  });
  const labelWidth = cells.reduce(
    (freeWidth, { column }) => freeWidth - column.width - COLUMN_GAP,
    layout.width,
  );
  const labelCss = isSingleAmount ? 'flex:1;text-align:end' : 'flex:1';
  const label = layoutText(total.label, total.isPrimary ? styleName : 'mutedBody', labelWidth);

  return layoutBox(hasRule ? 'primaryTotal' : 'total', [
    layoutBox('cell', [label], labelCss),
    ...cells.map(({ value, column }) =>
      layoutBox(
        'cell',
        [value ? layoutValue(value, styleName, column.width) : null],
        getColumnCss(column),
      ),
    ),
  ]);
}
