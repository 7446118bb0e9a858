import { load, type CheerioAPI } from 'cheerio';
import { isTag, type Element } from 'domhandler';

import { cleanText } from './text';

export interface Page {
  $: CheerioAPI;
  url: URL;
  /** Returns the content of the first `<meta>` that has one of the lower-case `names`. */
  getMeta(...names: string[]): string | undefined;
}

export function parsePage(html: string, url: string): Page {
  const $ = load(html);
  const contentByName = new Map<string, string>();
  for (const { attribs } of $('meta[content]')) {
    const content = attribs.content?.trim();
    for (const name of [attribs.property, attribs.name, attribs['http-equiv']]) {
      const key = name?.toLowerCase();
      if (key && content && !contentByName.has(key)) contentByName.set(key, content);
    }
  }
  const getMeta = (...names: string[]) =>
    names.map((name) => contentByName.get(name)).find(Boolean);
  return { $, url: new URL(url), getMeta };
}

export function getSiteName(page: Page): string {
  return cleanText(page.getMeta('og:site_name', 'application-name')?.split('|')[0] ?? '');
}

/** Returns undefined unless `reference` resolves to an http(s) URL. */
export function resolveWebUrl(reference: string | undefined, baseUrl: URL): URL | undefined {
  if (!reference || !URL.canParse(reference, baseUrl.href)) return undefined;
  const url = new URL(reference, baseUrl);
  return /^https?:$/.test(url.protocol) ? url : undefined;
}

/** Shops serve one product under several collection paths, so only the last segment identifies it. */
export function getSlug(url: URL): string {
  return url.pathname.split('/').findLast(Boolean)?.toLowerCase() ?? '';
}

/** Returns `element` and its ancestors, innermost first. */
export function listAncestors(element: Element | undefined): Element[] {
  const ancestors: Element[] = [];
  for (let node: Element['parent'] = element ?? null; node && isTag(node); node = node.parent) {
    ancestors.push(node);
  }
  return ancestors;
}

const IDENTIFIER_ATTRIBUTES = ['class', 'id', 'itemprop', 'data-testid', 'data-test', 'data-hook'];
/** WordPress adds a class for each of a product's categories and tags, whatever their names. */
const TAXONOMY_CLASS = /^(product_cat|product_tag|category|tag)-/;

/** Returns the element's class names and ids as lower-case words: `oldPrice` becomes `old price`. */
export function getIdentifiers({ attribs }: Element): string {
  return IDENTIFIER_ATTRIBUTES.flatMap((name) => attribs[name]?.split(/\s+/) ?? [])
    .filter((identifier) => !TAXONOMY_CLASS.test(identifier))
    .map((identifier) => identifier.replace(/([a-z])([A-Z])/g, '$1 $2').replace(/[\W_]+/g, ' '))
    .join(', ')
    .toLowerCase();
}
