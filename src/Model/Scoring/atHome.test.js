import { INSTRUMENTS } from '../Instruments/instruments.js';
import { syllable, talk, whine } from '../Pitch/testing/home.js';
import { mix, playNotes } from '../Pitch/testing/player.js';
import { appClicks, lineOf, namesOf, scoreTake } from './testing/takes.js';

const all = (verdict, notes) => notes.map(() => verdict);
const after = (note, ms, change) => ({
  ...note,
  onsetMs: note.onsetMs + ms,
  durationMs: note.durationMs - ms,
  ...change,
});

describe.each(Object.values(INSTRUMENTS))('$kind', ({ kind, low }) => {
  const sampleRate = 22050;
  const tonic = low + 12;
  const notes = lineOf(
    [2, 4, 5, 7].map((step) => tonic + step),
    700,
  );
  const lengthMs = 4200;
  const voice = Math.max(50, low + 3);

  function score(played, line = notes) {
    const samples = playNotes(played, { sampleRate, lengthMs });
    return scoreTake(samples, line, { instrument: kind, sampleRate });
  }

  function expectPerfect(played) {
    const verdicts = score(played);
    expect(namesOf(verdicts)).toEqual(all('inTune', notes));
    verdicts.forEach((v) => expect(Math.abs(v.onsetErrorMs)).toBeLessThan(80));
  }

  test('talk around the written pitches scores nothing', () => {
    const line = lineOf([voice - 1, voice, voice + 1, voice + 2], 700);
    const verdicts = score(talk(voice, lengthMs, -28), line);
    expect(namesOf(verdicts)).toEqual(all('missed', line));
  });

  test('a whine that starts on the beat, at the right pitch, scores nothing', () => {
    const fridge = whine(notes[0].midi, notes[0].onsetMs, -50);
    expect(namesOf(score([fridge]))).toEqual(all('missed', notes));
  });

  test('counting aloud makes no note late', () => {
    const words = notes.map(({ onsetMs }) => syllable(voice, onsetMs, -23));
    expectPerfect([...notes, ...words]);
  });

  test('a touched string makes no note late', () => {
    const touch = (note) =>
      after(note, 70, { midi: note.midi - 7, durationMs: 150, levelDb: -22 });
    expectPerfect([...notes, ...notes.map(touch)]);
  });

  test('a bow that stops and goes on makes no note late', () => {
    expectPerfect(
      notes.flatMap((n) => [{ ...n, durationMs: 160 }, after(n, 300)]),
    );
  });

  test('a drone hides no note, and plays none that is left out', () => {
    const drone = { midi: tonic, onsetMs: 0, durationMs: 6000, levelDb: -30 };
    const line = notes.map((note) => ({
      ...note,
      onsetMs: note.onsetMs + 1200,
    }));
    const played = [drone, { ...line[0], cents: 25 }, line[1], line[3]];
    const samples = playNotes(played, { sampleRate });
    const verdicts = scoreTake(samples, line, { instrument: kind, sampleRate });
    expect(namesOf(verdicts).join(' ')).toBe('sharp inTune missed inTune');
  });

  test('a string that rings a fifth below is not read as the note', () => {
    const ringing = (note) => ({ ...note, midi: note.midi - 7, levelDb: -24 });
    expectPerfect([...notes, ...notes.map(ringing)]);
  });

  test('a soft player still scores, and so does their wrong note', () => {
    const played = notes.map((note, i) => ({
      ...note,
      cents: i === 2 ? -300 : 0,
      levelDb: -48,
      swellDb: 1.5,
    }));
    expect(namesOf(score(played)).join(' ')).toBe('inTune inTune flat inTune');
  });

  test('a soft, even note carries on a louder line', () => {
    const muted = { ...notes[1], levelDb: -52, harmonics: [1, 0.3] };
    expectPerfect([{ ...notes[0], levelDb: -36 }, muted, notes[2], notes[3]]);
  });

  test('a short soft note after a loud one is no echo', () => {
    const line = lineOf([tonic + 2, tonic, tonic + 4], 200);
    const played = line.map((n, i) => ({ ...n, levelDb: i === 1 ? -34 : -14 }));
    expect(namesOf(score(played, line))).toEqual(all('inTune', line));
  });
});

test('a guitar arpeggio may ring on', () => {
  const notes = lineOf([48, 52, 55, 60, 64], 600);
  const ringing = { durationMs: 2500, decayMs: 700, attackMs: 2 };
  const samples = playNotes(notes.map((note) => ({ ...note, ...ringing })));
  const verdicts = scoreTake(samples, notes, { instrument: 'guitar' });
  expect(namesOf(verdicts)).toEqual(all('inTune', notes));
});

test("a whine between the app's clicks scores nothing", () => {
  const notes = lineOf([60, 62, 64, 65], 700, 2800);
  const clicksMs = Array.from({ length: 8 }, (_, beat) => 700 * beat);
  const fridge = playNotes([whine(64, 500, -48)], { lengthMs: 6000 });
  const samples = mix(fridge, appClicks(clicksMs, -10));
  expect(namesOf(scoreTake(samples, notes, { clicksMs }))).toEqual(
    all('missed', notes),
  );
});

test('the glide to the next semitone is left out, and the contour has the rest', () => {
  const notes = lineOf([64, 65]);
  const slur = { attackMs: 0.1, releaseMs: 0.1 };
  const samples = playNotes([
    { ...notes[0], ...slur, durationMs: 380, slideCents: -40, slideMs: 100 },
    { ...after(notes[1], -120), ...slur, slideCents: -100, slideMs: 240 },
  ]);
  const [{ centsOffset, contour }] = scoreTake(samples, notes);
  expect(Math.abs(centsOffset)).toBeLessThan(2);
  expect(contour).toHaveLength(16);
  expect(contour[0]).toBeLessThan(-20);
  expect(contour.slice(5, 12)).toEqual(Array(7).fill(0));
});

test('a smooth bow change, with only a sag and a wobble, is a new note', () => {
  const notes = lineOf([52, 52], 1200);
  const [stop, start] = [
    { releaseMs: 300 },
    { attackMs: 300, slideCents: -25, slideMs: 350 },
  ];
  const samples = playNotes([
    { ...notes[0], ...stop, durationMs: 1320 },
    { ...after(notes[1], -120), ...start },
  ]);
  const verdicts = scoreTake(samples, notes, { instrument: 'doubleBass' });
  expect(namesOf(verdicts)).toEqual(['inTune', 'inTune']);
});

test.each([0, 2])(
  'level words score nothing after %i played notes',
  (count) => {
    const line = lineOf([46, 48, 50, 52, 54, 55, 57, 59], 700);
    const chat = talk(50, 900, -28).map((word) => ({
      ...word,
      onsetMs: word.onsetMs + 2700,
    }));
    const silent = line.slice(4);
    const words = silent.map((n) => syllable(n.midi - 12, n.onsetMs, -28, 75));
    const samples = playNotes([...line.slice(0, count), ...chat, ...words], {
      lengthMs: 7000,
    });
    const verdicts = scoreTake(samples, line, { instrument: 'cello' });
    expect(namesOf(verdicts.slice(4))).toEqual(all('missed', silent));
  },
);

test.each([
  ['fast', 167, 167],
  ['staccato', 700, 250],
])(
  '%s notes with scoops and wide vibrato are no words',
  (_, beatMs, durationMs) => {
    const line = lineOf([57, 59, 61, 62, 64, 66, 68, 69], beatMs);
    const style = {
      vibratoCents: 30,
      vibratoHz: 6,
      slideCents: -80,
      slideMs: 60,
    };
    const samples = playNotes(
      line.map((n) => ({ ...n, ...style, durationMs })),
    );
    const verdicts = scoreTake(samples, line, { toleranceCents: 30 });
    expect(namesOf(verdicts)).toEqual(all('inTune', line));
  },
);

test('the needle follows a slur to a wrong note at once', () => {
  const line = lineOf([55, 57], 250);
  const slur = { slideCents: 80, slideMs: 60, attackMs: 0.1, releaseMs: 0.1 };
  const samples = playNotes([
    { ...line[0], ...slur },
    { ...line[1], ...slur, cents: -400 },
  ]);
  const [, { firstPitchAtMs }] = scoreTake(samples, line);
  expect(firstPitchAtMs - line[1].onsetMs).toBeLessThan(80);
});

test('a held note that starts unevenly does not pass for two', () => {
  const notes = lineOf([64, 64], 350);
  const samples = playNotes([
    { ...notes[0], durationMs: 120, cents: -30, levelDb: -22 },
    after(notes[0], 110, { durationMs: 580, attackMs: 20 }),
  ]);
  expect(namesOf(scoreTake(samples, notes))).toEqual(['inTune', 'missed']);
});
