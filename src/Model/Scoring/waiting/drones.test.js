import { foldCents } from '../../Music/frequency.js';
import { playNotes } from '../../Pitch/testing/player.js';
import { namesOf } from '../testing/takes.js';
import { startWaiting } from '../testing/waiting.js';
import * as partials from './partials.js';

// Someone else's drone. The player's notes are at -20 dBFS.

const droneOn = (midi, onsetMs) => ({
  midi,
  onsetMs,
  durationMs: 7000 - onsetMs,
  levelDb: -36,
});

/** What is judged while these sound, and the drone has not yet stopped. */
function verdictsOn(midis, sounds, options) {
  const { scorer, verdicts } = startWaiting(midis, options);
  scorer.push(playNotes(sounds, { lengthMs: 6900 }));
  return verdicts;
}

test('a drone passes neither the tonic nor its octave, and the player does', () => {
  const { scorer, verdicts } = startWaiting([62, 66, 74]);
  scorer.push(
    playNotes([
      { midi: 62, onsetMs: 0, durationMs: 8000, levelDb: -36 },
      { midi: 62, onsetMs: 2000, durationMs: 700 },
      { midi: 66, onsetMs: 3500, durationMs: 700 },
      { midi: 74, onsetMs: 6000, durationMs: 700, cents: -35 },
      { midi: 74, onsetMs: 7000, durationMs: 700 },
    ]),
  );
  expect(namesOf(verdicts)).toEqual(['inTune', 'inTune', 'flat']);
  expect(verdicts[0].firstPitchAtMs).toBeGreaterThan(2000);
});

test.each([
  ['violin', 69, droneOn(57, 800)],
  ['guitar', 52, { ...droneOn(52, 800), attackMs: 250 }],
])(
  'a drone that starts later passes no first note on the %s',
  (instrument, midi, drone) => {
    const note = { midi, cents: 35, onsetMs: 2500, durationMs: 600 };
    const again = { midi, onsetMs: 3500, durationMs: 600 };
    const verdicts = verdictsOn([midi], [drone, note, again], { instrument });
    expect(namesOf(verdicts)).toEqual(['sharp']);
  },
);

test('a drone that starts between two notes does not pass the octave', () => {
  const verdicts = verdictsOn(
    [64, 66, 67, 74],
    [
      { midi: 64, onsetMs: 500, durationMs: 600 },
      droneOn(62, 1500),
      { midi: 66, onsetMs: 2000, durationMs: 600 },
      { midi: 67, onsetMs: 3500, durationMs: 600 },
    ],
  );
  expect(namesOf(verdicts)).toEqual(['inTune', 'inTune', 'inTune']);
});

test('a drone that goes on through Skip is no try at the note', () => {
  const { scorer, verdicts } = startWaiting([69]);
  const drone = { ...droneOn(62, 1500), vibratoCents: 5 };
  scorer.push(playNotes([drone], { lengthMs: 5500 }));
  scorer.skip();
  expect(namesOf(verdicts)).toEqual(['missed']);
});

test('a soft note that sounds as the microphone opens passes when it ends', () => {
  const { play, verdicts } = startWaiting([69]);
  play(69, 1500, { onsetMs: 0, levelDb: -38, vibratoCents: 8 });
  expect(namesOf(verdicts)).toEqual(['inTune']);
});

test('a soft wrong note that is held for long is corrected in the same bow', () => {
  const soft = { levelDb: -36, vibratoCents: 8, attackMs: 1 };
  const verdicts = verdictsOn(
    [69],
    [
      { ...soft, midi: 70, onsetMs: 1200, durationMs: 4000 },
      { ...soft, midi: 69, onsetMs: 5190, durationMs: 800 },
    ],
  );
  expect(namesOf(verdicts)).toEqual(['sharp']);
});

test('a guitar note that is out of tune does not pass as it fades into a drone', () => {
  const pluck = {
    midi: 52,
    cents: 35,
    onsetMs: 2000,
    durationMs: 3000,
    decayMs: 500,
  };
  expect(
    verdictsOn([52], [droneOn(52, 0), pluck], { instrument: 'guitar' }),
  ).toEqual([]);
});

test("a chord on a bass note's harmonics does not pull it into tune", () => {
  const bass = {
    midi: 38,
    onsetMs: 500,
    durationMs: 900,
    harmonics: [1, 0.5, 0.1],
  };
  const chord = [57, 62, 66].map((midi) => ({
    midi,
    onsetMs: 500,
    durationMs: 900,
    levelDb: -30,
  }));
  const { scorer, verdicts } = startWaiting([38], {
    instrument: 'doubleBass',
    toleranceCents: 20,
  });
  scorer.push(playNotes([{ ...bass, cents: 35 }, ...chord]));
  expect(verdicts).toEqual([]);
  scorer.skip();
  expect(namesOf(verdicts)).toEqual(['sharp']);
});

describe('a soft wrong note that is still bowed at Skip keeps its landing', () => {
  const soft = { levelDb: -34, vibratoCents: 8 };
  const bowing = (midi) =>
    playNotes([{ ...soft, midi, onsetMs: 1500, durationMs: 5000 }], {
      lengthMs: 5500,
    });

  test.each([70, 76])('after another note, as MIDI %i', (midi) => {
    const { scorer, play, verdicts } = startWaiting([66, 69]);
    play(66, 600, soft);
    scorer.push(bowing(midi));
    scorer.skip();
    expect(verdicts[1].centsOffset).toBeCloseTo(
      foldCents(100 * (midi - 69)),
      -1,
    );
  });

  test('as the first note', () => {
    const { scorer, verdicts } = startWaiting([69]);
    scorer.push(bowing(70));
    scorer.skip();
    expect(namesOf(verdicts)).toEqual(['sharp']);
  });
});

test('a soft first note in the wrong octave does not erase the landing before it', () => {
  const { play, verdicts } = startWaiting([69]);
  play(69, 600, { onsetMs: 7000, cents: -35, levelDb: -36, vibratoCents: 8 });
  play(57, 900, { levelDb: -36, vibratoCents: 8 });
  expect(namesOf(verdicts)).toEqual(['flat']);
});

test.each([
  ['an octave low', 'violin', 69, { midi: 57, vibratoCents: 8 }],
  ['that hardly fades', 'guitar', 64, { midi: 64 }],
  ['that fades slowly', 'guitar', 64, { midi: 64, decayMs: 4000 }],
])(
  'a soft first note %s passes after a long wait',
  (_, instrument, midi, note) => {
    const { play, verdicts } = startWaiting([midi], { instrument });
    play(note.midi, 900, { ...note, onsetMs: 7000, levelDb: -36 });
    expect(namesOf(verdicts)).toEqual(['inTune']);
  },
);

test.each([
  ['violin', 55],
  ['cello', 36],
  ['guitar', 40],
])(
  'a low %s note that sounds as the microphone opens passes when it ends',
  (instrument, midi) => {
    const { play, verdicts } = startWaiting([midi], { instrument });
    play(midi, 2000, {
      onsetMs: 0,
      levelDb: -26,
      harmonics: [1, 0.3, 0.1],
      vibratoCents: 8,
    });
    expect(namesOf(verdicts)).toEqual(['inTune']);
  },
);

test('a drone on the target is not measured over and over', () => {
  const measure = jest.spyOn(partials, 'trueOffset');
  expect(verdictsOn([69], [{ ...droneOn(57, 800), vibratoCents: 5 }])).toEqual(
    [],
  );
  expect(measure.mock.calls.length).toBeLessThan(10);
  measure.mockRestore();
});

test('a soft and even guitar tone passes while it sounds', () => {
  const tone = { midi: 60, onsetMs: 1000, durationMs: 7000, levelDb: -30 };
  const verdicts = verdictsOn([60], [tone], { instrument: 'guitar' });
  expect(namesOf(verdicts)).toEqual(['inTune']);
});

test('a drone that was first taken for an appliance passes no note', () => {
  const even = { ...droneOn(45, 0), levelDb: -46 };
  const swell = { ...even, attackMs: 2000, swellDb: 2 };
  const { scorer, verdicts } = startWaiting([45], { instrument: 'cello' });
  scorer.push(playNotes([even, swell], { lengthMs: 6900, noiseDb: -55 }));
  expect(verdicts).toEqual([]);
});
