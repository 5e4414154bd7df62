import { screen } from '@testing-library/react-native';

import { renderScreen, tap } from '../../../jest/render';
import Licences from './Licences';

test.each([
  ['Pieces', /^Greensleeves/, /Mutopia Project/],
  ['Music font', /^Bravura/, /Steinberg.*SIL OPEN FONT LICENSE/s],
  ['Libraries', /^vexflow/, /Permission is hereby granted/],
])('%s shows its notices', async (group, entry, notice) => {
  await renderScreen(Licences);
  await tap(group, 'radio');
  await tap(entry);
  expect(screen.getByText(notice)).toBeOnTheScreen();
});
