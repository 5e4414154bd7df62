import { test as base, expect } from '@playwright/test';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { chromiumHearing } from './browser.mjs';
import { drive } from './drive.mjs';

/**
 * Playwright's `test` with an `app` to drive. Any console error, and any
 * request that leaves the app, fails the test.
 */
export const test = base.extend({
  wavPath: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern.
    async ({}, provide) => {
      const folder = mkdtempSync(join(tmpdir(), 'microphone-'));
      await provide(join(folder, 'heard.wav'));
      rmSync(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],

  launchOptions: [
    ({ wavPath }, provide) => provide(chromiumHearing(wavPath)),
    { scope: 'worker' },
  ],

  async app({ page, context, baseURL, wavPath }, provide) {
    const faults = [];
    context.on('weberror', (event) => faults.push(event.error().stack));
    context.on('console', (message) => {
      if (message.type() === 'error') {
        faults.push(message.text());
      }
    });
    context.on('request', (request) => {
      const { origin, protocol } = new URL(request.url());
      if (protocol !== 'data:' && origin !== new URL(baseURL).origin) {
        faults.push(`Request to ${request.url()}`);
      }
    });

    await provide(drive(page, wavPath));
    expect(faults).toEqual([]);
  },
});

export { expect };
