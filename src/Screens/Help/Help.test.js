import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../../jest/render';
import Help from './Help';

test('explains cents, each mark and each figure', async () => {
  await renderScreen(Help);
  await screen.findByText(/^A cent is a hundredth of a semitone/);
  expect(screen.getByText('No steady note was heard.')).toBeTruthy();
  expect(screen.getByText(/within 150 ms of their beat/)).toBeTruthy();
  expect(screen.queryByText(/^help\./)).toBeNull();
});
