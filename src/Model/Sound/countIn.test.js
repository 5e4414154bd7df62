import { countInFor } from './countIn.js';

function beatsFrom(ms, length, beatsInBar, durationMs, first = 0) {
  return Array.from({ length }, (_, i) => ({
    ms: ms + i * durationMs,
    beat: (first + i) % beatsInBar,
    beatsInBar,
    durationMs,
  }));
}

function count(beats, fromMs, countInBars = 1) {
  return countInFor({ beats, countInBars }, fromMs)
    .map(({ beat, ms }) => `${beat + 1}@${ms}`)
    .join(' ');
}

const waltz = beatsFrom(0, 9, 3, 500);

test('counts one bar, or two for an orchestra', () => {
  expect(count(waltz, 0)).toBe('1@-1500 2@-1000 3@-500');
  expect(count(waltz, 0, 2)).toBe(
    '1@-3000 2@-2500 3@-2000 1@-1500 2@-1000 3@-500',
  );
});

test('leads into a pickup on its own beat', () => {
  expect(count(beatsFrom(0, 4, 3, 500, 2), 0)).toBe('3@-1500 1@-1000 2@-500');
});

test('resumes in mid-bar, on the beat or off it', () => {
  expect(count(waltz, 2000)).toBe('2@500 3@1000 1@1500');
  expect(count(waltz, 2000.0001)).toBe('2@500 3@1000 1@1500');
  expect(count(waltz, 2250)).toBe('2@500 3@1000 1@1500 2@2000');
});

test('takes the tempo and metre in force where it resumes', () => {
  const beats = [...waltz, ...beatsFrom(4500, 4, 2, 800)];
  expect(count(beats, 4500)).toBe('1@2900 2@3700');
});

test('a bar of one beat still gets two clicks', () => {
  expect(count(beatsFrom(0, 4, 1, 500), 0)).toBe('1@-1000 1@-500');
});
