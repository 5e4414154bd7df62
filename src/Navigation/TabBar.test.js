import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { tap } from '../../jest/render';
import { renderApp } from '../../jest/renderApp';

const tab = (name) => screen.queryByRole('button', { name });

function keyboard(event) {
  const endCoordinates = { height: 300, screenY: 500 };
  act(() => DeviceEventEmitter.emit(event, { endCoordinates }));
}

test('a tab keeps its screen, until it is tapped while shown', async () => {
  await renderApp();
  await tap(/^Scales/);
  await tap('Settings');
  expect(tab('Settings')).toBeSelected();
  expect(tab('Practice')).not.toBeSelected();

  await tap('Practice');
  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  await tap('Practice');
  expect(await screen.findByRole('button', { name: /^Scales/ })).toBeVisible();
});

test('the tabs make way for the keyboard', async () => {
  await renderApp();
  keyboard('keyboardWillShow');
  expect(tab('Tuner')).toBeNull();
  keyboard('keyboardWillHide');
  expect(tab('Tuner')).toBeOnTheScreen();
});
