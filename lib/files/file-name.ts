/** At four bytes each, this leaves room for other parts within a 255-byte name. */
const MAX_PART_CODE_POINTS = 40;

/** Reserved by a file system or by file URIs, plus control characters. */
const RESERVED_CHARACTERS = /[<>:/\\|?*#%\p{Cc}]/gu;
/** Includes the direction overrides that could disguise the extension. */
const REMOVED_CHARACTERS = /["\p{Cf}]/gu;
const SHORT_LAST_WORD = / \S{1,15}$/;
const EXTENSION = /\.[a-z0-9]{1,8}$/i;

export function sanitizeFileNamePart(part: string): string {
  const text = part
    .replace(REMOVED_CHARACTERS, '')
    .replace(RESERVED_CHARACTERS, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '');
  const prefix = [...text].slice(0, MAX_PART_CODE_POINTS).join('');
  const isWordSplit = /\S/.test(text.charAt(prefix.length));
  return (isWordSplit ? prefix.replace(SHORT_LAST_WORD, '') : prefix).trim();
}

/** `extension` includes its dot, and is empty when the name has none. */
export function splitFileName(name: string): { stem: string; extension: string } {
  return { stem: name.replace(EXTENSION, ''), extension: EXTENSION.exec(name)?.[0] ?? '' };
}

export function sanitizeFileName(name: string): string {
  const { stem, extension } = splitFileName(name);
  return (sanitizeFileNamePart(stem) || 'file') + extension;
}
