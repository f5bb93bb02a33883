import { defineConfig } from '@playwright/test';

import { createPreviewConfig } from '../../test/helpers/playwrightConfig';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

const schemeProjects = VIEWPORTS.flatMap((viewport) =>
  (['light', 'dark'] as const).map((colorScheme) => ({
    name: `${colorScheme}-${viewport.width}`,
    use: { viewport, colorScheme },
  })),
);

export default defineConfig(createPreviewConfig(), {
  projects: [...schemeProjects, { name: 'large-text', metadata: { fontScale: 2 } }],
});
