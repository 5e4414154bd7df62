import { screen } from '@testing-library/react-native';

import { tap, testRepository } from '../../../../jest/render';
import { renderApp } from '../../../../jest/renderApp';
import { storeHistory } from '../../../Storage/testing/practiceHistory';

test('Done leads to Practice home from another tab and past a setup', async () => {
  await storeHistory(await testRepository(), { sessions: 1, days: 1 });
  await renderApp();
  await tap(/Scales/);
  await tap('Progress');
  await tap(/Yesterday/);
  await tap('Done');
  await screen.findByRole('button', { name: 'Start today’s practice' });
  expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();
});
