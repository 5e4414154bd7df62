import { playTone } from '../src/Model/Pitch/testing/player.js';
import { expect, test } from './harness/test.mjs';
import { watchDevices } from './harness/watchDevices.mjs';

const SILENT = { microphones: 0, sounds: 0 };
const PLAYING = { microphones: 1, sounds: 1 };
const BETWEEN_TAPS_MS = 150;
const SHARP_D4_HZ = 299;

function expectDevices({ page }, devices) {
  return expect
    .poll(() => page.evaluate(() => window.openDevices()))
    .toEqual(devices);
}

/** Taps a button, and then the same spot, whatever has come to lie there. */
async function doubleTap(app, name) {
  await app.button(name).last().hover();
  await app.page.evaluate(async (betweenMs) => {
    const button = [...document.querySelectorAll('button:hover')].at(-1);
    const { x, y, width, height } = button.getBoundingClientRect();
    button.click();
    await new Promise((resolve) => setTimeout(resolve, betweenMs));
    document.elementFromPoint(x + width / 2, y + height / 2).click();
  }, BETWEEN_TAPS_MS);
}

async function setUpScale(app) {
  await app.page.addInitScript(watchDevices);
  await app.onboard({ level: 'Intermediate' });
  await app.tap(/^Scales/);
  await app.enter('Tempo', '60');
}

/** Plays a sharp first note, since a pause takes back a silent one. */
async function playUntilJudged(app) {
  app.hear(playTone(SHARP_D4_HZ, 8000));
  await setUpScale(app);
  await app.tap('Start');
  await expect(app.page.getByTestId('verdict-sharp').first()).toBeVisible();
}

test('a double tap counts once, from Start to Done', async ({ app }) => {
  await setUpScale(app);
  await doubleTap(app, 'Start');
  await expect(app.text('Count-in')).toBeVisible();
  await expectDevices(app, PLAYING);

  await doubleTap(app, 'Pause');
  await expectDevices(app, SILENT);
  await doubleTap(app, 'Resume');
  await expectDevices(app, PLAYING);

  await doubleTap(app, 'Stop');
  await expectDevices(app, SILENT);
  await doubleTap(app, 'Repeat');
  await expectDevices(app, PLAYING);

  await app.tap('Stop');
  await doubleTap(app, 'Done');
  await expect(app.button(/^Scales/)).toBeVisible();
  await expectDevices(app, SILENT);
});

test('a double tap skips one note, and plays one tone', async ({ app }) => {
  await app.page.addInitScript(watchDevices);
  await app.onboard({ level: 'Beginner' });
  await app.tap(/^Scales/);
  await app.tap('Start');
  await expect(app.button('Skip')).toBeEnabled();
  await doubleTap(app, 'Skip');
  await doubleTap(app, 'Hear note');
  await expectDevices(app, PLAYING);
  await expect(app.text('Note 2 of 8')).toBeVisible();
});

test('a double tap answers no question, but steps twice', async ({ app }) => {
  await setUpScale(app);
  await doubleTap(app, /^Increase: Tempo/);
  await expect(app.field('Tempo')).toHaveValue('62');

  await app.tab('Settings');
  await doubleTap(app, /^Delete all/);
  await doubleTap(app, 'Cancel');
  await expect(app.button('Cancel')).toBeHidden();

  await doubleTap(app, /^Audio delay/);
  await doubleTap(app, 'Start');
  await expectDevices(app, PLAYING);
});

test('Back in mid-session pauses and asks', async ({ app }) => {
  await playUntilJudged(app);
  await doubleTap(app, 'Back');
  await expectDevices(app, SILENT);
  await app.tap('Keep practising');
  await app.tap('Resume');
  await expectDevices(app, PLAYING);

  await app.tap('Back');
  await app.tap('Stop and see the result');
  await expect(app.button('Repeat')).toBeVisible();
  await expectDevices(app, SILENT);
});

test('the metronome plays while a session is paused, and not after', async ({
  app,
}) => {
  await setUpScale(app);
  await app.tap('Start');
  await expect(app.text('Count-in')).toBeVisible();
  await doubleTap(app, 'Metronome');
  await expectDevices(app, SILENT);
  await app.tap('Start');
  await expectDevices(app, { microphones: 0, sounds: 1 });

  await app.tap('Back');
  await expectDevices(app, SILENT);
  await app.tap('Resume');
  await expectDevices(app, PLAYING);
});

test('a session outlasts a withdrawn permission', async ({ app, context }) => {
  await playUntilJudged(app);
  await context.clearPermissions();
  await context.grantPermissions([]);
  await expect(app.text('The microphone is off')).toBeVisible();
  await expectDevices(app, SILENT);

  await context.grantPermissions(['microphone']);
  await app.tap('Continue');
  await expect(app.page.getByTestId('verdict-sharp').first()).toBeVisible();
  await app.tap('Resume');
  await expectDevices(app, PLAYING);
});

test('quick changes of tab leave the tuner’s devices closed', async ({
  app,
}) => {
  await app.page.addInitScript(watchDevices);
  await app.onboard();
  for (let round = 0; round < 5; round++) {
    await app.tab('Tuner');
    await app.tab('Practice');
  }
  await app.tab('Tuner');
  await doubleTap(app, 'A4');
  await expectDevices(app, PLAYING);
  await app.tab('Practice');
  await expectDevices(app, SILENT);
});
