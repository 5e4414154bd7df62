import fc from 'fast-check';
import { playNotes } from '../Pitch/testing/player.js';
import { createScorer } from './createScorer.js';
import { lineOf, namesOf, scoreTake, SETTINGS } from './testing/takes.js';

const sampleRate = 16000;
const NOTE_MS = 400;
const SCALE = [60, 62, 64, 65, 67, 69, 71, 72, 74, 76];
const notes = lineOf(SCALE, NOTE_MS);

function sound(midis) {
  const played = lineOf(midis, NOTE_MS).filter(({ midi }) => midi !== null);
  return playNotes(played, { sampleRate, lengthMs: 7000 });
}

/** The final verdicts when these pitches are played on the beats. */
function score(midis, options) {
  return scoreTake(sound(midis), notes, { sampleRate, ...options });
}

test('a player who repeats or leaves out up to two notes is followed', () => {
  const slips = fc.tuple(
    fc.integer({ min: 2, max: 5 }),
    fc.constantFrom(-2, -1, 1, 2),
  );
  fc.assert(
    fc.property(slips, ([at, slip]) => {
      const verdicts = score([
        ...SCALE.slice(0, at),
        ...SCALE.slice(at - slip),
      ]);
      expect(verdicts).toHaveLength(SCALE.length);
      verdicts.forEach((verdict, i) => {
        const isLeftOut = i >= at && i < at - slip;
        const behind = i < at || isLeftOut ? 0 : slip;
        const name = behind > 0 ? 'late' : 'inTune';
        expect(verdict).toMatchObject({
          verdict: isLeftOut ? 'missed' : name,
          slip: behind,
          isAdrift: false,
        });
        expect(Math.abs(verdict.centsOffset)).toBeLessThan(2);
        expect(Math.abs(verdict.onsetErrorMs - behind * NOTE_MS)).toBeLessThan(
          30,
        );
      });
    }),
    { seed: 1, numRuns: 12 },
  );
});

test('so is one who waits a beat, and later catches up', () => {
  const shifts = [];
  const onShift = (ms) => shifts.push(Math.round(ms / NOTE_MS));
  const verdicts = score([60, null, 62, 64, 65, 67, 71, 72, 74, 76], {
    onShift,
  });
  expect(namesOf(verdicts).join(' ')).toBe(
    'inTune late late late late missed inTune inTune inTune inTune',
  );
  expect(shifts).toEqual([1, 0]);
});

test('a repeated long note shifts the short ones after it by its length', () => {
  const written = [
    ...lineOf([60], 800),
    ...lineOf([62, 64, 65, 67, 69, 71], 400, 1800),
  ];
  const played = written.map((note) => ({
    ...note,
    onsetMs: note.onsetMs + 800,
  }));
  const samples = playNotes([written[0], ...played], { sampleRate });
  const verdicts = scoreTake(samples, written, { sampleRate });
  expect(namesOf(verdicts)).toEqual(['inTune', ...Array(6).fill('late')]);
});

test('two wrong notes, or a scale a tone too low, are no slip', () => {
  const twoWrong = score([60, 62, 62, 64, ...SCALE.slice(4)]);
  const tooLow = score(SCALE.map((midi) => midi - 2));
  expect(namesOf(twoWrong).slice(1, 5).join(' ')).toBe(
    'inTune flat flat inTune',
  );
  expect(namesOf(tooLow)).toEqual(Array(SCALE.length).fill('flat'));
});

test('after a restart from the top the notes are adrift', () => {
  const verdicts = score([...SCALE.slice(0, 4), ...SCALE.slice(0, 6)]);
  expect(verdicts.map(({ isAdrift }) => isAdrift)).toEqual(
    SCALE.map((_, i) => i >= 4),
  );
});

test('wrong sharps and flats are not', () => {
  const verdicts = score([60, 62, 63, 66, 68, 68, 70, 72, 74, 75]);
  expect(verdicts.filter(({ isAdrift }) => isAdrift)).toEqual([]);
});

describe('the end', () => {
  const written = [60, 62, 64, 65, 67];

  /** What the scorer says, in order, until it is stopped. */
  function run(midis, untilMs) {
    const events = [];
    const scorer = createScorer({
      ...SETTINGS,
      sampleRate,
      notes: lineOf(written, 800),
      onVerdict: ({ index, verdict }) => events.push(`${index} ${verdict}`),
      onDone: () => events.push('done'),
    });
    scorer.push(
      playNotes(lineOf(midis, 800), { sampleRate, lengthMs: untilMs }),
    );
    scorer.finish();
    return events;
  }

  test('waits for a last note that comes a beat behind', () => {
    const events = run([60, 62, 64, 65, 65, 67], 6200);
    expect(events.slice(-3)).toEqual(['4 flat', '4 late', 'done']);
  });

  test('does not wait after a right last note', () => {
    expect(run(written, 5300).slice(-2)).toEqual(['4 inTune', 'done']);
  });

  test('a stop during a slip leaves no false pitch behind', () => {
    const events = run([60, 60, 62, 64], 4450);
    const latest = Object.fromEntries(events.map((event) => event.split(' ')));
    expect(Object.values(latest).join(' ')).toBe('inTune late late');
  });
});

test('two wrong notes at the end are no slip', () => {
  const line = lineOf([67, 65, 64, 62, 60]);
  const played = lineOf([67, 65, 64, 60, 62]);
  const verdicts = scoreTake(playNotes(played), line);
  expect(namesOf(verdicts).slice(3)).toEqual(['flat', 'sharp']);
});
