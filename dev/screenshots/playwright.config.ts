import { defineConfig } from '@playwright/test';

import { previewConfig } from '../../test/helpers/playwrightConfig';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

export default defineConfig(previewConfig, {
  timeout: 360_000,
  projects: VIEWPORTS.flatMap((viewport) =>
    (['light', 'dark'] as const).map((colorScheme) => ({
      name: `${colorScheme}-${viewport.width}`,
      use: { viewport, colorScheme },
    })),
  ),
});
