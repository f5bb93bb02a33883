import { unparse } from 'papaparse';

import { METRES_PER_UNIT } from '@/lib/format/formatter';
import type { Units } from '@/lib/settings/settings';

import type { TherapistReport } from './therapistReport';

/** Papa Parse's default pattern misses a formula that spans lines or follows a space. */
const FORMULA_PATTERN = /^(\s*[=+\-@＝＋－＠]|[\t\r])/;
/** The words that a spreadsheet accepts inside a number, a time or a date. */
const VALUE_WORD_PATTERN =
  /^(e|[ap]m?|jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(t|tember)?|oct(ober)?|(nov|dec)(ember)?)$/i;
const BOOLEAN_PATTERN = /^(true|false)$/i;
/** Excel reads a CSV file as UTF-8 only when it starts with this. */
const BYTE_ORDER_MARK = '\uFEFF';

export type CsvCell = string | number;

export interface ReportTable {
  columnNames: string[];
  rows: CsvCell[][];
}

function formatIsoDateAndTime(localTimeMs: number): [date: string, time: string] {
  const isoText = new Date(localTimeMs).toISOString();
  return [isoText.slice(0, 10), isoText.slice(11, 16)];
}

function roundTo(value: number, fractionDigitCount: number): number {
  return Number(value.toFixed(fractionDigitCount));
}

/** Marks as text a note such as `3/10`, `007` or `5 pm`, which a spreadsheet would convert. */
function escapeValueText(note: string): string {
  const words = note.match(/\p{L}+/gu) ?? [];
  const isNumeric = /\d/.test(note) && words.every((word) => VALUE_WORD_PATTERN.test(word));
  return isNumeric || BOOLEAN_PATTERN.test(note) ? `'${note}` : note;
}

/** One row for each walk, followed by one for each of its moods and notes. */
export function buildReportTable(
  { walks, includesNotes }: TherapistReport,
  units: Units,
): ReportTable {
  const metresPerUnit = METRES_PER_UNIT[units];
  const columnNames = [
    'Walk',
    'Date',
    'Time',
    'Entry',
    'Mood',
    `Distance (${units})`,
    'Duration (min)',
    `Speed (${units === 'km' ? 'km/h' : 'mph'})`,
    ...(includesNotes ? ['Note'] : []),
  ];
  const rows = walks.flatMap((walk, walkIndex) => [
    [
      walkIndex + 1,
      ...formatIsoDateAndTime(walk.localStartedAt),
      'Walk',
      '',
      roundTo(walk.distanceM / metresPerUnit, 2),
      roundTo(walk.durationS / 60, 1),
      '',
      ...(includesNotes ? [''] : []),
    ],
    ...walk.entries.map(({ localTimeMs, mood, text, speedMps }) => [
      walkIndex + 1,
      ...formatIsoDateAndTime(localTimeMs),
      mood ? 'Mood' : 'Note',
      mood?.name ?? '',
      '',
      '',
      speedMps === null ? '' : roundTo((speedMps * 3600) / metresPerUnit, 1),
      ...(includesNotes ? [escapeValueText(text ?? '')] : []),
    ]),
  ]);
  return { columnNames, rows };
}

export function buildReportCsv(report: TherapistReport, units: Units): string {
  const { columnNames, rows } = buildReportTable(report, units);
  // Quotes keep a note whole in a spreadsheet that splits at semicolons or tabs as well.
  const quotes = columnNames.map((columnName) => columnName === 'Note');
  const csv = unparse(
    { fields: columnNames, data: rows },
    { quotes, escapeFormulae: FORMULA_PATTERN },
  );
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
