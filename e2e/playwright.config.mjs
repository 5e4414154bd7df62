import { defineConfig } from '@playwright/test';

const PORT = 4817;

// APP_URL names an app that is already being served, in place of a new build.
const { APP_URL } = process.env;

export default defineConfig({
  testDir: '.',
  outputDir: '../test-results',
  reporter: 'list',
  // Sound plays in real time, so tests must leave each other the processor. The
  // day's routine is five minutes of mostly waiting, and starts first.
  workers: 2,
  projects: [
    { name: 'day', testMatch: 'routine.spec.mjs' },
    { name: 'app', testIgnore: 'routine.spec.mjs' },
  ],
  timeout: 120000,
  expect: { timeout: 20000 },
  use: {
    baseURL: APP_URL ?? `http://localhost:${PORT}/`,
    actionTimeout: 30000,
    locale: 'en-GB',
    permissions: ['microphone'],
    screenshot: 'only-on-failure',
    viewport: { width: 360, height: 640 },
  },
  webServer: APP_URL
    ? undefined
    : {
        command: `npm run -s web:build && npx vite preview --config web/vite.config.mjs --port ${PORT} --strictPort`,
        cwd: '..',
        port: PORT,
        timeout: 300000,
      },
});
