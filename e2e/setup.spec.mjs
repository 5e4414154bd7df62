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
  await app.tap('A 4', 'radio');
  await expect(app.text('Start: open A string. No shifts.')).toBeVisible();

  await app.tab('Settings');
  await app.pick('Instrument', 'Cello');
  await app.tab('Practice');
  await expect(app.text('Start: open C string. No shifts.')).toBeVisible();

  await app.tab('Settings');
  await app.pick('Instrument', 'Violin');
  await app.tab('Practice');
  await expect(app.text('A major')).toBeVisible();
  await app.restart();
  await open(app, 'Scales');
  await expect(app.text('Start: open A string. No shifts.')).toBeVisible();
});
