import { isTag, type Element } from 'domhandler';

import { getIdentifiers, getSlug, resolveWebUrl, type Page } from './page';
import type { PriceRole } from './price-labels';
import { findPrices } from './price-text';
import { renderText } from './rendered-text';

/** How many of a price's innermost elements describe the price rather than its surroundings. */
const PRICE_DEPTH = 3;

const PRICE = /price|preis|prix|precio|prezzo|preco|prijs|pris\b|cena|amount|money|cost/;
const CURRENT_PRICE =
  /\b(sales?|special|final|current|now|new|our|actual|offer|main|product) ?price|price (item )?(sales?|special|final|current|now|new|main)\b/;
const PREVIOUS_PRICE =
  /\b(old|was|list|retail|previous|before|market) ?price|price (old|was|list|before|standard|previous)\b|\b(was|old|rrp|msrp|uvp|strike\w*|crossed|line through|compare (at|price))\b/;
const BEFORE_TAX = /\b(ex|exc|excl|excluding|without|no) ?(vat|tax|gst)\b|\bnetto\b/;
const OTHER_AMOUNT =
  /\b(you ?save|save|savings?|shipping|delivery|instal+ments?|monthly|financ\w+|per unit|klarna|afterpay|affirm)\b/;
const OTHER_SECTION =
  /relate|recommend|up ?sell|cross ?sell|similar|recently|also|carousel|best ?seller|suggest|accessor|mini ?(cart|basket)|cart (drawer|total|summary)|newsletter|announcement/;
const NAVIGATION = /\b(footer|nav|navbar|menu)\b/;
const EMPHASIS_TAG = /^(h[2-5]|b|big|strong)$/;
const EMPHASIS_STYLE = /font[\w-]*:[^;]*(bold|\b[2-5]\dpx)/i;
const IMAGE_FILE = /\.(jpe?g|png|webp)/i;
const HIDDEN_CLASS = /(^|\s)(hidden|hide|d-none)(\s|$)/;

// Each function takes the elements around a price, innermost first, up to but not including the
// first one that also holds the product's heading.

function hasIdentifier(elements: Element[], pattern: RegExp): boolean {
  return elements.some((element) => pattern.test(getIdentifiers(element)));
}

export function isPriceMarkup(ancestors: Element[]): boolean {
  return hasIdentifier(ancestors.slice(0, PRICE_DEPTH), PRICE);
}

export function isCurrentPriceMarkup(ancestors: Element[]): boolean {
  const elements = ancestors.slice(0, PRICE_DEPTH);
  return (
    elements.some(({ name, attribs }) => name === 'ins' || attribs.itemprop === 'price') ||
    hasIdentifier(elements, CURRENT_PRICE)
  );
}

export function isHidden(ancestors: Element[]): boolean {
  return ancestors.some(
    ({ attribs }) =>
      'hidden' in attribs ||
      /display:\s*none/i.test(attribs.style ?? '') ||
      HIDDEN_CLASS.test(attribs.class ?? ''),
  );
}

export function isStruck(ancestors: Element[]): boolean {
  return ancestors.some(
    ({ name, attribs }) => /^(del|s|strike)$/.test(name) || attribs.style?.includes('line-through'),
  );
}

function getElementRole(element: Element): PriceRole | undefined {
  const identifiers = getIdentifiers(element);
  if (PREVIOUS_PRICE.test(identifiers)) return 'previous';
  if (BEFORE_TAX.test(identifiers)) return 'beforeTax';
  if (OTHER_AMOUNT.test(identifiers)) return 'other';
  return CURRENT_PRICE.test(identifiers) ? 'current' : undefined;
}

/** The innermost element that names a role decides, since a container's class covers several prices. */
export function getMarkupRole(ancestors: Element[]): PriceRole | undefined {
  if (isStruck(ancestors)) return 'previous';
  return ancestors.slice(0, PRICE_DEPTH).map(getElementRole).find(Boolean);
}

export function isEmphasized(ancestors: Element[]): boolean {
  return ancestors
    .slice(0, 2)
    .some(
      ({ name, attribs }) => EMPHASIS_TAG.test(name) || EMPHASIS_STYLE.test(attribs.style ?? ''),
    );
}

function isLinkToOtherPage({ name, attribs }: Element, pageUrl: URL): boolean {
  const url = name === 'a' ? resolveWebUrl(attribs.href, pageUrl) : undefined;
  if (!url) return false;
  return getSlug(url) !== getSlug(pageUrl) || (url.search !== '' && url.search !== pageUrl.search);
}

/** A product card has a linked picture and a price, and so do its siblings of the same shape. */
function isProductCard(element: Element, { $, url }: Page): boolean {
  const getShape = ({ name, attribs }: Element) => `${name}.${attribs.class?.match(/\S+/)?.[0]}`;
  const isProductLink = (link: Element) =>
    isLinkToOtherPage(link, url) && !IMAGE_FILE.test(link.attribs.href ?? '');
  const hasCardContent = (card: Element) =>
    $(card).find('a:has(img)').toArray().some(isProductLink) &&
    findPrices(renderText(card).text, []).length > 0;
  const siblings = (element.parent?.children ?? [])
    .filter(isTag)
    .filter((sibling) => sibling !== element && getShape(sibling) === getShape(element));
  return siblings.length > 0 && [element, ...siblings.slice(0, 2)].every(hasCardContent);
}

/** Weaker than `isOutsideProduct`, because a purchase panel can have a footer of its own. */
export function isInNavigation(ancestors: Element[]): boolean {
  return (
    ancestors.some(({ name }) => NAVIGATION.test(name)) || hasIdentifier(ancestors, NAVIGATION)
  );
}

export function isOutsideProduct(ancestors: Element[], page: Page): boolean {
  return (
    hasIdentifier(ancestors, OTHER_SECTION) ||
    ancestors.some(
      (element) => isLinkToOtherPage(element, page.url) || isProductCard(element, page),
    )
  );
}
