import { act, screen, waitFor } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { renderScreen } from '../../../jest/render';
import { useMeter } from '../../State/Microphone/useMeter';
import { DEGREES_PER_CENT, fitFace } from './face';
import Needle from './Needle';

let meter;

function Meter() {
  meter = useMeter('test');
  return <Needle meter={meter} toleranceCents={10} />;
}

function show(atMs, cents) {
  const pitch = cents === null ? null : { hz: 440, cents, spelling: 'Bb4' };
  act(() => meter.show({ atMs, level: 'ok' }, pitch));
}

function pointsAt() {
  const [{ rotate }] = getAnimatedStyle(screen.getByTestId('needle')).transform;
  return parseFloat(rotate) / DEGREES_PER_CENT;
}

test('swings with each reading, as far as its stop', async () => {
  await renderScreen(Meter);
  show(0, 20);
  await waitFor(() => expect(pointsAt()).toBeCloseTo(20));
  show(20, -300);
  await waitFor(() => expect(pointsAt()).toBeCloseTo(-50));
});

test('holds its read-out through a bow change, but not through a rest', async () => {
  await renderScreen(Meter);
  show(0, -15);
  show(100, null);
  expect(screen.getByText('B♭4')).toBeTruthy();
  expect(screen.getByText('Flat: go higher')).toBeTruthy();
  show(400, null);
  expect(screen.getByText('Listening…')).toBeTruthy();
  expect(screen.getByText('Tolerance ±10 cents')).toBeTruthy();
});

test('asks for the awaited note, not to stay on the one that is done', async () => {
  await renderScreen(Meter);
  const pitch = { hz: 440, cents: 0, spelling: 'A4', awaited: 'B4' };
  act(() => meter.show({ atMs: 0, level: 'ok' }, pitch));
  expect(screen.getByText('Play B4')).toBeTruthy();
});

test('says one cent in the singular', async () => {
  await renderScreen(Meter);
  show(0, 1.2);
  expect(screen.getByText('+1 cent')).toBeTruthy();
});

test.each([
  [296, 90],
  [296, 117],
  [220, 200],
])('keeps its advice legible in %d by %d points', (width, height) => {
  const { top, noteScale, textScale } = fitFace({ width, height });
  expect(15 * textScale).toBeGreaterThanOrEqual(13);
  expect(top + 66 * noteScale + 46 * textScale).toBeLessThan(height + 0.5);
});
