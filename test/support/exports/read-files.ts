import { parse } from 'csv-parse/sync';
import readXlsxFile from 'read-excel-file/node';
import { getDocumentProxy } from 'unpdf';

/** Returns each page's text, and its text runs with their left edge and baseline in points. */
export async function readPdf(bytes) {
  const pdf = await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0 });
  const pages = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    const page = await pdf.getPage(pageNumber);
    const { items } = await page.getTextContent();
    pages.push({
      width: page.view[2],
      height: page.view[3],
      text: items.map((item) => item.str + (item.hasEOL ? '\n' : '')).join(''),
      runs: items.map(({ str, transform, width }) => ({
        text: str,
        left: transform[4],
        baseline: transform[5],
        width,
      })),
    });
  }
  return { pages, text: pages.map((page) => page.text).join('\n') };
}

/** Splits a sheet into `records`, keyed by heading, and the `footer` rows after the blank row. */
function parseSheet([headings, ...rows]) {
  const toRecord = (row) =>
    Object.fromEntries(headings.map((heading, index) => [heading, row[index]]));
  const blankIndex = rows.findIndex((row) => row.every((cell) => cell === null || cell === ''));
  return {
    headings,
    records: rows.slice(0, blankIndex).map(toRecord),
    footer: rows.slice(blankIndex + 1).map(toRecord),
  };
}

export function readCsv(bytes) {
  return parseSheet(parse(Buffer.from(bytes), { bom: true }));
}

/** Returns the parsed sheets by name. */
export async function readWorkbook(bytes) {
  const sheets = await readXlsxFile(Buffer.from(bytes), { trim: false });
  return Object.fromEntries(sheets.map(({ sheet, data }) => [sheet, parseSheet(data)]));
}

export function countOccurrences(text, substring) {
  return text.split(substring).length - 1;
}

export function removeWhitespace(text) {
  return text.replace(/\s/g, '');
}
