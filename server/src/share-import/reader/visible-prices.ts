import type { Element } from 'domhandler';

import { AMOUNT_PATTERN, parseDisplayedAmount } from './amounts';
import { listAncestors, type Page } from './page';
import {
  getLabelRole,
  hasTaxIncludedLabel,
  PRICE_LABEL,
  PURCHASE_LABEL,
  type PriceRole,
} from './price-labels';
import {
  getMarkupRole,
  isCurrentPriceMarkup,
  isEmphasized,
  isHidden,
  isInNavigation,
  isOutsideProduct,
  isPriceMarkup,
  isStruck,
} from './price-markup';
import { findPrices, type PriceMatch } from './price-text';
import { renderText, type RenderedText } from './rendered-text';

export interface VisiblePrice extends PriceMatch {
  role: PriceRole;
  isStruck: boolean;
  isTaxIncluded: boolean;
  /** The sum of the WEIGHTS that apply. */
  score: number;
}

const WEIGHTS = {
  headingProximity: 4,
  purchaseProximity: 1.5,
  priceMarkup: 2,
  currentPriceMarkup: 0.75,
  priceLabel: 1,
  emphasis: 0.5,
  prose: -1.5,
  hidden: -2.5,
  navigation: -2.5,
  noSymbol: -1.5,
};
/** Distances in characters of rendered text at which a proximity weight is halved. */
const HALVING_DISTANCES = { afterHeading: 500, beforeHeading: 80, purchase: 150 };
const LABEL_LENGTH = 40;
const MAX_CANDIDATE_COUNT = 80;
/** A price that has this much text on its line is probably part of a sentence. */
const MIN_PROSE_LENGTH = 40;
const BARE_AMOUNT = new RegExp(`^${AMOUNT_PATTERN}(?:[.,]-)?$`);

const getProximity = (distance: number, halvingDistance: number) =>
  halvingDistance / (halvingDistance + Math.abs(distance));

/** Finds amounts in price markup whose symbol is drawn by CSS or an icon font. */
function findBareAmounts({ text, segments }: RenderedText, prices: PriceMatch[]): PriceMatch[] {
  return segments.flatMap(({ start, end, element }) => {
    const content = text.slice(start, end);
    const isBareAmount =
      BARE_AMOUNT.test(content) &&
      content.length > 1 &&
      !text.slice(end, end + 2).includes('%') &&
      isPriceMarkup(listAncestors(element).slice(0, 2)) &&
      !prices.some((price) => price.start < end && start < price.end);
    const amount = isBareAmount && parseDisplayedAmount(content);
    return amount ? [{ amount, currency: undefined, start, end }] : [];
  });
}

function getPositionScore(
  index: number,
  headingIndex: number | undefined,
  purchaseIndexes: number[],
) {
  const { afterHeading, beforeHeading, purchase } = HALVING_DISTANCES;
  const headingDistance = index - (headingIndex ?? Infinity);
  const purchaseDistance = Math.min(...purchaseIndexes.map((other) => Math.abs(other - index)));
  return (
    WEIGHTS.headingProximity *
      getProximity(headingDistance, headingDistance >= 0 ? afterHeading : beforeHeading) +
    WEIGHTS.purchaseProximity * getProximity(purchaseDistance, purchase)
  );
}

/** Lists the prices displayed for the product whose name is in `heading`, highest score first. */
export function listVisiblePrices(
  page: Page,
  heading: Element | undefined,
  pageCurrencies: string[],
): VisiblePrice[] {
  const body = page.$('body')[0];
  if (!body) return [];
  const renderedText = renderText(body);
  const { text, segments } = renderedText;
  const sharedAncestors = new Set(listAncestors(heading ?? body));
  const headingElements = new Set(page.$(heading).find('*').addBack());
  const headingIndex = segments.find(({ element }) => headingElements.has(element))?.start;
  const purchaseIndexes = [...text.matchAll(PURCHASE_LABEL)].map(({ index }) => index);

  const prices = findPrices(text, pageCurrencies);
  const getHeadingDistance = ({ start }: PriceMatch) => Math.abs(start - (headingIndex ?? 0));
  const candidates = [...prices, ...findBareAmounts(renderedText, prices)]
    .sort((first, second) => first.start - second.start)
    .map((price, index, matches) => ({
      ...price,
      textBefore: text.slice(matches[index - 1]?.end, price.start).slice(-LABEL_LENGTH),
      textAfter: text.slice(price.end, matches[index + 1]?.start).slice(0, LABEL_LENGTH),
    }))
    .sort((first, second) => getHeadingDistance(first) - getHeadingDistance(second))
    .slice(0, MAX_CANDIDATE_COUNT);

  return candidates
    .flatMap(({ textBefore, textAfter, ...price }) => {
      const digitIndex = price.start + text.slice(price.start, price.end).search(/\d/);
      const element = segments.find(({ end }) => end > digitIndex)?.element;
      const ancestors = listAncestors(element).filter((entry) => !sharedAncestors.has(entry));
      if (isOutsideProduct(ancestors, page)) return [];

      const role = getLabelRole(textBefore, textAfter) ?? getMarkupRole(ancestors) ?? 'current';
      const lineText = `${textBefore.split('\n').at(-1)}${textAfter.split('\n')[0]}`;
      const isProse = lineText.length >= MIN_PROSE_LENGTH && !isPriceMarkup(ancestors);
      const score =
        getPositionScore(price.start, headingIndex, purchaseIndexes) +
        WEIGHTS.priceMarkup * Number(isPriceMarkup(ancestors)) +
        WEIGHTS.currentPriceMarkup * Number(isCurrentPriceMarkup(ancestors)) +
        WEIGHTS.priceLabel * Number(PRICE_LABEL.test(textBefore)) +
        WEIGHTS.emphasis * Number(isEmphasized(ancestors)) +
        WEIGHTS.prose * Number(isProse) +
        WEIGHTS.navigation * Number(isInNavigation(ancestors)) +
        WEIGHTS.hidden * Number(isHidden(ancestors)) +
        WEIGHTS.noSymbol * Number(!price.currency);
      const isTaxIncluded = hasTaxIncludedLabel(textBefore, textAfter);
      return [{ ...price, role, score, isTaxIncluded, isStruck: isStruck(ancestors) }];
    })
    .sort((first, second) => second.score - first.score);
}
