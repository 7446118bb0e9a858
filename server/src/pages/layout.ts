import type { Language } from '@traklin/domain/account/session';
import type { Request, Response } from 'express';

import { getDirection } from '../formats';
import { html, type Html } from './html';

export interface Page {
  language: Language;
  title: string;
  intro: string;
  content?: Html;
  head?: Html;
}

/** Returns `fallback` when the browser accepts neither language, or both equally. */
export function getBrowserLanguage(request: Request, fallback: Language = 'en'): Language {
  return (request.acceptsLanguages(fallback, 'en', 'he') || fallback) as Language;
}

/** Addresses within pages are relative, because PUBLIC_URL may have a path. */
export function sendPage(
  response: Response,
  { language, title, intro, content, head }: Page,
): void {
  const document = html`<!doctype html>
    <html lang="${language}" dir="${getDirection(language)}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${title} · Traklin</title>
        <link rel="icon" href="static/mark.svg" />
        <link rel="stylesheet" href="static/page.css" />
        ${head}
      </head>
      <body>
        <header><span class="mark"></span>Traklin</header>
        <main>
          <h1>${title}</h1>
          <p>${intro}</p>
          ${content}
        </main>
      </body>
    </html>`;
  response.type('html').send(document.markup);
}
