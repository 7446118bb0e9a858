import { buildWordPattern } from './text';

/** `previous` is a list or pre-sale price. `other` is a fee, a saving, an instalment or a unit price. */
export type PriceRole = 'current' | 'previous' | 'beforeTax' | 'other';

/** Matches a label that ends just before the price, with at most a generic word in between. */
function buildPrefixPattern(...labels: string[]): RegExp {
  const filler = '(?:price|of|from|only|just|up to|de|ab|von|של|מ|ב)';
  return new RegExp(`${buildWordPattern(...labels)}[\\s:.*=(–־-]*(?:${filler}[\\s:־-]*)?$`, 'iu');
}

function buildSuffixPattern(...labels: string[]): RegExp {
  return new RegExp(`^[ *(,]*(?:${labels.join('|')})(?!\\p{L})(?!\\.?\\)? ?:)`, 'iu');
}

const WITHOUT_TAX = [
  String.raw`(?:ex|exc|excl|excluding|without|before|plus|\+)\.? ?(?:vat|tax|gst|btw|iva|moms)`,
  String.raw`(?:zzgl|exkl|ohne)\.? ?(?:\d+ ?% ?)?(?:mwst|ust|moms)|netto|ht|hors taxes?|sin iva|bez dph`,
  String.raw`iva esclusa|без ндс|(?:לפני|ללא|לא כולל|\+) ?מע["״]?מ`,
];

const PREVIOUS_PREFIX = buildPrefixPattern(
  'was|rrp|r\\.r\\.p|msrp|srp|mrp|list|retail|regular|reg|original|originally|old|compare at|previously',
  'uvp|statt|vorher|au lieu de|prix conseillé|antes|adviesprijs|listino|старая цена|建議售價|原價|原价|市場價|市场价|定価',
  'במקום|מחיר קודם|מחיר רגיל|מחיר מקורי|מחירון|המחיר המקורי היה',
);
const OTHER_PREFIX = buildPrefixPattern(
  'save|savings?|discount|(?<!free )(?:shipping|delivery|postage)|over|above|under|spend|orders|deposit|fee',
  'payments|installments|instalments|as low as|subtotal|(?<!to )(?:cart|basket)|worth|extra|additional',
  'sparen|(?<!(?:zzgl|inkl)\\. |kostenloser |gratis )versand(?:kosten)?|grundpreis|économisez|livraison|(?:gratuite?|offerte?) dès|dont|économie|ersparnis|korting|risparmi|economize|ahorra|envío|spedizione',
  String.raw`доставка|экономия|\d+ ?x|משלוח|הובלה|הרכבה|מעל|חיסכון|חסכת|הנחה|תשלומים|בתוספת|באילת|אילת`,
);
const OTHER_SUFFIX = buildSuffixPattern(
  'off|discount|savings?|(?:shipping|delivery)(?! (?!fee|charge|cost)[a-z])|deposit|gift card|voucher|rabatt',
  String.raw`(?:\/|per|a|pro|par|al) ?(?:mo|month|week|wk|monat|mois|mes|mese)|monthly|p\/m|or more`,
  String.raw`(?:\/|per|pro) ?\d* ?(?:kg|g|l|ml|litre|liter|oz|lb)|לחודש|הנחה|ל-?100`,
);
const BEFORE_TAX_PREFIX = buildPrefixPattern(...WITHOUT_TAX);
const BEFORE_TAX_SUFFIX = buildSuffixPattern(...WITHOUT_TAX);
const WITH_TAX = String.raw`(?:inc|incl|including|inkl|with|con|s)\.? ?(?:\d+ ?% ?)?(?:vat|tax|gst|btw|iva|moms|mwst|dph)|ttc|brutto|כולל מע["״]?מ`;
const WITH_TAX_PREFIX = buildPrefixPattern(WITH_TAX);
const WITH_TAX_SUFFIX = buildSuffixPattern(WITH_TAX);
const SIGN_PREFIX = /([+=] ?|(^|\n|\()[-−] ?| [-−])$/;

/** A whole phrase on the line above is not the price's label, unless a colon ends it. */
const PHRASE_ABOVE = /\S+ \S+ \S*[^:\s]\n$/;

/** Classifies a price by the text on each side of it. */
export function getLabelRole(precedingText: string, textAfter: string): PriceRole | undefined {
  const textBefore = PHRASE_ABOVE.test(precedingText) ? '' : precedingText;
  if (OTHER_PREFIX.test(textBefore) || OTHER_SUFFIX.test(textAfter)) return 'other';
  if (SIGN_PREFIX.test(textBefore)) return 'other';
  if (PREVIOUS_PREFIX.test(textBefore)) return 'previous';
  // In "£100 ex VAT £120" the label belongs to the first price.
  const hasTaxPrefix = BEFORE_TAX_PREFIX.test(textBefore) && !BEFORE_TAX_SUFFIX.test(textBefore);
  return hasTaxPrefix || BEFORE_TAX_SUFFIX.test(textAfter) ? 'beforeTax' : undefined;
}

export function hasTaxIncludedLabel(textBefore: string, textAfter: string): boolean {
  return WITH_TAX_SUFFIX.test(textAfter.trimStart()) || WITH_TAX_PREFIX.test(textBefore);
}

export const PRICE_LABEL = buildPrefixPattern(
  'price|now|sale|only|preis|prix|precio|prezzo|preço|prijs|pris|cena|цена|מחיר|מבצע|עכשיו',
  String.raw`\p{L}{0,8}(?:價|价|价格|價格|価格|가격|판매가)`,
);

export const PURCHASE_LABEL = new RegExp(
  buildWordPattern(
    'add to (?:shopping )?(?:cart|bag|basket|trolley)|buy now|in den warenkorb|ajouter au panier',
    'al carrito|a la cesta|al carrello|comprar|in winkelwagen|do koszyka|в корзину|купить',
    '(?:הוספה|הוסף|הוסיפו|הוסיפי) ל(?:סל|עגלה)',
  ),
  'giu',
);
