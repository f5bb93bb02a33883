import type { PlaywrightTestConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

function findChromium() {
  const executablePath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(directory, name)),
    )
    .find(existsSync);
  if (!executablePath)
    throw new Error('Found no chromium on PATH; install it or set CHROMIUM_PATH');
  return executablePath;
}

/** Drives the preview that `npm run dev` serves, and starts it unless it is already running. */
export function createPreviewConfig({
  port = process.env.PREVIEW_PORT ?? '8081',
  serverFlags = '',
  browserFlags = [],
} = {}): PlaywrightTestConfig {
  return {
    timeout: 420_000,
    expect: { timeout: 30_000 },
    workers: 1,
    reporter: 'list',
    outputDir: path.join(PROJECT_DIRECTORY, 'output/playwright'),
    preserveOutput: 'failures-only',
    use: {
      baseURL: `http://localhost:${port}`,
      viewport: { width: 390, height: 844 },
      locale: 'en-GB',
      timezoneId: 'Europe/London',
      actionTimeout: 30_000,
      screenshot: 'only-on-failure',
      launchOptions: {
        executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
        args: ['--enable-unsafe-swiftshader', '--disable-background-networking', ...browserFlags],
      },
    },
    webServer: {
      command: `npm start --workspace dev/browser -- --port ${port} ${serverFlags}`,
      cwd: PROJECT_DIRECTORY,
      url: `http://localhost:${port}`,
      env: { BROWSER: 'none', CI: 'true' },
      reuseExistingServer: true,
      timeout: 180_000,
    },
  };
}
