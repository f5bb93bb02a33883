import { expect, type Page } from '@playwright/test';

import { expectNoAxeViolations, openApp, simulateWalk, test } from '@/test/helpers/preview';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function startWalk(page: Page) {
  await openApp(page);
  await pressButton(page, 'Start');
  await page.getByRole('button', { name: 'Add', exact: true }).waitFor();
  await simulateWalk(page, 120);
}

async function chooseFromAddMenu(page: Page, title: string) {
  await pressButton(page, 'Add');
  await pressButton(page, new RegExp(`^${title},`));
}

test('adds every kind of attachment to a walk', async ({ page }) => {
  await startWalk(page);
  await pressButton(page, 'Add');
  await expectNoAxeViolations(page);

  await pressButton(page, /^Mood,/);
  await page.getByRole('radio', { name: 'Calm' }).click();
  await expectNoAxeViolations(page);
  await pressButton(page, 'Save mood');

  await chooseFromAddMenu(page, 'Note');
  await page.getByRole('textbox', { name: 'Note' }).fill('A heron by the lake');
  await expectNoAxeViolations(page);
  await pressButton(page, 'Save note');

  await chooseFromAddMenu(page, 'Audio');
  await pressButton(page, 'Start recording');
  await expect(page.getByRole('dialog').getByRole('timer')).not.toHaveText('0:00');
  await expectNoAxeViolations(page);
  await pressButton(page, 'Stop and save');

  await chooseFromAddMenu(page, 'Photo');
  await chooseFromAddMenu(page, 'Video');
  await pressButton(page, 'Stop');
  await pressButton(page, 'Stop walk');
  await pressButton(page, 'Save');
  await page.getByRole('tab', { name: 'Timeline' }).click();

  await expect(page.getByRole('button', { name: /^(Calm|Note|Audio|Photo|Video), / })).toHaveCount(
    5,
  );
  await expect(page.getByTestId('media-thumbnail').filter({ visible: true })).toHaveCount(2);
});

test('keeps the text of a note that a tap on the backdrop dismisses', async ({ page }) => {
  await startWalk(page);
  await chooseFromAddMenu(page, 'Note');
  await page.getByRole('textbox', { name: 'Note' }).fill('Half a thought');
  await page.getByRole('button', { name: 'Save note' }).hover();
  await page.mouse.click(195, 200);
  await expect(page.getByRole('textbox')).toHaveCount(0);

  await chooseFromAddMenu(page, 'Note');
  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue('Half a thought');
});

test('reviews auto-added photos in Save Route', async ({ page }) => {
  await startWalk(page);
  await page.evaluate(async () => {
    const { photoLibrary, clock } = ambleline.device;
    await photoLibrary.takeSystemPhoto({ takenAt: clock.getTimeMs() - 90_000 });
    await photoLibrary.takeSystemPhoto({ takenAt: clock.getTimeMs() });
  });
  await pressButton(page, 'Stop');
  await pressButton(page, 'Stop walk');
  await expect(page.getByText('2 photos from your library')).toBeVisible();
  await expectNoAxeViolations(page);

  await page
    .getByRole('button', { name: /^Remove photo/ })
    .first()
    .click();
  await expect(page.getByText('1 photo from your library')).toBeVisible();
});
