import { historyFile } from '../bench/historyFile.mjs';
import {
  accessibilityFaults,
  brokenWords,
  cutOffTexts,
} from './harness/inspect.mjs';
import { installDatabase } from './harness/installDatabase.mjs';
import { expect, test } from './harness/test.mjs';
import { tourOf } from './harness/tour.mjs';

const HISTORY = { sessions: 40, days: 20 };
const UPRIGHT = { width: 360, height: 640 };
const SMALL = { width: 320, height: 568 };
const SIDEWAYS = { width: 640, height: 360 };

/** What `inspect` finds, from the first launch through every screen. */
async function faultsOnTour({ page }, language, inspect) {
  const faults = [];
  async function check(name) {
    // A pressed button is dimmed until the next frame.
    await page.evaluate(() => new Promise(requestAnimationFrame));
    faults.push(...(await inspect(page)).map((fault) => `${name}: ${fault}`));
  }

  await page.goto('./');
  await page.getByRole('combobox').selectOption(language);
  await check('Onboarding');
  await page.getByRole('button').last().click();
  await check('Onboarding, microphone');

  await installDatabase(page, await historyFile(HISTORY, { language }));
  for (const { name, tap, shows } of tourOf(page, language)) {
    await tap.click();
    await shows.waitFor();
    if (name) {
      await check(name);
    }
  }
  return faults;
}

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds nothing serious on any ${colorScheme} screen`, async ({
    app,
    page,
  }) => {
    test.slow();
    await page.emulateMedia({ colorScheme });
    expect(await faultsOnTour(app, 'en', accessibilityFaults)).toEqual([]);
  });
}

for (const [language, size] of [
  ...['de', 'en', 'es', 'fr', 'it'].map((each) => [each, UPRIGHT]),
  ['de', SIDEWAYS],
]) {
  test(`no text is cut off in ${language} at ${size.width} points`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize(size);
    expect(await faultsOnTour(app, language, cutOffTexts)).toEqual([]);
  });
}

test('no German word is broken on a small phone', async ({ app, page }) => {
  await page.setViewportSize(SMALL);
  expect(await faultsOnTour(app, 'de', brokenWords)).toEqual([]);
});
