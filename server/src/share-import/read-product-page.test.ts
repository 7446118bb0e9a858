import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { readProductPage } from './read-product-page';

const PAGE_URL = 'https://lumen.example/products/dome';
const HEADING = '<h1>Dome pendant</h1>';

const buildJsonLd = (value) =>
  `<script type="application/ld+json">${JSON.stringify(value)}</script>`;
const buildOffer = (price, fields = {}) => ({
  '@type': 'Offer',
  price,
  priceCurrency: 'USD',
  ...fields,
});
const buildProduct = (fields) =>
  buildJsonLd({ '@type': 'Product', name: 'Dome pendant', ...fields });
const declarePrice = (price) => buildProduct({ offers: buildOffer(price) }) + HEADING;

function testPrices(cases) {
  for (const [title, html, expected, url = PAGE_URL] of cases) {
    test(title, () => {
      const { unitPriceMinor, currency } = readProductPage(html, url);
      assert.equal(unitPriceMinor && `${unitPriceMinor} ${currency}`, expected);
    });
  }
}

describe('a price in structured data', () => {
  const variants = [
    { '@type': 'Product', offers: buildOffer(450, { url: '?size=s' }) },
    { '@type': 'Product', offers: buildOffer(620, { url: '?size=l' }) },
  ];
  const graph = [
    { '@type': 'Product', name: 'Dome pendant', offers: { '@id': '#offer' } },
    buildOffer(450, { '@id': '#offer' }),
  ];
  const priceSpecification = [
    { price: 600, priceType: 'https://schema.org/ListPrice' },
    { price: 450 },
  ];

  testPrices([
    ['follows an @graph reference', buildJsonLd({ '@graph': graph }), '45000 USD'],
    [
      'is that of the variant in the URL',
      buildProduct({ '@type': 'ProductGroup', hasVariant: variants }),
      '62000 USD',
      `${PAGE_URL}?size=l&utm_source=mail`,
    ],
    [
      'is the low price of an AggregateOffer',
      buildProduct({ offers: { lowPrice: 450, highPrice: 620, priceCurrency: 'EUR' } }),
      '45000 EUR',
    ],
    [
      'skips the list price in priceSpecification',
      buildProduct({ offers: buildOffer(undefined, { priceSpecification }) }),
      '45000 USD',
    ],
    [
      'is read from malformed JSON-LD',
      `<script type="application/ld+json">{"@type": "Product", "name": "Dome
      pendant", offers: {"price": "1,350.00", "priceCurrency": 'GBP',},};</script>`,
      '135000 GBP',
    ],
    [
      'ignores a recommended product',
      buildProduct({ name: 'Wool rug', offers: buildOffer(90) }) + declarePrice(450),
      '45000 USD',
    ],
    [
      'is read from microdata',
      `<div itemscope itemtype="https://schema.org/Product">${HEADING}<p itemprop="offers" itemscope>
      <meta itemprop="price" content="4500"><meta itemprop="priceCurrency" content="JPY">`,
      '4500 JPY',
    ],
    [
      'is read from RDFa',
      `<div typeof="schema:Product">${HEADING}<p property="schema:offers" typeof="schema:Offer">
      <i property="schema:price" content="12.500"></i><i property="schema:priceCurrency" content="KWD">`,
      '12500 KWD',
    ],
    [
      'is read from Open Graph',
      `<meta property="product:price:amount" content="1.350,00">
      <meta property="product:price:currency" content="EUR">${HEADING}`,
      '135000 EUR',
    ],
    ['is unknown when it is zero', declarePrice(0), null],
    ['is unknown when it exceeds the largest amount', declarePrice(9e11), null],
  ]);
});

describe('a declared price checked against the page', () => {
  testPrices([
    ['yields to the sale price', `${declarePrice(600)}<del>$600</del> $450`, '45000 USD'],
    ['yields to the price with tax', `${declarePrice(100)}$100 ($120 inc. VAT)`, '12000 USD'],
    ['yields to an unlabelled price with tax', `${declarePrice(45.45)}<p>$50`, '5000 USD'],
    [
      'yields to the headline price when it is a bulk rate',
      `${declarePrice(380)}<p class="product-price">$450<p>10 or more: $380`,
      '45000 USD',
    ],
    ['is corrected from minor units', `${declarePrice(45000)}<p>$450`, '45000 USD'],
    ['wins over an unrelated amount', `${declarePrice(450)}<p>Bulbs cost $12`, '45000 USD'],
  ]);
});

describe('a visible price', () => {
  testPrices(
    [
      [
        'skips a class that marks the old price',
        '<b class="oldPrice">£600</b><p>£450',
        '45000 GBP',
      ],
      ['is the lower of an unmarked pair', '<span>£600</span> <span>£450</span>', '45000 GBP'],
      ['skips a saving', '<p>Save £150<p>£450', '45000 GBP'],
      ['skips a shipping threshold', '<p>Free delivery over £50<p>£450', '45000 GBP'],
      ['follows a free-delivery badge', '<p>Free delivery<p>£450', '45000 GBP'],
      [
        'is read from the footer of a panel',
        '<div class="panel-footer"><p class="price">£450',
        '45000 GBP',
      ],
      ['skips an instalment', '<p>£37.50/month<p>£450', '45000 GBP'],
      ['skips a unit price', '<p>18,00 €/l<p>45,00 €', '4500 EUR'],
      ['includes tax', '<p>£375.00 ex VAT £450.00', '45000 GBP'],
      ['joins a superscript fraction', '<p>$1,350<sup>50</sup>', '135050 USD'],
      ['is read from the purchase button', '<button>Add to cart - $450</button>', '45000 USD'],
      ['is read between bidi marks', '<p>\u200f1,350\u00a0\u200f₪', '135000 ILS'],
      ['skips the Hebrew old price', '<p>במקום 1,600 ש"ח<p>רק 1,350 ש״ח', '135000 ILS'],
      ['skips the tax-free Eilat price', '<p>מחיר באילת: ₪1,144<p>מחיר: ₪1,350', '135000 ILS'],
      ['is not taken from related products', '<div class="related"><p class="price">$90', null],
      ['is not taken from a link to another page', '<a href="/rug" class="price">$90</a>', null],
      ['is not a length in feet', '<p>Cord: 6 ft', null],
    ].map(([title, html, expected]) => [title, HEADING + html, expected]),
  );
});

describe('a price in a script', () => {
  testPrices([
    [
      'is read beside the product name',
      `${HEADING}<script>state = {name: "Dome pendant", price: "450.00", currency: "EUR"}</script>`,
      '45000 EUR',
    ],
    [
      'is unknown when its unit is ambiguous',
      `${HEADING}<script>state = {name: "Dome pendant", price: 4500, currency: "EUR"}</script>`,
      null,
    ],
    [
      'is that of the Shopify variant in the URL',
      `${declarePrice(450)}<script>Shopify.shop = "lumen";
      meta = {"variants":[{"id":1,"price":45000},{"id":2,"price":62000}]}</script>`,
      '62000 USD',
      `${PAGE_URL}?variant=2`,
    ],
  ]);
});

describe('a shared currency symbol', () => {
  testPrices([
    ['follows the country domain', `${HEADING}$450`, '45000 AUD', 'https://example.com.au/dome'],
    [
      'follows the locale in the path',
      `${HEADING}$450`,
      '45000 CAD',
      'https://a.example/en-ca/dome',
    ],
    ['follows the language', `<html lang="da">${HEADING}1.350,- kr.`, '135000 DKK'],
    ['follows a trailing code', `${HEADING}$450 NZD`, '45000 NZD'],
  ]);
});

describe('the other fields', () => {
  const readPage = (html) => readProductPage(html, PAGE_URL);

  test('the name leaves out the shop', () => {
    assert.equal(
      readPage('<title>Dome pendant - Lumen</title><h1>Lumen</h1>').name,
      'Dome pendant',
    );
  });

  test('the name has its entities decoded', () => {
    assert.equal(readPage(buildProduct({ name: 'Oak &amp; brass' })).name, 'Oak & brass');
  });

  test('the name is the heading when the declared name is a brand', () => {
    const html = `<title>Dome pendant</title>${buildProduct({ name: 'Arco' })}${HEADING}`;
    assert.equal(readPage(html).name, 'Dome pendant');
  });

  test('a bot check has no name', () => {
    assert.equal(readPage('<title>Just a moment...</title>').name, null);
  });

  test('the vendor is the shop rather than the brand', () => {
    const siteName = '<meta property="og:site_name" content="Lumen">';
    assert.equal(readPage(siteName + buildProduct({ brand: 'Arco' })).vendor, 'Lumen');
  });

  test('image URLs are absolute and http(s) only', () => {
    const html = `<meta property="og:image" content="data:,">${buildProduct({ image: '/dome.jpg' })}`;
    assert.deepEqual(readPage(html).imageUrls, ['https://lumen.example/dome.jpg']);
  });
});
