import { playNotes, playTone } from '../src/Model/Pitch/testing/player.js';
import { expect, test } from './harness/test.mjs';

const C_MAJOR = [60, 62, 64, 65, 67, 69, 71, 72];
const RED = 'rgb(199, 0, 20)';

// The microphone's file starts as it opens, and the count-in somewhat later on
// a busy machine. Long notes are in time up to half a second either way, so
// the take aims a little after the earliest that the first note can come.
const NOTE_MS = 2000;
const FIRST_NOTE_MS = 4500;
const WHOLE_SCALE = { timeout: 60000 };

/** @param {Object} changes By note index, its cents, or null to leave it out. */
function cMajor(changes = {}) {
  const notes = C_MAJOR.map((midi, index) => ({
    midi,
    onsetMs: index * NOTE_MS,
    durationMs: NOTE_MS,
    cents: changes[index],
  }));
  return playNotes(
    notes.filter(({ cents }) => cents !== null),
    { startMs: FIRST_NOTE_MS },
  );
}

function openScales({ page }) {
  return page.getByRole('button', { name: /^Scales/ }).click();
}

async function setUpSlowScale(app, key) {
  await openScales(app);
  await app.pick('Key', key);
  await app.enter('Tempo', '60');
  await app.tap('More choices');
  await app.pick('Note value', 'Half notes');
}

async function playCMajor(app, changes) {
  app.hear(cMajor(changes));
  await app.onboard({ level: 'Intermediate' });
  await setUpSlowScale(app, 'C');
  await app.tap('Start');
}

function chartedNotes(page) {
  return page
    .getByRole('group', { name: 'Chart of cents by note' })
    .getByRole('button');
}

for (const [hz, cents] of [
  [446, '+23 cents'],
  [443.6, '+14 cents'],
]) {
  test(`check 3: sharp notes are marked, at ${hz} Hz`, async ({
    app,
    page,
  }) => {
    app.hear(playTone(hz, 30000));
    await app.onboard({ level: 'Intermediate' });
    await app.tab('Settings');
    await app.enter('Tolerance', '5');
    await app.tab('Practice');
    await setUpSlowScale(app, 'A');
    await app.tap('A 4', 'radio');
    await app.tap('Start');

    await expect(app.text(cents)).toBeVisible();
    await expect(page.getByTestId('needle')).toHaveCSS('background-color', RED);
    await expect(app.text('Sharp')).toBeVisible();
    await app.tap('Stop');
    // The tone has sounded since before the count-in, so it began early.
    await expect(chartedNotes(page).first()).toHaveAccessibleName(
      new RegExp(`^Note 1, A 4: Sharp, \\${cents}, [\\d,]+\\sms early$`),
    );
  });
}

test('check 4: a completed session is saved', async ({ app, page }) => {
  await playCMajor(app);
  await expect(chartedNotes(page)).toHaveCount(8, WHOLE_SCALE);
  await expect(page.getByText('8 notes')).toBeVisible();
  await expect(app.text('100%').first()).toBeVisible();

  await app.tap('Done');
  await app.tab('Progress');
  await expect(app.text('Violin · 1 session')).toBeVisible();
});

test('a sharp, a flat and a skipped note are marked so, and survive a reload', async ({
  app,
  page,
}) => {
  await playCMajor(app, { 1: 35, 3: -35, 5: null });
  await expect(app.button('Repeat')).toBeVisible(WHOLE_SCALE);
  await app.restart();
  await app.tab('Progress');
  await page.getByRole('button', { name: /^63% C major/ }).click();

  const verdicts = [
    'In tune',
    'Sharp',
    'In tune',
    'Flat',
    'In tune',
    'Missed',
    'In tune',
    'In tune',
  ];
  for (const [index, verdict] of verdicts.entries()) {
    await expect(chartedNotes(page).nth(index)).toHaveAccessibleName(
      new RegExp(`: ${verdict}`),
    );
  }
});

test('a reload in mid-session keeps the notes so far', async ({
  app,
  page,
}) => {
  await playCMajor(app);
  await expect(page.getByText(/^Note [67] of 8$/)).toBeVisible(WHOLE_SCALE);
  await app.restart();
  await app.tab('Progress');
  await page.getByRole('button', { name: /^100% C major/ }).click();
  await expect(page.getByText('Stopped early').last()).toBeVisible();
  await expect(chartedNotes(page).nth(3)).toBeVisible();
});

test('a beginner is waited for, note by note', async ({ app, page }) => {
  app.hear(cMajor());
  await app.onboard({ level: 'Beginner' });
  await openScales(app);
  await app.pick('Key', 'C');
  await app.tap('Start');
  await expect(app.text('Play C4')).toBeVisible();
  await expect(chartedNotes(page)).toHaveCount(8, WHOLE_SCALE);
  await expect(app.text('100%').first()).toBeVisible();
});

test('check 9: denied microphone permission is handled', async ({
  app,
  page,
  context,
}) => {
  await page.addInitScript(() => {
    const { start } = AudioBufferSourceNode.prototype;
    AudioBufferSourceNode.prototype.start = function count(...args) {
      window.soundsStarted = (window.soundsStarted ?? 0) + 1;
      return start.apply(this, args);
    };
  });
  await context.clearPermissions();
  await context.grantPermissions([]);
  await app.onboard();
  await openScales(app);
  await app.tap('Start');
  await expect(app.text('The microphone is off')).toBeVisible();

  await app.tap('Back');
  await app.tab('Fingerboard');
  await page.getByRole('button', { name: /^A 4/ }).first().click();
  await expect.poll(() => page.evaluate(() => window.soundsStarted)).toBe(1);

  await app.tab('Practice');
  await app.tap('Start');
  await expect(app.text('The microphone is off')).toBeVisible();
  await context.grantPermissions(['microphone']);
  await app.tap('Continue');
  await expect(app.button('Pause')).toBeVisible();
});
