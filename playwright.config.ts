import {defineConfig} from '@playwright/test';
import {FRAME_SIZES} from './dev/workbench/frameSizes';
import {getLaunchOptions} from './e2e/support/chromium';

const port = process.env.GATEFOLD_PORT ?? '5183';
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: 'e2e',
  outputDir: `test-results/${port}`,
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 20_000},
  use: {
    baseURL,
    viewport: FRAME_SIZES.phone,
    hasTouch: true,
    actionTimeout: 20_000,
    launchOptions: getLaunchOptions(),
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: 'npx vite --config dev/vite.config.mts --strictPort',
    url: baseURL,
    // Without a watcher, editing a file during a run reloads no page.
    env: {GATEFOLD_PORT: port, GATEFOLD_WATCH: '0'},
  },
});
