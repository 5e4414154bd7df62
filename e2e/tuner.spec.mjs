import { playTone } from '../src/Model/Pitch/testing/player.js';
import { expect, test } from './harness/test.mjs';

test('check 1: onboarding leads to the tuner', async ({ app }) => {
  await app.onboard({ instrument: 'Violin' });
  await app.tab('Tuner');
  for (const string of ['G3', 'D4', 'A4', 'E5']) {
    await expect(app.button(string)).toBeVisible();
  }
  await expect(app.text('Listening…')).toBeVisible();
});

test('the needle has its dial on screen', async ({ app, page }) => {
  await app.onboard();
  await app.tab('Tuner');
  const needle = page.getByRole('img', { name: /^Pitch needle/ });
  const dial = needle.locator('svg').first();
  await expect(dial).toBeInViewport({ ratio: 0.99 });
  await expect(needle.getByTestId('needle')).toBeInViewport({ ratio: 0.99 });

  // A dial that is covered or transparent still has its box.
  const drawn = await needle.screenshot();
  await dial.evaluate((svg) => (svg.style.visibility = 'hidden'));
  expect(drawn.equals(await needle.screenshot())).toBe(false);
});

test('check 2: reference and tolerance are saved', async ({ app, page }) => {
  const needle = page.getByRole('img', { name: /^Pitch needle/ });
  app.hear(playTone(442, 60000));
  await app.onboard();
  await app.tab('Tuner');
  await expect(needle).toHaveAccessibleName(/A 4, \+8 cents/);

  await app.enter('Tolerance', '5');
  await app.enter('Reference A', '442');
  await expect(needle).toHaveAccessibleName(/A 4, (0|[+−][12]) cents, In tune/);
  await expect(app.button('A4, in tune')).toBeVisible();
  await expect(app.text('442.0 Hz')).toBeVisible();

  // Progress is read after what is being written, so the settings are saved.
  await app.tab('Progress');
  await expect(app.text('No sessions yet')).toBeVisible();
  await app.restart();
  await app.tab('Tuner');
  await expect(app.field('Reference A')).toHaveValue('442');
  await expect(app.field('Tolerance')).toHaveValue('5');
});
