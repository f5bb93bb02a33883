import AxeBuilder from '@axe-core/playwright';
import { test as baseTest, expect, type Page } from '@playwright/test';

/** What the simulated phone's clock reads at launch, so that no result depends on the date. */
const PREVIEW_TIME_MS = Date.UTC(2027, 0, 10, 10);

/** The first launch waits for Metro to build the bundle. */
const LAUNCH_TIMEOUT_MS = 300_000;
/** Longer than the longest animation. */
const SETTLE_DURATION_MS = 450;

/** Fails a test in which the page throws, or logs a warning or an error. */
export const test = baseTest.extend<{ consoleProblems: string[] }>({
  consoleProblems: [
    async ({ page }, runTest) => {
      const problems: string[] = [];
      page.on('pageerror', (error) => problems.push(String(error.stack)));
      page.on('console', (message) => {
        const isProblem = message.type() === 'error' || message.type() === 'warning';
        if (isProblem && !THIRD_PARTY_WARNING.test(message.text())) problems.push(message.text());
      });
      await runTest(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});

/** From software WebGL, and from the web builds of reanimated and the bottom sheet. */
const THIRD_PARTY_WARNING =
  /GL Driver Message|props\.pointerEvents is deprecated|Reduced motion|could not find scrollable ref/;

export async function waitForLaunch(page: Page) {
  await page.waitForFunction(() => 'ambleline' in window, null, { timeout: LAUNCH_TIMEOUT_MS });
  await page.addStyleTag({ content: '#preview-control { display: none }' });
  await page.getByRole('heading').first().waitFor();
}

/**
 * Opens the preview in a new profile, with the walker standing by. Unless `isFreshInstall`,
 * onboarding is done and every permission granted. `dev/browser/automation.ts` lists what
 * `window.ambleline` offers to `page.evaluate`.
 */
export async function openApp(
  page: Page,
  { isFreshInstall = false, isFullVersion = true, hasDemoJournal = false, path = '/' } = {},
) {
  // Keeps a source edit from reloading the page in mid-test.
  await page.routeWebSocket(/\/(hot|message)$/, () => {});
  await setSafeAreaInsets(page);
  await page.goto('/');
  await waitForLaunch(page);
  await page.evaluate(
    (timeMs) =>
      ambleline.previewState.setState({ simulationSpeed: 0, clockOffsetMs: timeMs - Date.now() }),
    PREVIEW_TIME_MS,
  );
  const { fontScale = 1 } = baseTest.info().project.metadata;
  await page.evaluate((scale) => ambleline.setFontScale(scale), fontScale);
  if (isFreshInstall) return;

  await page.evaluate(
    async ({ isFullVersion, hasDemoJournal }) => {
      ambleline.setAllPermissions('granted');
      ambleline.device.billingService.setState(isFullVersion ? 'purchased' : 'none');
      await ambleline.services.billing.checkEntitlement();
      if (hasDemoJournal) await ambleline.loadDemoJournal();
      await ambleline.services.settings.updateSettings({ onboardingCompleted: true });
    },
    { isFullVersion, hasDemoJournal },
  );
  await page.getByRole('heading', { name: 'Routes', exact: true }).waitFor();
  if (path !== '/') await page.evaluate((href) => ambleline.router.navigate(href), path);
}

/** A notch and a home bar on a tall phone; a status bar alone on a small one. */
async function setSafeAreaInsets(page: Page) {
  const isTall = page.viewportSize()!.height > 700;
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: isTall ? { top: 47, bottom: 34 } : { top: 20, bottom: 0 },
  });
}

/** Delivers `durationS` seconds of the simulated walk at once. */
export function simulateWalk(page: Page, durationS: number) {
  return page.evaluate((seconds) => ambleline.simulateWalk(seconds), durationS);
}

export async function waitUntilSettled(page: Page) {
  // The second pass catches a map that was not yet mounted during the first.
  for (let passIndex = 0; passIndex < 2; passIndex++) {
    await page.waitForTimeout(SETTLE_DURATION_MS);
    await expect(page.locator('[data-map-state="busy"]:visible')).toHaveCount(0);
    await page.evaluate(() => document.fonts.ready);
  }
}

export async function expectNoAxeViolations(page: Page) {
  await waitUntilSettled(page);
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .analyze();
  expect(violations.map(({ id, nodes }) => ({ id, nodes: nodes.map(({ html }) => html) }))).toEqual(
    [],
  );
}
