import { unescape } from 'node:querystring';

import { getDomainWithoutSuffix } from 'tldts';

import { getSiteName, getSlug, type Page } from './page';
import { cleanText, getWords } from './text';

const TITLE_SEPARATOR = /(\s*[|｜»•]\s*|\s(?:[-–—·/]|::?)\s|:\s)/;

export function isSiteName(text: string, page: Page): boolean {
  const getKey = (name: string) => [...getWords(name.replace(/^www\./i, ''))].join('');
  const { hostname } = page.url;
  return [getSiteName(page), hostname, getDomainWithoutSuffix(hostname) ?? '']
    .map(getKey)
    .includes(getKey(text));
}

/** Turns "Dome pendant | Lumen" into "Dome pendant". */
export function removeSiteName(title: string, page: Page): string {
  const parts = title.split(TITLE_SEPARATOR);
  if (isSiteName(parts.at(-1) ?? '', page)) parts.splice(-2);
  if (isSiteName(parts[0] ?? '', page)) parts.splice(0, 2);
  return parts.join('').trim();
}

/** Lists the titles in the page's `<head>`, without the shop's name. */
export function listPageTitles(page: Page): string[] {
  return [page.getMeta('og:title'), page.getMeta('twitter:title'), page.$('title').first().text()]
    .map((title) => removeSiteName(cleanText(title ?? ''), page))
    .map((title) => title.replace(/\s*[|｜].*/, ''))
    .filter(Boolean);
}

/** Lists weaker hints at the name: the URL's slug, and each title up to its first separator. */
export function listNameHints({ url }: Page, titles: string[]): string[] {
  const slugText = unescape(getSlug(url)).replace(/\.\w+$/, '');
  const domainLabel = getDomainWithoutSuffix(url.hostname) ?? url.hostname;
  const titleStarts = titles
    .map((title) => title.split(TITLE_SEPARATOR)[0] ?? '')
    .filter((text) => ![...getWords(text)].join('').includes(domainLabel));
  return [slugText, ...titleStarts].filter((text) => getWords(text).size > 1);
}
