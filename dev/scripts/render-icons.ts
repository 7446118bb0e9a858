import { mkdir, readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

import { THEMES } from '@/constants/colors';

const IMAGE_SIZE = 1024;
const assetsDirectory = fileURLToPath(new URL('../../assets', import.meta.url));
const { colors } = THEMES.light;

const images = [
  { name: 'icon', color: colors.background, markSize: 720, background: colors.accent },
  // Android's launcher masks keep only the central 61% of an adaptive icon.
  { name: 'adaptive-icon', color: colors.background, markSize: 540 },
  { name: 'splash-icon', color: colors.accent, markSize: IMAGE_SIZE },
  { name: 'splash-icon-dark', color: THEMES.dark.colors.accent, markSize: IMAGE_SIZE },
];

const markSvg = await readFile(`${assetsDirectory}/mark.svg`, 'utf8');
await mkdir(`${assetsDirectory}/images`, { recursive: true });

for (const { name, color, markSize, background } of images) {
  const image = sharp(Buffer.from(markSvg.replace('currentColor', color)))
    .resize(markSize)
    .extend({
      ...Object.fromEntries(
        ['top', 'right', 'bottom', 'left'].map((side) => [side, (IMAGE_SIZE - markSize) / 2]),
      ),
      background: background ?? 'transparent',
    });
  // The App Store refuses an icon with an alpha channel.
  if (background) image.flatten({ background });
  await image.toFile(`${assetsDirectory}/images/${name}.png`);
}
