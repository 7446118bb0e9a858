import type { Element } from 'domhandler';
import { getDomainWithoutSuffix } from 'tldts';

import { getIdentifiers, getSiteName, listAncestors, type Page } from './page';
import { isHidden } from './price-markup';
import { findBest } from './ranking';
import { renderText } from './rendered-text';
import { cleanText, collapseWhitespace, getSimilarity, getWords } from './text';

const HEADING_SELECTOR =
  'h1, h2, h3, [itemprop=name], [class*=title i], [class*=name i], [id*=title i], [id*=name i]';
const PRODUCT_NAME_IDENTIFIER = /\b(product|prod|item|pdp)( \w+)? ?(name|title|heading)\b/;
const NAVIGATION_IDENTIFIER = /bread ?crumb|\b(logo|sticky|modal)\b/;
const TITLE_SEPARATOR = /(\s*[|｜»•]\s*|\s(?:[-–—·/]|::?)\s|:\s)/;
const ERROR_TITLE =
  /^(just a moment|attention required|access (to this page has been )?denied|robot (check|or human)|are you a (human|robot)|pardon our interruption|security check|captcha|(40[34]\W*)?(forbidden|(page )?not found)|error|404|הדף לא נמצא|העמוד לא נמצא)[.!?… ]*(\||$)/i;
const MAX_HEADING_LENGTH = 300;
const MAX_CANDIDATE_COUNT = 2_000;
const MIN_HEADING_SCORE = 0.5;
const MIN_NAME_SIMILARITY = 0.5;

function isSiteName(text: string, page: Page): boolean {
  const getKey = (name: string) => [...getWords(name.replace(/^www\./i, ''))].join('');
  const { hostname } = page.url;
  return [getSiteName(page), hostname, getDomainWithoutSuffix(hostname) ?? '']
    .map(getKey)
    .includes(getKey(text));
}

/** Turns "Dome pendant | Lighting | Lumen" into "Dome pendant". */
function removeSiteName(title: string, page: Page): string {
  const parts = title.split(TITLE_SEPARATOR);
  if (isSiteName(parts.at(-1) ?? '', page)) parts.splice(-2);
  if (isSiteName(parts[0] ?? '', page)) parts.splice(0, 2);
  return parts.join('').split('|')[0]?.trim() ?? '';
}

/** Lists the titles in the page's `<head>`, without the shop's name. */
export function listPageTitles(page: Page): string[] {
  return [page.getMeta('og:title'), page.getMeta('twitter:title'), page.$('title').first().text()]
    .map((title) => removeSiteName(cleanText(title ?? ''), page))
    .filter(Boolean);
}

export function getElementText(element: Element | undefined): string {
  return element ? collapseWhitespace(renderText(element).text) : '';
}

function getHeadingScore(element: Element, page: Page, titles: string[]): number {
  const text = getElementText(element);
  if (!text || text.length > MAX_HEADING_LENGTH || isSiteName(text, page)) return 0;
  const ancestors = listAncestors(element);
  const isNavigation = ancestors
    .slice(0, 4)
    .filter(({ name }) => name !== 'body')
    .some(
      (entry) =>
        /^(a|nav|li)$/.test(entry.name) || NAVIGATION_IDENTIFIER.test(getIdentifiers(entry)),
    );
  return (
    Math.max(0, ...titles.map((title) => getSimilarity(title, text))) +
    0.5 * Number(element.name === 'h1') +
    0.1 * Number(element.name === 'h2') +
    0.15 * Number(PRODUCT_NAME_IDENTIFIER.test(getIdentifiers(element))) -
    0.25 * Number(isNavigation) -
    0.1 * Number(isHidden(ancestors))
  );
}

/** Returns the element that displays the product's name. */
export function findHeading(page: Page, titles: string[]): Element | undefined {
  const candidates = page.$('body').find(HEADING_SELECTOR).toArray().slice(0, MAX_CANDIDATE_COUNT);
  const heading = findBest(candidates, (element) => getHeadingScore(element, page, titles));
  return heading && getHeadingScore(heading, page, titles) >= MIN_HEADING_SCORE
    ? heading
    : undefined;
}

/** Returns undefined for an error page or a bot check, which shops also serve with status 200. */
export function selectName(headingText: string, declaredName: string, titles: string[]) {
  const isHeadingConfirmed = declaredName
    ? getSimilarity(headingText, declaredName) >= MIN_NAME_SIMILARITY
    : titles.some((title) => getSimilarity(headingText, title) > 0);
  const name = isHeadingConfirmed ? headingText : declaredName || titles[0] || headingText;
  return name && !ERROR_TITLE.test(name) ? name : undefined;
}
