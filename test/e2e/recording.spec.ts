import { expect } from '@playwright/test';

import {
  expectNoAxeViolations,
  openApp,
  simulateWalk,
  test,
  waitForLaunch,
} from '@/test/helpers/preview';

test('records, pauses and saves a walk that is still there after a reload', async ({ page }) => {
  const pressButton = (name: string) => page.getByRole('button', { name, exact: true }).click();
  await openApp(page);

  await pressButton('Start');
  await expect(page.getByText('Waiting for GPS')).toBeVisible();
  await simulateWalk(page, 300);
  await expect(page.getByLabel(/^Distance: 0\.[34]\d km$/)).toBeVisible();
  await expectNoAxeViolations(page);

  await pressButton('Pause');
  await expect(page.getByText('Paused until you resume')).toBeVisible();
  await expectNoAxeViolations(page);

  await pressButton('Stop');
  await pressButton('Stop walk');
  await page.getByRole('textbox', { name: 'Title' }).fill('Round the block');
  await expectNoAxeViolations(page);

  await pressButton('Save');
  await expect(page.getByRole('heading', { name: 'Round the block' })).toBeVisible();
  await page.goto('/');
  await waitForLaunch(page);
  await expect(page.getByRole('button', { name: /^Round the block/ })).toBeVisible();
});

test('offers to resume a walk after the app was closed', async ({ page }) => {
  await openApp(page);
  await page.getByRole('button', { name: 'Start', exact: true }).click();
  await expect(page.getByText('Waiting for GPS')).toBeVisible();
  await simulateWalk(page, 120);

  await page.goto('/');
  await waitForLaunch(page);
  await expect(page.getByRole('heading', { name: 'Resume or finish' })).toBeVisible();
  await expectNoAxeViolations(page);
  await page.getByRole('button', { name: 'Resume', exact: true }).click();

  await expect(page.getByLabel(/^Distance: 0\.1\d km$/)).toBeVisible();
});
