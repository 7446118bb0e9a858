import { MAX_AMOUNT_MINOR } from '@traklin/domain/core/fields';
import { getMinorDigits } from '@traklin/domain/money/currencies';

import { listDeclaredPrices } from './reader/declared-prices';
import { listEmbeddedPrices } from './reader/embedded-state';
import { readJsonLd } from './reader/json-ld';
import { readMicrodata } from './reader/microdata';
import { parsePage } from './reader/page';
import { listPageCurrencies } from './reader/page-currencies';
import { listNameHints, listPageTitles, removeSiteName } from './reader/page-titles';
import type { Price } from './reader/price-text';
import { findVendor, listImageUrls } from './reader/product-details';
import { findHeading, getElementText, selectName } from './reader/product-name';
import { getText } from './reader/schema-nodes';
import { findMainProduct } from './reader/schema-product';
import { selectPrice } from './reader/select-price';
import { listVisiblePrices } from './reader/visible-prices';

/** A field is null when the page does not give it. Price and currency are null together. */
export interface PageProduct {
  name: string | null;
  vendor: string | null;
  sku: string | null;
  unitPriceMinor: number | null;
  currency: string | null;
  imageUrls: string[];
}

const NO_PRICE = { unitPriceMinor: null, currency: null };

const listCurrencies = (prices: Price[]) => prices.flatMap(({ currency }) => currency ?? []);

function buildPriceFields(amount: number | undefined, currency: string | undefined) {
  if (!amount || !currency) return NO_PRICE;
  const unitPriceMinor = Math.round(amount * 10 ** getMinorDigits(currency));
  return unitPriceMinor <= MAX_AMOUNT_MINOR ? { unitPriceMinor, currency } : NO_PRICE;
}

/** Reads the product that a shop's page offers. It makes no requests and runs no scripts. */
export function readProductPage(html: string, url: string): PageProduct {
  const page = parsePage(html, url);
  const titles = listPageTitles(page);
  const rootNodes = [...readJsonLd(page), ...readMicrodata(page)];
  const product = findMainProduct(page, rootNodes, [...titles, getElementText(page.$('h1')[0])]);
  const declaredName = removeSiteName(getText(product?.name), page);
  const nameHints = listNameHints(page, titles);
  const heading = findHeading(page, [declaredName, ...titles, ...nameHints]);
  const name = selectName(getElementText(heading), declaredName, titles, nameHints);
  if (!name) return { name: null, vendor: null, sku: null, ...NO_PRICE, imageUrls: [] };

  const pageCurrencies = listPageCurrencies(page);
  const declaredPrices = listDeclaredPrices(page, rootNodes, product, pageCurrencies);
  const declaredCurrencies = listCurrencies(declaredPrices);
  const visiblePrices = listVisiblePrices(page, heading, [
    ...declaredCurrencies,
    ...pageCurrencies,
  ]);
  const embeddedPrices = listEmbeddedPrices(page, name);
  const price = selectPrice({ declaredPrices, embeddedPrices, visiblePrices });
  const currencies = [...declaredCurrencies, ...listCurrencies(visiblePrices), ...pageCurrencies];

  return {
    name,
    vendor: findVendor(page, rootNodes, product) || null,
    sku: getText(product?.sku ?? product?.mpn) || null,
    ...buildPriceFields(price?.amount, price?.currency ?? currencies[0]),
    imageUrls: listImageUrls(page, name, product),
  };
}
