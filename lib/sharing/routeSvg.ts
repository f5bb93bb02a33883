import { range } from 'd3-array';

import type { Point, Size } from '@/lib/map/camera';
import type { Colors } from '@/lib/theme/colors';
import { ROUTE_CASING_WIDTH, ROUTE_LINE_WIDTH } from '@/lib/theme/metrics';

import { html, type Html } from './html';
import type { SummaryMap } from './summaryMap';

const GRID_SPACING = 20;
const END_PIN_RADIUS = 6;

/** One path of dots, because PDF renderers blur an SVG pattern. */
function buildGridPath({ width, height }: Size): string {
  const rows = range(GRID_SPACING / 2, height, GRID_SPACING);
  return range(GRID_SPACING / 2, width, GRID_SPACING)
    .flatMap((x) => rows.map((y) => `M${x} ${y}h0.1`))
    .join('');
}

function buildEndPin({ x, y }: Point, fill: string, stroke: string): Html {
  return html`<circle
    cx="${x.toFixed(1)}"
    cy="${y.toFixed(1)}"
    r="${END_PIN_RADIUS}"
    fill="${fill}"
    stroke="${stroke}"
    stroke-width="3"
  />`;
}

/** The line and its end pins on a transparent background, for the picture, the PDF and the previews. */
export function buildRouteSvg(
  { size, paths, endPins }: SummaryMap,
  { colors, hasGrid }: { colors: Colors; hasGrid: boolean },
): Html {
  const { marker, outline, routeCasing } = colors;
  const strokes = [
    { path: hasGrid ? buildGridPath(size) : '', color: outline, width: 2 },
    { path: paths.casingPath, color: routeCasing, width: ROUTE_CASING_WIDTH },
    ...paths.bandPaths.map(({ path, color }) => ({ path, color, width: ROUTE_LINE_WIDTH })),
  ]
    .filter(({ path }) => path !== '')
    .map(
      ({ path, color, width }) =>
        html`<path d="${path}" stroke="${color}" stroke-width="${width}" />`,
    );
  return html`<svg viewBox="0 0 ${size.width} ${size.height}">
    <g fill="none" stroke-linecap="round" stroke-linejoin="round">${strokes}</g>
    ${endPins && buildEndPin(endPins.end, routeCasing, marker)}
    ${endPins && buildEndPin(endPins.start, marker, routeCasing)}
  </svg>`;
}
