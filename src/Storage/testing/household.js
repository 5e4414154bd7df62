import { readMusicXml } from '../../Model/MusicXml/readMusicXml.js';
import { sourceOf } from '../../Model/MusicXml/sourceOf.js';
import { createPacer } from '../../Model/MusicXml/createPacer.js';
import { bytesOf, DUO } from '../../Model/MusicXml/testing/writeMusicXml.js';
import { drillFor } from '../../Model/Exercises/drillFor.js';
import { planExercise } from '../../Model/Exercises/planExercise.js';
import { importedEntry } from '../../Model/Pieces/importedEntry.js';
import { packPiece } from '../../Model/Pieces/packPiece.js';
import { pieceExercise } from '../../Model/Pieces/pieceExercise.js';
import { planPiece } from '../../Model/Pieces/planPiece.js';
import { routineChoices } from '../../Model/Routine/routineChoices.js';
import { firstSettings } from '../../Model/Settings/settings.js';
import { localDay } from '../../Model/Statistics/days.js';
import { PERIOD_DAYS } from '../../Model/Statistics/periods.js';
import { simulatedPlayer } from '../../Model/Statistics/testing/simulatedPlayer.js';
import { openRepository } from '../openRepository.js';
import { loadDay, loadDayOutcome, loadDayPlan } from '../routineData.js';
import { loadCurrentAdvice, loadProgress, loadReview } from '../screenData.js';
import { exerciseOf, resultOf, storeHistory } from './practiceHistory.js';
import { contentsOf, strictDatabase } from './strictDatabase.js';

export const NOW = Date.UTC(2027, 0, 6, 12);
const TODAY = localDay(NOW);
const SCALE = exerciseOf('scale', 'violin', {
  pattern: 'arpeggio',
  drone: true,
});

export const BEN = {
  ...firstSettings('en'),
  profileId: 'violin-ben',
  name: 'Ben',
};
export const ZOE = {
  ...firstSettings('en'),
  onboarded: true,
  name: 'Zoë "🎻"',
  level: 'advanced',
  toleranceCents: 7,
  defaultBpm: 90,
  referenceHz: 442.5,
  tuning: 'pythagorean',
  choices: {
    'scale.violin.advanced': { key: 'Bb', octaves: 2, byEar: true },
    metronome: { bpm: 100, beatsPerBar: 3, accent: false, subdivision: 2 },
    'openStrings.violin': {
      1: {
        cents: -2,
        isTicked: true,
        atMs: NOW,
        referenceHz: 442.5,
        tuning: 'equal',
      },
    },
    routine: {
      minutes: 15,
      homework: [SCALE.params],
      moved: { id: 'step', level: 'advanced', atMs: NOW },
      today: { day: TODAY, skipped: ['review'], extraMinutes: 5 },
    },
  },
};

/** Options for work that nobody watches or cancels. */
export function unwatched() {
  return { pace() {}, onProgress() {} };
}

/** A new database, or one from the bytes of a file, with its repository. */
export async function newPhone(bytes) {
  const database = await strictDatabase(bytes);
  return { database, repository: await openRepository(database) };
}

async function storeDuo(repository) {
  const piece = await readMusicXml(sourceOf(bytesOf(DUO)));
  const entry = {
    ...importedEntry(piece, 'duo.xml', 'violin'),
    id: 'import-duo',
  };
  await repository.addPiece(
    { ...entry, composer: 'Anon', musicXml: entry.id, createdAt: NOW },
    await packPiece(piece, createPacer()),
  );
  const exercise = pieceExercise({ ...piece, id: entry.id }, 'piece', 'violin');
  return planPiece(piece, exercise, 'advanced');
}

/** Two violinists and a cellist, with something in every column that is stored. */
export async function storeHousehold(repository, sessions = 6) {
  const cellist = firstSettings('en', 'cello');
  for (const [seed, settings] of [cellist, BEN, ZOE].entries()) {
    const { profileId, instrument } = settings;
    await repository.saveSettings(settings);
    await storeHistory(repository, {
      sessions,
      days: 4,
      now: NOW,
      profileId,
      instrument,
      seed,
    });
  }
  const drill = drillFor({
    instrument: 'violin',
    level: 'advanced',
    focus: [{ spelling: 'F#4' }],
    before: { tries: 4, inTune: 1, cents: 18 },
    bpm: 60,
    pacing: 'timed',
  });
  const plans = [
    await storeDuo(repository),
    planExercise(drill),
    planExercise(SCALE),
  ];
  for (const [index, { exercise, notes }] of plans.entries()) {
    const played = simulatedPlayer(index)(notes).map((note) => ({
      ...note,
      position: 1,
      slip: 1,
      isAdrift: note.index === 2,
      contour: [-12, 0, 3],
    }));
    await repository.finishSession(
      resultOf(exercise, played, NOW - index * 1000, {
        isDelayMeasured: true,
        stringCents: [null, -2, 0, 4],
      }),
    );
  }
}

export async function backupOf(repository) {
  let text = '';
  await repository.saveBackup(async (more) => (text += more), unwatched());
  return text;
}

export function restore(repository, text, options) {
  return repository.restoreBackup(sourceOf(bytesOf(text)), {
    ...unwatched(),
    ...options,
  });
}

/** Every row of every table, in an order that doesn't depend on their history. */
export async function sortedContentsOf(database) {
  const tables = Object.entries(await contentsOf(database));
  return Object.fromEntries(
    tables.map(([table, rows]) => [
      table,
      rows.map((row) => JSON.stringify(row)).sort(),
    ]),
  );
}

/** Today's card and the path, as a profile's own settings make them. */
export async function routineOf(repository, profile) {
  const { choices, level } = profile;
  const player = {
    ...profile,
    ...routineChoices(choices.routine, level, TODAY),
  };
  const day = await loadDay(
    repository,
    player,
    await loadDayPlan(repository, player),
  );
  return [day, await loadDayOutcome(repository, player, day)];
}

/** All that the screens read of each profile's history. */
export async function screensOf(repository) {
  const screens = {};
  for (const profileId of await repository.playedProfiles()) {
    const sessions = await repository.listSessions({ profileId });
    screens[profileId] = await Promise.all([
      sessions,
      loadCurrentAdvice(repository, profileId, TODAY),
      repository.bestScores(profileId),
      ...Object.keys(PERIOD_DAYS).map((period) =>
        loadProgress(repository, { profileId, type: null, period }, TODAY),
      ),
      ...sessions.map(async ({ id }) =>
        loadReview(repository, await repository.getSession(id)),
      ),
    ]);
  }
  return screens;
}
