import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderAlone } from '../../../jest/render';
import Button from '../Button';
import Dialog from '../Dialog';
import TapShield from './TapShield';

const shields = () => screen.queryAllByTestId('tapShield').length;
const wait = (ms) => act(() => jest.advanceTimersByTime(ms));

function Subject({ isAsking }) {
  return (
    <>
      <Button label="Start" onPress={() => {}} />
      <Button repeats label="More" onPress={() => {}} />
      {isAsking && <Dialog title="Delete?" onClose={() => {}} />}
      <TapShield />
    </>
  );
}

beforeEach(() => {
  renderAlone(<Subject />);
  wait(300);
});

test('a button covers the screen for a moment, and a stepper does not', () => {
  fireEvent.press(screen.getByText('More'));
  expect(shields()).toBe(0);
  fireEvent.press(screen.getByText('Start'));
  wait(250);
  expect(shields()).toBe(1);
  wait(50);
  expect(shields()).toBe(0);
});

test('a second tap that outruns the shield is dropped, a later one is not', () => {
  const onPress = jest.fn();
  renderAlone(<Button label="Start" onPress={onPress} />);
  const counts = [1000, 1180, 1400].map((timestamp) => {
    fireEvent.press(screen.getByText('Start'), { nativeEvent: { timestamp } });
    return onPress.mock.calls.length;
  });
  expect(counts).toEqual([1, 1, 2]);
});

test.each([true, false])('so does a dialog (opening: %s)', (isAsking) => {
  screen.rerender(<Subject isAsking={!isAsking} />);
  wait(300);
  expect(shields()).toBe(0);
  screen.rerender(<Subject isAsking={isAsking} />);
  expect(shields()).toBe(1);
});
