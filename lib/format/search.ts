const DIACRITICS = /[\u0300-\u036F\u0591-\u05BD\u05BF-\u05C7]/g;
const QUOTES = /['"’׳״]/g;

function normalizeText(text: string): string {
  return text.normalize('NFD').replace(DIACRITICS, '').replace(QUOTES, '').toLowerCase();
}

/** True when each word of `query` occurs in `texts`, ignoring case, diacritics and quotes. */
export function matchesSearch(query: string, ...texts: (string | null | undefined)[]): boolean {
  if (query === '') return true;
  const searchedText = normalizeText(texts.join(' '));
  return normalizeText(query)
    .split(/\s+/)
    .every((word) => searchedText.includes(word));
}
