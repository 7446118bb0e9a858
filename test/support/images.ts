import sharp from 'sharp';

export function createJpeg({ width = 64, height = 48, orientation = 1, exif = {} } = {}) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } })
    .withExif(exif)
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
}
