import { expect, test } from './harness/test.mjs';

const DELAY_MS = 220;

/** Runs in the page: the microphone hears whatever the app plays, delayed. */
function feedSpeakerToMicrophone(delayMs) {
  let air = null;
  const airOf = (context) =>
    (air ??= new DelayNode(context, { delayTime: delayMs / 1000 }));
  const { connect } = AudioNode.prototype;
  AudioBufferSourceNode.prototype.connect = function connectAloud(output) {
    connect.call(this, airOf(this.context));
    return connect.call(this, output);
  };
  AudioContext.prototype.createMediaStreamSource = function listenToAir() {
    return airOf(this).connect(new GainNode(this, { gain: 0.3 }));
  };
}

/** In the page: adds up the seconds of sound that the app starts to play. */
function countSoundingSeconds() {
  const { start } = AudioBufferSourceNode.prototype;
  window.soundingSeconds = 0;
  AudioBufferSourceNode.prototype.start = function (...times) {
    const samples = this.buffer.getChannelData(0);
    const tenth = Math.round(this.buffer.sampleRate / 10);
    for (let at = 0; at < samples.length; at += tenth) {
      const sounds = samples.subarray(at, at + tenth).some((x) => x > 0.01);
      window.soundingSeconds += sounds ? 0.1 : 0;
    }
    start.apply(this, times);
  };
}

/** Plays nothing in an ensemble, and expects every note to be missed. */
async function sitThroughFourBars(app) {
  await app.onboard();
  await app.tap(/^Orchestra mode/);
  await app.tap(/^Ode to Joy/);
  await app.enter('Tempo', '120');
  await app.enter('To bar', '4');
  await app.tap('Start');

  const missed = app.page.getByRole('group', { name: 'Missed: 15' });
  await expect(missed).toBeVisible({ timeout: 60000 });
}

test('check 10: orchestra mode keeps going', async ({ app, page }) => {
  await page.addInitScript(countSoundingSeconds);
  await sitThroughFourBars(app);
  await expect(app.text(/Stopped early/)).toHaveCount(0);
  // Four bars at 120 BPM; the count-in alone would make about one second.
  expect(await page.evaluate(() => window.soundingSeconds)).toBeGreaterThan(8);
});

test('check 10: on the loudspeaker, the orchestra is not taken for the player', async ({
  app,
  page,
}) => {
  await page.addInitScript(feedSpeakerToMicrophone, DELAY_MS);
  await sitThroughFourBars(app);

  // A count-in can measure the delay, which shows that the app was heard.
  await app.tap('Done');
  await app.tab('Settings');
  await app.tap(/^Audio delay/);
  await app.tap('Start');
  const answer = await page
    .getByText(/measured from the loudspeaker/)
    .innerText({ timeout: 30000 });
  expect(Math.abs(Number(answer.match(/\d+/)) - DELAY_MS)).toBeLessThanOrEqual(
    40,
  );
});

test('on the loudspeaker, a drone does not play its own first note', async ({
  app,
  page,
}) => {
  await page.addInitScript(feedSpeakerToMicrophone, DELAY_MS);
  await page.addInitScript(countSoundingSeconds);
  await app.onboard();
  await app.tap(/^Scales/);
  await app.tap('More choices');
  await page.getByRole('switch', { name: /^Drone/ }).click();
  await app.tap('Start');

  await app.button('Skip').waitFor();
  await page.waitForFunction(() => window.soundingSeconds > 60);
  // Ten times as long as a note has to be held.
  await page.waitForTimeout(4000);
  for (let note = 0; note < 8; note++) {
    await app.tap('Skip');
  }
  await expect(page.getByRole('group', { name: 'Missed: 8' })).toBeVisible();
});
