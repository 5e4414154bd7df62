import { testRepository } from '../../../jest/render';
import { DUO } from '../../Model/MusicXml/testing/writeMusicXml';
import { pieceExercise } from '../../Model/Pieces/planPiece';
import { loadPiece, loadPiecePlan } from './loadPiece';
import { storeImport } from './testing/storeImport';

test('an import follows its title, PRO and its deletion', async () => {
  const id = await storeImport(DUO);
  const repository = await testRepository();
  const piece = await loadPiece(repository, id);
  const exercise = pieceExercise(piece, 'piece', 'violin');
  const plan = (isPro) =>
    loadPiecePlan(repository, exercise, 'beginner', { isPro });

  expect((await plan(true)).notes).toHaveLength(5);
  await expect(plan(false)).rejects.toMatchObject({ code: 'pieceLocked' });
  await repository.renamePiece(id, 'Duet');
  expect((await loadPiece(repository, id)).title).toBe('Duet');
  await repository.deletePiece(id);
  await expect(plan(true)).rejects.toMatchObject({ code: 'pieceDeleted' });
});
