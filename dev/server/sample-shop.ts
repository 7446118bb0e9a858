import { Router } from 'express';

import { renderPicture } from '../sample/pictures/render-picture';
import { SAMPLE_SHOP_PATH } from './sample-shop-path';

const PRODUCT = {
  '@context': 'https://schema.org',
  '@type': 'Product',
  name: 'Arco brass wall light',
  sku: 'ARC-220-BR',
  image: `${SAMPLE_SHOP_PATH}/picture.jpg`,
  offers: { '@type': 'Offer', price: '890.00', priceCurrency: 'ILS' },
};

const PAGE = `<!doctype html><html lang="en"><meta charset="utf-8">
<meta name="viewport" content="width=device-width">
<meta property="og:site_name" content="Sample Lighting Shop">
<title>${PRODUCT.name} | Sample Lighting Shop</title>
<script type="application/ld+json">${JSON.stringify(PRODUCT)}</script>
<body style="max-width: 420px; margin: 32px auto; padding: 0 16px; font: 16px/1.5 system-ui">
<img src="${PRODUCT.image}" alt="" width="100%">
<h1>${PRODUCT.name}</h1>
<p class="price"><del>₪1,150</del> <ins>₪890</ins></p>
<p>This is a sample page. Share its address to Traklin, or paste it in a project's Items tab.</p>`;

/** One product page, so that share import can be tried without the internet. */
export const sampleShopRouter = Router()
  .get(SAMPLE_SHOP_PATH, (_request, response) => {
    response.type('html').send(PAGE);
  })
  .get(PRODUCT.image, async (_request, response) => {
    response.type('jpeg').send(await renderPicture(['sconce', '#C9A45C']));
  });
