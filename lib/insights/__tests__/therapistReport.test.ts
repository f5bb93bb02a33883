import { parse } from 'papaparse';

import { createFakePdfPrinter } from '@/dev/fakes/fakePdfPrinter';

import { buildReportCsv } from '../reportCsv';
import { writeReportFile, type ReportFormat } from '../reportFile';
import { loadTherapistReport } from '../therapistReport';
import { createJournalWithWalks, formatter, JANUARY, type WalkOptions } from './insightsFixtures';

const PRIVATE_WALK: WalkOptions = {
  title: 'To the clinic',
  description: 'Past the school',
  origin: { lat: 48.8761, lon: 12.3457 },
  moods: ['😟', '😌'],
  notes: ['Met Sam'],
};

/** Returns the CSV file's text, or the HTML from which the PDF is printed. */
async function exportWalk(format: ReportFormat, walk: WalkOptions, includesNotes: boolean) {
  const { journal, storage } = await createJournalWithWalks([walk]);
  await journal.database.runTransaction((transaction) =>
    transaction.run(`UPDATE attachments SET text = 'Tight chest' WHERE emoji = '😟'`),
  );
  const pdfPrinter = createFakePdfPrinter(storage);
  const report = await loadTherapistReport(journal.database, { range: JANUARY, includesNotes });

  const file = await writeReportFile({ journal, pdfPrinter }, report, format, formatter);

  return format === 'pdf'
    ? pdfPrinter.printedHtml.at(-1)!
    : Buffer.from(await storage.readFile(file.uri)).toString();
}

describe.each(['pdf', 'csv'] as const)('a %s report', (format) => {
  it('names each mood', async () => {
    expect(await exportWalk(format, PRIVATE_WALK, false)).toMatch(/Anxious[^]*Calm/);
  });

  it('holds no title, description or coordinate, even with notes', async () => {
    expect(await exportWalk(format, PRIVATE_WALK, true)).not.toMatch(/clinic|school|48\.87|12\.34/);
  });

  it('leaves out notes and mood notes by default', async () => {
    expect(await exportWalk(format, PRIVATE_WALK, false)).not.toMatch(/Met Sam|Tight chest/);
  });

  it('includes notes and mood notes by choice', async () => {
    expect(await exportWalk(format, PRIVATE_WALK, true)).toMatch(/Tight chest[^]*Met Sam/);
  });
});

describe('the PDF', () => {
  it('states no distance for a walk with no track', async () => {
    const html = await exportWalk('pdf', { pointCount: 0 }, false);

    expect(html).toMatch(/>9:00 · \d+ min</);
  });

  it('S3: shows markup in a note as text', async () => {
    const html = await exportWalk('pdf', { notes: ['<img src=x>'] }, true);

    expect(html).toContain('&lt;img src=x&gt;');
  });
});

describe('the CSV', () => {
  it('has a byte-order mark, a header, and rows in local time', async () => {
    const csv = await exportWalk('csv', { utcOffsetMinutes: 60, moods: ['😌'] }, false);

    expect(csv.split('\r\n')).toEqual([
      '\uFEFFWalk,Date,Time,Entry,Mood,Distance (km),Duration (min),Speed (km/h)',
      '1,2027-01-01,10:00,Walk,,0.84,10,',
      '1,2027-01-01,10:05,Mood,Calm,,,5',
      '',
    ]);
  });

  it('follows the units setting', async () => {
    const { database } = (await createJournalWithWalks([{}])).journal;
    const report = await loadTherapistReport(database, { range: JANUARY, includesNotes: false });

    expect(buildReportCsv(report, 'mi')).toMatch(/Distance \(mi\)[^]*,0\.52,/);
  });

  async function readNoteCell(note: string) {
    const csv = await exportWalk('csv', { notes: [note] }, true);
    return parse<{ Note: string }>(csv, { header: true }).data[1]?.Note;
  }

  it.each(['=1+1', '+44 20', '- tired\n- cold', '@SUM(A1)', ' =1+1', '3/10', '007'])(
    'keeps the note %j as text in a spreadsheet',
    async (note) => {
      expect(await readNoteCell(note)).toBe(`'${note}`);
    },
  );

  it.each(['1e5', '.5', '£5', '(3)', '5 pm', '3 May', 'True'])(
    'keeps a spreadsheet from converting the note %j',
    async (note) => {
      expect(await readNoteCell(note)).toBe(`'${note}`);
    },
  );

  it('adds no apostrophe to a sentence that starts with a number', async () => {
    expect(await readNoteCell('2 herons')).toBe('2 herons');
  });

  it('keeps commas, quotes, line breaks and accents in one cell', async () => {
    const note = 'Café, "rain";\n2 herons 🌧️';

    expect(await readNoteCell(note)).toBe(note);
  });
});
