import { ImageManipulator, type ImageResult, type SaveOptions } from 'expo-image-manipulator';

/** Encodes a copy of the image whose long edge is at most `maxEdgePx`. */
export async function resizeImage(
  uri: string,
  maxEdgePx: number,
  saveOptions: SaveOptions,
): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  // The upright size is known only after decoding.
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) > maxEdgePx) {
    context.resize(width >= height ? { width: maxEdgePx } : { height: maxEdgePx });
  }
  const resized = await context.renderAsync();
  const result = await resized.saveAsync(saveOptions);

  // Native bitmaps take tens of megabytes each, so they must not wait for garbage collection.
  for (const nativeObject of [original, resized, context]) nativeObject.release();
  return result;
}
