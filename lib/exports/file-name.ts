import { sanitizeFileNamePart } from '@/lib/files/file-name';

import type { ExportFormat } from './options';

export const EXPORTS_DIRECTORY = 'cache/exports';

export const MIME_TYPES: Record<ExportFormat, string> = {
  pdf: 'application/pdf',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
};

/** Returns a name such as `Loft - Item schedule - 2027-01-07.pdf`. */
export function buildFileName(parts: string[], format: ExportFormat): string {
  return `${parts.map(sanitizeFileNamePart).filter(Boolean).join(' - ')}.${format}`;
}
