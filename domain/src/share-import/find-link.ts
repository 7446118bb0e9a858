import { find } from 'linkifyjs';

/** Right-to-left apps wrap a link in bidi marks, which would otherwise become part of it. */
const INVISIBLE_CHARACTERS = /[\u200B-\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g;
const MAX_SEARCHED_LENGTH = 10_000;
const WEB_SCHEME = /^https?:\/\//i;

/**
 * Returns the first http(s) link in `text`. One written with its scheme wins over a bare domain,
 * because shared text often reads "Shop.com: Dome pendant https://shop.com/dome".
 */
export function findLink(text: string): string | undefined {
  const searchedText = text.slice(0, MAX_SEARCHED_LENGTH).replace(INVISIBLE_CHARACTERS, ' ');
  const links = find(searchedText, 'url', { defaultProtocol: 'https' });
  const webLinks = links.filter(({ href }) => WEB_SCHEME.test(href));
  return (webLinks.find(({ value }) => WEB_SCHEME.test(value)) ?? webLinks[0])?.href;
}
