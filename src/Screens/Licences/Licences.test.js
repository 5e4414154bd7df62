import { screen } from '@testing-library/react-native';

import { renderScreen, tap } from '../../../jest/render';
import { PIECE_CREDITS } from '../../Model/Pieces/credits.generated';
import Licences from './Licences';
import { libraries } from './licences.generated.json';

test.each([
  ['Pieces', new RegExp(`^${PIECE_CREDITS[0].title}`), PIECE_CREDITS[0].source],
  ['Music font', /^Bravura/, /Steinberg.*SIL OPEN FONT LICENSE/s],
  ['Libraries', /^@babel\/runtime/, /Permission is hereby granted/],
])('%s shows its notices', async (group, entry, notice) => {
  await renderScreen(Licences);
  await tap(group, 'radio');
  await tap(entry);
  expect(screen.getByText(notice, { exact: false })).toBeOnTheScreen();
});

test('draws only the libraries in view', async () => {
  await renderScreen(Licences);
  await tap('Libraries', 'radio');
  expect(screen.getAllByRole('button').length).toBeLessThan(30);
});

test.each([
  ['vexflow', /Permission is hereby granted/],
  ['fft.js', /Fedor Indutny.*Permission is hereby granted/s],
  ['@sqlite.org/sqlite-wasm', /disclaims copyright.*Apache License/s],
  ['css-tree', /Roman Dvornov/],
])('%s has its notice', (name, notice) => {
  expect(libraries.find((each) => each.name === name).notice).toMatch(notice);
});

test('Kreutzer’s credit says what is used, and why it may be', () => {
  const credit = PIECE_CREDITS.find(({ title }) => /^Kreutzer/.test(title));
  expect(Object.values(credit).join(' ')).toMatch(
    /composition is in the public domain. Only its notes/,
  );
});
