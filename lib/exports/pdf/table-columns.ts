import type { Field, Row, Table, TotalRow, Value } from '../model';
import { COLUMN_GAP } from './box-styles';
import { THUMBNAIL_SIZE } from './layout-picture';
import { estimateValueWidth } from './layout-text';
import { MAX_ENGINE_SCALE } from './page-geometry';
import { estimateTextWidth } from './text-metrics';
import { TEXT_STYLES, type TextStyleName } from './text-styles';

/** Content wider than this share of the table wraps, so that the text columns keep their room. */
const MAX_FITTED_WIDTH_RATIO = 0.2;
const MIN_FITTED_WIDTH = 28;
const NUMERIC_TYPES: Value['type'][] = ['number', 'money', 'duration'];

export interface TableColumn {
  mainField: Field;
  detailFields: Field[];
  content: 'picture' | 'numeric' | 'text';
  /** Zero for a column that fits its content. */
  grow: number;
  width: number;
}

function getContentType(values: Value[]): TableColumn['content'] {
  const type = values[0]?.type ?? 'text';
  if (type === 'picture') return 'picture';
  return NUMERIC_TYPES.includes(type) ? 'numeric' : 'text';
}

function estimateCellWidth(row: Row, mainField: Field, detailFields: Field[]): number {
  const value = row[mainField.key];
  const mainWidth = value
    ? estimateValueWidth(value, value.type === 'status' ? 'status' : 'strong')
    : 0;
  const detailWidths = detailFields.map(({ key, label }) =>
    row[key] ? estimateTextWidth(`${label}: ${row[key].text}`, TEXT_STYLES.detail) : 0,
  );
  return Math.max(mainWidth, ...detailWidths);
}

export function getTotalStyleName(total: TotalRow): TextStyleName {
  return total.isPrimary ? 'primaryTotal' : 'strong';
}

function estimateTotalWidth(total: TotalRow, { key }: Field): number {
  const value = total.values[key];
  return value ? estimateValueWidth(value, getTotalStyleName(total)) : 0;
}

/** Totals are measured too, so that their digits line up with those of the rows. */
function estimateFittedWidth(table: Table, mainField: Field, detailFields: Field[]): number {
  const rows = table.groups.flatMap((group) => group.rows);
  const totals = [...table.groups, table].flatMap((section) => section.totals ?? []);
  const maxCellWidth = [
    estimateTextWidth(mainField.label, TEXT_STYLES.label),
    ...rows.map((row) => estimateCellWidth(row, mainField, detailFields)),
    ...totals.map((total) => estimateTotalWidth(total, mainField)),
  ].reduce((maxWidth, width) => Math.max(maxWidth, width));
  return Math.max(Math.ceil(maxCellWidth * MAX_ENGINE_SCALE), MIN_FITTED_WIDTH);
}

/** Drops the columns whose fields the document leaves out, and gives each of the rest a width. */
export function resolveColumns(table: Table, tableWidth: number): TableColumn[] {
  const rows = table.groups.flatMap((group) => group.rows);
  const maxFittedWidth = Math.floor(tableWidth * MAX_FITTED_WIDTH_RATIO);

  const columns = (table.printColumns ?? []).flatMap(
    ({ keys, grow = 0, isNumeric }): TableColumn[] => {
      const [mainField, ...detailFields] = keys.flatMap((key) =>
        table.fields.filter((field) => field.key === key),
      );
      if (!mainField) return [];
      const values = rows.flatMap((row) => row[mainField.key] ?? []);
      const content = isNumeric ? 'numeric' : getContentType(values);
      const column = { mainField, detailFields, grow, content };
      if (grow > 0) return [{ ...column, width: 0 }];
      if (content === 'picture') return [{ ...column, width: THUMBNAIL_SIZE }];
      return [
        {
          ...column,
          width: Math.min(estimateFittedWidth(table, mainField, detailFields), maxFittedWidth),
        },
      ];
    },
  );

  const usedWidth = columns.reduce((sum, column) => sum + column.width + COLUMN_GAP, -COLUMN_GAP);
  const totalGrow = columns.reduce((sum, column) => sum + column.grow, 0);
  return columns.map((column) =>
    column.grow > 0
      ? { ...column, width: ((tableWidth - usedWidth) * column.grow) / totalGrow }
      : column,
  );
}

/** Numbers are set flush right in Hebrew too, so that their digits line up. */
export function getColumnCss({ grow, width, content }: TableColumn): string {
  const sizeCss = grow > 0 ? `flex:${grow}` : `flex:0 0 ${width}pt`;
  return content === 'numeric' ? `${sizeCss};text-align:right` : sizeCss;
}
