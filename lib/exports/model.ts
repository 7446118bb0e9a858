import type { Language } from '@traklin/domain/account/session';
import type { Money } from '@traklin/domain/money/totals';

import type { Tone } from '@/constants/colors';

/** `text` is what a page shows, in the document's language. Spreadsheets read the typed fields. */
export type Value = { text: string } & (
  | { type: 'text' }
  | { type: 'paragraph' }
  | { type: 'number'; number: number; tone?: Tone }
  | { type: 'duration'; minutes: number }
  | ({ type: 'money' } & Money)
  | { type: 'date'; date: string }
  | { type: 'instant'; instant: string; timeZone: string }
  | { type: 'status'; tone: Tone }
  | { type: 'link'; url: string }
  | { type: 'picture'; fileId: string | null }
);

/** Values by field key. A missing or null value is an empty cell. */
export type Row = Record<string, Value | null | undefined>;

export interface Field {
  key: string;
  label: string;
  /** Replaces `label` where the cell holds a bare number and the heading must name the unit. */
  spreadsheetLabel?: string;
  /** Prints the value without its label when it is set below another field. */
  isUnlabeled?: boolean;
  isEmphasized?: boolean;
}

/** A printed column: the first field is its heading, and the others are set below it in small type. */
export interface PrintColumn {
  keys: string[];
  /** The column's share of the free width. Without it, the column fits its content. */
  grow?: number;
  /** Aligns the column as numbers even when every cell is empty. */
  isNumeric?: boolean;
}

export interface TotalRow {
  label: string;
  values: Row;
  isPrimary?: boolean;
}

export interface RowGroup {
  title?: string;
  rows: Row[];
  totals?: TotalRow[];
}

export interface Table {
  type: 'table';
  /** The worksheet's name: at most 31 characters, and never user text. */
  name: string;
  /** Prints `name` as a section heading. */
  hasHeading?: boolean;
  /** A summary follows the main table in a workbook and is absent from a CSV file. */
  isSummary?: boolean;
  /** The spreadsheet's columns. A key that is not listed here appears in no format. */
  fields: Field[];
  /** Absent from a table that has no PDF form. */
  printColumns?: PrintColumn[];
  /** Prints the next block on the page on which the table ends. */
  keepWithNext?: boolean;
  /** A field that is printed below its row, across the page. */
  noteKey?: string;
  groups: RowGroup[];
  totals?: TotalRow[];
  emptyText?: string;
}

export interface Fact {
  label: string;
  values: Value[];
  /** The fact's share of the row's width; the default is 1. */
  grow?: number;
}

export interface FactList {
  type: 'facts';
  variant: 'panel' | 'figures';
  heading?: string;
  facts: Fact[];
}

export interface Progress {
  type: 'progress';
  label: string;
  caption: string;
  percent: number;
}

export interface SpecSheet {
  type: 'specSheet';
  projectName: string;
  roomName: string;
  itemName: string;
  status: Value;
  /** Null when pictures are switched off. */
  picture: { fileId: string | null } | null;
  facts: Fact[];
  description: Fact | null;
}

/** A worksheet with no printed form. Its rows are built on demand, because there can be many. */
export interface DataSheet {
  type: 'dataSheet';
  name: string;
  headings: string[];
  rowCount: number;
  iterateRows(): Iterable<(Value | null)[]>;
}

export type Block = Table | FactList | Progress | SpecSheet | DataSheet;

/** Something that the document leaves out by default for its audience. */
export interface Omission {
  reason: 'drafts' | 'rejected' | 'hiddenPrices' | 'milestones';
  count: number;
  /** The exporter chose to include it. */
  isIncluded?: boolean;
}

/** One description of a document, from which every format is rendered. */
export interface ExportDocument {
  language: Language;
  orientation: 'portrait' | 'landscape';
  title: string;
  subject: string;
  /** Joined, with the extension, into the file name. */
  fileNameParts: string[];
  letterhead: { name: string; address: string; details: string[]; logoFileId: string | null };
  /** Shown on every page: studio copy, draft, void or paid. */
  mark: { text: string; tone: Tone } | null;
  facts: Fact[];
  notes: string[];
  syncNote: string;
  /** Follows a heading that is repeated on a later page. */
  continuedLabel: string;
  formatPageLabel(pageNumber: number | string, pageCount: number | string): string;
  blocks: Block[];
  /** For the export sheet only; no renderer reads it. */
  omissions: Omission[];
}

/** Data URIs by file id. A picture that is absent is drawn as a placeholder tile. */
export type Pictures = ReadonlyMap<string, string>;
