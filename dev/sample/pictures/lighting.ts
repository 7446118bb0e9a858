import {
  BRASS,
  CHARCOAL,
  drawBox,
  drawEllipse,
  drawPath,
  drawSeries,
  drawShadow,
  drawStroke,
  type Drawing,
} from './shapes';

const LIT_GLASS = '#FFF8E4';

export const drawPendant: Drawing = (color) =>
  [
    drawEllipse([400, 540, 330, 240], 'url(#glow)'),
    drawStroke('M400 0v240', CHARCOAL, 5),
    drawBox([380, 216, 40, 66, 6], BRASS, 'metal'),
    drawPath('M184 478a216 206 0 0 1 432 0z', color, 'metal'),
    drawEllipse([400, 478, 216, 36], color),
    drawEllipse([400, 479, 209, 31], '#F5DFA9'),
    drawEllipse([400, 490, 130, 76], 'url(#glow)'),
    drawEllipse([400, 488, 40], '#FFFDF6'),
  ].join('');

export const drawSconce: Drawing = (color) =>
  [
    drawEllipse([400, 250, 230], 'url(#glow)'),
    drawEllipse([400, 550, 230], 'url(#glow)'),
    drawEllipse([412, 410, 86], 'url(#shadow)'),
    drawEllipse([400, 400, 60], color, 'sphere'),
    drawBox([389, 310, 22, 180], color, 'metal'),
    drawEllipse([400, 240, 78], LIT_GLASS, 'sphere'),
    drawEllipse([400, 560, 78], LIT_GLASS, 'sphere'),
    drawEllipse([400, 240, 84], 'url(#glow)'),
    drawEllipse([400, 560, 84], 'url(#glow)'),
    drawBox([368, 308, 64, 18, 6], color, 'metal'),
    drawBox([368, 474, 64, 18, 6], color, 'metal'),
  ].join('');

export const drawTableLamp: Drawing = (color) =>
  [
    drawEllipse([400, 300, 340, 280], 'url(#glow)'),
    drawShadow(416, 634, 170),
    drawBox([390, 360, 20, 56], BRASS, 'metal'),
    drawPath(
      'M372 404h56q0 28 30 48q92 76 4 178q-62 14-124 0q-88-102 4-178q30-20 30-48z',
      color,
      'sphere',
    ),
    drawPath('M320 166q80-12 160 0l88 204q-168 26-336 0z', LIT_GLASS, 'matte'),
    drawSeries(21, (index) =>
      drawStroke(`M${324 + index * 7.6} 168L${240 + index * 16} 372`, '#A9834230', 3),
    ),
  ].join('');
