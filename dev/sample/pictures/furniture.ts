import {
  BRASS,
  CHARCOAL,
  drawBox,
  drawEllipse,
  drawPath,
  drawSeries,
  drawShadow,
  drawStroke,
  LINEN,
  type Drawing,
} from './shapes';

function drawBranch(angle: number): string {
  const leaves = drawSeries(7, (index) => {
    const leaf = drawPath('M0 0q13-15 0-38q-13 23 0 38z', index % 3 ? '#66795A' : '#86977A');
    return `<g transform="translate(0 ${-34 - index * 13}) rotate(${index % 2 ? 42 : -42})">${leaf}</g>`;
  });
  return `<g transform="translate(0 -72) rotate(${angle})">${drawStroke('M0 0v-114', '#55482F', 2.5)}${leaves}</g>`;
}

function drawVase(centerX: number, baseY: number, color: string): string {
  const vase = drawPath('M-20 0q-32-36 8-66v-18h24v18q40 30 8 66z', color, 'cylinder');
  return `<g transform="translate(${centerX} ${baseY})">${[-24, 16].map(drawBranch).join('')}${vase}</g>`;
}

export const drawDiningTable: Drawing = (color) =>
  [
    drawShadow(410, 622, 350),
    drawSeries(7, (index) => drawBox([190 + index * 16, 400, 16, 222, 6], color, 'cylinder')),
    drawSeries(7, (index) => drawBox([498 + index * 16, 400, 16, 222, 6], color, 'cylinder')),
    drawPath('M190 410h112v56l-112-14zM498 410h112v42l-112 14z', '#0003'),
    drawPath('M84 378v16a316 44 0 0 0 632 0v-16z', color, 'cylinder'),
    drawPath('M84 378v16a316 44 0 0 0 632 0v-16z', '#0002'),
    drawEllipse([400, 378, 316, 44], color, 'wood'),
    drawVase(350, 380, LINEN),
    drawPath('M420 356h104q-8 32-52 32t-52-32z', CHARCOAL, 'cylinder'),
  ].join('');

export const drawCoffeeTable: Drawing = (color) =>
  [
    drawShadow(410, 612, 310),
    drawBox([360, 440, 84, 146, 16], color, 'cylinder'),
    drawBox([360, 440, 84, 146, 16], '#0003'),
    drawPath('M222 440h104v166a52 14 0 0 1-104 0z', color, 'cylinder'),
    drawPath('M474 440h104v166a52 14 0 0 1-104 0z', color, 'cylinder'),
    drawPath('M222 460h104v62l-104-18zM474 460h104v44l-104 18z', '#0002'),
    drawPath('M140 404v34a260 62 0 0 0 520 0v-34z', color, 'cylinder'),
    drawEllipse([400, 404, 260, 62], color, 'wood'),
    drawEllipse([400, 404, 260, 62], '#fff4'),
    drawBox([256, 394, 150, 20, 3], '#2F5D62', 'matte'),
    drawBox([268, 377, 126, 17, 3], '#F6F1E6', 'matte'),
    drawVase(490, 410, '#A85B3E'),
  ].join('');

export const drawSideboard: Drawing = (color) =>
  [
    drawShadow(410, 620, 360),
    drawBox([188, 176, 164, 208, 2], CHARCOAL),
    drawBox([194, 182, 152, 196], '#F6F1E6'),
    drawPath('M222 350v-70a48 48 0 0 1 96 0v70z', '#C0764F'),
    drawEllipse([296, 226, 18], '#D9B567'),
    drawStroke('M170 560l-8 60M630 560l8 60', BRASS, 10),
    drawSeries(40, (index) => drawBox([120 + index * 14, 394, 14, 166], color, 'cylinder')),
    drawStroke('M260 398v158M400 398v158M540 398v158', '#0007', 2.5),
    drawBox([116, 554, 568, 12, 4], color, 'wood'),
    drawBox([110, 382, 580, 16, 6], '#EEE9E0', 'matte'),
    ...[244, 276, 524, 556].map((centerX) => drawEllipse([centerX, 462, 8], '#D6B26A', 'sphere')),
    drawVase(560, 382, LINEN),
  ].join('');

export const drawNightstand: Drawing = (color) =>
  [
    drawShadow(408, 640, 220),
    drawPath('M280 560h24l-16 82h-13zM496 560h24l5 82h-13z', color, 'matte'),
    drawBox([250, 366, 300, 204, 26], color, 'wood'),
    drawBox([264, 380, 272, 176, 15], '#0007'),
    drawSeries(2, (index) => drawBox([267, 383 + index * 87, 266, 83, 12], color, 'wood')),
    drawSeries(2, (index) => drawEllipse([400, 424 + index * 87, 10], '#D6B26A', 'sphere')),
    drawBox([286, 348, 112, 18, 3], '#2F5D62', 'matte'),
    drawVase(462, 366, LINEN),
  ].join('');
