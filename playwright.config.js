const fs = require('node:fs');
const path = require('node:path');

const { defineConfig } = require('@playwright/test');

const PORT = process.env.E2E_PORT ?? 8765;

const chromium = process.env.PATH.split(path.delimiter)
  .flatMap((folder) =>
    ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(folder, name)),
  )
  .find((file) => fs.existsSync(file));

module.exports = defineConfig({
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  workers: 2,
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Europe/Zurich',
    actionTimeout: 10_000,
    screenshot: 'only-on-failure',
    geolocation: { latitude: 46.948, longitude: 7.4474, accuracy: 5 },
    permissions: [
      'geolocation',
      'accelerometer',
      'gyroscope',
      'magnetometer',
      'microphone',
      'clipboard-read',
      'clipboard-write',
    ],
    launchOptions: {
      executablePath: chromium,
      args: ['--use-fake-device-for-media-stream', '--disable-quic'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', fullyParallel: true },
    { name: 'bench', testDir: 'bench', testMatch: '*.bench.js', timeout: 1_200_000, workers: 1 },
    { name: 'screenshots', testDir: 'scripts', testMatch: 'screenshots.js' },
  ],
  webServer: {
    command: `serve dist --single --no-clipboard --no-request-logging --listen tcp://127.0.0.1:${PORT}`,
    env: { NO_UPDATE_CHECK: '1' },
    url: `http://127.0.0.1:${PORT}`,
  },
});
