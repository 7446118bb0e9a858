export const MAX_PHOTO_EDGE_PX = 2_048;

/** The long edge of each reduced copy of an image. */
export const REDUCED_EDGES_PX = { print: 1_000, thumbnail: 320 };
export type ReducedVariant = keyof typeof REDUCED_EDGES_PX;

const IMAGE_MIME_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/gif'];

/** True for the raster formats that the server makes thumbnails of and every phone displays. */
export function isImage(file: { mime: string }): boolean {
  return IMAGE_MIME_TYPES.includes(file.mime);
}
