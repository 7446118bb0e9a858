import { parseDeclaredAmount } from './amounts';
import { resolveCurrency } from './currency-symbols';
import type { Page } from './page';
import { findPrices, type Price } from './price-text';
import { getText, hasType, listNodes, type SchemaNode } from './schema-nodes';
import { countUrlMatches } from './schema-product';

export interface DeclaredPrice extends Price {
  /** True when the page's URL selects this variant, whose price only a script may display. */
  isSelectedByUrl?: boolean;
}

const OPEN_GRAPH_PREFIXES = ['product:sale_price', 'product:price', 'og:price', 'og:product:price'];
const OTHER_PRICE_TYPE = /list|strikethrough|msrp|srp|regular|installment|subscription/i;

function buildPrices(
  amountText: string | undefined,
  currencyText: string | undefined,
  pageCurrencies: string[],
): Price[] {
  const [displayedPrice] = findPrices(amountText ?? '', pageCurrencies);
  const amount = displayedPrice?.amount ?? parseDeclaredAmount(amountText);
  const currency = resolveCurrency(currencyText, pageCurrencies) ?? displayedPrice?.currency;
  return amount ? [{ amount, currency }] : [];
}

function isSellingPrice(specification: SchemaNode): boolean {
  return !(
    hasType(specification, /delivery|payment/) ||
    specification.validformembertier ||
    OTHER_PRICE_TYPE.test(getText(specification.pricetype ?? specification.pricecomponenttype))
  );
}

function listOfferPrices(offer: SchemaNode, pageCurrencies: string[]): Price[] {
  const specifications = listNodes(offer.pricespecification).filter(isSellingPrice);
  const taxedSpecifications = specifications.filter(
    (node) => /true/i.test(String(node.valueaddedtaxincluded)) && !node.referencequantity,
  );
  return [...taxedSpecifications, offer, ...specifications].flatMap((node) =>
    buildPrices(
      getText(node.price) || getText(node.lowprice ?? node.minprice ?? node.hascurrencyvalue),
      getText(node.pricecurrency ?? node.currency ?? node.hascurrency ?? offer.pricecurrency),
      pageCurrencies,
    ),
  );
}

function listProductPrices(page: Page, product: SchemaNode, pageCurrencies: string[]) {
  const isSoldOut = (offer: SchemaNode) => /outofstock|soldout/i.test(getText(offer.availability));
  return listNodes(product.offers ?? product.offer ?? product.offerdetails)
    .flatMap((offer) => [
      offer,
      ...listNodes(offer.offers).map((child) => ({ pricecurrency: offer.pricecurrency, ...child })),
    ])
    .map((offer) => ({ offer, matchCount: countUrlMatches({ ...offer, offers: [] }, page.url) }))
    .sort(
      (first, second) =>
        second.matchCount - first.matchCount ||
        Number(isSoldOut(first.offer)) - Number(isSoldOut(second.offer)),
    )
    .concat({ offer: product, matchCount: 0 })
    .flatMap(({ offer, matchCount }) =>
      listOfferPrices(offer, pageCurrencies).map((price) => ({
        ...price,
        isSelectedByUrl: matchCount > 0,
      })),
    );
}

function listMetaPrices({ $, getMeta }: Page, pageCurrencies: string[]): Price[] {
  const priceTags = $('[itemprop=price][content]');
  const unscopedAmount = priceTags.length === 1 ? priceTags.attr('content') : undefined;
  const hasCardPrice = /^price$/i.test(getMeta('twitter:label1') ?? '');
  return [
    ...OPEN_GRAPH_PREFIXES.flatMap((prefix) =>
      buildPrices(
        getMeta(`${prefix}:amount`, prefix),
        getMeta(`${prefix}:currency`),
        pageCurrencies,
      ),
    ),
    ...buildPrices(unscopedAmount, undefined, pageCurrencies),
    ...(hasCardPrice ? buildPrices(getMeta('twitter:data1'), undefined, pageCurrencies) : []),
  ];
}

/** Lists the prices that structured data gives for the main product, the most likely one first. */
export function listDeclaredPrices(
  page: Page,
  rootNodes: SchemaNode[],
  product: SchemaNode | undefined,
  pageCurrencies: string[],
): DeclaredPrice[] {
  const rootOffers = rootNodes.filter((node) => hasType(node, /^(aggregate)?offer$/));
  // A page's only Offer belongs to its product even when the markup leaves it outside.
  const defaultFields = { offers: rootOffers.length === 1 ? rootOffers : undefined };
  return [
    ...listProductPrices(page, { ...defaultFields, ...product }, pageCurrencies),
    ...listMetaPrices(page, pageCurrencies),
  ];
}
