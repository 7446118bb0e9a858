import type { ComponentType } from 'react';

import type { LocalPath } from './local-files';

export interface PrintRequest {
  /** A complete document with a doctype, an `@page` rule, and fonts and images inlined. */
  html: string;
  /** In points (1/72 inch). A4 is 595 × 842 and Letter is 612 × 792. */
  pageSize: { width: number; height: number };
  /** In points. iOS reads these; Android and Chromium read the `@page` rule. */
  margins: { top: number; right: number; bottom: number; left: number };
  /** The last segment is the file name that the share sheet shows. */
  outputPath: LocalPath;
}

export interface Printer {
  /** The caller runs one request at a time and applies its own timeout. */
  printToFile(request: PrintRequest): Promise<void>;
}

export interface DocumentPreviewProps {
  html: string;
  /** The document's layout width in CSS pixels, which is scaled to the component's width. */
  contentWidth: number;
  accessibilityLabel: string;
}

/** Fills its parent and scrolls. Scripts and navigation are disabled. */
export type DocumentPreview = ComponentType<DocumentPreviewProps>;
