import { MIMEType } from 'node:util';

import { decodeBuffer } from 'encoding-sniffer';

import type { Download } from './download';
import { readProductPage, type PageProduct } from './read-product-page';

export function readDownload({ url, contentType, bytes }: Download): PageProduct {
  const { subtype, params } = new MIMEType(contentType);
  if (!subtype.includes('html')) throw new Error(`Content type ${contentType} is not HTML`);
  const html = decodeBuffer(Buffer.from(bytes), {
    transportLayerEncodingLabel: params.get('charset') ?? undefined,
    defaultEncoding: 'utf-8',
  });
  return readProductPage(html, url);
}
