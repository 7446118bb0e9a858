import type { ReducedVariant } from '@traklin/domain/files/images';

import { buildDocument } from './build-document';
import type { ExportSource } from './documents/context';
import type { ExportDocument } from './model';
import type { ExportOptions, ExportTarget } from './options';
import { planPictures } from './pictures';

/** Pictures are inlined in one string, whose size a phone's web view limits. */
const MAX_PICTURE_COUNTS: Record<ReducedVariant, number> = { thumbnail: 600, print: 100 };

export interface ExportJob {
  target: ExportTarget;
  options: ExportOptions;
  source: ExportSource;
}

export interface PictureOverflow {
  pictureCount: number;
  maxCount: number;
}

/** Past the limit on pictures, builds the document without them and reports the overflow. */
export function buildJobDocument({ target, options, source }: ExportJob): {
  document: ExportDocument;
  pictureOverflow: PictureOverflow | null;
} {
  const document = buildDocument(target, options, source);
  const { fileIds, variant } = planPictures(document, options.format);
  const maxCount = MAX_PICTURE_COUNTS[variant];
  if (fileIds.length <= maxCount) return { document, pictureOverflow: null };
  return {
    document: buildDocument(target, { ...options, includePictures: false }, source),
    pictureOverflow: { pictureCount: fileIds.length, maxCount },
  };
}
