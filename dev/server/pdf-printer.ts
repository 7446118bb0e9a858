import { chromium, type Browser } from '@playwright/test';

import type { PrintRequest } from '@/lib/device/printer';

import { getChromiumOptions } from '../chromium';

const POINTS_PER_INCH = 72;

export interface PdfPrinter {
  printPdf(request: Pick<PrintRequest, 'html' | 'pageSize'>): Promise<Buffer>;
  close(): Promise<void>;
}

/** Starts Chromium on the first print, so that the development server runs without it. */
export function createPdfPrinter(): PdfPrinter {
  let browserPromise: Promise<Browser> | undefined;

  return {
    async printPdf({ html, pageSize }) {
      browserPromise ??= chromium.launch({ ...getChromiumOptions(), handleSIGINT: false });
      const browser = await browserPromise;
      const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
      try {
        await page.setContent(html);
        return await page.pdf({
          width: `${pageSize.width / POINTS_PER_INCH}in`,
          height: `${pageSize.height / POINTS_PER_INCH}in`,
          preferCSSPageSize: true,
          printBackground: true,
        });
      } finally {
        await page.close();
      }
    },

    async close() {
      const browser = await browserPromise;
      await browser?.close();
    },
  };
}
