import fc from 'fast-check';

import { engraveBar } from './engrave.js';
import { layoutScore } from './layoutScore.js';
import { engravingFaults } from './testing/engravingFaults.js';
import { randomScores } from './testing/randomScores.js';
import { scoreOf } from './testing/scores.js';

function engrave(lines, index = 0) {
  return engraveBar(layoutScore(scoreOf(lines)), index);
}

test('any score is drawn with nothing clipped and no notes colliding', () => {
  fc.assert(
    fc.property(randomScores, (score) => {
      expect(engravingFaults(score)).toEqual([]);
    }),
    { seed: 5, numRuns: 200 },
  );
});

test('a head is drawn where the layout put it', () => {
  const [{ ink, x }] = engrave(['A4:4']).notes;
  expect((ink.left + ink.right) / 2).toBeCloseTo(x, 0);
  expect((ink.top + ink.bottom) / 2).toBeCloseTo(25, 0);
});

test('a beamed note owns its stem, so that it can be coloured whole', () => {
  const { notes, frame } = engrave(['1/4 G4:1/2 A4:1/2']);
  expect(notes.map(({ ink }) => ink.stroke.split('M').length - 1)).toEqual([
    1, 1,
  ]);
  expect(frame.stroke).toBe('');
});

test('notes that are not scored are muted, and rests are not', () => {
  const { notes } = engrave(['D5:0 C5:1 G3+D4:1 r:2']);
  expect(notes.map(({ isMuted }) => isMuted)).toEqual([
    true,
    false,
    true,
    false,
  ]);
});

test('a tie reaches over the barline to a note that is no new attack', () => {
  const layout = layoutScore(scoreOf(['C5:4~', 'C5:4']));
  const [first, second] = [0, 1].map((index) => engraveBar(layout, index));
  const heldAt = layout.bars[1].x + second.notes[0].ink.left;
  expect(heldAt - first.width).toBeGreaterThan(0);
  expect(heldAt - first.width).toBeLessThan(3);
  expect(second.notes[0]).toMatchObject({ noteIndex: 0, isAttack: false });
});

test('a finger stands above its note and clear of the staff', () => {
  const topOf = (note) => engrave([note]).notes[0].ink.top;
  expect(topOf('G3:4:0')).toBeLessThan(-10);
  expect(topOf('G7:4:4')).toBeLessThan(topOf('G7:4') - 10);
});
