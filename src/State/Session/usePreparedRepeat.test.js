import { act, waitFor } from '@testing-library/react-native';

import { renderScreen } from '../../../jest/render';
import { fakeSpeaker } from '../../Device/testing/fakeDevice';
import { loadPiecePlan } from '../Pieces';
import { takeBacking } from '../Sound/backingCache';
import { shortOrchestra } from './testing/takes';
import { usePreparedRepeat } from './usePreparedRepeat';

test('the session finds its accompaniment rendered', async () => {
  const { exercise } = await shortOrchestra();
  function Subject() {
    usePreparedRepeat(exercise);
    return null;
  }
  const { navigation, repository } = await renderScreen(Subject, {
    leadsTo: ['Session'],
  });
  await waitFor(() => expect(fakeSpeaker.loaded.length).toBe(1));
  const [prepared] = fakeSpeaker.loaded;

  act(() => navigation.navigate('Session'));
  const plan = await loadPiecePlan(repository, exercise, 'beginner');
  await takeBacking(plan, { referenceHz: 440 });
  expect(fakeSpeaker.loaded.map((sound) => sound === prepared)).toEqual([true]);
});
