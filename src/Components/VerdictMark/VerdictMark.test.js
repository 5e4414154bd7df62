import { render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import VerdictMark from './VerdictMark';

test('no two verdicts share a shape', () => {
  const shapes = ['inTune', 'sharp', 'flat', 'missed', 'late'].map(
    (verdict) => {
      render(<VerdictMark verdict={verdict} />);
      return screen
        .UNSAFE_getAllByType(Path)
        .map(({ props }) => props.d)
        .join();
    },
  );
  expect(new Set(shapes).size).toBe(5);
});
