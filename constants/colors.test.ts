import assert from 'node:assert/strict';
import { test } from 'node:test';

import axe from 'axe-core';

import { THEMES } from './colors';

const MIN_TEXT_CONTRAST = 4.5;
const TONES = ['neutral', 'accent', 'success', 'warning', 'danger', 'info'];
const BACKGROUNDS = ['background', 'surface', ...TONES.map((tone) => `${tone}Tint`)];
const COLOR_PAIRS = [
  ...['text', 'muted', ...TONES].flatMap((foreground) =>
    BACKGROUNDS.map((background) => [foreground, background]),
  ),
  ['onAccent', 'accent'],
  ['onAccent', 'danger'],
];

const { Color, getContrast } = axe.commons.color;
const parseColor = (hex) => new Color().parseString(hex);

for (const { scheme, colors } of Object.values(THEMES)) {
  test(`every ${scheme} text colour has a contrast of 4.5 on every background`, () => {
    const failingPairs = COLOR_PAIRS.filter(
      ([foreground, background]) =>
        getContrast(parseColor(colors[background]), parseColor(colors[foreground])) <
        MIN_TEXT_CONTRAST,
    );
    assert.deepEqual(failingPairs, []);
  });
}
