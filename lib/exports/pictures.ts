import type { ReducedVariant } from '@traklin/domain/files/images';
import pMap from 'p-map';

import type { Block, ExportDocument, Pictures } from './model';
import type { ExportFormat } from './options';

/** Resolves to a data URI, or to null when the picture is neither stored nor downloadable. */
export type PictureReader = (fileId: string, variant: ReducedVariant) => Promise<string | null>;

const READ_CONCURRENCY = 16;
/** Each progress report renders the export sheet again. */
const PROGRESS_STEP_COUNT = 6;

interface PicturePlan {
  /** The distinct pictures of items. */
  fileIds: string[];
  variant: ReducedVariant;
  logoFileId: string | null;
}

function listPictureIds(block: Block): (string | null)[] {
  if (block.type === 'specSheet') return [block.picture?.fileId ?? null];
  if (block.type !== 'table' || !block.fields.some((field) => field.key === 'picture')) return [];
  return block.groups.flatMap((group) =>
    group.rows.map(({ picture }) => (picture?.type === 'picture' ? picture.fileId : null)),
  );
}

export function planPictures(document: ExportDocument, format: ExportFormat): PicturePlan {
  const fileIds = format === 'csv' ? [] : document.blocks.flatMap(listPictureIds);
  const variant = document.blocks[0]?.type === 'specSheet' ? 'print' : 'thumbnail';
  return {
    fileIds: [...new Set(fileIds)].filter((fileId) => fileId !== null),
    variant,
    logoFileId: format === 'pdf' ? document.letterhead.logoFileId : null,
  };
}

export function countMissingPictures({ fileIds }: PicturePlan, pictures: Pictures): number {
  return fileIds.filter((fileId) => !pictures.has(fileId)).length;
}

/** Once `signal` is aborted, it starts no further read and returns what it has. */
export async function loadPictures(
  { fileIds, variant, logoFileId }: PicturePlan,
  readPicture: PictureReader,
  { signal, onProgress }: { signal?: AbortSignal; onProgress?: (fraction: number) => void } = {},
): Promise<Pictures> {
  const pictures = new Map<string, string>();
  const allFileIds = logoFileId === null ? fileIds : [logoFileId, ...fileIds];
  const progressInterval = Math.ceil(allFileIds.length / PROGRESS_STEP_COUNT);
  let readCount = 0;

  async function loadPicture(fileId: string) {
    if (signal?.aborted) return;
    const dataUri = await readPicture(fileId, fileId === logoFileId ? 'print' : variant);
    if (dataUri !== null) pictures.set(fileId, dataUri);
    readCount += 1;
    if (readCount % progressInterval === 0) onProgress?.(readCount / allFileIds.length);
  }

  await pMap(allFileIds, loadPicture, { concurrency: READ_CONCURRENCY });
  return pictures;
}

/** Shares concurrent reads and keeps successful ones. An unavailable picture is tried again. */
export function createCachedPictureReader(readPicture: PictureReader): PictureReader {
  const reads = new Map<string, Promise<string | null>>();
  return async (fileId, variant) => {
    const key = `${variant}/${fileId}`;
    // An unreadable file counts as a missing picture rather than failing the export.
    const read = reads.get(key) ?? readPicture(fileId, variant).catch(() => null);
    reads.set(key, read);
    const dataUri = await read;
    if (dataUri === null) reads.delete(key);
    return dataUri;
  };
}
