import { screen } from '@testing-library/react-native';

import { tap, testRepository } from '../../../jest/render';
import { launchApp } from '../../../jest/renderApp';
import { fakeDatabase, fakeFiles } from '../../Device/testing/fakeDevice';
import {
  backupOf,
  newPhone,
  storeHousehold,
  ZOE,
} from '../../Storage/testing/household';

const TITLE = 'Your practice data is damaged';
const PAGE_BYTES = 4096;

/** Launches on a household's file, without a table's or index's first page, or any. */
async function launchWithout(name) {
  const { database, repository } = await newPhone();
  await storeHousehold(repository, 1);
  const backup = Buffer.from(await backupOf(repository));
  const [{ rootpage } = { rootpage: 1 }] = await database.query(
    'SELECT rootpage FROM sqlite_master WHERE name = ?',
    [name],
  );
  const end = name ? rootpage * PAGE_BYTES : Infinity;
  const bytes = database.toBytes().fill(0, (rootpage - 1) * PAGE_BYTES, end);
  fakeDatabase.install(bytes);
  await launchApp();
  return { damaged: await fakeDatabase.open(), backup };
}

async function expectHousehold(damaged) {
  expect(await screen.findByRole('alert')).toHaveTextContent(/Sessions: 6/);
  await tap('Close');
  expect(await screen.findByText(`${ZOE.name} · Violin`)).toBeOnTheScreen();
  expect(fakeDatabase.setAside).toBe(damaged);
}

test('damage that stops the launch offers to keep the rest', async () => {
  const { damaged } = await launchWithout('migration');
  expect(screen.getByText(TITLE)).toBeOnTheScreen();
  await tap('Keep what can be read');
  await expectHousehold(damaged);
});

test('damage that a screen meets offers the same', async () => {
  const { damaged } = await launchWithout('session_by_time');
  expect(await screen.findByRole('alert', { name: TITLE })).toBeOnTheScreen();
  await tap('Repair');
  await tap('Keep what can be read');
  await expectHousehold(damaged);
});

test('where nothing can be read, the file stays until a backup is accepted', async () => {
  const { damaged, backup } = await launchWithout(null);
  await tap('Keep what can be read');
  expect(await screen.findByRole('alert')).toHaveTextContent(/could be read/);
  await tap('Close');
  fakeFiles.choice = { bytes: Buffer.from('Dear diary') };
  await tap('Restore a backup');
  expect(await screen.findByRole('alert')).toHaveTextContent(/not a backup/);
  await tap('Close');
  expect(fakeDatabase.setAside).toBeNull();

  fakeFiles.choice = { bytes: backup };
  await tap('Restore a backup');
  await expectHousehold(damaged);
});

test('starting afresh asks first', async () => {
  const { damaged } = await launchWithout('migration');
  await tap('Start afresh');
  expect(fakeDatabase.setAside).toBeNull();
  await tap('Start');
  expect(await screen.findByRole('radio', { name: 'Cello' })).toBeOnTheScreen();
  expect(fakeDatabase.setAside).toBe(damaged);
  expect(await (await testRepository()).listProfiles()).toEqual([]);
});
