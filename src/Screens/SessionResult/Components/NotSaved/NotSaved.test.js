import { screen } from '@testing-library/react-native';

import { renderScreen, tap } from '../../../../../jest/render';
import { practiceHistory } from '../../../../Storage/testing/practiceHistory';
import SessionResult from '../../SessionResult';

const [result] = practiceHistory({ sessions: 1, days: 1 });
const QUESTION = 'Leave without saving?';

function show() {
  const leadsTo = ['Tabs', 'Session'];
  return renderScreen(SessionResult, { params: { result }, leadsTo });
}

test.each([
  ['Done', 'Tabs'],
  ['Repeat', 'Session'],
])('%s asks before it drops an unsaved session', async (button, next) => {
  const { route } = await show();
  await tap(button);
  await tap('Cancel');
  expect(route().name).toBe('Subject');

  await tap(button);
  expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  await tap('Leave');
  expect(route().name).toBe(next);
});

test('once it is saved, nothing is asked', async () => {
  const { route } = await show();
  await tap('Try again');
  await tap('Done');
  expect(route().name).toBe('Tabs');
});
