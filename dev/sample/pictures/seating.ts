import {
  BRASS,
  CHARCOAL,
  drawBox,
  drawPath,
  drawSeries,
  drawShadow,
  drawStroke,
  LINEN,
  OAK,
  WALNUT,
  type Drawing,
} from './shapes';

export const drawSofa: Drawing = (color) =>
  [
    drawShadow(410, 606, 380),
    drawPath('M128 550h26l-9 56h-12zM646 550h26l-5 56h-12z', WALNUT, 'matte'),
    drawBox([112, 312, 576, 200, 44], color, 'fabric'),
    drawBox([112, 312, 576, 200, 44], '#0003'),
    drawSeries(3, (index) => drawBox([146 + index * 170, 292, 168, 176, 36], color, 'fabric')),
    drawBox([100, 498, 600, 62, 16], color, 'fabric'),
    drawBox([100, 498, 600, 62, 16], '#0002'),
    drawSeries(3, (index) => drawBox([146 + index * 170, 448, 168, 66, 24], color, 'fabric')),
    drawPath('M166 352q62 2 112-14q2 58 20 108q-58 0-114 14q0-56-18-108z', LINEN, 'fabric'),
    drawPath('M534 352q50 14 102 12q-14 48-12 98q-52-12-104-10q16-48 14-100z', '#C98B52', 'fabric'),
    drawBox([74, 388, 78, 172, 36], color, 'fabric'),
    drawBox([648, 388, 78, 172, 36], color, 'fabric'),
  ].join('');

export const drawArmchair: Drawing = (color) =>
  [
    drawShadow(410, 632, 270),
    drawStroke('M292 520l-14 84M508 520l14 84', '#4A2F20', 16),
    drawBox([262, 196, 276, 290, 64], color, 'fabric'),
    drawSeries(3, (index) => drawStroke(`M${332 + index * 68} 204v250`, '#0000001c', 3)),
    drawBox([236, 510, 328, 26, 6], WALNUT, 'wood'),
    drawBox([240, 432, 320, 88, 38], color, 'fabric'),
    drawPath('M212 392h28l-8 248h-18z', WALNUT, 'cylinder'),
    drawPath('M560 392h28l-2 248h-18z', WALNUT, 'cylinder'),
    drawPath('M264 336v26l-16 34q-4 8-14 8h-26q-16-2-8-18z', WALNUT, 'wood'),
    drawPath('M536 336v26l16 34q4 8 14 8h26q16-2 8-18z', WALNUT, 'wood'),
  ].join('');

export const drawChair: Drawing = (color) =>
  [
    drawShadow(408, 640, 210),
    drawStroke('M312 236l10 220l-12 154M488 236l-10 220l12 154', color, 16),
    drawStroke('M318 550h164', color, 9),
    drawSeries(5, (index) =>
      drawStroke(`M${344 + index * 28} 230L${352 + index * 24} 440`, color, 8),
    ),
    drawPath('M280 206q120-48 240 0q12 26-2 52q-118-40-236 0q-14-26-2-52z', color, 'wood'),
    drawStroke('M286 572h228', color, 10),
    drawPath('M284 470h26l-22 180h-15z', color, 'cylinder'),
    drawPath('M490 470h26l11 180h-15z', color, 'cylinder'),
    drawBox([268, 458, 264, 26, 12], color, 'wood'),
    drawPath('M312 420h176q22 2 40 34q4 14-14 14H286q-18 0-14-14q18-32 40-34z', LINEN, 'fabric'),
  ].join('');

function drawSingleStool(color: string): string {
  return [
    drawShadow(6, 636, 140),
    drawStroke('M-30 290l-18 316M30 290l18 316', CHARCOAL, 8),
    drawStroke('M-72 510a72 17 0 1 0 144 0a72 17 0 1 0-144 0', BRASS, 7),
    drawStroke('M-56 290l-28 350M56 290l28 350', CHARCOAL, 10),
    drawBox([-88, 278, 176, 22, 10], WALNUT, 'wood'),
    drawBox([-80, 178, 160, 80, 34], color, 'sphere'),
    drawBox([-96, 238, 192, 50, 25], color, 'sphere'),
  ].join('');
}

export const drawStools: Drawing = (color) =>
  drawSeries(
    2,
    (index) => `<g transform="translate(${275 + index * 250})">${drawSingleStool(color)}</g>`,
  );

export const drawBed: Drawing = (color) =>
  [
    drawShadow(405, 634, 390),
    drawSeries(8, (index) => drawBox([152 + index * 62, 216, 62, 280, 30], color, 'fabric')),
    drawPath('M124 600h26l-4 36h-16zM650 600h26l-6 36h-16z', OAK, 'matte'),
    drawBox([200, 346, 194, 96, 34], '#FBF8F1', 'fabric'),
    drawBox([406, 346, 194, 96, 34], '#FBF8F1', 'fabric'),
    drawBox([102, 552, 596, 56, 16], color, 'fabric'),
    drawPath(
      'M190 420h420q20 0 34 18l54 72q10 16 6 62H96q-4-46 6-62l54-72q14-18 34-18z',
      '#F7F2E8',
      'matte',
    ),
    drawBox([322, 382, 156, 66, 22], '#B9694A', 'fabric'),
    drawPath('M126 478h548l26 34q10 20 6 74q-306 14-612 0q-4-54 6-74z', '#CDB999', 'fabric'),
    drawStroke('M104 516q296 8 592 0', '#ffffff38', 4),
  ].join('');
