import { getIdentifiers, getSiteName, listAncestors, resolveWebUrl, type Page } from './page';
import {
  getLiteral,
  getText,
  hasType,
  listNestedNodes,
  listNodes,
  type SchemaNode,
} from './schema-nodes';
import { getSimilarity } from './text';

const SHOP_TYPE = /^(website|organization|localbusiness|\w*store)$/;
const NON_SHOP_KEYS = /^(brand|manufacturer|author|review)$/;
const GALLERY_IDENTIFIER = /\b(product|main) ?(image|img|photo|media|gallery)/;
const MIN_ALT_SIMILARITY = 0.6;

const getName = (value: unknown) => getText(value) || getText(listNodes(value)[0]?.name);

/** The vendor is who the studio orders from, so the shop comes before the product's brand. */
export function findVendor(page: Page, rootNodes: SchemaNode[], product?: SchemaNode): string {
  const shop = listNestedNodes(rootNodes, NON_SHOP_KEYS).find((node) => hasType(node, SHOP_TYPE));
  return (
    getSiteName(page) ||
    getName(listNodes(product?.offers)[0]?.seller) ||
    getName(shop) ||
    getName(product?.brand)
  );
}

function findDisplayedImage({ $ }: Page, productName: string): string | undefined {
  const images = $('img').toArray();
  const image =
    images.find(
      ({ attribs }) => getSimilarity(attribs.alt ?? '', productName) >= MIN_ALT_SIMILARITY,
    ) ??
    images.find((element) =>
      listAncestors(element)
        .slice(0, 4)
        .some((ancestor) => GALLERY_IDENTIFIER.test(getIdentifiers(ancestor))),
    );
  // A lazily loaded image has a placeholder in `src`.
  return image?.attribs['data-src'] ?? image?.attribs.src;
}

/** Lists the absolute URLs of the product's picture, the most likely one first. */
export function listImageUrls(page: Page, productName: string, product?: SchemaNode): string[] {
  const [imageNode] = listNodes(product?.image);
  const baseUrl = resolveWebUrl(page.$('base').attr('href'), page.url) ?? page.url;
  const urls = [
    getLiteral(product?.image) ?? getLiteral(imageNode?.contenturl ?? imageNode?.url),
    page.getMeta('og:image:secure_url', 'og:image', 'twitter:image'),
    findDisplayedImage(page, productName),
  ].flatMap((reference) => resolveWebUrl(reference, baseUrl)?.href ?? []);
  return [...new Set(urls)];
}
