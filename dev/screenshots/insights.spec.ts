import type { Page } from '@playwright/test';

import { openApp, test } from '@/test/helpers/preview';

import { takeScreenshot } from './takeScreenshot';

const LONG_TITLE = 'A very long way round the reservoir in the wind, the mud and far too much rain';
const LONG_NOTE = 'Kept going over what I should have said, until the rain drowned it out. '.repeat(
  4,
);

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).click();
}

/** Leaves room above the heading for the period controls, which stay in view. */
async function scrollToHeading(page: Page, name: RegExp) {
  const heading = page.getByRole('heading', { name }).first();
  await heading.evaluate((element) => {
    (element as HTMLElement).style.scrollMarginTop = '112px';
    element.scrollIntoView();
  });
}

test('Insights with too little data', async ({ page }) => {
  await openApp(page, { path: '/insights' });
  await takeScreenshot(page, 'insights-empty');

  await page.evaluate(
    ([title, note]) =>
      ambleline.insertSyntheticRoutes([
        {
          id: 'a',
          title,
          startedAt: Date.UTC(2024, 8, 3, 9),
          pointCount: 0,
          moods: ['😟', '😌'],
          notes: [note],
        },
        { id: 'b', title, startedAt: Date.UTC(2024, 8, 3, 17) },
      ]),
    [LONG_TITLE, LONG_NOTE],
  );
  await takeScreenshot(page, 'insights-too-little');
  await pressButton(page, /3 September/);
  await takeScreenshot(page, 'insights-day');
  await pressButton(page, 'Close');
  await scrollToHeading(page, /by time of day/);
  await takeScreenshot(page, 'insights-too-little-scrolled');

  await pressButton(page, /^Mood map$/);
  await takeScreenshot(page, 'mood-map-no-located-mood');
  await pressButton(page, /^Back$/);

  await pressButton(page, 'Share a report');
  await page.getByRole('switch', { name: /Include my notes/ }).click();
  await pressButton(page, 'Preview report');
  await scrollToHeading(page, /Each walk/);
  await takeScreenshot(page, 'therapist-report-long-note');
  await pressButton(page, /^Back$/);
  await pressButton(page, /^Back$/);

  await pressButton(page, 'Next month');
  await takeScreenshot(page, 'insights-empty-period');
  await pressButton(page, /^Mood map$/);
  await takeScreenshot(page, 'mood-map-empty');
});

test('Insights, filled', async ({ page }) => {
  await openApp(page, { hasDemoJournal: true, path: '/insights' });
  await takeScreenshot(page, 'insights-month');
  await page.getByRole('radio', { name: 'Week' }).click();
  await takeScreenshot(page, 'insights-week');
  await page.getByRole('radio', { name: 'Year' }).click();
  await scrollToHeading(page, /month by month|most often in/);
  await takeScreenshot(page, 'insights-year');

  await page.getByRole('radio', { name: 'All' }).click();
  await takeScreenshot(page, 'insights-all');
  await scrollToHeading(page, /^Where you felt/);
  await takeScreenshot(page, 'insights-map-and-counts');
  await scrollToHeading(page, /^Brighter moods/);
  await takeScreenshot(page, 'insights-time-and-pace');

  await pressButton(page, /^Mood map$/);
  await takeScreenshot(page, 'mood-map');
  await page
    .getByRole('button', { name: /moods, mostly/ })
    .last()
    .click();
  await takeScreenshot(page, 'mood-map-cluster');
});

test('Report for a therapist', async ({ page }) => {
  await openApp(page, { hasDemoJournal: true, path: '/insights/report' });
  await page.getByRole('radio', { name: /30 days/ }).click();
  await takeScreenshot(page, 'therapist-report-options');
  await pressButton(page, /^From/);
  await takeScreenshot(page, 'therapist-report-date');
  await pressButton(page, 'Close');

  await pressButton(page, 'Preview report');
  await takeScreenshot(page, 'therapist-report-pdf');
  await pressButton(page, /^Back$/);

  await page.getByRole('radio', { name: /^CSV/ }).click();
  await pressButton(page, 'Preview report');
  await takeScreenshot(page, 'therapist-report-csv');
  await page.evaluate(() => {
    ambleline.services.shareDialog.shareFile = () => Promise.reject(new Error('No receiver'));
  });
  await pressButton(page, 'Share CSV');
  await takeScreenshot(page, 'therapist-report-failed');
});
