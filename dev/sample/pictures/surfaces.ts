import {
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

const GLAZE_TINTS = ['#fff0', '#fff2', '#0001', '#fff1', '#0002', '#fff3', '#fff0'];

export const drawTiles: Drawing = (color) =>
  drawSeries(50, (index) => {
    const column = index % 10;
    const row = Math.floor(index / 10);
    const x = column * 80 + 3;
    const y = row * 200 - (column % 2) * 100 + 3;
    const tint = GLAZE_TINTS[(index * index + row * 3) % GLAZE_TINTS.length] ?? color;
    return [
      drawBox([x, y, 74, 194, 5], color, 'sphere'),
      drawBox([x, y, 74, 194, 5], tint),
      drawStroke(`M${x + 9} ${y + 12}v${30 + ((index * 37) % 90)}`, '#ffffff38', 4),
    ].join('');
  });

export const drawParquet: Drawing = (color) => {
  const planks = drawSeries(110, (index) => {
    const step = (index % 22) - 11;
    const band = Math.floor(index / 22) - 2;
    const drawPlank = (tintIndex: number) =>
      drawBox([1, 1, 238, 58], color, 'wood') +
      drawBox([1, 1, 238, 58], GLAZE_TINTS[tintIndex % GLAZE_TINTS.length] ?? color);
    return `<g transform="translate(${step * 60 + band * 240} ${step * 60 - band * 240})">
      ${drawPlank(index * index)}<g transform="translate(60 60) rotate(90)">${drawPlank(index * 3)}</g></g>`;
  });
  return `${drawBox([0, 0, 800, 800], '#6B4E30')}<g transform="translate(400 400) rotate(45)">${planks}</g>`;
};

export const drawRug: Drawing = (color) => {
  const rug = [
    drawBox([146, 208, 520, 400, 8], '#0002'),
    drawSeries(40, (index) => drawStroke(`M116 ${205 + index * 10}h568`, '#F8F3E8', 3.5)),
    drawBox([140, 200, 520, 400, 6], color),
    drawStroke('M166 226h468v348H166z', LINEN, 5),
    drawStroke('M182 242h436v316H182z', '#0004', 3),
    drawSeries(12, (index) => {
      const centerX = 250 + (index % 4) * 100;
      const centerY = 300 + Math.floor(index / 4) * 100;
      return (
        drawStroke(`M${centerX} ${centerY - 50}l50 50l-50 50l-50-50z`, LINEN, 5) +
        drawPath(
          `M${centerX} ${centerY - 18}l18 18l-18 18l-18-18z`,
          index % 2 ? '#E0B66C' : '#283C40',
        )
      );
    }),
    drawBox([140, 200, 520, 400, 6], 'none', 'fabric'),
  ].join('');
  return `<g transform="rotate(-7 400 400)">${rug}</g>`;
};

export const drawCurtains: Drawing = (color) =>
  [
    drawShadow(400, 620, 360),
    drawBox([250, 170, 300, 350], '#F7FAF6'),
    drawEllipse([400, 380, 280], 'url(#glow)'),
    drawStroke('M250 170h300v350H250zM400 170v350M250 290h300M250 404h300', '#CFC8BA', 7),
    drawStroke('M112 142h576', CHARCOAL, 7),
    ...[136, 484].map((startX) =>
      drawSeries(6, (index) => drawBox([startX + index * 30, 148, 31, 470, 11], color, 'cylinder')),
    ),
  ].join('');
