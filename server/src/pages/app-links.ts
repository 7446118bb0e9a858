import type { Language } from '@traklin/domain/account/session';

import type { Settings } from '../settings';
import { html, type Html } from './html';
import { pageTexts } from './texts';

export function buildAppUrl(route: string): string {
  return `traklin://${route.replace(/^\/+/, '')}`;
}

function renderStoreLink(name: string, url: string | undefined): Html | undefined {
  return url ? html`<a class="button secondary" href="${url}">${name}</a>` : undefined;
}

/** Renders a button that opens the app at `route`, and where to get the app. */
export function renderAppLinks(
  route: string,
  language: Language,
  { appStoreUrl, playStoreUrl }: Settings,
): Html {
  const texts = pageTexts[language];
  return html`<a class="button" href="${buildAppUrl(route)}">${texts.openApp}</a>
    <footer>
      <p class="hint">${appStoreUrl || playStoreUrl ? texts.getApp : texts.askStudio}</p>
      <div class="stores">
        ${renderStoreLink('App Store', appStoreUrl)} ${renderStoreLink('Google Play', playStoreUrl)}
      </div>
    </footer>`;
}
