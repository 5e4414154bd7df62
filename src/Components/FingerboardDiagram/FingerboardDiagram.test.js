import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import FingerboardDiagram from './FingerboardDiagram';

test('has the open strings, then a row for each semitone asked for', () => {
  render(
    <FingerboardDiagram
      instrument="violin"
      firstSemitone={5}
      lastSemitone={6}
      renderSpot={({ midi }) => <Text>{midi}</Text>}
    />,
  );
  const midis = screen.getAllByText(/\d/).map(({ props }) => props.children);
  expect(midis).toEqual([55, 62, 69, 76, 60, 67, 74, 81, 61, 68, 75, 82]);
});
