import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';

import { buildJobDocument, type ExportJob } from '@/lib/exports/export-job';
import type { DocumentFonts } from '@/lib/exports/pdf/stylesheet';
import type { PictureReader } from '@/lib/exports/pictures';
import { writeExport, type ExportServices } from '@/lib/exports/write-export';

import type { PdfPrinter } from '../server/pdf-printer';

const require = createRequire(import.meta.url);

function readFont(fontPath: string): Promise<string> {
  return readFile(require.resolve(`@expo-google-fonts/${fontPath}.ttf`), 'base64');
}

async function readFonts(): Promise<DocumentFonts> {
  return {
    regular: await readFont('assistant/400Regular/Assistant_400Regular'),
    semibold: await readFont('assistant/600SemiBold/Assistant_600SemiBold'),
    serif: await readFont('frank-ruhl-libre/500Medium/FrankRuhlLibre_500Medium'),
  };
}

/** Runs the app's export pipeline in Node, with its temporary files in memory. */
export async function exportFile(
  job: ExportJob,
  pdfPrinter: Pick<PdfPrinter, 'printPdf'>,
  readPicture: PictureReader,
): Promise<{ name: string; bytes: Buffer }> {
  const bytesByPath = new Map<string, Uint8Array>();
  const services: ExportServices = {
    files: {
      writeBytes: async (filePath, bytes) => void bytesByPath.set(filePath, bytes),
      remove: async (filePath) => void bytesByPath.delete(filePath),
    },
    printer: {
      printToFile: async (request) =>
        void bytesByPath.set(request.outputPath, await pdfPrinter.printPdf(request)),
    },
    readFonts,
    readPicture,
  };

  const { format, paper } = job.options;
  const { document } = buildJobDocument(job);
  const file = await writeExport({ document, format, paper }, services);
  const bytes = file && bytesByPath.get(file.path);
  if (!bytes) throw new Error(`Export of ${job.target.kind} wrote no ${format} file`);
  return { name: path.basename(file.path), bytes: Buffer.from(bytes) };
}
