import { planScore } from './planScore.js';

const exercise = {
  type: 'piece',
  params: { metronome: true, pacing: 'timed' },
};

/**
 * A violin score from bars such as '3/4 C4+E4:1 r:1/2 D4:1/2~', with ~ for a
 * tie to the next note, ) for a slur from the last, and :0 for a grace note.
 */
function scoreOf(texts, tempos = [{ at: 0, bpm: 60 }]) {
  let now = 0;
  const bars = texts.map((text, number) => {
    const [metre, ...words] = text.split(' ');
    const start = now;
    const events = words.map((word) => {
      const [, names, top, bottom = 1, mark] = word.match(
        /(.+):(\d+)\/?(\d+)?(.?)/,
      );
      const event = {
        start: now,
        duration: top / bottom,
        pitches: names === 'r' ? [] : names.split('+'),
        tie: mark === '~',
        slurred: mark === ')',
        grace: top === '0',
      };
      now += event.duration;
      return Object.freeze(event);
    });
    const time = metre.split('/').map(Number);
    return { number, start, length: now - start, time, fifths: 0, events };
  });
  return { instrument: 'violin', level: 'advanced', tempos, bars };
}

function plan(texts, tempos, options) {
  return planScore(scoreOf(texts, tempos), { exercise, ...options });
}

function timesOf(notes) {
  return notes.map((note) => [note.onsetMs, note.durationMs].map(Math.round));
}

function countOf({ beats }) {
  return beats.map(({ beat, ms }) => `${beat + 1}@${Math.round(ms)}`).join(' ');
}

test('ties join notes, also over a barline, and rests leave gaps', () => {
  const { notes, score } = plan(['2/4 r:1 A4:1~', '2/4 A4:1/2~ A4:1/2 A4:1']);
  expect(timesOf(notes)).toEqual([
    [1000, 2000],
    [3000, 1000],
  ]);
  const events = score.bars.flatMap((bar) => bar.events);
  expect(events.map((event) => event.noteIndex)).toEqual([
    undefined,
    0,
    0,
    0,
    1,
  ]);
});

test('a tie to another pitch joins nothing', () => {
  expect(plan(['2/4 A4:1~ B4:1']).notes).toHaveLength(2);
});

test('a change of tempo counts from its place, even inside a note', () => {
  const tempos = [
    { at: 0, bpm: 60 },
    { at: 2, bpm: 120 },
  ];
  const result = plan(['4/4 A4:1/3 B4:1/3 C5:1/3 D5:2 E5:1'], tempos);
  expect(timesOf(result.notes).slice(2)).toEqual([
    [667, 333],
    [1000, 1500],
    [2500, 500],
  ]);
  expect(countOf(result)).toBe('1@0 2@1000 3@2000 4@2500');
});

test.each([
  ['compound metre', ['6/8 A4:3'], '1@0 2@1500'],
  [
    'cut time, then 3/8',
    ['2/2 A4:4', '3/8 A4:3/2'],
    '1@0 2@2000 1@4000 2@4500 3@5000',
  ],
  ['a pickup', ['3/4 A4:1', '3/4 A4:2'], '3@0 1@1000 2@2000'],
  [
    'a bar split by a repeat',
    ['2/4 A4:2', '2/4 A4:1', '2/4 A4:1'],
    '1@0 2@1000 1@2000 2@3000',
  ],
  ['an overlong bar', ['2/4 A4:3', '2/4 A4:1'], '1@0 2@1000 1@2000 1@3000'],
])('counts the beats of %s', (_, bars, count) => {
  expect(countOf(plan(bars))).toBe(count);
});

test('a pickup off the beat waits for its place in the beat', () => {
  const accompaniment = [{ midi: 48, start: 0.5, duration: 3 }];
  const result = plan(['6/8 A4:1/2', '6/8 C5:3'], undefined, { accompaniment });
  expect(countOf(result)).toBe('2@0 1@1500 2@3000');
  expect(timesOf(result.notes)).toEqual([
    [1000, 500],
    [1500, 3000],
  ]);
  expect(timesOf(result.accompaniment)).toEqual([[1500, 3000]]);
});

test.each([
  ['a chord', 'D4+A4:1 B4:1', [62, 69]],
  ['a note held on from a chord', 'D4+A4:1~ A4:1 B4:1', [62, 69, 69]],
  ['a grace note', 'C5:0 B4:1', [72]],
  ['a repeat under a slur', 'B4:1 B4:1)', [71]],
  ['a note under 125 ms', 'A4:1/9 B4:1/8', [69]],
  ['notes out of range', 'C3:1 C8:1 B4:1', [48, 108]],
])('leaves %s unscored', (_, text, midis) => {
  const { notes, unscored } = plan([`4/4 ${text}`]);
  expect(notes.map(({ spelling }) => spelling)).toEqual(['B4']);
  expect(unscored.map(({ midi }) => midi)).toEqual(midis);
});

test('scores a slur to another pitch, and a repeat after a grace note', () => {
  expect(plan(['4/4 A4:1 B4:1) C5:0) B4:2)']).notes).toHaveLength(3);
});

test('ends with the last sound, or with the bars if there is none', () => {
  expect(plan(['4/4 A4:1 r:3']).durationMs).toBe(1000);
  expect(plan(['4/4 r:4'])).toMatchObject({ notes: [], durationMs: 4000 });
});

test('waiting has no count-in and no click', () => {
  const waiting = { params: { metronome: true, pacing: 'waiting' } };
  expect(plan(['4/4 A4:4'], undefined, { exercise: waiting })).toMatchObject({
    countInBars: 0,
    metronome: false,
  });
});
