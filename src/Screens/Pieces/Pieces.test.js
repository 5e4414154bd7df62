import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { enter, pick, renderScreen, settle, tap } from '../../../jest/render';
import { fakeDatabase, fakeFiles } from '../../Device/testing/fakeDevice';
import { MAX_FILE_BYTES, REFUSALS } from '../../Model/MusicXml/refusal';
import {
  bytesOf,
  DUO,
  longScore,
  quarters,
  score,
} from '../../Model/MusicXml/testing/writeMusicXml';
import { storeImport } from '../../State/Pieces/testing/storeImport';
import i18next from '../../Translations';
import Pieces from './Pieces';

const IMPORT = /Import MusicXML/;
const SEARCH = 'Search by title or composer';
const DUO_ROW = /Petit duo/;

function open(options) {
  return renderScreen(Pieces, {
    leadsTo: ['Paywall', 'PieceSetup'],
    ...options,
  });
}

function choose(content, name = 'file.xml') {
  fakeFiles.choice = { name, bytes: bytesOf(content) };
}

async function hold(name) {
  fireEvent(await screen.findByRole('button', { name }), 'longPress');
}

async function expectNothingSaved(repository) {
  await waitFor(() => expect(fakeFiles.temporaryCount).toBe(0));
  await settle();
  expect(await repository.listPieces()).toEqual([]);
  expect(fakeFiles.kept.size).toBe(0);
}

test('searches the pieces of the instrument, or of all', async () => {
  const { route } = await open();
  await enter(SEARCH, 'ROMANCÉ');
  expect(screen.getByText('No piece matches')).toBeOnTheScreen();

  await pick('Instrument', 'All');
  await tap(/Spanish Romance/);
  expect(route().params.pieceId).toBe('solo-spanish-romance');
});

test.each([
  ['en', 'etude'],
  ['it', 'studi'],
])('in %s, a search for “%s” finds the etudes', async (language, word) => {
  await open({ settings: { language } });
  await enter(i18next.t('pieces.search'), word);
  expect(screen.getByText(/Kreutzer Study/)).toBeOnTheScreen();
  expect(screen.queryByText(/Twinkle/)).toBeNull();
});

test('Orchestra mode lists only ensembles', async () => {
  const { route } = await open({ params: { ensemble: true } });
  expect(screen.queryByText('Solo pieces')).toBeNull();
  await tap(/Ode to Joy/);
  expect(route().params).toEqual({
    pieceId: 'ensemble-ode-to-joy',
    orchestra: true,
  });
});

test('a free player gets the paywall and no picker', async () => {
  const { route } = await open();
  await tap(IMPORT);
  expect(route().name).toBe('Paywall');
  expect(fakeFiles.pickCount).toBe(0);
});

test('an import starts on request, and is named after a file without title', async () => {
  choose(score({ Violin: [quarters('A4 B4')] }, { title: '' }), 'Lesson 3.xml');
  const { navigation } = await open({ isPro: true });
  act(() => navigation.setParams({ startImport: true }));
  expect(await screen.findByText('Lesson 3')).toBeOnTheScreen();
  expect(fakeFiles.pickCount).toBe(1);
  expect(fakeFiles.kept.size).toBe(1);
});

test.each([
  [DUO.slice(0, 500), /ends early/],
  [score({ Tuba: [quarters('C2 D2')] }), /No part is in the range/],
])('refusal %# gives its cause and saves nothing', async (content, cause) => {
  const { repository } = await open({ isPro: true });
  choose(content);
  await tap(IMPORT);
  expect(await screen.findByText(cause)).toBeOnTheScreen();
  expect(screen.getByText('This file could not be read')).toBeOnTheScreen();
  await expectNothingSaved(repository);
});

test.each(Object.keys(REFUSALS))('the refusal %s has a text', (name) => {
  expect(i18next.exists(`pieces.causes.${name}`)).toBe(true);
});

test('a failed save is shown', async () => {
  const { repository } = await open({ isPro: true });
  choose(DUO);
  fakeDatabase.writeFailure = new Error('Disk full');
  await tap(IMPORT);
  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
  await expectNothingSaved(repository);
});

test('a large import shows progress and can be cancelled', async () => {
  const { repository } = await open({ isPro: true });
  choose(longScore(MAX_FILE_BYTES));
  // Reading takes time, which the test's clock would not show.
  let now = Date.now();
  jest.spyOn(Date, 'now').mockImplementation(() => (now += 5));
  fireEvent.press(screen.getByRole('button', { name: IMPORT }));
  await screen.findByRole('progressbar');
  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  await expectNothingSaved(repository);
  expect(screen.queryByText('This file could not be read')).toBeNull();
});

test('a cancelled download does not hold up the next import', async () => {
  await open({ isPro: true });
  fakeFiles.choice = { name: 'cloud.xml', bytes: new Promise(() => {}) };
  await tap(IMPORT);
  await tap('Cancel');
  choose(DUO);
  await tap(IMPORT);
  expect(
    await screen.findByRole('button', { name: DUO_ROW }),
  ).toBeOnTheScreen();
});

test.each([
  [DUO, /is now in your pieces/, 1],
  [DUO.slice(0, 500), /could not be read. The file ends early/, 0],
])(
  'import %# goes on after Back, and tells how it ended',
  async (content, words, count) => {
    const { navigation, repository } = await open({ isPro: true });
    let download;
    const bytes = new Promise((resolve) => (download = resolve));
    fakeFiles.choice = { name: 'cloud.xml', bytes };
    await tap(IMPORT);
    act(() => navigation.reset({ routes: [{ name: 'Paywall' }] }));
    await settle();
    download(bytesOf(content));
    expect(await screen.findByText(words)).toBeOnTheScreen();
    expect(await repository.listPieces()).toHaveLength(count);
  },
);

test('a long press renames or deletes an import', async () => {
  const { repository } = await open({ isPro: true });
  choose(DUO);
  await tap(IMPORT);
  await hold(DUO_ROW);
  await enter('Title', ' ');
  expect(screen.getByRole('button', { name: 'Rename' })).toBeDisabled();
  await enter('Title', ' For Monday ');
  await tap('Rename');

  await hold(/For Monday/);
  await tap('Delete');
  expect(screen.getByText('Delete “For Monday”?')).toBeOnTheScreen();
  await tap('Delete');
  await expectNothingSaved(repository);
  expect(screen.queryByText('For Monday')).toBeNull();
});

test('without PRO an import is listed but locked', async () => {
  await storeImport(DUO);
  const { route } = await open();
  expect(screen.getByText(/Needs PRO/)).toBeOnTheScreen();
  await tap(DUO_ROW);
  expect(route().name).toBe('Paywall');
});
