import { expect, test } from './harness/test.mjs';

test('More choices brings what it unfolds into view', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.onboard({ level: 'Intermediate' });
  await app.tap(/^Scales/);
  await app.tap('More choices');
  await expect(app.text('Note value')).toBeInViewport({ ratio: 1 });
  await expect(app.button('More choices')).toBeInViewport();
});

test('sideways on a small phone, the Tuner shows its whole read-out', async ({
  app,
  page,
}) => {
  await app.onboard();
  await page.setViewportSize({ width: 568, height: 320 });
  await app.tab('Tuner');
  await expect(app.text('In tune within ±3 cents')).toBeInViewport({
    ratio: 1,
  });
});
