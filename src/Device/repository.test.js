import { firstSettings } from '../Model/Settings/settings.js';
import { localDay } from '../Model/Statistics/days.js';
import { openRepository } from '../Storage/openRepository.js';
import { loadPlace } from '../Storage/routineData.js';
import { loadProgress, loadReview } from '../Storage/screenData.js';
import {
  backupOf,
  newPhone,
  restore,
  screensOf,
  storeHousehold,
  unwatched,
} from '../Storage/testing/household.js';
import { storeHistory } from '../Storage/testing/practiceHistory.js';
import { openDatabase as openInMemory } from './database.node';
import { startPhone } from './testing/Native/startPhone';

const NOW = Date.UTC(2027, 0, 6, 12);
const TODAY = localDay(NOW);
const FILTER = { profileId: 'violin', type: null, fromDay: TODAY - 7 };
const PIECE = {
  id: '17',
  title: 'Air',
  composer: null,
  instrumentKinds: ['violin'],
  difficulty: 2,
  musicXml: '17',
  parts: [],
  isEnsemble: false,
  createdAt: NOW,
};

async function readHistory(repository) {
  const { id } = await repository.lastSession('violin', TODAY);
  const last = await repository.getSession(id);
  const player = { ...FILTER, instrument: 'violin', level: 'beginner' };
  const everyScale = { ...FILTER, type: 'scale', period: 'all' };
  return [
    last,
    await loadPlace(repository, player, TODAY),
    await repository.runsFrom('violin', last.day),
    await repository.fingerLeans('violin', last.day - 7, last.day),
    await loadReview(repository, last),
    await loadProgress(repository, { ...FILTER, period: 'week' }, TODAY),
    await loadProgress(repository, everyScale, TODAY),
    await repository.listSessions(FILTER, last),
  ];
}

async function keepHistory(repository) {
  await storeHistory(repository, { sessions: 40, days: 20, now: NOW });
  const { id } = await repository.lastSession('violin');
  const { notes, ...session } = await repository.getSession(id);
  await repository.deleteSession(id);
  await repository.saveUnfinishedSession(
    { ...session, id: 'killed', state: 'running' },
    notes,
  );
  await repository.recoverSessions();
  return readHistory(repository);
}

async function keepPiece(repository) {
  await repository.addPiece(PIECE, ['first', 'second']);
  await repository.renamePiece(PIECE.id, 'Aria');
  const read = [
    await repository.getPiece(PIECE.id),
    await repository.getPieceScore(PIECE.id),
    await repository.bestScores('violin'),
  ];
  await repository.deletePiece(PIECE.id);
  return [...read, await repository.listPieces()];
}

async function keepSettings(repository) {
  await repository.saveSettings(firstSettings('en'));
  await repository.saveEntitlement({ isPro: true, expiresAt: NOW });
  await repository.deletePracticeData();
  return [
    await repository.listProfiles(),
    await repository.playedProfiles(),
    await repository.loadSettings(),
    await repository.loadHousehold(),
    await repository.loadEntitlement(),
  ];
}

async function keepBackup(repository) {
  await storeHousehold(repository, 2);
  const backup = await backupOf(repository);
  await repository.deleteProfiles(['violin', 'cello']);
  await repository.deletePiece('import-duo');
  const restored = await restore(repository, backup);
  await repository.recoverRestore();
  const other = await newPhone();
  await storeHousehold(other.repository, 3);
  const salvaged = await repository.salvage(other.database, unwatched());
  return [restored, salvaged, await screensOf(repository)];
}

// Newer releases of SQLite add fractions more exactly.
function roughly(_, value) {
  return typeof value === 'number' ? Number(value.toFixed(6)) : value;
}

async function runEverything(database) {
  const repository = await openRepository(await database);
  const names = Object.keys(repository);
  names.forEach((name) => jest.spyOn(repository, name));
  const answers = [
    await keepHistory(repository),
    await keepPiece(repository),
    await keepSettings(repository),
    await keepBackup(repository),
  ];
  return {
    answers: JSON.parse(JSON.stringify(answers, roughly)),
    untried: names.filter((name) => repository[name].mock.calls.length === 0),
  };
}

test('the whole repository works on Android’s old SQLite, which binds text', async () => {
  startPhone('android');
  const android = await runEverything(require('./database').openDatabase());

  expect(android.untried).toEqual([]);
  expect(android).toEqual(await runEverything(openInMemory()));
});
