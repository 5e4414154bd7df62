import {
  isWrongNote,
  lateAfterMs,
  needleZone,
  octavesOut,
  pitchVerdict,
} from './verdict.js';

test.each([
  [10, 'inTune', 'inTune'],
  [-10, 'inTune', 'inTune'],
  [10.1, 'sharp', 'near'],
  [-20, 'flat', 'near'],
  [20.1, 'sharp', 'off'],
])('%f cents at a tolerance of 10 is %s', (cents, verdict, zone) => {
  expect(pitchVerdict(cents, 10)).toBe(verdict);
  expect(needleZone(cents, 10)).toBe(zone);
});

test('late begins at 150 ms or a quarter of the note, whichever is more', () => {
  expect([125, 600, 2000].map(lateAfterMs)).toEqual([150, 150, 500]);
});

test('a wrong note is more than a quarter tone off', () => {
  expect([null, 50, -51].map(isWrongNote)).toEqual([false, false, true]);
});

test('counts the octaves between a sound and its target', () => {
  const out = [null, 430, 225, 1700].map((hz) => octavesOut(hz, 69, 440));
  expect(out).toEqual([0, 0, -1, 2]);
});
