import { defineConfig } from '@playwright/test';

import { previewConfig } from '../helpers/playwrightConfig';

export default defineConfig(previewConfig);
