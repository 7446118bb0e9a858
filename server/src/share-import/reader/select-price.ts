import { isSameAmount } from './amounts';
import type { DeclaredPrice } from './declared-prices';
import type { EmbeddedPrice } from './embedded-state';
import type { Price } from './price-text';
import { findBest } from './ranking';
import type { VisiblePrice } from './visible-prices';

interface PriceEvidence {
  declaredPrices: DeclaredPrice[];
  embeddedPrices: EmbeddedPrice[];
  /** Highest score first. */
  visiblePrices: VisiblePrice[];
}

/** The score that a visible price needs when no structured data supports it. */
const MIN_SCORE = 3;
/** The score that a visible price needs in order to contradict structured data. */
const MIN_OVERRIDE_SCORE = 5.5;
/** By how much it must outscore the declared price, if a hidden variant or a table displays that. */
const MIN_SCORE_LEAD = 2.5;
const WEIGHTS = { embeddedMatch: 1.5, replacement: 1.25, lowerOfPair: 0.5, notCurrent: -1 };
/** Prices within this many characters of each other are displayed as a pair. */
const MAX_PAIR_DISTANCE = 70;
const MAX_TAX_RATIO = 1.28;
const MIN_SALE_RATIO = 0.1;
const MIN_UNMARKED_SALE_RATIO = 0.4;
const COMMON_TAX_PERCENTS = [5, 7, 8, 10, 15, 16, 17, 18, 19, 20, 21, 22, 23, 24, 25, 27];
/** Markup sometimes holds minor units, or an amount whose group separator reads as a decimal point. */
const SCALE_ERRORS = [0.01, 1000];

const hasSameAmount = (first: Price, second: Price) => isSameAmount(first.amount, second.amount);

function isTaxAdded(netPrice: Price, grossPrice: Price): boolean {
  return COMMON_TAX_PERCENTS.some(
    (percent) => Math.abs(netPrice.amount * (1 + percent / 100) - grossPrice.amount) < 0.015,
  );
}

/** Returns the sale or tax-inclusive price that is displayed beside `price` and replaces it. */
function findReplacement(price: VisiblePrice, visiblePrices: VisiblePrice[]) {
  return visiblePrices.find((other) => {
    const isPair =
      other.role === 'current' &&
      other.currency === price.currency &&
      Math.abs(other.start - price.start) <= MAX_PAIR_DISTANCE;
    if (!isPair || price.role === 'other') return false;

    const ratio = other.amount / price.amount;
    if (price.role === 'previous') return ratio >= MIN_SALE_RATIO && ratio < 1;
    if (price.role === 'beforeTax') return ratio > 1 && ratio <= MAX_TAX_RATIO;
    return other.isTaxIncluded && !price.isTaxIncluded && isTaxAdded(price, other);
  });
}

/** Of two prices with nothing between them, the higher one is usually struck out by a stylesheet. */
function isLowerOfPair(price: VisiblePrice, visiblePrices: VisiblePrice[]): boolean {
  return visiblePrices.some((other) => {
    const gapLength = Math.max(other.start - price.end, price.start - other.end);
    const ratio = price.amount / other.amount;
    return gapLength <= 1 && ratio < 1 && ratio >= MIN_UNMARKED_SALE_RATIO;
  });
}

function selectVisiblePrice({ visiblePrices, embeddedPrices }: PriceEvidence) {
  const replacements = visiblePrices.map((price) => findReplacement(price, visiblePrices));
  // A "regular" or pre-tax price is the selling price when nothing replaces it.
  const sellingPrices = visiblePrices.filter(
    (price, index) => price.role !== 'other' && !price.isStruck && !replacements[index],
  );
  const getScore = (price: VisiblePrice) =>
    price.score +
    WEIGHTS.embeddedMatch * Number(embeddedPrices.some((other) => hasSameAmount(price, other))) +
    WEIGHTS.replacement * Number(replacements.includes(price)) +
    WEIGHTS.lowerOfPair * Number(isLowerOfPair(price, sellingPrices)) +
    WEIGHTS.notCurrent * Number(price.role !== 'current');

  const bestPrice = findBest(sellingPrices, getScore);
  return bestPrice && getScore(bestPrice) >= MIN_SCORE ? bestPrice : undefined;
}

/** Decides between a declared price that the page does not display and the one that it does. */
function resolveConflict(declaredPrice: Price, visiblePrice: VisiblePrice): Price {
  const { amount } = declaredPrice;
  const isScaleError = SCALE_ERRORS.some((scale) =>
    isSameAmount(amount * scale, visiblePrice.amount),
  );
  if (isScaleError || isTaxAdded(declaredPrice, visiblePrice)) return visiblePrice;

  // A layout that puts 12 and 99 in separate blocks displays 12.99.
  const isFragment = [Math.floor(amount), Math.round((amount % 1) * 100)].includes(
    visiblePrice.amount,
  );
  const { role, score, currency } = visiblePrice;
  const isCertain = role === 'current' && currency !== undefined && score >= MIN_OVERRIDE_SCORE;
  return isCertain && !isFragment ? visiblePrice : declaredPrice;
}

function crossCheckPrice(declaredPrice: DeclaredPrice, evidence: PriceEvidence): Price {
  const { declaredPrices, visiblePrices } = evidence;
  const alternatives = declaredPrice.isSelectedByUrl ? [declaredPrice] : declaredPrices;
  const displayedPrice = visiblePrices.find(
    (price) => price.role !== 'other' && alternatives.some((other) => hasSameAmount(price, other)),
  );
  const replacement = displayedPrice && findReplacement(displayedPrice, visiblePrices);
  if (replacement) return replacement;

  const confirmedPrice = displayedPrice ?? declaredPrice;
  const bestPrice = selectVisiblePrice(evidence);
  if (!bestPrice || declaredPrice.isSelectedByUrl) return confirmedPrice;

  const match =
    displayedPrice ?? visiblePrices.find((price) => hasSameAmount(price, declaredPrice));
  const isProminent = match && !match.isStruck && bestPrice.score - match.score < MIN_SCORE_LEAD;
  return isProminent ? confirmedPrice : resolveConflict(confirmedPrice, bestPrice);
}

/** Returns the price that a buyer pays for one unit, or undefined when the evidence is weak. */
export function selectPrice(evidence: PriceEvidence): Price | undefined {
  const { declaredPrices, embeddedPrices } = evidence;
  const declaredPrice =
    [...declaredPrices, ...embeddedPrices].find((price) => price.isSelectedByUrl) ??
    declaredPrices[0];
  if (declaredPrice) return crossCheckPrice(declaredPrice, evidence);
  return selectVisiblePrice(evidence) ?? embeddedPrices.find((price) => price.isUnitKnown);
}
