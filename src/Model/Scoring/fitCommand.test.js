import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { WaveFile } from 'wavefile';
import { VOICE_WEIGHTS } from '../Pitch/createVoiceCues.js';
import { talk } from '../Pitch/testing/home.js';
import { playNotes } from '../Pitch/testing/player.js';
import { lineOf, SETTINGS } from './testing/takes.js';

const SCRIPT = join(__dirname, '../../../scripts/fit.mjs');
const sampleRate = 16000;
const SCALE = lineOf([60, 62, 64, 65]);
let folder;

function writeTake(condition, played, verdict, notes = SCALE) {
  const wav = new WaveFile();
  wav.fromScratch(1, sampleRate, '16', playNotes(played, { sampleRate }));
  const truth = {
    condition,
    notes: notes.map(() => ({ verdict, centsOffset: 0, onsetErrorMs: 0 })),
  };
  const stem = join(folder, condition);
  writeFileSync(`${stem}.wav`, wav.toBuffer());
  writeFileSync(`${stem}.json`, JSON.stringify({ ...SETTINGS, notes }));
  writeFileSync(`${stem}.truth.json`, JSON.stringify(truth));
}

function fit(model) {
  const options = { encoding: 'utf8' };
  return spawnSync(process.execPath, [SCRIPT, model, folder], options);
}

beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'fit-'));
  writeTake('still', SCALE, 'inTune');
  writeTake('onlyTalk', talk(60, 3000, -25), 'missed');
});
afterEach(() => rmSync(folder, { recursive: true }));

test('prints every weight, and learns that a wandering pitch is a voice', () => {
  const lines = [...fit('voices').stdout.matchAll(/^(\w+): (.+),$/gm)];
  const weights = Object.fromEntries(lines.map(([, name, n]) => [name, +n]));
  expect(Object.keys(weights)).toEqual(Object.keys(VOICE_WEIGHTS));
  expect(weights.wander).toBeLessThan(0);
});

test('learns that a new stroke rises further than a held note wavers', () => {
  const repeated = [0, 1, 2, 3].map((turn) => ({
    midi: 62,
    onsetMs: 500 + 1500 * turn,
    durationMs: 1460,
  }));
  // The even harmonics of each stroke falter half way.
  const faltering = repeated.flatMap((note) => [
    { ...note, levelDb: -22 },
    ...[0, 760].map((ms) => ({
      midi: 74,
      onsetMs: note.onsetMs + ms,
      durationMs: 700,
      levelDb: -21,
    })),
  ]);
  writeTake('repeats', faltering, 'inTune', repeated);
  const [, rise] = fit('strokes').stdout.match(/^rise: (.+),$/m);
  expect(Number(rise)).toBeGreaterThan(0);
});

test('says so when the takes hold nothing to learn from', () => {
  expect(fit('repeats')).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/examples both for and against/),
  });
});
