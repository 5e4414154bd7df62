import { playNotes } from '../src/Model/Pitch/testing/player.js';
import { expect, test } from './harness/test.mjs';

const COUNT = 8;

function open({ page }, card) {
  return page.getByRole('button', { name: new RegExp(`^${card}`) }).click();
}

/** Starts random notes, and skips through them reading each off the staff. */
async function notesOfSeed(app, seed) {
  await open(app, 'Random notes');
  await app.tap('New notes');
  await app.enter('Number of notes', String(COUNT));
  await app.enter('Seed', seed);
  await app.tap('Start');

  const notes = [];
  for (let number = 1; number <= COUNT; number++) {
    const name = new RegExp(`^Note ${number} of ${COUNT}:`);
    const staff = app.page.getByRole('img', { name });
    notes.push(await staff.getAttribute('aria-label'));
    await app.tap('Skip');
  }
  await app.tap('Done');
  return notes;
}

test('check 5: random notes repeat by seed', async ({ app }) => {
  await app.onboard();
  const first = await notesOfSeed(app, '1234');
  expect(await notesOfSeed(app, '4321')).not.toEqual(first);
  await app.restart();
  expect(await notesOfSeed(app, '1234')).toEqual(first);
});

test('each instrument keeps its last scale over a restart', async ({ app }) => {
  await app.onboard();
  await open(app, 'Scales');
  await app.pick('Key', 'A');
  await app.tap('More choices');
  await app.tap('A 4', 'radio');
  await expect(app.text('Start: open A string. No shifts.')).toBeVisible();

  await app.tab('Settings');
  await app.pick('Instrument', 'Cello');
  await app.tab('Practice');
  await expect(app.text('Start: open D string. No shifts.')).toBeVisible();

  await app.tab('Settings');
  await app.pick('Instrument', 'Violin');
  await app.tab('Practice');
  await expect(app.text('A major')).toBeVisible();
  await app.restart();
  await open(app, 'Scales');
  await expect(app.text('Start: open A string. No shifts.')).toBeVisible();
});

test('an arpeggio in pure intervals is all in tune in just tuning', async ({
  app,
}) => {
  const eFlatHz = (440 * 8) / 1.5 ** 6; // six pure fifths under A
  const notes = [1, 5 / 4, 3 / 2, 2].map((ratio, index) => ({
    hz: eFlatHz * ratio,
    onsetMs: 1500 * index,
    durationMs: 1500,
  }));
  app.hear(playNotes(notes, { startMs: 2000 }));
  await app.onboard();
  await app.tab('Settings');
  await app.pick('Tuning', 'Just');
  await app.enter('Tolerance', '3');
  await app.tab('Practice');
  await open(app, 'Scales');
  await app.pick('Key', 'E♭');
  await app.pick('Pattern', 'Arpeggio');
  await app.tap('Start');
  await expect(app.text('100%').first()).toBeVisible({ timeout: 30000 });
  await expect(
    app.page.getByText(/just tuning$/).filter({ visible: true }),
  ).toBeVisible();
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 360, height: 640 } });

  async function choose(app, label, option) {
    await open(app, label);
    await app.tap(option, 'radio');
  }

  test('the fingerboard shows a whole position', async ({ app }) => {
    await app.onboard();
    await app.tab('Fingerboard');
    for (const name of [
      'G 3, open G string',
      'C 6, fourth finger on the E string',
    ]) {
      await expect(app.button(name)).toBeInViewport({ ratio: 0.9 });
    }
  });

  test('the neck follows a melody’s highlight', async ({ app, page }) => {
    await app.onboard({ instrument: 'Double bass' });
    await app.tab('Fingerboard');
    await choose(app, 'Play melody', 'Minuet (Petzold)');
    await page.setViewportSize({ width: 640, height: 360 });
    const spot = page.getByTestId('current-spot');
    for (let note = 1; note <= 16; note++) {
      await expect(page.getByText(`${note} of 64`)).toBeVisible();
      await expect(spot).toBeInViewport({ ratio: 1 });
      // Unlike a click, this doesn't scroll to the spot first.
      await spot.dispatchEvent('click');
    }
  });
});
