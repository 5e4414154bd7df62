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
const notes = lineOf([60, 62, 64, 65]);
const folder = mkdtempSync(join(tmpdir(), 'fit-'));

function writeTake(condition, played, verdict) {
  const wav = new WaveFile();
  wav.fromScratch(1, sampleRate, '16', playNotes(played, { sampleRate }));
  const truth = { condition, notes: notes.map(() => ({ verdict })) };
  const stem = join(folder, condition);
  writeFileSync(`${stem}.wav`, wav.toBuffer());
  writeFileSync(`${stem}.json`, JSON.stringify({ ...SETTINGS, notes }));
  writeFileSync(`${stem}.truth.json`, JSON.stringify(truth));
}

function fit(model) {
  const options = { encoding: 'utf8' };
  return spawnSync(process.execPath, [SCRIPT, model, folder], options);
}

beforeAll(() => {
  writeTake('still', notes, 'inTune');
  writeTake('onlyTalk', talk(60, 3000, -25), 'missed');
});
afterAll(() => rmSync(folder, { recursive: true }));

test('prints every weight, and learns that a wandering pitch is a voice', () => {
  const lines = [...fit('voices').stdout.matchAll(/^(\w+): (.+),$/gm)];
  const weights = Object.fromEntries(lines.map(([, name, n]) => [name, +n]));
  expect(Object.keys(weights)).toEqual(Object.keys(VOICE_WEIGHTS));
  expect(weights.wander).toBeLessThan(0);
});

test('says so when the takes hold nothing to learn from', () => {
  expect(fit('repeats')).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/examples both for and against/),
  });
});
