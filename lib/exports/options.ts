import type { Language } from '@traklin/domain/account/session';

export const EXPORT_FORMATS = ['pdf', 'xlsx', 'csv'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export const PAPER_SIZES = ['a4', 'letter'] as const;
export type PaperSize = (typeof PAPER_SIZES)[number];

export type Audience = 'client' | 'vendor' | 'studio';

/** A document and the records that it covers. */
export type ExportTarget =
  | { kind: 'invoice'; invoiceId: string }
  | { kind: 'itemSchedule'; projectId: string; roomId?: string }
  | { kind: 'specSheets'; projectId: string; roomId?: string; itemId?: string }
  | { kind: 'orderStatus'; projectId?: string }
  | { kind: 'approvals'; projectId: string }
  | { kind: 'projectReport'; projectId: string }
  | { kind: 'timesheet'; startDate: string; endDate: string }
  | { kind: 'invoiceList' }
  | { kind: 'studioData' };

export type DocumentKind = ExportTarget['kind'];
export type TargetOf<Kind extends DocumentKind> = Extract<ExportTarget, { kind: Kind }>;

/** The only choices that persist between exports. The audience never does. */
export interface RememberedOptions {
  format: ExportFormat;
  language: Language;
  paper: PaperSize;
}

/** Each document reads the options that its catalog entry lists and ignores the rest. */
export interface ExportOptions extends RememberedOptions {
  audience: Audience;
  /** Empty means every room. */
  roomIds: string[];
  /** Null means every vendor. */
  vendor: string | null;
  /** Inclusive bounds; null leaves that end open. */
  startDate: string | null;
  endDate: string | null;
  groupBy: 'project' | 'vendor';
  includePictures: boolean;
  includePrices: boolean;
  includeVendors: boolean;
  includeDrafts: boolean;
  includeRejected: boolean;
  includeTeam: boolean;
}

export function isSingleItem(target: ExportTarget): boolean {
  return target.kind === 'specSheets' && target.itemId !== undefined;
}

export function createDefaultOptions(
  target: ExportTarget,
  remembered: RememberedOptions,
): ExportOptions {
  return {
    format: remembered.format,
    language: remembered.language,
    paper: remembered.paper,
    audience: 'client',
    roomIds: 'roomId' in target && target.roomId ? [target.roomId] : [],
    vendor: null,
    startDate: target.kind === 'timesheet' ? target.startDate : null,
    endDate: target.kind === 'timesheet' ? target.endDate : null,
    groupBy: 'project',
    includePictures: true,
    includePrices: true,
    includeVendors: true,
    includeDrafts: false,
    includeRejected: isSingleItem(target),
    includeTeam: false,
  };
}

export function getTargetProjectId(target: ExportTarget): string | undefined {
  return 'projectId' in target ? target.projectId : undefined;
}
