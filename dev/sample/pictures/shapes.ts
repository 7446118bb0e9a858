/** Returns an SVG fragment for an 800 × 800 scene, given the product's main colour. */
export type Drawing = (color: string) => string;

export const BRASS = '#B8914B';
export const OAK = '#C69C68';
export const WALNUT = '#6B4630';
export const LINEN = '#EFE7D8';
export const CHARCOAL = '#2B2C2C';

type Shading = 'matte' | 'cylinder' | 'sphere' | 'metal' | 'wood' | 'fabric';

const OVERLAY_IDS: Record<Shading, string[]> = {
  matte: ['matte'],
  cylinder: ['cylinder'],
  sphere: ['sphere'],
  metal: ['metal'],
  wood: ['grain', 'matte'],
  fabric: ['weave', 'sphere'],
};

/** Each stop is an offset and an opacity: positive for white, negative for black. */
function buildStops(stops: [offset: number, opacity: number][]): string {
  return stops
    .map(([offset, opacity]) => {
      const color = opacity > 0 ? '#fff' : '#1a0f05';
      return `<stop offset="${offset}" stop-color="${color}" stop-opacity="${Math.abs(opacity)}"/>`;
    })
    .join('');
}

// prettier-ignore
export const SHARED_DEFINITIONS = `
  <linearGradient id="matte" x2="0" y2="1">${buildStops([[0, 0.14], [0.4, 0.01], [0.41, 0], [1, -0.2]])}</linearGradient>
  <linearGradient id="cylinder">${buildStops([[0, -0.14], [0.13, 0], [0.14, 0.01], [0.3, 0.18], [0.52, 0.01], [0.53, 0], [1, -0.34]])}</linearGradient>
  <linearGradient id="metal">${buildStops([[0, -0.3], [0.15, 0], [0.16, 0.01], [0.3, 0.55], [0.46, 0.01], [0.47, 0], [0.82, -0.42], [1, -0.18]])}</linearGradient>
  <radialGradient id="sphere" cx=".38" cy=".28" r=".85">${buildStops([[0, 0.18], [0.48, 0.01], [0.49, 0], [1, -0.3]])}</radialGradient>
  <radialGradient id="shadow">${buildStops([[0, -0.36], [0.55, -0.18], [1, 0]])}</radialGradient>
  <radialGradient id="glow"><stop stop-color="#FFF1C9" stop-opacity=".9"/><stop offset="1" stop-color="#FFF1C9" stop-opacity="0"/></radialGradient>
  <pattern id="weave" width="4" height="4" patternUnits="userSpaceOnUse"><path d="M0 1h2M3 2v2" stroke="#000" opacity=".08"/><path d="M0 3h2M3 0v2" stroke="#fff" opacity=".07"/></pattern>
  <pattern id="grain" width="220" height="17" patternUnits="userSpaceOnUse"><path d="M0 3q55-3 110 0t110 0M0 8q80 3 150 0t70 0M0 14q40-2 90 0t130 0" fill="none" stroke="#2a1505" opacity=".13"/></pattern>`;

function drawShape(element: string, color: string, shading?: Shading): string {
  const overlayIds = shading ? OVERLAY_IDS[shading] : [];
  const fills = [color, ...overlayIds.map((id) => `url(#${id})`)];
  return fills.map((fill) => `<${element} fill="${fill}"/>`).join('');
}

export function drawPath(pathData: string, color: string, shading?: Shading): string {
  return drawShape(`path d="${pathData}"`, color, shading);
}

export function drawBox(
  [x, y, width, height, radius = 0]: [number, number, number, number, number?],
  color: string,
  shading?: Shading,
): string {
  const element = `rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}"`;
  return drawShape(element, color, shading);
}

export function drawEllipse(
  [centerX, centerY, radiusX, radiusY = radiusX]: [number, number, number, number?],
  color: string,
  shading?: Shading,
): string {
  const element = `ellipse cx="${centerX}" cy="${centerY}" rx="${radiusX}" ry="${radiusY}"`;
  return drawShape(element, color, shading);
}

export function drawStroke(pathData: string, color: string, width: number): string {
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function drawShadow(centerX: number, centerY: number, radiusX: number): string {
  return drawEllipse([centerX, centerY, radiusX, 16 + radiusX / 16], 'url(#shadow)');
}

export function drawSeries(count: number, drawElement: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawElement(index)).join('');
}
