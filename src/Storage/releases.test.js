import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { unpackPiece } from '../Model/Pieces/packPiece.js';
import { pieceExercise } from '../Model/Pieces/pieceExercise.js';
import { planPiece } from '../Model/Pieces/planPiece.js';
import { backupOf, newPhone, restore, screensOf } from './testing/household.js';

// These files are never written again: they stand for those that players have.
const released = (name) =>
  readFileSync(join(__dirname, 'testing/releases', name));

async function notesOfPiece(repository, id) {
  const chunks = await repository.getPieceScore(id);
  const piece = { ...(await unpackPiece(chunks, () => {})), id };
  const exercise = pieceExercise(piece, 'piece', 'violin');
  return planPiece(piece, exercise, 'beginner').notes.map(
    ({ spelling }) => spelling,
  );
}

const DUO_NOTES = ['G4', 'A4', 'B4', 'C5', 'D5'];

test('what release 1.0.0 stored goes out in a backup and comes back', async () => {
  const old = await newPhone(released('1.0.0.sqlite'));
  await old.repository.recoverSessions();
  // The database's own piece is from before the release, which can't play it.
  await old.repository.deletePiece('air');
  const { piece, chunks } = JSON.parse(released('1.0.0-piece.json'));
  await old.repository.addPiece(piece, chunks);

  const { repository } = await newPhone();
  expect(await restore(repository, await backupOf(old.repository))).toEqual({
    sessions: 11,
    pieces: 1,
    leftOut: 0,
  });
  expect(await screensOf(repository)).toEqual(await screensOf(old.repository));
  expect(await notesOfPiece(repository, piece.id)).toEqual(DUO_NOTES);
});

describe('release 1.1.0', () => {
  let stored;
  beforeAll(async () => {
    ({ repository: stored } = await newPhone(released('1.1.0.sqlite')));
  });

  test('its database opens whole', async () => {
    expect(await stored.loadSettings()).toMatchObject({
      name: 'Zoë "🎻"',
      language: 'de',
      audioDelays: { bluetooth: 285 },
      referenceHz: 442.5,
      tuning: 'pythagorean',
      choices: { routine: { homework: [{ pattern: 'arpeggio' }] } },
    });
    expect(await stored.loadEntitlement()).toMatchObject({ isPro: true });
    expect(await stored.playedProfiles()).toHaveLength(3);
    expect(await notesOfPiece(stored, 'import-duo')).toEqual(DUO_NOTES);
    expect(await stored.bestScores('violin')).toEqual({ 'import-duo': 80 });
    const { notes } = await stored.getSession('myk34ugg');
    expect(notes[2]).toMatchObject({ isAdrift: true, contour: [-12, 0, 3] });
  });

  test('its backup restores the same', async () => {
    const { repository } = await newPhone();
    expect(await restore(repository, String(released('1.1.0.jsonl')))).toEqual({
      sessions: 6,
      pieces: 1,
      leftOut: 0,
    });
    expect(await repository.listProfiles()).toEqual(
      await stored.listProfiles(),
    );
    expect(await screensOf(repository)).toEqual(await screensOf(stored));
    expect(await notesOfPiece(repository, 'import-duo')).toEqual(DUO_NOTES);
  });
});
