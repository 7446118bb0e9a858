import {
  BRASS,
  drawBox,
  drawEllipse,
  drawPath,
  drawShadow,
  drawStroke,
  type Drawing,
} from './shapes';

function drawPipe(pathData: string, color: string, width: number): string {
  return [
    drawStroke(pathData, color, width),
    drawStroke(pathData, '#0003', width),
    `<g transform="translate(-2 -2)">${drawStroke(pathData, color, width * 0.7)}</g>`,
    `<g transform="translate(${-width / 6} ${-width / 6})">${drawStroke(pathData, '#fff6', width / 6)}</g>`,
  ].join('');
}

export const drawTap: Drawing = (color) =>
  [
    drawShadow(490, 628, 150),
    drawPipe('M470 500V280a98 98 0 0 0-196 0v50', color, 32),
    drawBox([254, 322, 40, 52, 5], color, 'metal'),
    drawPipe('M556 530l22-96', color, 12),
    drawBox([490, 512, 82, 44, 8], color, 'matte'),
    drawBox([440, 470, 60, 150, 8], color, 'metal'),
    drawBox([428, 612, 84, 18, 6], color, 'metal'),
  ].join('');

export const drawBath: Drawing = (color) =>
  [
    drawShadow(410, 616, 330),
    drawPipe('M590 580V270a42 42 0 0 0-84 0v20', BRASS, 15),
    drawPath('M98 392q22 172 112 212q190 30 380 0q90-40 112-212z', color, 'sphere'),
    drawEllipse([400, 392, 302, 40], '#FDFCF9'),
    drawEllipse([400, 393, 284, 30], '#E9E7E1', 'cylinder'),
    drawPath('M218 418l96 8q-4 60 2 122l-92-6q-10-62-6-124z', '#B9694A', 'fabric'),
    drawStroke('M224 520l89 6M225 529l89 6', '#F3E9D8', 2.5),
  ].join('');

export const drawMirror: Drawing = (color) =>
  [
    drawPath('M252 676V312a164 164 0 0 1 328 0v364z', '#0000001a'),
    drawPath('M236 664V300a164 164 0 0 1 328 0v364z', color, 'metal'),
    drawPath('M248 652V300a152 152 0 0 1 304 0v352z', '#DCE5E3', 'matte'),
    drawPath('M400 500V330a52 52 0 0 1 104 0v170z', '#FBFDFB'),
    drawStroke('M452 280v220M400 350h104M400 424h104', '#C3CDCA', 4),
    drawPath('M248 570h304v82H248z', '#8A6F4A38'),
    drawPath('M248 420l232-249q22 14 38 34L248 496zM248 530l286-302l7 16L248 556z', '#ffffff45'),
  ].join('');
