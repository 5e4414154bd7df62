import { exerciseIdentity } from '../Exercises/exerciseIdentity.js';
import { read } from '../MusicXml/testing/read.js';
import {
  attributes,
  backup,
  DUO,
  note,
  quarters,
  score,
  TIE,
  time,
} from '../MusicXml/testing/writeMusicXml.js';
import { instrumentsFor, linesFor } from './lines.js';
import { packPiece, unpackPiece } from './packPiece.js';
import { pieceExercise } from './pieceExercise.js';
import { pieceMinutes, planPiece } from './planPiece.js';

const BAR = quarters('G4 A4 B4 C5');
const VOICE_2 = '<voice>2</voice>';

async function planOf(parts, choices, type = 'piece') {
  const piece = await read(score(parts));
  const exercise = pieceExercise(piece, type, 'violin', choices);
  return planPiece(piece, exercise, 'beginner');
}

function written({ score: { bars } }) {
  const text = ({ pitches, duration, tie, tuplet }) =>
    `${pitches.join('+') || 'r'}:${Number(duration.toFixed(3))}` +
    `${tuplet ? 't' : ''}${tie ? '~' : ''}`;
  return bars.map(({ events }) => events.map(text).join(' ')).join(' | ');
}

function triplet(pitch, duration) {
  return note(
    pitch,
    duration,
    '<time-modification><actual-notes>3</actual-notes><normal-notes>2</normal-notes></time-modification>',
  );
}

test.each([
  ['dots and ties', [note('G4', 36, TIE), note('G4')], 'G4:3~ | G4:1'],
  [
    'a rest in a triplet',
    [note(null) + triplet(null, 4) + triplet('A4', 4) + triplet('B4', 4)],
    'r:1 r:0.333t A4:0.333t B4:0.333t',
  ],
  [
    'triplets rounded to 256 divisions',
    [
      attributes('<divisions>256</divisions>') +
        triplet('A4', 85).repeat(2) +
        triplet('A4', 86),
    ],
    'A4:0.333t A4:0.333t A4:0.333t',
  ],
  [
    'an arpeggio that shares its first note with the bass',
    [quarters('G3 D4 G4') + backup(36) + note('G3', 36, VOICE_2)],
    'G3:1 D4:1 G4:1',
  ],
  ['an empty bar', [note('G4'), '', note('A4')], 'G4:1 | r:4 | A4:1'],
  [
    'a clarinet part',
    [
      attributes(
        '<transpose><diatonic>-1</diatonic><chromatic>-2</chromatic></transpose>',
      ) + quarters('C5 F#5'),
    ],
    'Bb4:1 E5:1',
  ],
])('the staff shows %s', async (_, bars, expected) => {
  expect(written(await planOf({ Violin: bars }))).toBe(expected);
});

test('a range of bars takes the key, metre and tempo that hold there', async () => {
  const change = attributes(`<key><fifths>-3</fifths></key>${time(2, 4)}`);
  const bars = [
    `<sound tempo="200"/>${BAR}`,
    `${change}<sound tempo="120"/>${quarters('G4 G4')}`,
    `${note('Eb4')}<sound tempo="60"/>${note('F4')}`,
    quarters('G4 G4'),
  ];
  const choices = { barFrom: 3, barTo: 3, tempoPct: 50 };
  const plan = await planOf({ Violin: bars }, choices);
  expect(plan.score.bars).toMatchObject([
    { number: 3, time: [2, 4], fifths: -3 },
  ]);
  expect(plan.notes.map(({ durationMs }) => durationMs)).toEqual([1000, 2000]);
  expect(plan.exercise.params.bpm).toBe(60);
  expect(
    pieceMinutes(await read(score({ Violin: bars })), choices),
  ).toBeCloseTo(3 / 60);
});

test.each([
  // Metre, written quarters a minute, per cent; clicks a minute and in a bar.
  [[4, 4], 96, 72, 69, 4],
  [[6, 8], 96, 100, 64, 2],
  [[6, 8], 96, 50, 96, 6],
  [[2, 2], 72, 100, 72, 4],
  [[2, 2], 72, 50, 72, 8],
  [[4, 4], 30, 85, 51, 8],
  [[4, 4], 220, 120, 132, 2],
  [[3, 8], 150, 100, 100, 1],
])(
  '%j at %i and %i per cent clicks at %i',
  async (metre, tempo, tempoPct, bpm, beatsInBar) => {
    const whole = note('A4', (48 * metre[0]) / metre[1]);
    const start = `${attributes(time(...metre))}<sound tempo="${tempo}"/>`;
    const plan = await planOf({ Violin: [start + whole, whole] }, { tempoPct });
    const [first] = plan.beats;
    expect(plan.bpm).toBeCloseTo((tempo * tempoPct) / 100);
    expect(plan.exercise.params.bpm).toBe(bpm);
    expect(Math.round(60000 / first.durationMs)).toBe(bpm);
    expect(first.beatsInBar).toBe(beatsInBar);
    expect(plan.beats).toHaveLength(2 * beatsInBar);
  },
);

test.each([
  [100, true],
  [120, false],
])(
  'at %i per cent, sixteenths at 110 can set a best score: %s',
  async (tempoPct, isWhole) => {
    const bar = `<sound tempo="110"/>${note('A4', 3) + note('B4', 3) + note('C5', 6) + note('D5', 36)}`;
    const piece = await read(score({ Violin: [bar] }));
    const slow = pieceExercise(piece, 'piece', 'violin', { tempoPct: 50 });
    const faster = { ...slow, params: { ...slow.params, tempoPct } };
    const plan = planPiece(piece, faster, 'beginner');
    expect(plan.unscored).toHaveLength(isWhole ? 0 : 2);
    expect(plan.exercise.params.isWhole).toBe(isWhole);
  },
);

test('choices that the piece cannot meet are ignored', async () => {
  const choices = { partId: 'P9', barFrom: 7, barTo: 0, tempoPct: 400 };
  const { exercise } = await planOf({ Violin: [BAR, BAR] }, choices);
  expect(exercise.params).toMatchObject({
    barFrom: 1,
    barTo: 2,
    tempoPct: 100,
  });
});

test("another part's whole rest doesn't stretch a pickup", async () => {
  const parts = { Violin: [note('D5'), BAR], Viola: [note(null, 48), BAR] };
  const piece = await read(score(parts, { firstBar: 0 }));
  const plan = planPiece(
    piece,
    pieceExercise(piece, 'piece', 'violin'),
    'beginner',
  );
  expect(written(plan)).toBe('D5:1 | G4:1 A4:1 B4:1 C5:1');
});

describe('a melody over a bass on one staff', () => {
  const bar =
    note('G3', 24, VOICE_2) + note('A3', 24, VOICE_2) + backup(48) + BAR;
  const parts = { Violin: [bar] };

  test('opens as the melody alone', async () => {
    expect(written(await planOf(parts))).toBe('G4:1 A4:1 B4:1 C5:1');
  });

  test('also offers the bass, and both, as exercises of their own', async () => {
    const lines = linesFor(await read(score(parts)), 'violin');
    const plans = await Promise.all(lines.map((line) => planOf(parts, line)));
    expect(plans.slice(1).map(written)).toEqual([
      'G3:2 A3:2',
      'G3+G4:1 A4:1 A3+B4:1 C5:1',
    ]);
    const identities = plans.map(({ exercise }) => exerciseIdentity(exercise));
    expect(new Set(identities).size).toBe(3);
  });

  test('is accompanied by its bass in the orchestra', async () => {
    const { accompaniment } = await planOf(parts, {}, 'orchestra');
    expect(accompaniment.map(({ midi }) => midi)).toEqual([55, 57]);
  });

  test('stays one line if it is a single bar among many', async () => {
    const piece = await read(score({ Violin: [bar, ...Array(8).fill(BAR)] }));
    expect(linesFor(piece, 'violin')).toHaveLength(1);
  });
});

test('alone, a player starts at their entry; in the orchestra, at bar 1', async () => {
  const parts = { Violin: [note(null, 48), BAR], Flute: [BAR, BAR] };
  expect((await planOf(parts)).exercise.params.barFrom).toBe(2);
  expect((await planOf(parts, {}, 'orchestra')).exercise.params.barFrom).toBe(
    1,
  );
});

test.each([
  [2, 3, true],
  [3, 4, false],
  [1, 2, false],
])('bars %i to %i cover all notes: %s', async (barFrom, barTo, isWhole) => {
  const rest = note(null, 48);
  const plan = await planOf(
    { Violin: [rest, BAR, BAR, rest] },
    { barFrom, barTo },
  );
  expect(plan.exercise.params.isWhole).toBe(isWhole);
});

test('the orchestra plays the other parts, lined up bar by bar', async () => {
  const plan = await planOf(
    {
      Violin: [`<sound tempo="60"/>${BAR}`, BAR],
      Cello: [note('C3', 24), note('D3', 24, TIE) + note('D3', 24)],
    },
    {},
    'orchestra',
  );
  expect(plan).toMatchObject({ countInBars: 2, sightBars: 2 });
  expect(plan.accompaniment).toEqual([
    { midi: 48, targetCents: 4800, onsetMs: 0, durationMs: 2000 },
    { midi: 50, targetCents: 5000, onsetMs: 4000, durationMs: 4000 },
  ]);
});

test('grace notes, chords, slurred repeats and low notes are not scored', async () => {
  const slur = (type) => `<notations><slur type="${type}"/></notations>`;
  const plan = await planOf({
    Violin: [
      note('B4', 0, '<grace/>') +
        note('A4', 12, slur('start')) +
        note('A4', 12, slur('stop')) +
        quarters('A4 C3 D4') +
        note('B4', 12, '<chord/>'),
    ],
  });
  expect(plan.notes.map(({ spelling }) => spelling)).toEqual(['A4', 'A4']);
  expect(plan.unscored).toHaveLength(5);
});

const harmonic = (kind) =>
  `<notations><technical><harmonic><natural/><${kind}-pitch/></harmonic></technical></notations>`;
const DIAMOND = '<notehead filled="no">diamond</notehead>';

test.each([
  ['a diamond head', DIAMOND, false],
  ['a touching pitch', harmonic('touching'), false],
  ['a harmonic written as its string', harmonic('base'), false],
  ['a diamond that sounds as written', DIAMOND + harmonic('sounding'), true],
  ['a cross head', '<notehead>x</notehead>', true],
])(
  '%s is only scored, or played along, if it sounds so',
  async (_, marks, isScored) => {
    const bars = [note('G4') + note('D5', 12, marks)];
    const plan = await planOf({ Violin: bars, Flute: bars }, {}, 'orchestra');
    const expected = isScored ? [67, 74] : [67];
    expect(plan.notes.map(({ midi }) => midi)).toEqual(expected);
    expect(plan.accompaniment.map(({ midi }) => midi)).toEqual(expected);
  },
);

describe('lines', () => {
  const tab = (staff) =>
    attributes(`<clef number="${staff}"><sign>TAB</sign></clef>`);
  const twoStaves =
    note('E4') + backup(12) + note('E4', 12, '<staff>2</staff>');

  test.each([
    ['staff and tablature', { Guitar: [tab(2) + twoStaves] }, 1],
    ['tablature as a part', { Guitar: [BAR], Tab: [tab(1) + BAR] }, 1],
    ['tablature alone', { Guitar: [tab(1) + BAR] }, 1],
    ['a piano', { Piano: [twoStaves] }, 2],
    ['a silent part', { Guitar: [BAR], Tacet: [note(null)] }, 1],
  ])('of %s', async (_, parts, count) => {
    expect(linesFor(await read(score(parts)), 'guitar')).toHaveLength(count);
  });

  test('a part named for the instrument is offered first', async () => {
    const { params } = pieceExercise(await read(DUO), 'piece', 'viola');
    expect(params.partId).toBe('P2');
  });

  test('a low part suits the low instruments', async () => {
    const piece = await read(score({ Bass: [quarters('C2 D2 E2 G3')] }));
    expect(instrumentsFor(piece)).toEqual(['cello', 'doubleBass']);
  });
});

test('a piece comes back from its chunks as it was', async () => {
  const piece = await read(score({ A: Array(1200).fill(BAR), B: [BAR] }));
  const pace = async () => {};
  const chunks = await packPiece(piece, pace);
  expect(Math.max(...chunks.map(({ length }) => length))).toBeLessThan(200000);
  expect(await unpackPiece(chunks, pace)).toEqual(piece);
});
