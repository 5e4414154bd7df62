import { act, renderHook } from '@testing-library/react-native';

import { LONGEST_LAG_MS, useSliced } from './useSliced';

// A transition that never gets its turn.
jest.mock('react', () => ({
  ...jest.requireActual('react'),
  startTransition() {},
}));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('catches up in time, however often the value changes', () => {
  const { result, rerender } = renderHook(useSliced, { initialProps: 0 });
  for (const value of [1, 2]) {
    rerender(value);
    expect(result.current).toBe(0);
    act(() => jest.advanceTimersByTime(LONGEST_LAG_MS / 2));
  }
  expect(result.current).toBe(2);
});
