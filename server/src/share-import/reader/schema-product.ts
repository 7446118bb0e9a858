import { getSlug, resolveWebUrl, type Page } from './page';
import { findBest } from './ranking';
import {
  getLiteral,
  getText,
  hasType,
  isNode,
  listNestedNodes,
  listNodes,
  type SchemaNode,
} from './schema-nodes';
import { getSimilarity } from './text';

const PRODUCT_TYPE = /^(product|productgroup|productmodel|individualproduct|someproducts)$/;
const OTHER_PRODUCT_KEYS =
  /^(isrelatedto|issimilarto|isaccessoryorsparepartfor|itemlistelement|hasvariant|isvariantof|itemoffered)$/;
const MIN_TITLE_SIMILARITY = 0.25;

/** Counts the query parameters of `pageUrl` that identify this variant or offer. */
export function countUrlMatches(node: SchemaNode, pageUrl: URL): number {
  const nodes = [node, ...listNodes(node.offers), ...listNodes(node.itemoffered)];
  const urls = nodes.map((entry) => resolveWebUrl(getLiteral(entry.url ?? entry['@id']), pageUrl));
  const skus = nodes.map((entry) => getLiteral(entry.sku));
  return [...pageUrl.searchParams].filter(
    ([name, value]) =>
      skus.includes(value) || urls.some((url) => url?.searchParams.get(name) === value),
  ).length;
}

function getUrlScore(node: SchemaNode, pageUrl: URL): number {
  const url = resolveWebUrl(getLiteral(node.url ?? listNodes(node.offers)[0]?.url), pageUrl);
  const hasSameSlug = url !== undefined && getSlug(url) === getSlug(pageUrl);
  return countUrlMatches(node, pageUrl) + Number(hasSameSlug);
}

/** Fills a ProductGroup with the fields of the variant that `pageUrl` selects, or of its first. */
function applyVariant(product: SchemaNode, pageUrl: URL): SchemaNode {
  const variants = listNodes(product.hasvariant).filter((variant) => variant.offers);
  const variant = findBest(variants, (candidate) => getUrlScore(candidate, pageUrl));
  if (!variant) return product;
  if (countUrlMatches(variant, pageUrl) > 0) return { ...product, ...variant };
  const offers = [product, variant, ...variants].flatMap((node) => listNodes(node.offers));
  return { ...variant, ...product, offers };
}

/** Replaces each `{"@id": …}` property value with the node of the `@graph` that it refers to. */
function resolveReferences(product: SchemaNode, nodes: SchemaNode[]): SchemaNode {
  const nodesById = new Map(
    nodes.filter((node) => node['@id'] && node['@type']).map((node) => [node['@id'], node]),
  );
  const resolveValue = (value: unknown) =>
    isNode(value) ? { ...nodesById.get(value['@id']), ...value } : value;
  return Object.fromEntries(
    Object.entries(product).map(([key, value]) => [key, [value].flat().map(resolveValue)]),
  );
}

/** Returns the product that the page is about, as opposed to those that it recommends. */
export function findMainProduct(
  page: Page,
  rootNodes: SchemaNode[],
  titles: string[],
): SchemaNode | undefined {
  const products = listNestedNodes(rootNodes, OTHER_PRODUCT_KEYS).filter(
    (node) => hasType(node, PRODUCT_TYPE) || node.offers,
  );
  const getTitleScore = (node: SchemaNode) =>
    Math.max(0, ...titles.map((title) => getSimilarity(title, getText(node.name))));
  const candidates = products.filter(
    (node) => products.length === 1 || !node.name || getTitleScore(node) >= MIN_TITLE_SIMILARITY,
  );
  const product = findBest(candidates, (node) => {
    const hasOffers = Boolean(node.offers ?? node.hasvariant ?? node.price);
    return getTitleScore(node) + 0.3 * getUrlScore(node, page.url) + 0.1 * Number(hasOffers);
  });
  if (!product) return undefined;

  // A theme and a review widget often describe the same product, each with some of its fields.
  const duplicates = products.filter((node) => getText(node.name) === getText(product.name));
  const mergedProduct: SchemaNode = Object.assign({}, ...duplicates.toReversed(), product);
  return applyVariant(resolveReferences(mergedProduct, listNestedNodes(rootNodes)), page.url);
}
