import { expect, type Page } from '@playwright/test';

import { openApp, test, waitUntilSettled } from '../helpers/preview';

async function openDemoRoute(page: Page) {
  await openApp(page, { hasDemoJournal: true, path: '/route/demo-1' });
  const marker = page.getByRole('button', { name: /Anxious/ });
  await marker.waitFor();
  await waitUntilSettled(page);
  return marker;
}

test('returns to the whole route after a pan', async ({ page }) => {
  const marker = await openDemoRoute(page);
  const fittedBox = await marker.boundingBox();
  await page.mouse.move(200, 470);
  await page.mouse.down();
  await page.mouse.move(160, 520, { steps: 3 });
  await page.mouse.up();
  await expect.poll(() => marker.boundingBox()).not.toEqual(fittedBox);

  await page.getByRole('button', { name: 'Show the whole route' }).click();
  await expect.poll(() => marker.boundingBox()).toEqual(fittedBox);
});

test('draws the street map with no request to another origin', async ({ page, baseURL }) => {
  const origins = new Set<string>();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  await openDemoRoute(page);
  await expect(page.getByText('© OpenStreetMap').last()).toBeVisible();
  expect([...origins]).toEqual([baseURL]);
});

test('opens a marker in a browser without WebGL', async ({ page }) => {
  await page.addInitScript(() => {
    HTMLCanvasElement.prototype.getContext = new Proxy(HTMLCanvasElement.prototype.getContext, {
      apply: (getContext, canvas, args) =>
        args[0].startsWith('webgl') ? null : Reflect.apply(getContext, canvas, args),
    });
  });
  await (await openDemoRoute(page)).click();
  await expect(page.getByText('Still going over yesterday’s call.')).toBeVisible();
});
