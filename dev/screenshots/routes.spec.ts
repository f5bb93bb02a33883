import { openApp, test } from '@/test/helpers/preview';

import { takeScreenshot } from './takeScreenshot';

const LONG_TITLE = 'A very long way round the reservoir in the wind, the mud and far too much rain';

test('Routes without walks', async ({ page }) => {
  await openApp(page, { isFullVersion: false });
  await takeScreenshot(page, 'routes-empty');
});

test('Routes with walks', async ({ page }) => {
  await openApp(page, { hasDemoJournal: true });
  await takeScreenshot(page, 'routes-list');

  const card = (await page.getByRole('button', { name: /^Up to Buena Vista/ }).boundingBox())!;
  await page.mouse.move(card.x + card.width - 40, card.y + card.height - 30);
  await page.mouse.down();
  await page.mouse.move(card.x + 100, card.y + card.height - 30, { steps: 10 });
  await page.mouse.up();
  await takeScreenshot(page, 'routes-swiped');

  await page.getByText('Delete', { exact: true }).first().click();
  await takeScreenshot(page, 'routes-confirm-delete');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: 'Search' }).click();
  await page.getByRole('searchbox').fill('shoulders');
  await takeScreenshot(page, 'search-results');
  await page.getByRole('searchbox').fill('zebra');
  await takeScreenshot(page, 'search-no-results');
  await page.getByRole('button', { name: 'Clear search' }).click();
  await page.getByRole('checkbox', { name: 'Grateful' }).click();
  await takeScreenshot(page, 'search-mood');
});

test('Routes on the free tier, with long titles', async ({ page }) => {
  await openApp(page, { isFullVersion: false });
  await page.evaluate(
    (title) =>
      ambleline.insertSyntheticRoutes([
        {
          id: 'a',
          title,
          startedAt: ambleline.device.clock.getTimeMs() - 3_600_000,
          moods: ['😌'],
        },
        { id: 'b', title, startedAt: Date.UTC(2024, 8, 28), pointCount: 3000, moods: ['🥰'] },
        { id: 'c', title: 'No track', startedAt: Date.UTC(2024, 8, 2), pointCount: 0 },
      ]),
    LONG_TITLE,
  );
  await takeScreenshot(page, 'routes-free-tier');
});

test('Routes when a query fails', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => {
    const { database, revisionStore } = ambleline.services.journal;
    database.selectAll = () => Promise.reject(new Error('SQLITE_IOERR'));
    revisionStore.setState(revisionStore.getState() + 1);
  });
  await takeScreenshot(page, 'routes-database-error');
});
