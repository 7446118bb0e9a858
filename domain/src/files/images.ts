export const MAX_PHOTO_EDGE_PX = 2_048;

const IMAGE_MIME_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/gif'];

/** True for the raster formats that the server makes thumbnails of and every phone displays. */
export function isImage(file: { mime: string }): boolean {
  return IMAGE_MIME_TYPES.includes(file.mime);
}
