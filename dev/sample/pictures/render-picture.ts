import sharp from 'sharp';

import { drawBath, drawMirror, drawTap } from './fixtures';
import { drawCoffeeTable, drawDiningTable, drawNightstand, drawSideboard } from './furniture';
import { drawPendant, drawSconce, drawTableLamp } from './lighting';
import { drawArmchair, drawBed, drawChair, drawSofa, drawStools } from './seating';
import { drawBox, drawPath, SHARED_DEFINITIONS } from './shapes';
import { drawCurtains, drawParquet, drawRug, drawTiles } from './surfaces';

const SCENES = {
  armchair: { draw: drawArmchair, background: '#E4DCCD', hasFloor: true },
  bath: { draw: drawBath, background: '#C5CFC6', hasFloor: true },
  bed: { draw: drawBed, background: '#E7DFD3', hasFloor: true },
  chair: { draw: drawChair, background: '#D5DBD2', hasFloor: true },
  coffeeTable: { draw: drawCoffeeTable, background: '#C9D2CF', hasFloor: true },
  curtains: { draw: drawCurtains, background: '#E5DED2', hasFloor: true },
  diningTable: { draw: drawDiningTable, background: '#DDD9CE', hasFloor: true },
  mirror: { draw: drawMirror, background: '#DDBFA9', hasFloor: false },
  nightstand: { draw: drawNightstand, background: '#D3D8D9', hasFloor: true },
  parquet: { draw: drawParquet, background: '#E6DFD2', hasFloor: false },
  pendant: { draw: drawPendant, background: '#8FA39B', hasFloor: false },
  rug: { draw: drawRug, background: '#DCCFBA', hasFloor: false },
  sconce: { draw: drawSconce, background: '#B98468', hasFloor: false },
  sideboard: { draw: drawSideboard, background: '#DFD8CB', hasFloor: true },
  sofa: { draw: drawSofa, background: '#E8DFD0', hasFloor: true },
  stools: { draw: drawStools, background: '#E3DDD3', hasFloor: true },
  tableLamp: { draw: drawTableLamp, background: '#A9B3AE', hasFloor: true },
  tap: { draw: drawTap, background: '#D6DCD8', hasFloor: true },
  tiles: { draw: drawTiles, background: '#EAE4D8', hasFloor: false },
};

export type SamplePicture = [scene: keyof typeof SCENES, color: string];

const FLOOR = drawBox([0, 556, 800, 244], '#FFFFFF40') + drawBox([0, 554, 800, 3], '#00000012');
const WINDOW_LIGHT = drawPath('M0 0h210l330 556H250L0 150zM250 0h110l330 556H580z', '#FFFFFF1C');

/** Returns a square JPEG of a drawn product. */
export function renderPicture([scene, color]: SamplePicture): Promise<Buffer> {
  const { draw, background, hasFloor } = SCENES[scene];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1000" height="1000" viewBox="0 0 800 800">
    <defs>${SHARED_DEFINITIONS}</defs>
    ${drawBox([0, 0, 800, 800], background, 'matte')}
    ${hasFloor ? WINDOW_LIGHT + FLOOR : ''}
    ${draw(color)}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 88 }).toBuffer();
}
