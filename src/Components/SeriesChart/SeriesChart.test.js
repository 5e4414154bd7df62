import { screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { renderAlone } from '../../../jest/render';
import { linePaths } from './chartPaths';
import SeriesChart from './SeriesChart';
import { ticksFor } from './ticks';

test('labels both axes, and each value where there is room', () => {
  renderAlone(
    <SafeAreaInsetsContext value={{ left: 0, right: 0 }}>
      <SeriesChart
        kind="bars"
        description="Minutes"
        points={[
          { value: 7, label: 'Mon' },
          { value: null, label: 'Tue', isRest: true },
        ]}
        ticks={[0, 10]}
        write={String}
      />
    </SafeAreaInsetsContext>,
  );
  for (const text of ['10 0', '7', 'Mon', 'Tue']) {
    expect(
      screen.getByText(text, { includeHiddenElements: true }),
    ).toBeTruthy();
  }
});

test('a line across a gap is drawn apart', () => {
  const points = [0, 1, 3].map((index) => ({ index, x: index, y: 5 }));
  expect(linePaths(points)).toEqual({
    joined: 'M0 5L1 5',
    bridged: 'M1 5L3 5',
  });
});

test.each([
  [[null], [0, 1]],
  [[8.2], [0, 5, 10]],
  [[44], [0, 15, 30, 45]],
  [[590], [0, 200, 400, 600]],
])('the ticks for %j are %j', (values, ticks) => {
  expect(ticksFor(values)).toEqual(ticks);
});
