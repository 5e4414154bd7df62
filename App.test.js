import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { installPlayer, pick, tap, testRepository } from './jest/render';
import { launchApp, renderApp, restartApp } from './jest/renderApp';
import {
  fakeDatabase,
  fakePermissions,
  fakeSystem,
} from './src/Device/testing/fakeDevice';

function expectTabs(...names) {
  names.forEach((name) =>
    expect(screen.getByRole('button', { name })).toBeOnTheScreen(),
  );
}

test("onboarding speaks the device's language, and happens once", async () => {
  fakeSystem.language = 'de';
  fakePermissions.status = 'denied';
  await launchApp();
  await tap('Cello', 'radio');
  await tap('Mittelstufe', 'radio');
  await tap('Weiter');
  expect(fakePermissions.requestCount).toBe(0);
  await tap('Fortfahren');
  expect(fakePermissions.status).toBe('granted');

  fakeSystem.language = 'fr';
  await restartApp();
  expectTabs('Üben', 'Stimmgerät');
  expect(await (await testRepository()).loadSettings()).toMatchObject({
    instrument: 'cello',
    toleranceCents: 12,
    defaultBpm: 72,
  });
});

test('onboarding in another language is English, and survives a refusal', async () => {
  fakeSystem.language = 'ja';
  Object.assign(fakePermissions, { status: 'denied', answer: 'blocked' });
  await launchApp();
  await tap('Next');
  await tap('Continue');
  expectTabs('Practice', 'Tuner', 'Fingerboard', 'Progress', 'Settings');
});

test("Android's Back returns to the first step of onboarding", async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await launchApp();
  await tap('Next');
  const [, onBack] = listen.mock.lastCall;
  act(() => expect(onBack()).toBe(true));
  await tap('Viola', 'radio');
  expect(screen.getByRole('radio', { name: 'Viola' })).toBeChecked();
});

test('the language switches at once', async () => {
  await renderApp();
  await tap('Settings');
  await pick('Language', 'Italiano');
  expectTabs('Studio', 'Accordatore', 'Tastiera', 'Progressi', 'Impostazioni');
});

test("a database that won't open is reported, and opens on a retry", async () => {
  await installPlayer();
  fakeDatabase.openFailure = new Error('disk I/O error');
  await launchApp();
  expect(screen.getByText(/could not be opened/)).toBeOnTheScreen();
  expect(screen.getByText('disk I/O error')).toBeOnTheScreen();

  fakeDatabase.openFailure = null;
  await tap('Try again');
  expectTabs('Practice');
});
