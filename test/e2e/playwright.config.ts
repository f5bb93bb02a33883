import { defineConfig } from '@playwright/test';

import { createPreviewConfig } from '../helpers/playwrightConfig';

export default defineConfig(createPreviewConfig());
