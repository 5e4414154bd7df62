import { MAX_FILE_BYTES } from '../Model/MusicXml/refusal';
import {
  archive,
  bytesOf,
  DUO,
  longScore,
  mxl,
} from '../Model/MusicXml/testing/writeMusicXml';
import { createDocuments } from './testing/Native/documents';
import { PLATFORMS, startPhone } from './testing/Native/startPhone';

describe.each(PLATFORMS)('importing on %s', (platform) => {
  let documents;
  let files;
  let repository;

  beforeEach(() => {
    documents = createDocuments(platform);
    startPhone(platform, documents.modules);
    files = require('./files');
    repository = { addPiece: jest.fn(), deletePiece: jest.fn() };
  });

  async function importFile(content, choice, signal) {
    const { importPiece } = require('../State/Pieces/importPiece');
    documents.choice = {
      name: 'Mein Stück',
      bytes: bytesOf(content),
      ...choice,
    };
    const picked = await files.pickFile();
    return importPiece(repository, picked, { instrument: 'violin', signal });
  }

  function expectNothingLeft() {
    expect([...documents.files.keys()]).toEqual([]);
    expect([...documents.folders.keys()].join()).not.toContain('caches');
  }

  test('backing out of the picker is no error', async () => {
    expect(await files.pickFile()).toBeNull();
  });

  test('saves a text file, or says that it did not', async () => {
    const file = await files.createTextFile('backup.jsonl');
    await file.append('Zoë\n');
    await file.append('🎻\n');
    expect(await file.save()).toBe(false);

    documents.choice = { copyError: 'No space left' };
    await expect(file.save()).rejects.toThrow('No space left');

    documents.choice = {};
    expect(await file.save()).toBe(true);
    expect(documents.saved.bytes.toString()).toBe('Zoë\n🎻\n');
    await file.discard();
    expectNothingLeft();
  });

  test('keeps the file alone, out of backups, until it is deleted', async () => {
    const xml = longScore(150000);
    const { musicXml } = await importFile(xml);

    expect([...documents.files.keys()]).toEqual([
      `/documents/imports/${musicXml}`,
    ]);
    expect([...documents.folders]).toEqual([
      ['/documents/imports', { NSURLIsExcludedFromBackupKey: true }],
    ]);
    await files.deleteKeptFile(musicXml);
    await files.deleteKeptFile(musicXml);
    expectNothingLeft();
  });

  test('unpacks only the container and its score', async () => {
    const others = { 'score.pdf': 'PDF', '../outside.xml': DUO };
    const entry = await importFile(mxl(DUO, 'Noten/a: b.xml', others));

    expect(entry.parts).toHaveLength(2);
    expect(documents.unpacked).toEqual([
      'META-INF/container.xml',
      'Noten/a: b.xml',
    ]);
    await files.deleteKeptFiles();
    expectNothingLeft();
  });

  const oversized = new Uint8Array(MAX_FILE_BYTES + 1);
  test.each([
    ['an empty file', '', {}, { refusal: 'empty' }],
    ['a large file', oversized, {}, { refusal: 'tooLarge' }],
    ['one of unknown size', oversized, { size: null }, { refusal: 'tooLarge' }],
    ['half an archive', mxl(DUO).slice(0, 300), {}, { refusal: 'badArchive' }],
    ['a cut-off score', mxl(DUO.slice(0, 900)), {}, { refusal: 'cutOff' }],
    [
      'a path out of the folder',
      archive({ '../../score.xml': DUO }),
      {},
      { refusal: 'noScoreInArchive' },
    ],
    ['a failed copy', DUO, { copyError: 'Offline' }, { code: 'cannotCopy' }],
  ])('%s leaves nothing behind', async (_, content, choice, error) => {
    await expect(importFile(content, choice)).rejects.toMatchObject(error);
    expect(repository.addPiece).not.toHaveBeenCalled();
    expectNothingLeft();
  });

  test('nor does a failed save', async () => {
    repository.addPiece.mockRejectedValue(new Error('Disk full'));
    await expect(importFile(DUO)).rejects.toMatchObject({ isNotSaved: true });
    expectNothingLeft();
  });

  test('nor does cancelling during the save', async () => {
    const signal = { aborted: false };
    repository.addPiece.mockImplementation(() => (signal.aborted = true));
    await expect(importFile(DUO, {}, signal)).rejects.toMatchObject({
      isCancelled: true,
    });
    expect(repository.deletePiece).toHaveBeenCalledTimes(1);
    expectNothingLeft();
  });

  test.each([
    ['the next import', () => importFile('').catch(() => {})],
    ['deleting all data', () => files.deleteKeptFiles()],
  ])('after the app died in a save, %s clears up', async (_, next) => {
    await new Promise((resolve) => {
      repository.addPiece.mockImplementation(
        () => new Promise(() => resolve()),
      );
      importFile(mxl(DUO));
    });
    expect([...documents.files.keys()].join()).not.toContain('documents');
    await next();
    expectNothingLeft();
  });

  test('nor does cancelling', async () => {
    await expect(
      importFile(mxl(DUO), {}, { aborted: true }),
    ).rejects.toMatchObject({ isCancelled: true });
    expectNothingLeft();
  });
});
