import { screen } from '@testing-library/react-native';

import { renderScreen, settle } from '../../../jest/render';
import { INSTRUMENTS } from '../../Model/Instruments/instruments';
import { playNotes } from '../../Model/Pitch/testing/player';
import { todaysTuning } from '../../Model/Tuner/todaysTuning';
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
  const { repository } = await renderScreen(() => <StringCheck />, {
    settings: { instrument },
  });
  await settle();
  async function ticks() {
    const today = todaysTuning(await repository.loadSettings(), Date.now());
    return today.map(({ isTicked }) => isTicked);
  }
  const [lowest, ...others] = INSTRUMENTS[instrument].strings;
  await play(lowest, { ...sound, cents: -9 });
  for (const midi of others) {
    await play(midi, sound);
  }
  expect(screen.getAllByLabelText(/, in tune$/)).toHaveLength(others.length);
  expect(await ticks()).toEqual([false, ...others.map(() => true)]);

  await play(lowest, sound);
  expect(screen.getByText('All strings are in tune')).toBeTruthy();
  expect(await ticks()).not.toContain(false);
});
