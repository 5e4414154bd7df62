import { INSTRUMENTS } from '../Instruments/instruments.js';
import {
  highPass,
  mix,
  playNotes,
  playTone,
  toPcm,
} from '../Pitch/testing/player.js';
import { reverberate } from '../Timing/testing/room.js';
import { appClicks, lineOf, namesOf, scoreTake } from './testing/takes.js';

const all = (verdict, notes) => notes.map(() => verdict);

function inRoom(samples, rt60Ms = 500) {
  return toPcm(reverberate(samples, { rt60Ms }));
}

function pitchedClicks(clicksMs, levelDb) {
  const tick = { hz: 880, harmonics: [1], attackMs: 1, decayMs: 7 };
  const ticks = clicksMs.map((ms) => ({
    ...tick,
    onsetMs: ms,
    durationMs: 60,
  }));
  return playNotes(ticks, { levelDb, lengthMs: clicksMs.at(-1) + 1000 });
}

describe.each(Object.values(INSTRUMENTS))('$kind', ({ kind, low }) => {
  const score = (samples, notes, options) =>
    scoreTake(samples, notes, { instrument: kind, ...options });
  const midis = [7, 9, 11, 12].map((step) => low + step);
  const scale = lineOf(midis);
  const repeats = lineOf(Array(4).fill(low + 14));
  const clicksMs = [0, 500, 1000, 1500, 2000, 2500];

  test.each([4.5, 5.5, 7])('vibrato of ±40 cents at %f Hz is in tune', (hz) => {
    const wide = { vibratoCents: 40, vibratoHz: hz };
    const samples = playNotes(scale.map((note) => ({ ...note, ...wide })));
    const verdicts = score(samples, scale);
    expect(namesOf(verdicts)).toEqual(all('inTune', scale));
    verdicts.forEach((v) => expect(Math.abs(v.onsetErrorMs)).toBeLessThan(40));
  });

  test('one held note does not pass for four', () => {
    const held = { ...repeats[0], durationMs: 2000 };
    const singing = playNotes([{ ...held, vibratoCents: 30 }]);
    for (const samples of [
      playNotes([held]),
      singing,
      inRoom(singing),
      inRoom(mix(playNotes([held]), appClicks(clicksMs, -6))),
      inRoom(mix(playNotes([held]), pitchedClicks(clicksMs, -10))),
    ]) {
      expect(namesOf(score(samples, repeats, { clicksMs })).join(' ')).toBe(
        'inTune missed missed missed',
      );
    }
  });

  test('four bow changes with no gap are four notes', () => {
    const dry = playNotes(repeats);
    const clicked = mix(dry, appClicks(clicksMs, -10));
    for (const samples of [dry, clicked, inRoom(dry)]) {
      const verdicts = score(samples, repeats, { clicksMs });
      expect(namesOf(verdicts)).toEqual(all('inTune', repeats));
    }
  });

  test('playing along with a count-in in headphones masks nothing', () => {
    const pluck = { attackMs: 2, decayMs: 200 };
    const line = [...lineOf([low + 5, low + 5], 500, 0), ...scale];
    const samples = playNotes(line.map((note) => ({ ...note, ...pluck })));
    const verdicts = score(samples, scale, { clicksMs });
    expect(namesOf(verdicts)).toEqual(all('inTune', scale));
  });

  test('clicks, noise and hum score nothing', () => {
    const notes = lineOf([low + 3, low + 7, low + 15, 81]);
    for (const samples of [
      inRoom(appClicks(clicksMs, -3), 800),
      inRoom(pitchedClicks(clicksMs, -10), 800),
      playNotes([], { noiseDb: -25, lengthMs: 3500 }),
      playTone(50, 3500, { levelDb: -35 }),
      playTone(120, 3500, { levelDb: -35 }),
    ]) {
      const verdicts = score(samples, notes, { clicksMs });
      expect(namesOf(verdicts)).toEqual(all('missed', notes));
    }
  });

  test('loud, clipped playing and very soft playing both score', () => {
    for (const levelDb of [6, -52]) {
      const samples = playNotes(scale, { levelDb, noiseDb: -80 });
      expect(namesOf(score(samples, scale))).toEqual(all('inTune', scale));
    }
  });

  test('a soft player is heard between loud clicks', () => {
    const soft = playNotes(scale, { levelDb: -36 });
    const samples = inRoom(mix(soft, appClicks(clicksMs, -6)));
    const verdicts = score(samples, scale, { clicksMs });
    expect(namesOf(verdicts)).toEqual(all('inTune', scale));
  });

  test("a note's reverberation does not play the next", () => {
    const samples = inRoom(playNotes([repeats[0]], { lengthMs: 3500 }), 1200);
    expect(namesOf(score(samples, repeats)).slice(1)).toEqual(
      Array(3).fill('missed'),
    );
  });

  test('a note 20 dB softer than the last is still a note', () => {
    const played = scale.map((n, i) => ({ ...n, levelDb: i % 2 ? -35 : -15 }));
    const verdicts = score(playNotes(played), scale);
    expect(namesOf(verdicts)).toEqual(all('inTune', scale));
  });

  test.each([60, 120, 180])('slides of %i ms are left out', (slideMs) => {
    const notes = lineOf([7, 12, 11, 16, 9].map((step) => low + step));
    const played = notes.map((note, i) => ({
      ...note,
      slideMs,
      slideCents: i && 100 * (notes[i - 1].midi - note.midi),
      attackMs: 0.1,
      releaseMs: 0.1,
    }));
    const verdicts = score(playNotes(played), notes);
    expect(namesOf(verdicts)).toEqual(all('inTune', notes));
  });

  test('a note that is found by ear is not late for it', () => {
    const notes = lineOf(midis, 1000);
    const search = { slideCents: -90, slideMs: 500 };
    const samples = playNotes(notes.map((note) => ({ ...note, ...search })));
    for (const { onsetErrorMs } of score(samples, notes)) {
      expect(Math.abs(onsetErrorMs)).toBeLessThan(60);
    }
  });

  test('a note that scratches before it speaks is not late', () => {
    const [note] = lineOf(midis, 750);
    const scratch = playNotes([], { noiseDb: -15, lengthMs: 1240 });
    const spoken = playNotes([{ ...note, onsetMs: 1230, durationMs: 500 }]);
    const samples = mix(scratch.fill(0, 0, 44100), spoken);
    const [{ onsetErrorMs }] = score(samples, [note]);
    expect(Math.abs(onsetErrorMs)).toBeLessThan(40);
  });

  test('a bow that brushes the string has not begun the note', () => {
    const [note] = scale;
    const brush = { ...note, onsetMs: 780, durationMs: 240, levelDb: -48 };
    const samples = playNotes([brush, note], { noiseDb: -80 });
    const [{ onsetErrorMs }] = score(samples, [note]);
    expect(Math.abs(onsetErrorMs)).toBeLessThan(40);
  });

  test('a note too late to count is not the next one, played wrong', () => {
    const straggler = { ...scale[1], onsetMs: 2060, durationMs: 250 };
    const samples = playNotes([scale[0], straggler, scale[3]]);
    expect(namesOf(score(samples, scale)).join(' ')).toBe(
      'inTune missed missed inTune',
    );
  });

  test('a slurred trill and slurred octaves are separate notes', () => {
    for (const steps of [
      [12, 13, 12, 13, 12],
      [7, 19, 7, 19, 7],
    ]) {
      const notes = lineOf(
        steps.map((step) => low + step),
        200,
      );
      const slur = { attackMs: 0.1, releaseMs: 0.1 };
      const samples = playNotes(notes.map((note) => ({ ...note, ...slur })));
      expect(namesOf(score(samples, notes))).toEqual(all('inTune', notes));
    }
  });

  test('plucked and staccato notes score', () => {
    const notes = lineOf([midis[0], midis[0], midis[2], midis[3]], 1000);
    for (const touch of [{ attackMs: 2, decayMs: 90 }, { durationMs: 130 }]) {
      const samples = playNotes(notes.map((note) => ({ ...note, ...touch })));
      expect(namesOf(score(samples, notes))).toEqual(all('inTune', notes));
    }
  });
});

test('bass E1 to G1 score when the microphone has lost the fundamental', () => {
  const notes = lineOf([28, 29, 30, 31]);
  const harmonics = [0, 0.5, 1, 0.7, 0.5, 0.4, 0.3, 0.2];
  const dry = playNotes(notes.map((note) => ({ ...note, harmonics })));
  const samples = highPass(inRoom(dry), 150);
  const verdicts = scoreTake(samples, notes, { instrument: 'doubleBass' });
  expect(namesOf(verdicts)).toEqual(all('inTune', notes));
  expect(verdicts[0].detectedHz).toBeCloseTo(41.2, 0);
});
