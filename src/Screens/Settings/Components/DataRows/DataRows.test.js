import { screen, waitFor } from '@testing-library/react-native';

import { renderScreen, tap, testRepository } from '../../../../../jest/render';
import { fakeDatabase, fakeFiles } from '../../../../Device/testing/fakeDevice';
import {
  backupOf,
  newPhone,
  storeHousehold,
  ZOE,
} from '../../../../Storage/testing/household';
import Settings from '../../Settings';

async function expectSaid(text) {
  expect(await screen.findByRole('alert')).toHaveTextContent(text);
  expect(fakeFiles.temporaryCount).toBe(0);
  await tap('Close');
}

test('a player without PRO saves, wipes and restores', async () => {
  await storeHousehold(await testRepository(), 1);
  const { repository } = await renderScreen(Settings);
  await tap('Save a backup');
  await expectSaid('Sessions: 6. Imported pieces: 1.');
  expect(fakeFiles.saved.name).toMatch(/^intonation-backup-[\d-]{10}\.jsonl$/);

  await tap('Delete all practice data');
  await tap('Delete');
  await expectSaid(/has been deleted/);
  expect(await repository.playedProfiles()).toEqual([]);

  fakeFiles.choice = fakeFiles.saved;
  await tap('Restore a backup');
  await expectSaid('Sessions added: 6. Pieces added: 1.');
  expect(await repository.playedProfiles()).toHaveLength(3);
});

test('on a new phone, a refusal names its cause and a restore shows at once', async () => {
  const old = await newPhone();
  await storeHousehold(old.repository, 1);
  const bytes = Buffer.from(await backupOf(old.repository));
  await renderScreen(Settings);
  await tap('Restore a backup');
  expect(screen.queryByRole('alert')).toBeNull();

  fakeFiles.choice = { bytes: bytes.subarray(0, 5000) };
  await tap('Restore a backup');
  await expectSaid(/ends early/);

  fakeFiles.choice = { bytes };
  fakeDatabase.writeFailure = new Error('disk full');
  await tap('Restore a backup');
  await expectSaid(/free space/);

  fakeDatabase.writeFailure = null;
  await tap('Restore a backup');
  await expectSaid(/Sessions added: 6/);
  expect(screen.getByText(ZOE.name)).toBeOnTheScreen();
  expect(screen.getByLabelText('Tolerance')).toHaveDisplayValue('7');
});

test('a backup that is damaged in the middle is restored only if the player says so', async () => {
  const old = await newPhone();
  await storeHousehold(old.repository, 1);
  const bytes = Buffer.from(await backupOf(old.repository));
  fakeFiles.choice = {
    bytes: bytes.fill(0, bytes.length - 200, bytes.length - 100),
  };
  const { repository } = await renderScreen(Settings);

  await tap('Restore a backup');
  expect(await screen.findByRole('alert')).toHaveTextContent(/be read: 1\./);
  await tap('Cancel');
  await waitFor(() => expect(screen.queryByRole('alert')).toBeNull());
  expect(await repository.playedProfiles()).toEqual([]);

  await tap('Restore a backup');
  await screen.findByText('This backup is damaged');
  await tap('Keep what can be read');
  await screen.findByText('Restored');
  await expectSaid(/Sessions added: 5/);
});
