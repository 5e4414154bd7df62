import { historyFile } from '../bench/historyFile.mjs';
import { installDatabase } from './harness/installDatabase.mjs';
import { expect, test } from './harness/test.mjs';

/** Finishes a beginner's first scale in silence, by skipping each note. */
async function skipThroughScale(app, page) {
  for (let note = 1; note <= 8; note++) {
    await expect(page.getByText(`Note ${note} of 8`)).toBeVisible();
    await app.tap('Skip');
  }
  await expect(app.text('No notes were heard')).toBeVisible();
}

test('check 12: sessions can be deleted', async ({ app, page }) => {
  await app.onboard();
  await app.tap(/^Scales/);
  await app.tap('Start');
  await skipThroughScale(app, page);
  await app.tap('Done');
  await app.tab('Progress');
  await expect(app.text('Violin · 1 session')).toBeVisible();

  await page.getByRole('button', { name: /^0% .* major/ }).click();
  await app.tap('Delete session');
  await app.tap('Delete');
  await expect(app.text('No sessions yet')).toBeVisible();

  await app.restart();
  await app.tab('Progress');
  await expect(app.text('No sessions yet')).toBeVisible();
});

test('one tap repeats the last exercise, and the result shows the trend', async ({
  app,
  page,
}) => {
  await app.onboard();
  await app.tap(/^Scales/);
  await app.tap('Start');
  await skipThroughScale(app, page);
  await app.tap('Done');
  await app.tap('Repeat last exercise');
  await skipThroughScale(app, page);
  await expect(
    page.getByRole('img', { name: /^Accuracy by session: .*; This one, 0%$/ }),
  ).toBeVisible();
});

test('Progress follows the calendar while the app stays open', async ({
  app,
  page,
}) => {
  await page.clock.install();
  await installDatabase(page, await historyFile({ sessions: 1, days: 1 }));
  await app.tab('Progress');
  await expect(app.text(/^Yesterday, /)).toBeVisible();

  await page.clock.fastForward(7 * 24 * 60 * 60 * 1000);
  await expect(app.text('No sessions in the last 7 days')).toBeVisible();
  await app.tap('Show all sessions');
  await expect(app.text('Violin · 1 session')).toBeVisible();
  await expect(page.getByText(/^Yesterday, /)).toHaveCount(0);
});

test('a change of instrument never shows the other one’s progress', async ({
  app,
  page,
}) => {
  await installDatabase(page, await historyFile({ sessions: 9, days: 3 }));
  await app.tab('Progress');
  await expect(app.text('Violin · 9 sessions')).toBeVisible();

  await app.tab('Settings');
  await app.pick('Instrument', 'Cello');
  await expect(page.getByText('Violin · 9 sessions')).toHaveCount(0);
  await app.tab('Progress');
  await expect(app.text('No sessions yet')).toBeVisible();
  await app.tab('Practice');
  await expect(app.button('Cello')).toBeVisible();
  await expect(app.button('Repeat last exercise')).toHaveCount(0);
});

test('filters tapped in a hurry leave the right list', async ({
  app,
  page,
}) => {
  await installDatabase(page, await historyFile({ sessions: 40, days: 60 }));
  await app.tab('Progress');
  await expect(app.text('Days in a row')).toBeVisible();
  await page
    .getByRole('radio')
    .filter({ visible: true })
    .evaluateAll(async (periods) => {
      for (let tap = 0; tap < 60; tap++) {
        periods[tap % periods.length].click();
        await new Promise((resolve) => setTimeout(resolve, tap));
      }
    });
  await expect(app.text('Violin · 40 sessions')).toBeVisible();
  await page.mouse.move(180, 300);
  await page.mouse.wheel(0, 1800);
  await expect(app.text(/^Yesterday, /).first()).toBeVisible();
});

test('Your path opens on the current step', async ({ app }) => {
  await app.onboard();
  await app.tap(/^Your path/);
  await app.tap(/^Step 14/);
  await app.tap('Go on from this step');
  await app.tap('Back');
  await app.tap(/^Your path/);
  await expect(app.text('Now')).toBeInViewport();
  await expect(app.text('Step 1: D major')).not.toBeInViewport();
});
