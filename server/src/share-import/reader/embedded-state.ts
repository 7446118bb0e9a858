import { parseDeclaredAmount } from './amounts';
import type { DeclaredPrice } from './declared-prices';
import type { Page } from './page';
import { findBest } from './ranking';
import { getSimilarity } from './text';

export interface EmbeddedPrice extends DeclaredPrice {
  /** An integer could be in major or in minor units, so it can only confirm a visible price. */
  isUnitKnown: boolean;
}

// Script state is JavaScript as often as JSON, so it is scanned for key-value pairs, never run.
const NAME_PAIR =
  /\b(?:product_?|item_?|content_)?(?:name|title)["']?\s?:\s*\[?(["'])(.{3,200}?)\1/gi;
const PRICE_PAIR =
  /\b((?:sale|final|current|special|selling|product|unit)?_?price)["']?\s?:\s*(?:\{[^{}]{0,80}?\b(?:value|amount)["']?\s?:\s*)?\[?["']?([$€£₪]\d[\d,.]*|\d+(?:\.\d+)?)["']?\s*[,}\]]/gi;
const REDUCED_PRICE_KEY = /sale|final|current|special|selling/i;
/** Shopify's theme objects hold integer hundredths of the major unit, whatever the currency. */
const SHOPIFY_STATE = /Shopify\.(shop|theme|currency)|ShopifyAnalytics/;
const MIN_PLAUSIBLE_MINOR_UNITS = 200;
const MIN_NAME_SIMILARITY = 0.85;
const MAX_PAIR_DISTANCE = 600;

function decodeEscapes(script: string): string {
  return script
    .replace(/\\u([\da-f]{4})/gi, (_, code: string) => String.fromCharCode(parseInt(code, 16)))
    .replace(/\\(["/])/g, '$1');
}

/** Returns the text of the object literal around `index`, from the last brace before `index`. */
function getObjectText(script: string, index: number): string {
  const textBefore = script.slice(Math.max(0, index - MAX_PAIR_DISTANCE), index);
  const text = textBefore.split(/[{}]/).at(-1) + script.slice(index, index + MAX_PAIR_DISTANCE);
  let depth = 0;
  for (const brace of text.matchAll(/[{}]/g)) {
    depth += brace[0] === '{' ? 1 : -1;
    if (depth < 0) return text.slice(0, brace.index + 1);
  }
  return text;
}

/** Lists the prices that scripts hold beside the URL's variant id or the product's name. */
export function listEmbeddedPrices({ $, url }: Page, productName: string): EmbeddedPrice[] {
  const script = decodeEscapes($('script:not([type*="ld+json"])').text());
  const hasMinorUnits = SHOPIFY_STATE.test(script);

  function readPrices(index: number, isSelectedByUrl: boolean): EmbeddedPrice[] {
    const pairs = [...getObjectText(script, index).matchAll(PRICE_PAIR)];
    const amountText = findBest(pairs, ([, key = '']) => Number(REDUCED_PRICE_KEY.test(key)))?.[2];
    const amount = parseDeclaredAmount(amountText);
    if (!amount) return [];
    const isInteger = /^\d+$/.test(amountText ?? '');
    const divisor = hasMinorUnits && isInteger ? 100 : 1;
    const isUnitKnown = hasMinorUnits || !isInteger || amount < MIN_PLAUSIBLE_MINOR_UNITS;
    return [{ amount: amount / divisor, currency: undefined, isSelectedByUrl, isUnitKnown }];
  }

  const variantId = url.searchParams.get('variant');
  const variantIndex = variantId ? script.indexOf(`{"id":${variantId},`) : -1;
  const namePairs = [...script.matchAll(NAME_PAIR)].filter(
    ([, , name = '']) => getSimilarity(name, productName) >= MIN_NAME_SIMILARITY,
  );
  return [
    ...(variantIndex >= 0 ? readPrices(variantIndex + 1, true) : []),
    ...namePairs.flatMap(({ index }) => readPrices(index, false)),
  ];
}
