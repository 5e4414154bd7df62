import { testRepository } from '../../../../jest/render';
import { pickFile } from '../../../Device/files';
import { fakeFiles } from '../../../Device/testing/fakeDevice';
import { bytesOf } from '../../../Model/MusicXml/testing/writeMusicXml';
import { importPiece } from '../importPiece';

/** Imports a score for the violin, as if on an earlier day. Gives its id. */
export async function storeImport(xml) {
  fakeFiles.choice = { name: 'file.xml', bytes: bytesOf(xml) };
  const { id } = await importPiece(await testRepository(), await pickFile(), {
    instrument: 'violin',
  });
  return id;
}
