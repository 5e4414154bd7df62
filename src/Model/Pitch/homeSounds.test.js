import { INSTRUMENTS } from '../Instruments/instruments.js';
import { centsBetween, midiToHz } from '../Music/frequency.js';
import { createPitchTracker } from './createPitchTracker.js';
import { stiffString, talk, whine } from './testing/home.js';
import { playNotes } from './testing/player.js';

const sampleRate = 22050;
const BUZZ = [1, 0.8, 0.7, 0.4];

/** The readings that have a pitch. */
function shownIn(notes, lengthMs, instrument, noiseDb) {
  const shown = [];
  const onReading = ({ atMs, hz }) => hz !== null && shown.push({ atMs, hz });
  const samples = playNotes(notes, { sampleRate, lengthMs, noiseDb });
  createPitchTracker({ sampleRate, instrument, onReading }).push(samples);
  return shown;
}

describe.each(Object.values(INSTRUMENTS))('$kind', ({ kind, low }) => {
  const midi = Math.max(50, low + 3);
  // A low instrument's band holds less of the noise.
  const fanNoiseDb = low < 48 ? -42 : -46;

  test('the needle stays blank for talk, however loud', () => {
    expect(shownIn(talk(midi, 3000, -22), 3000, kind)).toEqual([]);
  });

  test.each([
    [0, -45],
    [500, -45],
    [500, -60],
  ])('and for a whine from %i ms at %i dBFS', (onsetMs, levelDb) => {
    expect(shownIn([whine(midi, onsetMs, levelDb)], 2500, kind)).toEqual([]);
  });

  test.each([0, 500])('but shows a soft tuning A from %i ms on', (onsetMs) => {
    const fork = { ...whine(69, onsetMs, -50), cents: 8, harmonics: [1] };
    const shown = shownIn([fork], 3500, kind);
    expect(shown[0].atMs).toBeLessThan(onsetMs + 300);
    expect(shown.pop().atMs).toBeGreaterThan(3400);
  });

  test.each([
    ['whine', 0, -32, [1, 0.3]],
    ['whine', 500, -32, [1, 0.3]],
    ['buzz', 500, -35, BUZZ],
  ])(
    'a %s from %i ms stays blank at a high gain',
    (_, onsetMs, db, harmonics) => {
      const fan = { ...whine(midi, onsetMs, db), harmonics };
      expect(shownIn([fan], 2500, kind, fanNoiseDb)).toEqual([]);
    },
  );

  test.each([
    ['a bowed note in that noise', fanNoiseDb, { swellDb: 2 }],
    ['an electronic tone without noise', -80, {}],
  ])('but not %s', (_, noiseDb, change) => {
    const note = { midi, onsetMs: 500, durationMs: 4000, levelDb: -32 };
    const shown = shownIn([{ ...note, ...change }], 3500, kind, noiseDb);
    expect(shown.filter(({ atMs }) => atMs > 1200).length).toBeGreaterThan(108);
  });

  describe('a fan whose level wavers', () => {
    const fanFrom = (onsetMs) => ({ ...whine(midi, onsetMs, -34), swellDb: 2 });

    test('stays blank if it was there first, but not a note over it', () => {
      const note = { midi, onsetMs: 2500, durationMs: 600 };
      const shown = shownIn([fanFrom(0), note], 4500, kind, fanNoiseDb);
      expect(shown.length).toBeGreaterThan(20);
      expect(shown[0].atMs).toBeGreaterThan(2500);
      expect(shown.pop().atMs).toBeLessThan(3250);
    });

    test('stays blank if it is switched on later', () => {
      const fan = { ...fanFrom(500), midi: midi + 5 };
      expect(shownIn([fan], 3000, kind, fanNoiseDb - 6)).toEqual([]);
    });

    test('and that buzzes is shown only until it has outlasted a bow', () => {
      const fan = { ...fanFrom(500), harmonics: BUZZ };
      expect(shownIn([fan], 10000, kind, fanNoiseDb).pop().atMs).toBeLessThan(
        9000,
      );
    });

    test('or until the player has been heard over it', () => {
      const fan = { ...fanFrom(500), harmonics: BUZZ, levelDb: -40 };
      const note = { midi: midi + 2, onsetMs: 2700, durationMs: 600 };
      const last = shownIn([fan, note], 4500, kind).pop();
      expect(Math.abs(last.atMs - 3300)).toBeLessThan(100);
    });
  });

  test('a soft note in noise is shown though it sounds from the opening', () => {
    const bow = { durationMs: 5000, levelDb: -33, swellDb: 2, harmonics: BUZZ };
    const note = { ...bow, midi, cents: 20, onsetMs: 0 };
    expect(shownIn([note], 5000, kind, fanNoiseDb).length).toBeGreaterThan(210);
  });

  test('and no whine on that A', () => {
    const fan = { ...whine(69, 500, -40), harmonics: [1] };
    expect(shownIn([fan], 2000, kind, fanNoiseDb)).toEqual([]);
    expect(shownIn([whine(69, 500, -45)], 2000, kind)).toEqual([]);
  });

  test('a note after talk is shown within 400 ms', () => {
    const note = { midi, onsetMs: 2300, durationMs: 600 };
    const [first] = shownIn([...talk(midi, 2000, -30), note], 2900, kind);
    expect(first.atMs).toBeGreaterThan(2300);
    expect(first.atMs).toBeLessThan(2700);
  });

  test('a note is shown over a whine, and the whine not after it', () => {
    const note = { midi: midi + 5, onsetMs: 1500, durationMs: 600 };
    const shown = shownIn([whine(midi, 300, -48), note], 3000, kind);
    expect(shown.length).toBeGreaterThan(20);
    for (const { hz } of shown) {
      expect(Math.abs(centsBetween(hz, midiToHz(note.midi, 440)))).toBeLessThan(
        30,
      );
    }
  });
});

test('a soft buzz is shown only until it has outlasted a bow', () => {
  const buzz = { midi: 60, onsetMs: 200, durationMs: 5000, levelDb: -43 };
  expect(shownIn([buzz], 5000, 'violin').pop().atMs).toBeLessThan(3000);
});

test('an open string is shown for as long as the bow keeps changing', () => {
  const bow = { midi: 62, durationMs: 3000, levelDb: -36, swellDb: 2 };
  const bows = [500, 3550, 6600, 9650].map((onsetMs) => ({ ...bow, onsetMs }));
  expect(shownIn(bows, 12000, 'violin', -48).length).toBeGreaterThan(520);
});

test('and for as long as it is plucked again while it rings', () => {
  const plucks = [0, 1, 2, 3, 4, 5].map((turn) => ({
    midi: 45,
    onsetMs: 500 + 2000 * turn,
    durationMs: 2000,
    levelDb: -34,
    attackMs: 3,
    releaseMs: 1,
    decayMs: 2200,
  }));
  const shown = shownIn(plucks, 12500, 'guitar', -48);
  expect(shown.filter(({ atMs }) => atMs > 9000).length).toBeGreaterThan(160);
});

test('a very faint buzz stays blank though it wavers', () => {
  const buzz = { ...whine(69, 500, -60), harmonics: BUZZ, swellDb: 0.5 };
  expect(shownIn([buzz], 4000, 'violin', -80)).toEqual([]);
});

test('a soft, thin note is no whine if it swells in as under a bow', () => {
  const note = { ...whine(57, 500, -44), attackMs: 250, swellDb: 2 };
  expect(shownIn([note], 3000, 'cello').length).toBeGreaterThan(100);
});

test('a wavering buzz at the mains frequency stays blank', () => {
  const hum = { ...whine(0, 500, -40), hz: 120, harmonics: BUZZ, swellDb: 2 };
  expect(shownIn([hum], 3000, 'cello', -55)).toEqual([]);
});

test('two humming compressors stay blank while they beat', () => {
  const hum = { onsetMs: 0, durationMs: 4000, harmonics: [1, 0.4] };
  const both = [
    { ...hum, hz: 100, levelDb: -34 },
    { ...hum, hz: 98.5, levelDb: -44 },
  ];
  expect(shownIn(both, 4000, 'cello', -48)).toEqual([]);
});

test.each([40, 45, 50])(
  'stiff guitar string %i reads as its first partial',
  (midi) => {
    const hz = midiToHz(midi, 440);
    const shown = shownIn(stiffString(hz, 100, 800, 0.00012), 800, 'guitar');
    const held = shown.filter(({ atMs }) => atMs > 220);
    expect(held.length).toBeGreaterThan(20);
    held.forEach((each) =>
      expect(Math.abs(centsBetween(each.hz, hz))).toBeLessThan(5),
    );
  },
);
