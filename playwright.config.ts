import {defineConfig} from '@playwright/test';
import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const VITE_OPTIONS = '--config dev/vite.config.mts --logLevel error';

const port = Number(process.env.TEYURA_TEST_PORT ?? 5273);
const baseURL = `http://localhost:${port}`;
const executablePath =
  process.env.TEYURA_CHROMIUM ??
  CHROMIUM_COMMANDS.map(command => which.sync(command, {nothrow: true})).find(Boolean);

export default defineConfig({
  outputDir: `test-results/port-${port}`,
  reporter: 'list',
  forbidOnly: true,
  // Each page renders audio in real time.
  workers: 1,
  timeout: 180_000,
  expect: {timeout: 20_000},
  use: {
    baseURL,
    locale: 'en-US',
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
    // On macOS and Windows the browser is not on PATH, and Playwright locates Google Chrome.
    launchOptions: executablePath ? {executablePath} : {channel: 'chrome'},
  },
  projects: [
    {name: 'browser', testDir: 'test/browser', testMatch: '*.spec.ts'},
    {name: 'recordings', testDir: 'test/recordings', testMatch: '*.spec.ts'},
  ],
  webServer: {
    command: `npx vite build ${VITE_OPTIONS} && npx vite preview ${VITE_OPTIONS}`,
    // A development build keeps React's warnings, which fail a test.
    env: {NODE_ENV: 'development', TEYURA_RIG_PORT: String(port)},
    url: baseURL,
    timeout: 300_000,
  },
});
