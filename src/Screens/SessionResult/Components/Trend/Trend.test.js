import { screen } from '@testing-library/react-native';

import { renderScreen } from '../../../../../jest/render';
import { practiceHistory } from '../../../../Storage/testing/practiceHistory';
import Trend from './Trend';

const [result] = practiceHistory({ sessions: 1, days: 1 });

function showAfter(tolerances) {
  const earlier = tolerances.map((toleranceCents) => ({
    ...result,
    toleranceCents,
    accuracyPct: 50,
    meanAbsCents: 9,
  }));
  return renderScreen(() => <Trend result={result} earlier={earlier} />);
}

test('says when earlier sessions were judged at another tolerance', async () => {
  await showAfter([20, 12, 20, 8]);
  expect(
    screen.getByText(/at ±12 cents, earlier ones at ±20, ±8\./),
  ).toBeOnTheScreen();
});

test('says nothing of a tolerance that stayed the same', async () => {
  await showAfter([12, 12]);
  expect(screen.queryByText(/was judged/)).toBeNull();
});
