import { domainToUnicode } from 'node:url';

import { MAX_NAME_LENGTH } from '@traklin/domain/core/fields';
import type { ImportedItem } from '@traklin/domain/share-import/imported-item';

import type { Services } from '../services';
import { downloadPublicUrl } from './download';
import { importImage } from './import-image';
import { MAX_PAGE_BYTES, PAGE_TIMEOUT_MS } from './limits';
import type { PageProduct } from './read-product-page';
import { readInWorker } from './reader-pool';

/** Cuts `text` to the length of an item's fields, at a space near the end when there is one. */
function truncateField(text: string): string {
  if (text.length <= MAX_NAME_LENGTH) return text;
  return `${text.slice(0, MAX_NAME_LENGTH - 1).replace(/ \S{0,20}$|\p{Cs}$/u, '')}…`;
}

async function loadProduct(url: string, services: Services): Promise<PageProduct> {
  const signal = AbortSignal.timeout(PAGE_TIMEOUT_MS);
  const download = await downloadPublicUrl(url, {
    accept: 'text/html,application/xhtml+xml',
    maxBytes: MAX_PAGE_BYTES,
    signal,
    isTrustedUrl: services.isTrustedImportUrl,
  });
  return readInWorker(download, signal);
}

/**
 * Every failure gives the same result, the link and its domain, so a caller cannot tell a refused
 * internal address from a shop that is down.
 */
export async function importItem(productUrl: string, services: Services): Promise<ImportedItem> {
  const { hostname } = new URL(productUrl);
  const domain = (domainToUnicode(hostname) || hostname).replace(/^www\.(?=.)/, '');
  const product = await loadProduct(productUrl, services).catch((error: unknown) => {
    services.logger.info({ error, domain }, 'Reading a product page failed');
    return undefined;
  });

  if (!product?.name) {
    const emptyFields = {
      vendor: null,
      sku: null,
      unitPriceMinor: null,
      currency: null,
      image: null,
    };
    return { ...emptyFields, isReadable: false, name: truncateField(domain), productUrl };
  }
  return {
    isReadable: true,
    name: truncateField(product.name),
    vendor: truncateField(product.vendor ?? domain),
    sku: product.sku && truncateField(product.sku),
    unitPriceMinor: product.unitPriceMinor,
    currency: product.currency,
    image: await importImage(product.imageUrls, services),
    productUrl,
  };
}
