import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Language } from '@traklin/domain/account/session';

import { DOCUMENT_CATALOG } from '@/lib/exports/catalog';
import type { ExportSource } from '@/lib/exports/documents/context';
import type { ExportJob } from '@/lib/exports/export-job';
import { createDefaultOptions } from '@/lib/exports/options';

import { exportFile } from '../documents/export-file';
import { loadSampleSource } from '../documents/sample-source';
import { listSampleTargets } from '../documents/sample-targets';
import { SAMPLE_TIME_ZONE } from '../sample/sample-context';
import { createPdfPrinter } from '../server/pdf-printer';
import { runWithSampleServer } from '../server/sample-server';

/** Lists each document in every format, and as a PDF for each audience other than the default. */
function listJobs(source: ExportSource, language: Language): ExportJob[] {
  return listSampleTargets(source, language).flatMap((target) => {
    const { formats, audiences } = DOCUMENT_CATALOG[target.kind];
    const defaults = createDefaultOptions(target, { format: 'pdf', language, paper: 'a4' });
    const variants = [
      ...formats.map((format) => ({ format })),
      ...audiences
        .filter((audience) => audience !== defaults.audience)
        .map((audience) => ({ audience })),
    ];
    return variants.map((variant) => ({
      target,
      source,
      options: { ...defaults, includeTeam: true, ...variant },
    }));
  });
}

const [, , outputDirectory] = process.argv;
if (!outputDirectory) {
  console.error('Usage: npm run documents -- DIRECTORY');
  process.exit(1);
}

// A timesheet shows clock times in the device's zone.
process.env.TZ = SAMPLE_TIME_ZONE;
const printer = createPdfPrinter();
try {
  await runWithSampleServer(async (apiUrl) => {
    const { source, readPicture } = await loadSampleSource(apiUrl);
    for (const language of ['en', 'he'] as const) {
      await mkdir(path.join(outputDirectory, language), { recursive: true });
      for (const job of listJobs(source, language)) {
        const { name, bytes } = await exportFile(job, printer, readPicture);
        const filePath = path.join(outputDirectory, language, name);
        await writeFile(filePath, bytes);
        console.log(filePath);
      }
    }
  });
} finally {
  await printer.close();
}
