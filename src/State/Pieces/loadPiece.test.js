import { testRepository } from '../../../jest/render';
import { DUO } from '../../Model/MusicXml/testing/writeMusicXml';
import { loadPiece } from './loadPiece';
import { storeImport } from './testing/storeImport';

test('a loaded import follows its title and its deletion', async () => {
  const id = await storeImport(DUO);
  const repository = await testRepository();
  await loadPiece(repository, id);

  await repository.renamePiece(id, 'Duet');
  expect((await loadPiece(repository, id)).title).toBe('Duet');
  await repository.deletePiece(id);
  expect(await loadPiece(repository, id)).toBeNull();
});
