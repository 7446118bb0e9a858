import type { ExportFormat } from './options';

export const EXPORTS_DIRECTORY = 'cache/exports';

export const MIME_TYPES: Record<ExportFormat, string> = {
  pdf: 'application/pdf',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
};

/** At four bytes each, this leaves room for the title and date within a 255-byte name. */
const MAX_PART_CODE_POINTS = 40;

/** Reserved by a file system or by file URIs, plus control characters. */
const RESERVED_CHARACTERS = /[<>:/\\|?*#%\p{Cc}]/gu;
/** Includes the direction overrides that could disguise the extension. */
const REMOVED_CHARACTERS = /["\p{Cf}]/gu;

function sanitizePart(part: string): string {
  const text = part
    .replace(REMOVED_CHARACTERS, '')
    .replace(RESERVED_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '');
  return [...text].slice(0, MAX_PART_CODE_POINTS).join('').trim();
}

/** Returns a name such as `Loft - Item schedule - 2027-01-07.pdf`. */
export function buildFileName(parts: string[], format: ExportFormat): string {
  return `${parts.map(sanitizePart).filter(Boolean).join(' - ')}.${format}`;
}
