// What is changed in one tab must reach the screens left open in the others.
import { DUO } from '../src/Model/MusicXml/testing/writeMusicXml.js';
import { playNotes } from '../src/Model/Pitch/testing/player.js';
import { expect, test } from './harness/test.mjs';

const C_MAJOR = [60, 62, 64, 65, 67, 69, 71, 72].map((midi, index) => ({
  midi,
  onsetMs: index * 1000,
  durationMs: 1000,
}));

async function openImport(app) {
  await app.setStore({ isPro: true });
  await app.restart();
  await app.tap(/^Pieces/);
  const picker = app.page.waitForEvent('filechooser');
  await app.tap(/^Import MusicXML/);
  const buffer = Buffer.from(DUO);
  await (
    await picker
  ).setFiles({ name: 'duo.xml', mimeType: 'text/xml', buffer });
  await app.tap(/^Petit duo/);
  await expect(app.button('Start')).toBeVisible();
}

function leaveAndReturn(page) {
  return page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', {
        value,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
}

test('an open setup follows the instrument and the default tempo', async ({
  app,
}) => {
  await app.onboard({ level: 'Intermediate' });
  await app.tap(/^Scales/);
  await app.tab('Settings');
  await app.pick('Instrument', 'Cello');
  await app.tab('Practice');
  await app.enter('Tempo', '100');
  await expect(app.text('1 octave from D3 · 100 BPM')).toBeVisible();

  await app.tab('Settings');
  await app.enter('Default tempo', '50');
  await app.tab('Practice');
  await expect(app.field('Tempo')).toHaveValue('50');
});

test("an open library drops the last pupil's filter", async ({ app }) => {
  await app.onboard();
  await app.tap(/^Pieces/);
  await app.pick('Instrument', 'Viola');
  await app.tab('Settings');
  await app.pick('Instrument', 'Guitar');
  await app.tab('Practice');
  await expect(
    app.page.getByRole('combobox', { name: 'Instrument' }),
  ).toHaveValue('guitar');
});

test('an open import locks when PRO ends, and opens when it is bought again', async ({
  app,
  page,
}) => {
  await app.onboard();
  await openImport(app);
  await app.setStore({ isPro: true, expiresAt: Date.now() - 1 });
  await leaveAndReturn(page);
  await app.tap('See PRO');
  await app.tap(/3\.99/);
  await expect(app.button('Start')).toBeVisible();

  // The toast of the purchase must not cover Back.
  await page
    .getByLabel('Back', { exact: true })
    .last()
    .click({ timeout: 3000 });
  await expect(app.text('PRO is active. Thank you!')).toBeVisible();
});

test('Delete all empties the open tabs', async ({ app }) => {
  app.hear(playNotes(C_MAJOR, { startMs: 500 }));
  await app.onboard();
  await app.tap(/^Scales/);
  await app.pick('Key', 'C');
  await app.tap('Start');
  await expect(app.button('Done')).toBeVisible({ timeout: 30000 });
  await openImport(app);
  await app.tab('Progress');
  await expect(app.text('Violin · 1 session')).toBeVisible();

  await app.tab('Settings');
  await app.tap('Delete all practice data');
  await app.tap('Delete');
  await app.tab('Progress');
  await expect(app.text('No sessions yet')).toBeVisible();
  await app.tab('Practice');
  await expect(app.text('This piece has been deleted')).toBeVisible();
});
