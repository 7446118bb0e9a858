import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

import express, { type Router } from 'express';
import { z } from 'zod';

import type { Feature } from '../feature';
import type { Services } from '../services';
import { buildAppUrl, renderAppLinks } from './app-links';
import { html } from './html';
import { getBrowserLanguage, sendPage } from './layout';
import { pageTexts } from './texts';

const STATIC_DIRECTORY = fileURLToPath(new URL('../../static', import.meta.url));

const FONT_MODULES = {
  'assistant-400.ttf': '@expo-google-fonts/assistant/400Regular/Assistant_400Regular.ttf',
  'assistant-600.ttf': '@expo-google-fonts/assistant/600SemiBold/Assistant_600SemiBold.ttf',
  'frank-ruhl-libre-500.ttf':
    '@expo-google-fonts/frank-ruhl-libre/500Medium/FrankRuhlLibre_500Medium.ttf',
};

/** Anything but a plain route opens the app at its first screen. */
const routeSchema = z
  .string()
  .max(300)
  .regex(/^[\w/-]*(\?[\w=&-]*)?$/)
  .catch('');

function createPageRouter({ settings }: Services): Router {
  const router = express.Router({ strict: true });

  router.get('/open', (request, response) => {
    const route = routeSchema.parse(request.query.path);
    const language = getBrowserLanguage(request);
    sendPage(response, {
      language,
      title: pageTexts[language].openTitle,
      intro: pageTexts[language].openIntro,
      head: html`<meta http-equiv="refresh" content="0; url=${buildAppUrl(route)}" />`,
      content: renderAppLinks(route, language, settings),
    });
  });

  for (const [fileName, moduleName] of Object.entries(FONT_MODULES)) {
    const font = readFileSync(createRequire(import.meta.url).resolve(moduleName));
    router.get(`/static/${fileName}`, (_request, response) => {
      response.type('ttf').set('Cache-Control', 'public, max-age=86400').send(font);
    });
  }
  return router.use('/static', express.static(STATIC_DIRECTORY));
}

export const pagesFeature: Feature = { createPageRouter };
