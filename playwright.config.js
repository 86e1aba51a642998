const { execFileSync } = require('node:child_process');

const { defineConfig } = require('@playwright/test');

const { API_PORT, DATABASE_NAME, PREVIEW_PORT } = require('./e2e/support/environment');

const findChromium = () =>
  process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();

const createScreenshotProject = (width, height) => ({
  name: `screenshots-${width}`,
  testDir: 'e2e/screenshots',
  use: { viewport: { width, height }, deviceScaleFactor: 2 },
});

module.exports = defineConfig({
  fullyParallel: true,
  workers: 2,
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    baseURL: `http://127.0.0.1:${PREVIEW_PORT}`,
    locale: 'ko-KR',
    timezoneId: 'Asia/Seoul',
    viewport: { width: 390, height: 844 },
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    createScreenshotProject(390, 844),
    createScreenshotProject(320, 640),
  ],
  webServer: [
    {
      command: `.venv/bin/python -m dev --database-name ${DATABASE_NAME}`,
      cwd: 'server',
      env: { API_HOST: '127.0.0.1', API_PORT: String(API_PORT) },
      url: `http://127.0.0.1:${API_PORT}/health`,
      timeout: 600_000,
    },
    {
      command: `expo export dev --platform web && serve dev/dist --no-clipboard --listen tcp://127.0.0.1:${PREVIEW_PORT}`,
      env: { NO_UPDATE_CHECK: '1' },
      url: `http://127.0.0.1:${PREVIEW_PORT}`,
      timeout: 600_000,
    },
  ],
});
