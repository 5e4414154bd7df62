import { screen } from '@testing-library/react-native';

import { renderScreen, tap } from '../../../jest/render';
import Licences from './Licences';

test.each([
  ['Pieces', /^Greensleeves/, /Mutopia Project/],
  [
    'Pieces',
    /^Kreutzer/,
    /composition is in the public domain. Only its notes/,
  ],
  ['Music font', /^Bravura/, /Steinberg.*SIL OPEN FONT LICENSE/s],
  ['Libraries', /^vexflow/, /Permission is hereby granted/],
  ['Libraries', /^fft.js/, /Fedor Indutny.*Permission is hereby granted/s],
  ['Libraries', /sqlite-wasm/, /disclaims copyright.*Apache License/s],
  ['Libraries', /^css-tree/, /Roman Dvornov/],
])('%s shows its notices', async (group, entry, notice) => {
  await renderScreen(Licences);
  await tap(group, 'radio');
  await tap(entry);
  expect(screen.getByText(notice)).toBeOnTheScreen();
});
