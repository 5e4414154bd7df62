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
  await app.tap('Play now');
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
  await app.tap('Play now');
  await skipThroughScale(app, page);
  await app.tap('Done');
  await app.tap('Repeat last exercise');
  await skipThroughScale(app, page);
  await expect(
    page.getByRole('img', { name: /^Accuracy by session: .*; This one, 0%$/ }),
  ).toBeVisible();
});
