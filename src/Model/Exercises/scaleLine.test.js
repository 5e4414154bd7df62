import { INSTRUMENTS } from '../Instruments/instruments.js';
import { keysOf } from '../Music/keys.js';
import { PATTERNS } from '../Music/patterns.js';
import { layoutScore } from '../Notation/layoutScore.js';
import { engravingFaults } from '../Notation/testing/engravingFaults.js';
import { playNotes } from '../Pitch/testing/player.js';
import { scoreTake } from '../Scoring/testing/takes.js';
import { defaultExercise } from './defaultExercise.js';
import { planExercise } from './planExercise.js';
import { SCALE_RHYTHMS } from './scaleRhythms.js';

function plan(choices, instrument = 'violin') {
  const settings = { instrument, level: 'advanced', defaultBpm: 60 };
  return planExercise(defaultExercise('scale', settings, choices));
}

test.each([
  ['arpeggio', 'F#', 'melodicMinor', 'F#4 A4 C#5 F#5 C#5 A4 F#4'],
  ['arpeggio', 'Cb', 'major', 'Cb4 Eb4 Gb4 Cb5 Gb4 Eb4 Cb4'],
  ['dominantSeventh', 'C', 'major', 'G3 B3 D4 F4 G4 F4 D4 B3 G3 C4'],
  [
    'dominantSeventh',
    'G#',
    'naturalMinor',
    'D#4 F##4 A#4 C#5 D#5 C#5 A#4 F##4 D#4 G#4',
  ],
  ['diminishedSeventh', 'C', 'major', 'C4 Eb4 Gb4 A4 C5 A4 Gb4 Eb4 C4'],
  ['diminishedSeventh', 'D', 'major', 'D4 F4 Ab4 B4 D5 B4 Ab4 F4 D4'],
  [
    'thirds',
    'A',
    'melodicMinor',
    'A3 C4 B3 D4 C4 E4 D4 F#4 E4 G#4 F#4 A4 G#4 B4 ' +
      'A4 F4 G4 E4 F4 D4 E4 C4 D4 B3 C4 A3 B3 G#3 A3',
  ],
  [
    'thirds',
    'G',
    'major',
    'G3 B3 A3 C4 B3 D4 C4 E4 D4 F#4 E4 G4 F#4 A4 ' +
      'G4 E4 F#4 D4 E4 C4 D4 B3 C4 A3 B3 G3 A3 D4 G3',
  ],
])('%s in %s %s', (pattern, key, mode, expected) => {
  const { notes } = plan({ pattern, key, mode, direction: 'upDown' });
  expect(notes.map(({ spelling }) => spelling).join(' ')).toBe(expected);
});

test.each([
  ['even', 1, [1, 1, 1, 1, 1, 1, 1, 1]],
  ['longTonic', 0.5, [1, 0.5, 0.5, 0.5, 0.5, 0.5, 0.5, 1]],
  ['dotted', 1, [1.5, 0.5, 1.5, 0.5, 1.5, 0.5, 2, 2]],
  ['triplets', undefined, [...Array(6).fill(1 / 3), 1, 1]],
])('a scale in the rhythm %s', (rhythm, noteValue, quarters) => {
  const { notes } = plan({ rhythm, noteValue });
  expect(notes.map(({ durationMs }) => durationMs / 1000)).toEqual(
    quarters.map((length) => expect.closeTo(length)),
  );
});

test('a dominant seventh with long notes resolves on a downbeat', () => {
  const choices = { pattern: 'dominantSeventh', direction: 'upDown' };
  const { notes } = plan({ ...choices, rhythm: 'longTonic' });
  expect(notes.map(({ start }) => start)).toEqual([
    0, 5, 6, 7, 8, 13, 14, 15, 16, 20,
  ]);
});

test.each(Object.keys(SCALE_RHYTHMS))(
  '%s played exactly is in tune and in time',
  (rhythm) => {
    const { notes } = plan({
      pattern: 'thirds',
      rhythm,
      noteValue: 0.5,
      bpm: 120,
    });
    const verdicts = scoreTake(playNotes(notes), notes);
    const isExact = ({ verdict, onsetErrorMs }) =>
      verdict === 'inTune' && Math.abs(onsetErrorMs) < 50;
    expect(verdicts.filter(isExact)).toHaveLength(15);
  },
);

test.each(Object.keys(PATTERNS))(
  '%s is engraved cleanly in every rhythm, with whole triplets and true dots',
  (pattern) => {
    for (const [rhythm, { noteValues }] of Object.entries(SCALE_RHYTHMS)) {
      for (const noteValue of noteValues) {
        const choices = { pattern, rhythm, noteValue, direction: 'upDown' };
        const { score } = plan({ ...choices, key: 'Eb', bpm: 40 });
        const symbols = layoutScore(score).bars.flatMap((bar) => bar.symbols);
        const count = (isCounted) => symbols.filter(isCounted).length;
        expect(engravingFaults(score)).toEqual([]);
        expect(count(({ tuplet }) => tuplet) % 3).toBe(0);
        expect(count(({ tuplet }) => tuplet) > 0).toBe(rhythm === 'triplets');
        expect(rhythm !== 'dotted' || count(({ dots }) => dots) > 1).toBe(true);
      }
    }
  },
);

// Semitones and letters above the first note, written out so that the test
// doesn't lean on the code's own music theory.
const CHORDS = {
  'arpeggio major': { 0: 0, 4: 2, 7: 4 },
  'arpeggio naturalMinor': { 0: 0, 3: 2, 7: 4 },
  'dominantSeventh major': { 0: 0, 4: 2, 7: 4, 10: 6 },
  'dominantSeventh harmonicMinor': { 0: 0, 4: 2, 7: 4, 10: 6 },
};
const letterOf = ({ spelling }) => 'CDEFGAB'.indexOf(spelling[0]);
const lettersUp = (from, to) => (letterOf(to) - letterOf(from) + 7) % 7;

/** Whether a note on the way up is the right one, under the right name. */
function isRight({ pattern, mode }, notes, index) {
  const [first, before, note] = [notes[0], notes[index - 1], notes[index]];
  const step = note.midi - before.midi;
  if (pattern === 'thirds') {
    const letters = index % 2 === 1 ? 2 : 6;
    const isTurn = index >= notes.length - 2;
    return isTurn || (lettersUp(before, note) === letters && step <= 4);
  }
  if (pattern === 'diminishedSeventh') {
    const isPlain = /^[A-G][#b]?\d$/.test(note.spelling);
    return step === 3 && isPlain && [1, 2].includes(lettersUp(before, note));
  }
  const letters = CHORDS[`${pattern} ${mode}`][(note.midi - first.midi) % 12];
  return step > 0 && step <= 5 && letters === lettersUp(first, note);
}

function* patternsOnOffer() {
  for (const [pattern, { modes }] of Object.entries(PATTERNS).slice(1)) {
    for (const mode of modes) {
      for (const key of keysOf(mode)) {
        yield* [1, 2, 3].map((octaves) => ({ pattern, mode, key, octaves }));
      }
    }
  }
}

test.each(Object.keys(INSTRUMENTS))(
  'every %s pattern is in range, rightly spelled and fingerable',
  (instrument) => {
    const { strings } = INSTRUMENTS[instrument];
    const faults = [];
    for (const choices of patternsOnOffer()) {
      const { exercise, notes, unscored } = plan(
        { ...choices, direction: 'upDown' },
        instrument,
      );
      const up = notes.slice(0, Math.ceil(notes.length / 2));
      const span = up[up.length - 1].midi - up[0].midi;
      const isFingered = ({ midi, string, finger }) =>
        midi >= strings[string] && (midi === strings[string]) === !finger;
      const checks = {
        scored: unscored.length === 0,
        span: span === 12 * exercise.params.octaves,
        notes: up.every((_, i) => i === 0 || isRight(choices, up, i)),
        fingers: notes.every(isFingered),
      };
      const failed = Object.keys(checks).filter((name) => !checks[name]);
      faults.push(...failed.map((name) => `${Object.values(choices)} ${name}`));
    }
    expect(faults.slice(0, 10)).toEqual([]);
  },
);
