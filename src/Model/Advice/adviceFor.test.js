import { planExercise } from '../Exercises/planExercise.js';
import { INSTRUMENTS } from '../Instruments/instruments.js';
import { simulatedPlayer } from '../Statistics/testing/simulatedPlayer.js';
import { adviceFor, isPraise } from './adviceFor.js';
import { fairOffsets } from './fairTunings.js';
import { remedyFor } from './remedyFor.js';
import { GLARING, SUBTLE } from './testing/faults.js';
import { planOf, ratesOf, sessionOf, sound } from './testing/pupils.js';

const NAMES = Object.keys(INSTRUMENTS);
const BOWED = NAMES.filter((name) => !INSTRUMENTS[name].fretted);
const KEYS = ['D', 'A', 'G', 'F', 'Bb'];

function scale(instrument, key, more, level = 'intermediate') {
  return planOf('scale', instrument, level, {
    key,
    direction: 'upDown',
    ...more,
  });
}

/** One run with 3 cents and 15 ms of noise. */
function run(plan, habits, more, seed = 1) {
  const { toleranceCents } = sessionOf(plan);
  const play = simulatedPlayer(seed, {
    spread: 3,
    openSpread: 1,
    spreadMs: 15,
    toleranceCents,
  });
  return sessionOf(plan, play(plan.notes, habits), more);
}

function advise(plan, habits, more) {
  const advice = adviceFor(run(plan, habits, more));
  return { ...advice, ...remedyFor(advice) };
}

const stopped = (cents) => ({ lean: ({ finger }) => (finger > 0 ? cents : 0) });
const isAltered = ({ spelling }) => /[#b]/.test(spelling);

describe.each(NAMES.flatMap((name) => KEYS.map((key) => [name, key])))(
  'one run on the %s in %s major',
  (instrument, key) => {
    const plan = scale(instrument, key);
    const { fretted } = INSTRUMENTS[instrument];

    test('without its sharps or flats has the key signature named', () => {
      const step = /^[FB]/.test(key) ? 100 : -100;
      const advice = advise(plan, { lean: (note) => step * isAltered(note) });
      expect(advice).toMatchObject({
        kind: 'wrongNote',
        isKeySignature: true,
        action: 'drill',
      });
      expect(advice.focus.every(isAltered)).toBe(true);
    });

    test('with a finger 60 cents flat has that finger named', () => {
      const { finger } = plan.notes.slice(1).find((note) => note.finger > 0);
      const advice = advise(plan, {
        lean: (note) => -60 * (note.finger === finger),
      });
      expect(advice).toMatchObject({ finger, cents: expect.closeTo(-60, -1) });
    });

    test('240 ms late leads to a slower tempo, or to an unmeasured delay', () => {
      expect(
        advise(plan, { lateMs: 240 }, { isDelayMeasured: true }),
      ).toMatchObject({
        kind: 'late',
        action: 'slower',
        exercise: { params: { key, bpm: 48 } },
      });
      expect(
        advise(plan, { lateMs: 240 }, { isDelayMeasured: false }).action,
      ).toBe('delay');
    });

    test('220 ms early is ahead of the beat', () => {
      expect(
        advise(plan, { lateMs: -220 }, { isDelayMeasured: false }),
      ).toMatchObject({
        kind: 'early',
        action: 'slower',
      });
    });

    test('a beat behind from note 5 has the place named, with or without flags', () => {
      const result = run(plan);
      const behind = (change) =>
        adviceFor({
          ...result,
          notes: result.notes.map((note, i) =>
            i < 4 ? note : { ...note, ...change(note, i) },
          ),
        });
      const expected = {
        kind: 'place',
        note: { index: 4 },
        wereNotesRight: true,
      };
      expect(
        behind(() => ({ slip: 1, verdict: 'late', onsetErrorMs: 1000 })),
      ).toMatchObject(expected);
      // As release 1.0 stored it: each note scored against the one after it.
      expect(
        behind((note, i) => ({
          verdict: 'flat',
          centsOffset: 100 * (result.notes[i - 1].targetMidi - note.targetMidi),
        })),
      ).toMatchObject(expected);
    });

    test('with every stopped note 20 cents flat has the hand named', () => {
      const hasOpen = plan.notes.some(({ finger }) => finger === 0);
      expect(advise(plan, stopped(-20))).toMatchObject({
        kind: fretted && !hasOpen ? 'tuning' : 'hand',
        action: fretted ? 'tune' : 'drill',
      });
    });

    test('with a hand that creeps flat has the drift named', () => {
      const lean = ({ finger, index }) => (finger > 0 ? -3 * index : 0);
      expect(advise(plan, { lean }).kind).toBe('drift');
    });

    test('with a shift that lands off has that shift drilled', () => {
      const long = scale(instrument, key, { octaves: 3 }, 'advanced');
      const home = long.notes.find(({ finger }) => finger > 0).position;
      const lean = ({ finger, position }) =>
        -25 * (finger > 0 && position !== home);
      const { kind, focus } = advise(long, { lean });
      expect(kind).toBe('shift');
      expect(focus[0].from.position).not.toBe(focus[0].position);
    });

    test('sliding 70 cents into each note is told to land, and vibrato is not', () => {
      expect(advise(plan, { slideCents: -70 }).kind).toBe('slide');
      expect(advise(plan, { vibratoCents: 40 }).kind).toBe('clean');
    });

    test('an octave too high has the octave named', () => {
      expect(advise(plan, { octaves: 1 })).toMatchObject({
        kind: 'octave',
        octaves: 1,
      });
    });

    test('in Wait for me gets advice on pitch, and none on time', () => {
      const waiting = scale(instrument, key, { pacing: 'waiting' });
      expect(advise(waiting, { lateMs: null })).toMatchObject({
        kind: 'clean',
        isTimed: false,
      });
      expect(advise(waiting, { lateMs: null, ...stopped(30) }).isFault).toBe(
        true,
      );
    });
  },
);

function inTuning(plan, tuning) {
  const offsetsOf = fairOffsets(plan.exercise);
  return { spread: 0, openSpread: 0, lean: (note) => offsetsOf(note)[tuning] };
}

describe.each(BOWED)('on the %s', (instrument) => {
  test.each(['E', 'B', 'Eb', 'Ab'])(
    'Pythagorean %s major at ±8 is named as that',
    (key) => {
      const plan = scale(instrument, key, { direction: 'up' }, 'advanced');
      expect(advise(plan, inTuning(plan, 'pythagorean'))).toMatchObject({
        kind: 'temperament',
        isFault: false,
        action: 'tuning',
        exercise: { params: { tuning: 'pythagorean' } },
      });
    },
  );

  test('pure thirds over a drone are no fault', () => {
    const plan = scale(
      instrument,
      'D',
      { drone: true, tuning: 'equal' },
      'advanced',
    );
    expect(advise(plan, inTuning(plan, 'just'))).toMatchObject({
      kind: 'temperament',
      tuning: 'just',
    });
  });
});

describe.each(NAMES)(
  'a flat note printed as an open string of the %s',
  (instrument) => {
    const plan = scale(instrument, 'G', { octaves: 2 });
    const open = plan.notes.find(
      ({ finger, string }) => finger === 0 && string > 0,
    );
    const isOpen = ({ midi, finger }) => midi === open.midi && finger === 0;
    const always = { lean: (note) => -30 * isOpen(note) };
    const tunedTo = (cents) => ({
      stringCents: INSTRUMENTS[instrument].strings.map(() => cents),
    });

    test('is drilled with a finger if the string was in tune elsewhere', () => {
      const once = { lean: (note) => -30 * (note.index === open.index) };
      for (const advice of [
        advise(plan, once),
        advise(plan, always, tunedTo(1)),
      ]) {
        expect(advice).toMatchObject({
          kind: 'fingeredOpen',
          focus: [{ spelling: open.spelling, string: open.string - 1 }],
        });
      }
    });

    test('is not put down to the tuning on that alone', () => {
      expect(advise(plan, always).kind).toMatch(/openOrFingered|fingeredOpen/);
    });

    test.each([-30, -100])(
      'is the tuning if its whole string is %i cents off',
      (cents) => {
        const lean = ({ string }) => cents * (string === open.string);
        expect(advise(plan, { lean }, tunedTo(1))).toMatchObject({
          strings: [{ string: open.string }],
          action: 'tune',
        });
      },
    );
  },
);

describe('in a scale of eight notes', () => {
  const plan = planOf('scale', 'violin', 'beginner', { key: 'A', octaves: 1 });
  const adviceOn = (cents) =>
    advise(plan, { lean: ({ index }) => cents[index] });

  test('a sour open note with its fingered notes is the string', () => {
    expect(adviceOn([0, 0, 0, -24, -12, -16, -12, 0])).toMatchObject({
      kind: 'tuning',
      strings: [{ string: 1 }],
    });
  });

  test('nothing is blamed while they follow it only a little', () => {
    expect(adviceOn([0, 0, 0, -24, -9, -9, -9, 0]).isFault).toBe(false);
  });

  test('a lean that may be a drift is not put down to the hand', () => {
    expect(adviceOn([-18, -22, -28, 0, -34, -38, -42, 0]).kind).not.toBe(
      'hand',
    );
  });
});

test('long notes cut short in a dotted rhythm are named', () => {
  const result = run(scale('violin', 'D', { rhythm: 'dotted' }));
  const notes = result.notes.map((note) => ({
    ...note,
    onsetErrorMs: -240 * (note.index % 2),
  }));
  expect(adviceFor({ ...result, notes }).kind).toBe('cutShort');
});

test('a habit that is gone is not told again', () => {
  const plan = scale('violin', 'D');
  const earlier = [1, 2, 3].map((seed) => run(plan, stopped(-20), {}, seed));
  expect(adviceFor(run(plan), earlier).kind).toBe('clean');
});

test('a late piece is replayed slower, and without the orchestra', () => {
  const params = { pieceId: 'air', pacing: 'timed', tempoPct: 100, bpm: 60 };
  const exercise = { type: 'orchestra', instrument: 'violin', params };
  expect(
    advise(scale('violin', 'D'), { lateMs: 240 }, { exercise }).exercise,
  ).toMatchObject({
    type: 'piece',
    params: { tempoPct: 80 },
  });
});

describe('the drill on a flat fourth finger', () => {
  const plan = scale('violin', 'Ab', { octaves: 2 });
  const isFourth = ({ finger }) => finger === 4;
  const { exercise } = advise(plan, { lean: (note) => -45 * isFourth(note) });
  const drill = planExercise(exercise);
  const outcome = (habits) => adviceFor(run(drill, habits));

  test('keeps the fourth finger', () => {
    const focus = drill.notes.filter(({ midi }) =>
      exercise.params.focus.includes(midi),
    );
    expect(focus.length).toBeGreaterThanOrEqual(6);
    expect(focus.every(isFourth)).toBe(true);
  });

  test('has helped if it is perfect the first time', () => {
    expect(outcome()).toMatchObject({
      outcome: 'helped',
      before: { inTune: 0 },
    });
  });

  test('has not helped while the finger stays flat', () => {
    expect(outcome({ lean: (note) => -45 * isFourth(note) })).toMatchObject({
      outcome: 'notYet',
    });
  });

  test('counts wrong and missed notes', () => {
    const lean = (note) => -100 * (isFourth(note) && note.index % 8 < 6);
    expect(outcome({ lean }).kind).toBe('wrongNote');
    expect(outcome({ slips: 0.8 }).kind).toMatch(/missed|unheard/);
    const result = run(drill);
    const notes = result.notes.map((note) =>
      isFourth(note) && note.index % 4 === 1
        ? {
            ...note,
            verdict: 'missed',
            centsOffset: null,
            detectedHz: null,
            onsetErrorMs: null,
          }
        : note,
    );
    expect(isPraise(adviceFor({ ...result, notes }))).toBe(false);
  });
});

// A rough guard. `npm run bench:advice` holds the real targets, on far more pupils.
test.each([
  ['glaring', GLARING, 2],
  ['subtle', SUBTLE, 4],
])('simulated pupils have their %s faults named', (_, faults, runs) => {
  const rates = Object.values(faults).flatMap((fault, seed) =>
    NAMES.map(
      (name) =>
        ratesOf(fault, name, { pupils: 2, runs, firstSeed: 2 * seed }).named,
    ),
  );
  expect(rates.reduce((a, b) => a + b) / rates.length).toBeGreaterThan(0.9);
});

test('sound pupils are seldom told of a fault', () => {
  expect(ratesOf(sound, 'violin', { pupils: 40, runs: 4 }).other).toBeLessThan(
    0.06,
  );
});

test('a run that was stopped is told to go on, not to go quicker', () => {
  expect(advise(scale('violin', 'D'), {}, { state: 'aborted' })).toMatchObject({
    isStopped: true,
    action: 'again',
  });
});

test('a flat hand comes before a slide that ends just as flat', () => {
  expect(
    advise(scale('violin', 'D'), { ...stopped(-35), slideCents: -70 }).kind,
  ).toBe('hand');
});

test('many missed notes of a rhythm lead to Wait for me, in even notes', () => {
  const { exercise } = advise(scale('violin', 'D', { rhythm: 'dotted' }), {
    slips: 0.6,
  });
  expect(exercise.params).toMatchObject({
    key: 'D',
    pacing: 'waiting',
    rhythm: 'even',
  });
});

test.each(NAMES)('a %s tuned a semitone low is told to tune', (instrument) => {
  expect(
    advise(scale(instrument, 'G', { octaves: 2 }), { lean: () => -100 }).kind,
  ).toBe('tuning');
});

test('wild playing has no one note blamed', () => {
  expect(
    advise(scale('violin', 'A', { octaves: 3 }), {
      spread: 150,
      openSpread: 150,
    }).kind,
  ).toBe('manyWrong');
});

test('without an open string, today’s tuning tells the strings from the hand', () => {
  const plan = scale('violin', 'Db');
  const flat = { lean: () => -45, spread: 1 };
  expect(advise(plan, flat).kind).toBe('hand');
  expect(advise(plan, flat, { stringCents: [-40, -40, -40, -40] }).kind).toBe(
    'tuning',
  );
});
