import { execFileSync } from 'node:child_process';

import { INSTRUMENTS } from '../Instruments/instruments.js';
import { BUNDLED_PIECES } from './catalogue.generated.js';
import { findPieces } from './findPieces.js';
import { linesFor } from './lines.js';
import { pieceExercise } from './pieceExercise.js';
import { planPiece } from './planPiece.js';
import { readBundledPiece } from './readBundledPiece.js';
import { faultsOf } from './testing/faultsOf.js';

test('the generated modules match assets/pieces', () => {
  expect(() =>
    execFileSync(process.execPath, ['scripts/bundlePieces.mjs', '--check']),
  ).not.toThrow();
});

test.each(Object.keys(INSTRUMENTS))('%s has every kind of piece', (kind) => {
  const groups = findPieces(BUNDLED_PIECES, { search: '', instrument: kind });
  expect(groups.map(({ group }) => group)).toEqual([
    'solo',
    'etude',
    'ensemble',
  ]);
});

test.each(BUNDLED_PIECES)('$id is whole and in range', (entry) => {
  const piece = readBundledPiece(entry.id);
  piece.parts.forEach(({ bars }) =>
    bars.slice(1).forEach(({ length, time: [beats, beatType] }) => {
      expect(length).toBeCloseTo((4 * beats) / beatType);
    }),
  );
  entry.instrumentKinds.forEach((instrument) =>
    linesFor(piece, instrument).forEach((line) => {
      const exercise = pieceExercise(piece, 'orchestra', instrument, line);
      const plan = planPiece(piece, exercise, 'beginner');
      expect(line.outOfRange).toBe(0);
      expect(faultsOf(plan)).toEqual([]);
      expect(plan.notes.length).toBeGreaterThan(plan.unscored.length);
      expect(plan.accompaniment.length > 0).toBe(entry.isEnsemble);
    }),
  );
});

test('the key moves with a part that is transposed', () => {
  const piece = readBundledPiece('solo-petzold-minuet-g');
  const exercise = pieceExercise(piece, 'piece', 'cello');
  const { score, notes } = planPiece(piece, exercise, 'beginner');
  expect(score.bars[0].fifths).toBe(0);
  expect(notes.slice(0, 3).map(({ spelling }) => spelling)).toEqual([
    'G3',
    'C3',
    'D3',
  ]);
});

test.each([
  ['BOURREE', ['solo-bach-cello-3-bourree']],
  ['  bach  prélude ', ['solo-bach-cello-1-prelude']],
  ['bwv 1068', ['ensemble-bach-air']],
  ['(.*', []],
])('searching for "%s"', (search, ids) => {
  const groups = findPieces(BUNDLED_PIECES, { search, instrument: null });
  expect(groups.flatMap(({ pieces }) => pieces.map(({ id }) => id))).toEqual(
    ids,
  );
});
