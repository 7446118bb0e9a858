import { ADMIN_ROLES, ALL_ROLES, STAFF_ROLES, type Role } from '@traklin/domain/core/roles';

import {
  EXPORT_FORMATS,
  isSingleItem,
  type Audience,
  type DocumentKind,
  type ExportFormat,
  type ExportOptions,
  type ExportTarget,
} from './options';

type OptionName =
  | 'rooms'
  | 'vendor'
  | 'dates'
  | 'groupBy'
  | 'includePictures'
  | 'includePrices'
  | 'includeVendors'
  | 'includeTeam';

interface CatalogEntry {
  /** The first is used when the remembered format is not among them. */
  formats: readonly [ExportFormat, ...ExportFormat[]];
  roles: readonly Role[];
  /** Empty for a document that is the same for every reader. */
  audiences: readonly Audience[];
  options: readonly OptionName[];
}

const ITEM_OPTIONS: OptionName[] = [
  'rooms',
  'vendor',
  'includePictures',
  'includePrices',
  'includeVendors',
];

export const DOCUMENT_CATALOG: Record<DocumentKind, CatalogEntry> = {
  invoice: { formats: ['pdf'], roles: ALL_ROLES, audiences: [], options: [] },
  itemSchedule: {
    formats: EXPORT_FORMATS,
    roles: ALL_ROLES,
    audiences: ['client', 'vendor', 'studio'],
    options: ITEM_OPTIONS,
  },
  specSheets: {
    formats: ['pdf'],
    roles: STAFF_ROLES,
    audiences: ['client', 'vendor', 'studio'],
    options: ITEM_OPTIONS,
  },
  orderStatus: {
    formats: EXPORT_FORMATS,
    roles: STAFF_ROLES,
    audiences: [],
    options: ['groupBy', 'vendor'],
  },
  approvals: {
    formats: ['pdf'],
    roles: ALL_ROLES,
    audiences: ['client', 'studio'],
    options: ['rooms', 'includePrices'],
  },
  projectReport: {
    formats: ['pdf'],
    roles: STAFF_ROLES,
    audiences: ['client', 'studio'],
    options: ['includePrices', 'includeVendors'],
  },
  timesheet: {
    formats: EXPORT_FORMATS,
    roles: STAFF_ROLES,
    audiences: [],
    options: ['dates', 'includeTeam'],
  },
  invoiceList: { formats: ['xlsx', 'csv'], roles: ALL_ROLES, audiences: [], options: ['dates'] },
  studioData: { formats: ['xlsx'], roles: ADMIN_ROLES, audiences: [], options: [] },
};

export function resolveFormat(kind: DocumentKind, preferredFormat: ExportFormat): ExportFormat {
  const { formats } = DOCUMENT_CATALOG[kind];
  return formats.includes(preferredFormat) ? preferredFormat : formats[0];
}

/** Returns the options that can change the document, given the others. */
export function listApplicableOptions(
  target: ExportTarget,
  options: ExportOptions,
  role: Role,
): OptionName[] {
  const conditions: Partial<Record<OptionName, boolean>> = {
    rooms: !isSingleItem(target),
    vendor: !isSingleItem(target),
    includePictures: options.format !== 'csv',
    includePrices: options.audience !== 'vendor',
    includeTeam: role === 'admin',
  };
  return DOCUMENT_CATALOG[target.kind].options.filter((name) => conditions[name] ?? true);
}
