import { NEXT_CURSOR_HEADER } from '@traklin/domain/sync/page';
import cors from 'cors';
import express, { Router, type RequestHandler } from 'express';

import type { PdfPrinter } from './pdf-printer';

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;
const PREFLIGHT_MAX_AGE_SECONDS = 3600;

/** What the browser app needs from the server and a phone does not: CORS and a printer. */
export function createBrowserMiddleware(printer: PdfPrinter): RequestHandler[] {
  const printRouter = Router().post(
    '/dev/print',
    // Requiring this type forces a preflight, which only loopback origins pass.
    express.text({ type: 'text/html', limit: '200mb' }),
    async ({ body: html, query }, response) => {
      if (!html) return response.sendStatus(415);
      try {
        const pageSize = { width: Number(query.width), height: Number(query.height) };
        response.type('pdf').send(await printer.printPdf({ html, pageSize }));
      } catch (error) {
        console.error(String(error));
        response.status(500).type('text').send(String(error));
      }
    },
  );

  return [
    cors({
      origin: LOOPBACK_ORIGIN,
      exposedHeaders: [NEXT_CURSOR_HEADER, 'Retry-After'],
      maxAge: PREFLIGHT_MAX_AGE_SECONDS,
    }),
    printRouter,
  ];
}
