import { after } from 'node:test';

import { createPdfPrinter } from '@/dev/server/pdf-printer';

/** The Chromium of this test process. */
export const printer = createPdfPrinter();

after(() => printer.close());
