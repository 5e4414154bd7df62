import { chord, talk, whine } from '../Pitch/testing/home.js';
import { mix, playNotes } from '../Pitch/testing/player.js';
import { reverberate } from '../Timing/testing/room.js';
import { appClicks, lineOf, namesOf, scoreTake } from './testing/takes.js';

const sampleRate = 22050;

function score(played, line, { instrument = 'violin', ...options } = {}) {
  const samples = playNotes(played, { sampleRate, ...options });
  return namesOf(scoreTake(samples, line, { instrument, sampleRate })).join(
    ' ',
  );
}

describe.each([
  ['cello', 48],
  ['doubleBass', 36],
  ['viola', 60],
])('with chords beside a %s', (instrument, tonic) => {
  const line = lineOf(
    [0, 4, 7, 4].map((step) => tonic + step),
    800,
  );
  const chords = line.flatMap(({ onsetMs }) => chord(48, onsetMs, 780, -38));

  test.each([1, 2, 3])('note %i is missed if it is left out', (gap) => {
    const played = line.filter((_, i) => i !== gap);
    expect(score([...played, ...chords], line, { instrument })).toBe(
      line.map((_, i) => (i === gap ? 'missed' : 'inTune')).join(' '),
    );
  });

  test('a softer note still scores', () => {
    const played = line.map((n, i) => ({ ...n, levelDb: i === 2 ? -29 : -20 }));
    expect(score([...played, ...chords], line, { instrument })).toBe(
      'inTune inTune inTune inTune',
    );
  });
});

test('a chord is no first note, though nobody has played yet', () => {
  const line = lineOf([52, 55], 800);
  const played = [...chord(48, line[0].onsetMs, 780, -38), line[1]];
  expect(score(played, line, { instrument: 'cello' })).toBe('missed inTune');
});

test('nor is a loud one a wrong note far below', () => {
  const line = lineOf([48, 52, 55], 800);
  const played = [line[0], ...chord(48, line[1].onsetMs, 780, -26), line[2]];
  expect(score(played, line, { instrument: 'cello' })).toBe(
    'inTune missed inTune',
  );
});

test.each(['guitar', 'cello'])(
  'a soft pluck on a %s is no chord',
  (instrument) => {
    const line = lineOf([48, 50, 52, 53, 55], 800);
    const pluck = { attackMs: 2, decayMs: 600 };
    const played = line.map((note) => ({ ...note, ...pluck }));
    Object.assign(played[4], { midi: 43, levelDb: -26 });
    expect(score(played, line, { instrument })).not.toContain('missed');
  },
);

test('a wrong note that rings for long is no drone', () => {
  const line = lineOf([43, 47], 2000);
  const pluck = { attackMs: 2, decayMs: 1200 };
  const played = [
    { ...line[0], ...pluck, durationMs: 900 },
    { ...line[1], ...pluck, midi: 45 },
    { ...pluck, midi: 48, onsetMs: 5000, durationMs: 500 },
  ];
  expect(score(played, line, { instrument: 'guitar' })).toBe('inTune flat');
});

test('a sound 30 dB down in the place of a note is no wrong note', () => {
  const line = lineOf([62, 64, 66], 700);
  const faint = { ...line[1], midi: 68, levelDb: -44, swellDb: 2 };
  expect(score([line[0], faint, line[2]], line, { levelDb: -14 })).toBe(
    'inTune missed inTune',
  );
});

test('a fan at a high gain does not play the first note', () => {
  const line = lineOf([62, 64], 700);
  const fan = whine(62, line[0].onsetMs, -32);
  expect(score([fan], line, { noiseDb: -47, lengthMs: 3000 })).toBe(
    'missed missed',
  );
});

test('nor does a drone that has long been sounding', () => {
  const line = lineOf([62, 64], 700, 2500);
  const drone = { midi: 62, onsetMs: 0, durationMs: 4500, swellDb: 2 };
  const played = [{ ...drone, levelDb: -36 }, line[1]];
  expect(score(played, line, { noiseDb: -50 })).toBe('missed inTune');
});

test('a buzz is no new note each time that the click uncovers it', () => {
  const line = lineOf([62, 64, 66, 67], 600, 3500);
  const clicksMs = Array.from({ length: 8 }, (_, i) => 1100 + 600 * i);
  const buzz = { midi: 70, onsetMs: 600, durationMs: 6000, levelDb: -44 };
  const samples = mix(
    playNotes([{ ...buzz, swellDb: 1 }]),
    reverberate(appClicks(clicksMs, -6), { rt60Ms: 800, directDb: 0 }),
  );
  expect(namesOf(scoreTake(samples, line, { clicksMs }))).toEqual(
    line.map(() => 'missed'),
  );
});

test('a drawn-out word in the midst of talk scores nothing', () => {
  const line = lineOf([53], 900, 2600);
  const drawl = { midi: 57, onsetMs: 2600, durationMs: 800, levelDb: -28 };
  const played = [
    ...talk(57, 2300, -28),
    { ...drawl, vibratoCents: 30, vibratoHz: 9 },
  ];
  expect(score(played, line, { instrument: 'cello' })).toBe('missed');
});

test.each([
  [167, 167],
  [700, 180],
])(
  'low notes every %i ms, %i ms long, may have a wide vibrato',
  (beatMs, durationMs) => {
    const line = lineOf([55, 57, 59, 60, 62, 64, 66, 67], beatMs);
    const style = { durationMs, vibratoCents: 40, vibratoHz: 7 };
    const played = line.map((note) => ({ ...note, ...style }));
    expect(score(played, line)).not.toContain('missed');
  },
);
