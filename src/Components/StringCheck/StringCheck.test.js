import { screen, waitFor } from '@testing-library/react-native';

import { renderScreen, settle } from '../../../jest/render';
import { INSTRUMENTS } from '../../Model/Instruments/instruments';
import { playNotes } from '../../Model/Pitch/testing/player';
import { hear } from '../../State/Microphone/testing/hear';
import StringCheck from './StringCheck';

function play(midi, note) {
  const held = { midi, onsetMs: 0, durationMs: 1100, ...note };
  return hear(playNotes([held], { lengthMs: 1500 }));
}

test.each([
  ['doubleBass', {}],
  ['guitar', { decayMs: 700 }],
])('is done once every %s string is ticked', async (instrument, sound) => {
  const onDone = jest.fn();
  await renderScreen(() => <StringCheck onDone={onDone} />, {
    settings: { instrument },
  });
  await settle();
  const [lowest, ...others] = INSTRUMENTS[instrument].strings;
  await play(lowest, { ...sound, cents: -9 });
  for (const midi of others) {
    await play(midi, sound);
  }
  expect(screen.getAllByLabelText(/, in tune$/)).toHaveLength(others.length);
  expect(onDone).not.toHaveBeenCalled();

  await play(lowest, sound);
  expect(screen.getByText('All strings are in tune')).toBeTruthy();
  await waitFor(() => expect(onDone).toHaveBeenCalledTimes(1), {
    timeout: 2000,
  });
});
