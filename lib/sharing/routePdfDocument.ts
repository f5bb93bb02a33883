import { countMoods, getMood } from '@/lib/attachments/moods';
import { buildSpeedLegend } from '@/lib/map/speedLegend';
import { getChartTitle } from '@/lib/report/chartText';
import { getRouteSpan } from '@/lib/report/timeSpan';

import { html, type Html } from './html';
import { buildStatisticsHtml, PAPER_COLORS, type PdfDocument } from './pdfDocument';
import { buildMapSvg, buildMoodChartSvg } from './pdfFigures';
import type { RouteSummary } from './routeSummary';
import { splitIntoSlices } from './slices';
import {
  formatStartTime,
  listMoods,
  listPdfStatistics,
  listTextEntries,
  type TextEntry,
} from './summaryContent';

export const ROUTE_PDF_LABEL = 'Walk summary';
export const NO_PATH_TEXT = 'No path was recorded on this walk.';

const COLUMN_COUNT = 3;
const HAIRLINE = `1px solid ${PAPER_COLORS.outlineVariant}`;

const STYLES = `
  svg { display: block; width: 100%; }
  .keep-together { break-inside: avoid; }
  .caption { font-size: 12px; line-height: 17px; color: ${PAPER_COLORS.onSurfaceVariant}; }
  .spread { display: flex; justify-content: space-between; gap: 16px; }
  .description { margin-bottom: 16px; }
  .map { border-radius: 14px; overflow: hidden; margin-bottom: 6px; }
  .legend { display: flex; gap: 6px; margin: 10px 0 16px; }
  .legend > div { flex: 1; }
  .legend i { display: block; height: 5px; margin-bottom: 4px; border-radius: 3px; }
  .legend b { color: ${PAPER_COLORS.onSurface}; }
  .chart { padding: 16px; border: ${HAIRLINE}; border-radius: 14px; }
  .chart .chips { margin-top: 10px; }
  .entries { display: flex; padding: 7px 0; border-top: ${HAIRLINE}; break-inside: avoid; }
  .entry-heading { display: flex; flex: none; gap: 8px; width: calc(100% / ${COLUMN_COUNT}); }
  .entry-heading time { min-width: 40px; }
  .photos { display: flex; gap: 10px; margin-bottom: 10px; break-inside: avoid; }
  .photos figure { width: calc((100% - 20px) / ${COLUMN_COUNT}); }
  .photos img { display: block; width: 100%; height: 166px; object-fit: cover; border-radius: 10px; margin-bottom: 3px; }
`;

export interface PdfPhoto {
  t: number;
  jpegBase64: string;
}

function formatTime({ draft, formatter }: RouteSummary, timeMs: number): string {
  return formatter.formatTime(timeMs, draft.content.route.utcOffsetMinutes);
}

/** Keeps a heading on the page of its first row, since WebKit ignores `break-after`. */
function buildSection(heading: string, [firstRow, ...otherRows]: Html[]): Html | null {
  if (!firstRow) return null;
  return html`<div class="keep-together">
      <h2>${heading}</h2>
      ${firstRow}
    </div>
    ${otherRows}`;
}

function buildMapSection({ draft, map, snapshot, formatter }: RouteSummary): Html {
  if (!map) return html`<p class="description supporting">${NO_PATH_TEXT}</p>`;
  const bands = buildSpeedLegend(formatter).map(
    ({ color, label, range }) =>
      html`<div><i style="background: ${color}"></i><b>${label}</b> ${range}</div>`,
  );
  const remark =
    draft.lineVisibility === 'trimmed' &&
    'The start and end are hidden. The figures are for the whole walk.';
  return html`<div class="keep-together">
    <div class="map">${buildMapSvg(map, snapshot)}</div>
    <p class="spread caption"><span>${remark}</span><span>${snapshot?.attribution ?? ''}</span></p>
    <div class="legend caption">${bands}</div>
  </div>`;
}

function buildMoodSection(summary: RouteSummary): Html | null {
  const { route, pauses } = summary.draft.content;
  const moods = listMoods(summary.draft);
  if (moods.length === 0) return null;
  const span = getRouteSpan(route);
  // Speed over time is left out: it would give the distance from a hidden start to each marker.
  const chartData = { span, moods, pauses, speedProfile: [] };
  const chips = countMoods(moods.map(({ emoji }) => emoji)).map(
    ({ mood, count }) => html`<span>${mood.emoji} ${mood.name} <b>${count}</b></span>`,
  );
  return buildSection(getChartTitle(chartData), [
    html`<div class="chart">
      ${buildMoodChartSvg(chartData)}
      <p class="spread caption">
        <span>${formatTime(summary, span.startMs)}</span>
        <span>${pauses.length > 0 && 'Pauses are shaded'}</span>
        <span>${formatTime(summary, span.endMs)}</span>
      </p>
      <p class="chips">${chips}</p>
    </div>`,
  ]);
}

function buildEntryHeading(summary: RouteSummary, { t, emoji }: TextEntry): Html {
  return html`<p class="entry-heading">
    <time class="supporting">${formatTime(summary, t)}</time>
    <span>${emoji ?? '✏️'}</span>
    <b>${emoji ? getMood(emoji).name : 'Note'}</b>
  </p>`;
}

/** One entry a row, beside its text. With no text at all, several moods share a row. */
function buildEntrySection(summary: RouteSummary): Html | null {
  const entries = listTextEntries(summary.draft);
  const hasText = entries.some(({ text }) => text);
  const cells = entries.map(
    (entry) =>
      html`${buildEntryHeading(summary, entry)}
      ${hasText && html`<p class="user-text">${entry.text}</p>`}`,
  );
  const rows = Array.from(
    splitIntoSlices(cells, hasText ? 1 : COLUMN_COUNT),
    (row) => html`<div class="entries">${row}</div>`,
  );
  return buildSection('Along the way', rows);
}

function buildPhotoSection(summary: RouteSummary, photos: readonly PdfPhoto[]): Html | null {
  const figures = photos.map(
    ({ t, jpegBase64 }) =>
      html`<figure>
        <img alt="" src="data:image/jpeg;base64,${{ markup: jpegBase64 }}" />
        <figcaption class="caption">${formatTime(summary, t)}</figcaption>
      </figure>`,
  );
  const rows = Array.from(
    splitIntoSlices(figures, COLUMN_COUNT),
    (row) => html`<div class="photos">${row}</div>`,
  );
  const photoCount = summary.draft.mediaFiles.length;
  const heading =
    photos.length < photoCount ? `${photos.length} of ${photoCount} photos` : 'Photos';
  return buildSection(heading, rows);
}

export function buildRoutePdfDocument(
  summary: RouteSummary,
  photos: readonly PdfPhoto[],
): PdfDocument {
  const { draft, formatter } = summary;
  const { route } = draft.content;
  const sections = [
    route.description && html`<p class="description user-text">${route.description}</p>`,
    buildMapSection(summary),
    buildStatisticsHtml(listPdfStatistics(summary)),
    buildMoodSection(summary),
    buildEntrySection(summary),
    buildPhotoSection(summary, photos),
  ];
  return {
    title: route.title,
    subtitle: formatStartTime(route, formatter),
    label: ROUTE_PDF_LABEL,
    styles: STYLES,
    body: html`${sections}`,
  };
}
