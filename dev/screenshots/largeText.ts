import type { Page } from '@playwright/test';

/**
 * Scales text as a phone's text size setting does, which react-native-web does not implement. The
 * DOM lacks `allowFontScaling` and `maxFontSizeMultiplier`, so they are read from React's tree.
 */
export async function applyFontScale(page: Page, fontScale: number) {
  await page.evaluate((fontScale) => {
    function getScale(element: HTMLElement) {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'))!;
      let fiber = element[fiberKey].return;
      for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
      }
      return fontScale;
    }

    for (const element of document.querySelectorAll<HTMLElement>(
      '#root [dir]:not([data-scaled])',
    )) {
      const scale = getScale(element);
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.dataset.scaled = 'true';
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }, fontScale);
}
