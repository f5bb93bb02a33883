import type { MoodEmoji } from '@/lib/attachments/moods';
import type { Point } from '@/lib/map/camera';
import type { MapSnapshot } from '@/lib/map/mapSnapshot';
import { computeChartLayout, type ChartData } from '@/lib/report/chartLayout';

import { html, type Html } from './html';
import { PAPER_COLORS } from './pdfDocument';
import { buildRouteSvg } from './routeSvg';
import { MOOD_MARKER_RADIUS, type SummaryMap } from './summaryMap';

const CHART_WIDTH = 650;
const { marker, mapLand, outline, primary, surfaceVariant } = PAPER_COLORS;

function buildMoodMarker({ x, y, emoji }: Point & { emoji: MoodEmoji }): Html {
  return html`<g transform="translate(${x.toFixed(1)} ${y.toFixed(1)})">
    <circle r="${MOOD_MARKER_RADIUS - 0.5}" fill="${marker}" stroke="${outline}" />
    <text y="6.5" font-size="19" text-anchor="middle">${emoji}</text>
  </g>`;
}

export function buildMapSvg(map: SummaryMap, snapshot: MapSnapshot | null): Html {
  return html`<svg viewBox="0 0 ${map.size.width} ${map.size.height}">
    <rect width="100%" height="100%" fill="${mapLand}" />
    ${snapshot && html`<image href="${snapshot.dataUri}" width="100%" height="100%" />`}
    ${buildRouteSvg(map, { colors: PAPER_COLORS, hasGrid: !snapshot })}
    ${map.moodMarkers.map(buildMoodMarker)}
  </svg>`;
}

/** The Report's chart of moods along the time axis. */
export function buildMoodChartSvg(chartData: ChartData): Html {
  const layout = computeChartLayout(chartData, CHART_WIDTH);
  const pauseBands = layout.pauseBands.map(
    ({ x, width }) =>
      html`<rect x="${x}" width="${width}" height="100%" rx="4" fill="${surfaceVariant}" />`,
  );
  const dots = layout.moodPoints.map(
    ({ x, y }) => html`<circle cx="${x}" cy="${y}" r="3" fill="${primary}" />`,
  );
  return html`<svg viewBox="0 0 ${CHART_WIDTH} ${layout.height}">
    ${pauseBands}
    <path d="${layout.moodLinePath}" fill="none" stroke="${primary}" stroke-width="2" />
    ${dots} ${layout.moodMarkers.map(buildMoodMarker)}
  </svg>`;
}
