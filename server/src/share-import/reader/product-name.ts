import type { Element } from 'domhandler';

import { getIdentifiers, listAncestors, type Page } from './page';
import { isSiteName } from './page-titles';
import { isHidden } from './price-markup';
import { findBest } from './ranking';
import { renderText } from './rendered-text';
import { collapseWhitespace, getSimilarity, getWords } from './text';

const HEADING_SELECTOR =
  'h1, h2, h3, h4, h5, b, strong, [itemprop=name], [class*=title i], [class*=name i], [id*=title i], [id*=name i]';
const PRODUCT_NAME_IDENTIFIER = /\b(product|prod|item|pdp)( \w+)? ?(name|title|heading)\b/;
const NAVIGATION_IDENTIFIER = /bread ?crumb|\b(logo|sticky|modal)\b/;
const ERROR_TITLE =
  /^(just a moment|attention required|access (to this page has been )?denied|robot (check|or human)|are you a (human|robot)|pardon our interruption|security check|captcha|(40[34]\W*)?(forbidden|(page )?not found)|error|404|הדף לא נמצא|העמוד לא נמצא)[.!?… ]*(\||$)/i;
const MAX_HEADING_LENGTH = 300;
const MAX_CANDIDATE_COUNT = 2_000;
const MIN_HEADING_SCORE = 0.5;
const MIN_NAME_SIMILARITY = 0.5;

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
  const getScore = (element: Element) => getHeadingScore(element, page, titles);
  const heading = findBest([...page.$('h1'), ...candidates], getScore);
  return heading && getScore(heading) >= MIN_HEADING_SCORE ? heading : undefined;
}

/** The heading is the name that a buyer sees, so it is used whenever another source supports it. */
function isHeadingConfirmed(headingText: string, declaredName: string, titles: string[]): boolean {
  const getTitleSupport = (name: string) =>
    Math.max(0, ...titles.map((title) => getSimilarity(name, title)));
  const headingWords = [...getWords(headingText)];
  const declaredWords = getWords(declaredName);
  return (
    getSimilarity(headingText, declaredName) >= MIN_NAME_SIMILARITY ||
    (headingWords.length > 1 && headingWords.every((word) => declaredWords.has(word))) ||
    getTitleSupport(headingText) > getTitleSupport(declaredName)
  );
}

/** Returns undefined for an error page or a bot check, which shops also serve with status 200. */
export function selectName(
  headingText: string,
  declaredName: string,
  titles: string[],
  hints: string[],
) {
  const name = isHeadingConfirmed(headingText, declaredName, [...titles, ...hints])
    ? headingText
    : declaredName || titles[0] || headingText;
  return name && !ERROR_TITLE.test(name) ? name : undefined;
}
