import { DUO, mxl } from '../src/Model/MusicXml/testing/writeMusicXml.js';
import { expect, test } from './harness/test.mjs';

const IMPORT = /^Import MusicXML/;

async function openLibrary(app, { isPro }) {
  await app.onboard();
  await app.setStore({ isPro });
  await app.restart();
  await app.tap(/^Pieces/);
  await expect(app.text('Solo pieces')).toBeVisible();
}

async function importFile(app, name, content) {
  const picker = app.page.waitForEvent('filechooser');
  await app.tap(IMPORT);
  const buffer = Buffer.from(content);
  await (await picker).setFiles({ name, mimeType: 'text/xml', buffer });
}

test('check 6: free users cannot import', async ({ app, page }) => {
  let pickerCount = 0;
  page.on('filechooser', () => (pickerCount += 1));
  await openLibrary(app, { isPro: false });
  await app.tap(IMPORT);

  await expect(app.button('Restore purchases')).toBeVisible();
  expect(pickerCount).toBe(0);
});

for (const [name, content] of [
  ['duo.musicxml', DUO],
  ['duo.mxl', mxl(DUO)],
]) {
  test(`check 7: PRO users can import ${name}`, async ({ app, page }) => {
    await openLibrary(app, { isPro: true });
    await importFile(app, name, content);
    await expect(app.button(/^Petit duo à deux/)).toBeVisible();

    await app.restart();
    await app.tap(/^Pieces/);
    await app.tap(/^Petit duo à deux/);
    const part = page.getByRole('combobox', { name: 'Your part' });
    await expect(part.getByRole('option')).toHaveText(['Violin', 'Viola']);
    await app.pick('Your part', 'Viola');
    await app.tap('Start');
    await expect(app.text(/^Viola\s· Bars\s1–2/).first()).toBeVisible();
  });
}

test('check 8: corrupt files are rejected', async ({ app }) => {
  await openLibrary(app, { isPro: true });
  await importFile(app, 'duo.musicxml', DUO.slice(0, -100));
  await expect(app.text('This file could not be read')).toBeVisible();
  await expect(app.text(/^The file ends early/)).toBeVisible();

  await app.restart();
  await app.tap(/^Pieces/);
  await expect(app.text('Solo pieces')).toBeVisible();
  await expect(app.text('Your pieces')).toHaveCount(0);
});
