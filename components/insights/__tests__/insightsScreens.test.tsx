import { screen } from '@testing-library/react-native';

import type { SyntheticRouteOptions } from '@/dev/fakes/syntheticRoute';
import { pressControl, renderApp } from '@/test/helpers/renderApp';
import { createTestDevice } from '@/test/helpers/testDevice';
import { insertSyntheticRoute } from '@/test/helpers/testJournal';

/** The test clock reads Sunday 10 January 2027. */
const WALKS: SyntheticRouteOptions[] = [
  { id: 'a', title: 'Frost', startedAt: Date.UTC(2026, 10, 20, 9), moods: ['😢'] },
  { id: 'b', title: 'Canal', startedAt: Date.UTC(2027, 0, 2, 9), moods: ['😟', '😌'] },
  { id: 'c', title: 'Market', startedAt: Date.UTC(2027, 0, 7, 9), moods: ['😐', '😌'] },
  {
    id: 'd',
    title: 'Dusk',
    startedAt: Date.UTC(2027, 0, 7, 18),
    moods: ['😌', '😴'],
    notes: ['Met Sam'],
  },
];

async function openInsights(walks = WALKS, path = '/insights') {
  const device = await createTestDevice({ fullUnlocked: false });
  for (const walk of walks) await insertSyntheticRoute(device.journal, walk);
  await renderApp(device, { path });
  return device;
}

async function expectText(text: string | RegExp) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

async function expectWalkCount(walkCount: number) {
  expect(await screen.findByLabelText(new RegExp(`^Walks?: ${walkCount}$`))).toBeOnTheScreen();
}

describe('Insights', () => {
  it('explains itself when no walk is saved', async () => {
    await openInsights([]);

    await expectText('Patterns take a few walks');
  });

  it('says what is missing when there are too few moods', async () => {
    await openInsights(WALKS.slice(1, 2));

    await expectText(/the start and the end of 3 walks to see this. So far: 1/);
  });

  it('compares the first and last moods of the month', async () => {
    await openInsights();

    await expectText('You ended 2 of 3 walks in a brighter mood than you began');
  });

  it('opens on the month of the latest walk', async () => {
    await openInsights(WALKS.slice(0, 1));

    await expectText('November 2026');
  });

  it.each([
    ['Week', 2],
    ['Year', 3],
    ['All', 4],
  ])('totals the walks of the period %s', async (period, expectedWalkCount) => {
    await openInsights();

    await pressControl(period, 'radio');

    await expectWalkCount(expectedWalkCount);
  });

  it('steps back to a month with no walks', async () => {
    await openInsights();

    await pressControl('Previous month');

    await expectText('No walks in this month');
  });

  it('does not step into the future', async () => {
    await openInsights();

    expect(await screen.findByRole('button', { name: 'Next month' })).toBeDisabled();
  });
});

describe('the mood calendar', () => {
  it("opens a day's only walk", async () => {
    await openInsights();

    await pressControl('Saturday 2 January: 1 walk, mostly Calm');

    expect(await screen.findByRole('heading', { name: 'Canal' })).toBeOnTheScreen();
  });

  it('offers a choice on a day with two walks', async () => {
    await openInsights();

    await pressControl(/7 January: 2 walks/);
    await pressControl(/^Dusk/);

    expect(await screen.findByRole('heading', { name: 'Dusk' })).toBeOnTheScreen();
  });

  it('leads from all years down to a month', async () => {
    await openInsights();

    await pressControl('All', 'radio');
    await pressControl(/^2026: 1 walk/);
    await pressControl(/^November 2026: 1 walk/);

    expect(await screen.findByRole('button', { name: /20 November: 1 walk/ })).toBeOnTheScreen();
  });
});

describe('the mood map', () => {
  it('draws each walk of the period', async () => {
    await openInsights();

    await pressControl('Mood map');

    await expectText(/^6 moods placed/);
    expect(screen.getAllByTestId('map-run-medium')).toHaveLength(3);
  });

  it('says so when no mood has a position', async () => {
    await openInsights([{ id: 'a' }, { id: 'b', pointCount: 0, moods: ['😌'] }], '/insights/map');

    await expectText(/^No mood has a place/);
  });

  it('falls back to the current month when its link has invalid dates', async () => {
    await openInsights(WALKS, '/insights/map?from=soon&to=2027-02-31');

    await expectText('1 Jan – 31 Jan 2027 · 3 walks');
  });
});

describe('the report for a therapist', () => {
  const openReportOptions = () => openInsights(WALKS, '/insights/report');

  it('takes its dates from the selected period', async () => {
    await openInsights();
    await pressControl('Week', 'radio');

    await pressControl('Share a report');

    await expectText('2 walks in these dates');
  });

  it('covers the dates chosen in the calendar', async () => {
    await openReportOptions();

    await pressControl(/^To, /);
    await pressControl('2 January 2027', 'radio');

    await expectText('1 walk in these dates');
  });

  it('cannot be previewed for dates with no walks', async () => {
    await openInsights(WALKS, '/insights/report?from=2026-12-01&to=2026-12-31');

    await expectText('No walks in these dates');
    expect(screen.getByRole('button', { name: 'Preview report' })).toBeDisabled();
  });

  it('shares a PDF without notes by default', async () => {
    const { pdfPrinter, shareDialog } = await openReportOptions();

    await pressControl('Preview report');
    await pressControl('Share PDF');

    await screen.findByRole('button', { name: 'Share PDF', busy: false });
    expect(shareDialog.sharedFiles).toMatchObject([{ mimeType: 'application/pdf' }]);
    expect(pdfPrinter.printedHtml[0]).not.toContain('Met Sam');
  });

  it.each([/^PDF/, /^CSV/])('previews the notes that were switched on, as %s', async (format) => {
    await openReportOptions();

    await pressControl(format, 'radio');
    await pressControl(/^Include my notes/, 'switch');
    await pressControl('Preview report');

    await expectText('Met Sam');
  });

  it('switches notes off again for the next report', async () => {
    await openReportOptions();
    await pressControl(/^Include my notes/, 'switch');
    await pressControl('Preview report');
    await pressControl('Share PDF');
    await screen.findByRole('button', { name: 'Share PDF', busy: false });

    await pressControl('Back');

    expect(screen.getByRole('switch', { name: /^Include my notes/ })).not.toBeChecked();
  });

  it('says so when the file cannot be prepared', async () => {
    const { pdfPrinter } = await openReportOptions();
    pdfPrinter.error = new Error('The print service is unavailable');

    await pressControl('Preview report');
    await pressControl('Share PDF');

    await expectText(/^Could not prepare this file/);
  });
});
