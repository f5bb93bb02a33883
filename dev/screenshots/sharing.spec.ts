import { expect, type Page } from '@playwright/test';
import path from 'node:path';

import type { SyntheticRouteOptions } from '@/dev/fakes/syntheticRoute';
import { PROJECT_DIRECTORY } from '@/test/helpers/playwrightConfig';
import { openApp, test, waitUntilSettled } from '@/test/helpers/preview';

import { takeScreenshot } from './takeScreenshot';

const EXPORT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'output/screenshots/exports');
const LONG_NOTE = 'Sat by the weir & watched a heron <very> slowly decide about lunch. '.repeat(12);

const ROUTES: SyntheticRouteOptions[] = [
  { id: 'short', title: 'Round the block', pointCount: 50, moods: ['😴', '🙂'] },
  { id: 'tiny', title: 'To the postbox', pointCount: 12 },
  { id: 'no-track', title: 'Museum corridors', pointCount: 0, moods: ['😟', '🤔', '😌'] },
  {
    id: 'long',
    title: 'The whole length of the towpath, from the old gasworks to the sea lock and beyond',
    description: LONG_NOTE,
    pointCount: 6000,
    moods: Array(5).fill(['😴', '😐', '🤔', '🙂', '😄', '🥰']).flat(),
    notes: Array(5).fill(LONG_NOTE),
  },
];

async function openJournal(page: Page) {
  await openApp(page, { hasDemoJournal: true });
  await page.evaluate((routes) => ambleline.insertSyntheticRoutes(routes), ROUTES);
}

async function openPreview(page: Page, routeId: string, format: string) {
  await page.evaluate(
    ({ routeId, format }) => {
      // The preview has street tiles only for the demo walks.
      ambleline.streetTilesEnabledStore.setState(routeId.startsWith('demo'));
      ambleline.router.dismissTo('/');
      ambleline.router.push(`/route/${routeId}/share?format=${format}`);
    },
    { routeId, format },
  );
  await page.getByText(/^Contains the title|^No path to share/).waitFor();
}

async function toggleSwitch(page: Page, name: string) {
  await page.getByRole('switch', { name }).click();
}

async function waitForSnapshot(page: Page) {
  await expect(page.getByText('OpenStreetMap').filter({ visible: true })).toBeVisible();
}

test('share sheet and previews', async ({ page }) => {
  await openJournal(page);
  await page.evaluate(() => ambleline.router.navigate('/route/demo-1'));
  await page.getByRole('button', { name: 'Share', exact: true }).click();
  await takeScreenshot(page, 'share-sheet');
  await page.getByRole('button', { name: 'Close' }).click();

  for (const format of ['png', 'pdf', 'gpx', 'package']) {
    await openPreview(page, 'demo-1', format);
    await waitForSnapshot(page);
    await takeScreenshot(page, `share-${format}`);
  }
  await toggleSwitch(page, 'Hide start and end');
  await page.getByText('Leaves out 1 video').scrollIntoViewIfNeeded();
  await takeScreenshot(page, 'share-package-hidden-ends');

  await openPreview(page, 'short', 'png');
  await takeScreenshot(page, 'share-png-short');
  for (const format of ['png', 'pdf', 'gpx']) {
    await openPreview(page, 'long', format);
    await toggleSwitch(page, 'Include notes');
    await page.getByRole('img', { name: /^(Preview|Map) of/ }).scrollIntoViewIfNeeded();
    await takeScreenshot(page, `share-${format}-long`);
    await openPreview(page, 'no-track', format);
    await takeScreenshot(page, `share-${format}-no-track`);
  }
  await openPreview(page, 'tiny', 'gpx');
  await toggleSwitch(page, 'Hide start and end');
  await takeScreenshot(page, 'share-gpx-all-hidden');
});

test('share preparing and failed', async ({ page }) => {
  await openJournal(page);
  await openPreview(page, 'demo-1', 'pdf');
  await page.evaluate(() => {
    ambleline.device.pdfPrinter.printToFile = () => Promise.reject(new Error('Could not render'));
  });
  await page.getByRole('button', { name: 'Share PDF' }).click();
  await page.getByText('Could not prepare this file').first().waitFor();
  await takeScreenshot(page, 'share-failed');

  await page.evaluate(() => {
    ambleline.device.pdfPrinter.printToFile = () => new Promise(() => {});
  });
  await page.getByRole('button', { name: 'Share PDF' }).click();
  await takeScreenshot(page, 'share-preparing');
});

test('exported pictures and PDFs', async ({ page, context }, testInfo) => {
  test.skip(testInfo.project.name !== 'light-390', 'An export is the same on every phone');
  await openJournal(page);
  // Chromium prints the HTML with its own PDF engine, as a phone's web view does.
  let printedHtml = '';
  await page.exposeFunction('recordPrintedHtml', (html: string) => (printedHtml = html));
  await page.evaluate(() => {
    const { pdfPrinter } = ambleline.device;
    const { printToFile } = pdfPrinter;
    pdfPrinter.printToFile = (html, uri) =>
      recordPrintedHtml(html).then(() => printToFile(html, uri));
  });

  for (const routeId of ['demo-1', 'short', 'long', 'no-track']) {
    for (const format of ['png', 'pdf']) {
      await openPreview(page, routeId, format);
      if (routeId === 'demo-1') await waitForSnapshot(page);
      if (routeId === 'long') await toggleSwitch(page, 'Include notes');
      await waitUntilSettled(page);
      const download = page.waitForEvent('download');
      await page.getByRole('button', { name: /^Share \w+$/ }).click();
      await (await download).saveAs(path.join(EXPORT_DIRECTORY, `${routeId}.${format}`));
    }
    const printPage = await context.newPage();
    await printPage.setContent(printedHtml);
    const pdfPath = path.join(EXPORT_DIRECTORY, `${routeId}-printed.pdf`);
    await printPage.pdf({ path: pdfPath, preferCSSPageSize: true });
    await printPage.close();
  }
});
