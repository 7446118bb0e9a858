import type { TextStyle } from './text-styles';

// The phone cannot measure text, so widths come from Assistant SemiBold's advance widths, in ems,
// rounded up. Assistant Regular is narrower.
const CHARACTERS_BY_WIDTH: [number, string][] = [
  [0, '\u200e\u200f\u2066\u2067\u2068\u2069'],
  [0.22, ' \u00a0\u202f'],
  [0.3, "|וין׳',.:;Iijl·’"],
  [0.4, '!()-/[\\]f{}rtגזנ'],
  [0.51, '*?sz״"JLY_cvxyכלץר–0123456789'],
  [0.55, '#$+<=>EFSTVXZ^`aegko~בדךפצ€£¥×−'],
  [0.6, 'ABCKPRbdhnpquאהחטםסעףק'],
  [0.7, '&DGמתHNOQUש'],
  [0.8, 'MwW₪—'],
  [0.9, '%m@'],
];
const CHARACTER_WIDTHS = new Map(
  CHARACTERS_BY_WIDTH.flatMap(([width, characters]) =>
    [...characters].map((character) => [character, width] as const),
  ),
);

/** Other alphabets come from a system font; symbols, CJK and emoji start at U+2000. */
const OTHER_LETTER_WIDTH = 0.85;
const SYMBOL_WIDTH = 1.35;
const FIRST_SYMBOL = '\u2000';
/** Frank Ruhl Libre relative to Assistant. */
const SERIF_WIDTH_RATIO = 1.19;

export function estimateTextWidth(text: string, style: TextStyle): number {
  let width = 0;
  for (const character of text) {
    width +=
      CHARACTER_WIDTHS.get(character) ??
      (character < FIRST_SYMBOL ? OTHER_LETTER_WIDTH : SYMBOL_WIDTH);
  }
  return width * style.size * (style.font === 'serif' ? SERIF_WIDTH_RATIO : 1);
}

/** A word wider than the line breaks anywhere, but first at punctuation, which can waste a line. */
function estimateLongWordLineCount(word: string, style: TextStyle, maxWidth: number): number {
  const filledLineCount = Math.ceil(
    estimateTextWidth(word, style) / Math.max(maxWidth - style.size, style.size),
  );
  const breakCount = word.match(/[-–—/?!|]/g)?.length ?? 0;
  return filledLineCount + Math.min(breakCount, filledLineCount);
}

/** Returns an upper bound of the number of lines that `text`, without line breaks, wraps to. */
export function estimateLineCount(text: string, style: TextStyle, maxWidth: number): number {
  const spaceWidth = estimateTextWidth(' ', style);
  let lineCount = 0;
  let freeWidth = 0;
  for (const word of text.split(' ')) {
    const wordWidth = estimateTextWidth(word, style);
    if (spaceWidth + wordWidth <= freeWidth) {
      freeWidth -= spaceWidth + wordWidth;
    } else {
      lineCount += wordWidth > maxWidth ? estimateLongWordLineCount(word, style, maxWidth) : 1;
      freeWidth = maxWidth - wordWidth;
    }
  }
  return lineCount;
}
