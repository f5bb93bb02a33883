import type { Formatter } from '@/lib/format/formatter';
import { html, type Html } from '@/lib/sharing/html';
import { buildStatisticsHtml, PAPER_COLORS, type PdfDocument } from '@/lib/sharing/pdfDocument';

import { buildTotals, type Bar } from './chartData';
import { MOOD_TONES, TONE_COLORS } from './moodTones';
import { formatDateRange } from './periods';
import {
  buildReportCharts,
  describeReportWalk,
  REPORT_DISCLAIMER,
  REPORT_TITLE,
  TONE_DEFINITIONS,
  type ReportChart,
} from './reportText';
import type { ReportEntry, ReportWalk, TherapistReport } from './therapistReport';

const TONE_STYLES = MOOD_TONES.map(
  (tone) => `.${tone} { background: ${TONE_COLORS.light[tone]}; }`,
).join('\n');

const STYLES = `
  ${TONE_STYLES}
  .charts { display: grid; grid-template-columns: 1fr 1fr; column-gap: 32px; }
  .charts section { break-inside: avoid; }
  .charts h2 { margin-bottom: 0; }
  .charts .caption { margin-bottom: 8px; font-size: 13px; }
  .bars { display: grid; grid-template-columns: auto 1fr auto; gap: 4px 10px; align-items: center; font-size: 13px; }
  .bars .supporting { text-align: right; }
  .bar { display: flex; gap: 2px; height: 10px; border-radius: 3px; background: ${PAPER_COLORS.surfaceVariant}; }
  .bar span { border-radius: 3px; }
  .key { margin-top: 20px; padding: 12px 14px; border-radius: 14px; font-size: 12px; line-height: 18px;
    background: ${PAPER_COLORS.background}; break-inside: avoid; }
  .key i { display: inline-block; width: 9px; height: 9px; margin-right: 6px; border-radius: 3px; }
  .key p:last-child { margin-top: 6px; }
  .walk { display: flex; gap: 16px; padding: 8px 0; border-top: 1px solid ${PAPER_COLORS.outlineVariant}; break-inside: avoid; }
  .walk > :first-child { flex: none; width: 210px; }
  .walk > :last-child { flex: 1; }
  .entry { display: flex; gap: 10px; }
  .entry > :first-child { flex: none; min-width: 40px; white-space: nowrap; }
`;

function buildBarHtml({ label, emoji, valueText, parts }: Bar): Html {
  const partElements = parts.map(
    ({ tone, fraction }) =>
      html`<span class="${tone}" style="width: ${(fraction * 100).toFixed(1)}%"></span>`,
  );
  return html`<span>${emoji ?? ''} ${label}</span>
    <span class="bar">${partElements}</span>
    <span class="supporting">${valueText}</span>`;
}

function buildChartHtml({ title, caption, bars }: ReportChart): Html {
  return html`<section>
    <h2>${title}</h2>
    <p class="caption supporting">${caption}</p>
    <div class="bars">${bars.map(buildBarHtml)}</div>
  </section>`;
}

function buildEntryHtml({ localTimeMs, mood, text }: ReportEntry, formatter: Formatter): Html {
  return html`<div class="entry">
    <span class="supporting">${formatter.formatTime(localTimeMs, 0)}</span>
    <div>
      ${mood && html`<p>${mood.emoji} ${mood.name}</p>`}
      ${text && html`<p class="user-text supporting">${text}</p>`}
    </div>
  </div>`;
}

function buildWalkHtml(walk: ReportWalk, formatter: Formatter): Html {
  const { date, summary } = describeReportWalk(walk, formatter);
  return html`<div class="walk">
    <div>
      <strong>${date}</strong>
      <p class="supporting">${summary}</p>
    </div>
    <div>
      ${walk.entries.map((entry) => buildEntryHtml(entry, formatter))}
      ${walk.entries.length === 0 && html`<p class="supporting">No moods</p>`}
    </div>
  </div>`;
}

export function buildReportPdf(report: TherapistReport, formatter: Formatter): PdfDocument {
  const charts = buildReportCharts(report.insights, formatter);
  const keyHtml = html`<div class="key supporting">
    ${TONE_DEFINITIONS.map(({ tone, text }) => html`<p><i class="${tone}"></i>${text}</p>`)}
    <p>${REPORT_DISCLAIMER}</p>
  </div>`;
  return {
    title: REPORT_TITLE,
    subtitle: formatDateRange(report.range, formatter),
    label: 'Mood report',
    styles: STYLES,
    body: html`${buildStatisticsHtml(buildTotals(report.insights, formatter))}
      <div class="charts">${charts.map(buildChartHtml)}</div>
      ${charts.length > 0 && keyHtml}
      <h2>Each walk</h2>
      ${report.walks.map((walk) => buildWalkHtml(walk, formatter))}`,
  };
}
