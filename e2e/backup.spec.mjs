import { historyFile } from '../bench/historyFile.mjs';
import { installDatabase } from './harness/installDatabase.mjs';
import { expect, test } from './harness/test.mjs';

const HISTORY = { sessions: 300, days: 30 };
const PAGE_BYTES = 4096;

async function figuresOf(app, page) {
  await app.tab('Progress');
  await app.tap('All time', 'radio');
  await expect(page.getByText(/ · 300 sessions$/)).toBeVisible();
  await expect(app.text('Minutes per day')).toBeVisible();
  const charts = page.getByRole('img').filter({ visible: true });
  return charts.evaluateAll((all) => all.map(({ ariaLabel }) => ariaLabel));
}

async function restore(app, page, file) {
  const choosing = page.waitForEvent('filechooser');
  await app.tap('Restore a backup');
  await (await choosing).setFiles(file);
  await expect(page.getByRole('alert')).toHaveText(/^Sessions( added)?: 300/);
  await app.tap('Close');
}

/** Runs in the page: the bytes of all the origin's files. */
async function storedBytes() {
  async function sizeOf(entry) {
    if (entry.kind === 'file') {
      return (await entry.getFile()).size;
    }
    const entries = await Array.fromAsync(entry.values());
    const sizes = await Promise.all(entries.map(sizeOf));
    return sizes.reduce((sum, size) => sum + size, 0);
  }
  return sizeOf(await navigator.storage.getDirectory());
}

test('a backup is downloaded, outlives a wipe, and mends a damaged file', async ({
  app,
  page,
}) => {
  const bytes = await historyFile(HISTORY);
  await installDatabase(page, bytes);
  const figures = await figuresOf(app, page);
  await app.tab('Settings');
  const downloading = page.waitForEvent('download');
  await app.tap('Save a backup');
  const file = await (await downloading).path();
  await app.tap('Close');

  await app.tap('Delete all practice data');
  await app.tap('Delete');
  await expect(app.text('Your practice data has been deleted.')).toBeVisible();
  expect(await page.evaluate(storedBytes)).toBeLessThan(bytes.length / 3);
  await app.restart();
  await app.tab('Settings');
  await restore(app, page, file);
  expect(await figuresOf(app, page)).toEqual(figures);

  await installDatabase(page, bytes.fill(0, 0, PAGE_BYTES));
  await expect(app.text('Your practice data is damaged')).toBeVisible();
  await restore(app, page, file);
  expect(await figuresOf(app, page)).toEqual(figures);
  expect(await page.evaluate(storedBytes)).toBeGreaterThan(1.5 * bytes.length);
});

test('Delete all works on a full disk', async ({ app, page, baseURL }) => {
  await installDatabase(page, await historyFile(HISTORY, { name: 'Ida' }));
  const tools = await page.context().newCDPSession(page);
  await tools.send('Storage.overrideQuotaForOrigin', {
    origin: new URL(baseURL).origin,
    quotaSize: await page.evaluate(storedBytes),
  });
  await app.restart();
  await app.tab('Settings');
  await app.tap('Delete all practice data');
  await app.tap('Delete');
  await expect(app.text('Your practice data has been deleted.')).toBeVisible();
  await app.restart();
  await app.tab('Settings');
  await expect(page.getByText(/^Ida/)).toBeVisible();
});

test('what a damaged file still gives is kept', async ({ app, page }) => {
  const bytes = await historyFile(HISTORY);
  await installDatabase(page, bytes.fill(0, 0, PAGE_BYTES));
  await app.tap('Keep what can be read');
  await expect(page.getByRole('alert')).toHaveText(/^Sessions( added)?: 300/);
  await app.tap('Close');
  await page.getByRole('tablist').waitFor();
  await app.restart();
  await figuresOf(app, page);
});

test('Progress keeps its place in the list while a session or another tab is open', async ({
  app,
  page,
}) => {
  await installDatabase(page, await historyFile(HISTORY));
  await figuresOf(app, page);
  const rows = page
    .getByRole('button', { name: /^\d+% / })
    .filter({ visible: true });
  const nameAtMiddle = () =>
    page.evaluate(
      () =>
        document.elementFromPoint(150, 300).closest('[role=button]')
          ?.textContent,
    );
  await page.mouse.move(150, 300);
  for (let turn = 0; turn < 10; turn++) {
    await page.mouse.wheel(0, 500);
    await page.waitForTimeout(100);
  }
  await expect(rows.first()).toBeVisible();
  const before = await nameAtMiddle();
  await page.mouse.click(150, 300);
  await expect(app.button('Repeat')).toBeVisible();
  await expect(app.text('All time')).toHaveCount(0);
  await page
    .getByLabel('Back', { exact: true })
    .filter({ visible: true })
    .click();
  await expect.poll(nameAtMiddle).toBe(before);

  await app.tab('Settings');
  await expect(rows).toHaveCount(0);
  await app.tab('Progress');
  await expect.poll(nameAtMiddle).toBe(before);
});
