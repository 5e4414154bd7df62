import { screen } from '@testing-library/react-native';

import { tap } from '../../../jest/render';
import { renderApp } from '../../../jest/renderApp';
import { subscriptionsUrl, termsUrl } from '../../../publisher.json';
import { fakeSystem } from '../../Device/testing/fakeDevice';

test.each([
  ['Settings', ['Settings']],
  ['the paywall', ['Settings', 'Get PRO']],
])('%s leads to the terms and the privacy page', async (_, way) => {
  await renderApp();
  for (const name of way) {
    await tap(name);
  }
  await tap('Terms of use');
  expect(fakeSystem.openedLinks).toEqual([termsUrl.apple]);
  await tap('Privacy');
  expect(screen.getByText(/never saved or sent/)).toBeOnTheScreen();
});

test('a subscriber is led to the store, or told its address', async () => {
  await renderApp({ isPro: true });
  await tap('Settings');
  await tap('Manage subscription');
  expect(fakeSystem.openedLinks).toEqual([subscriptionsUrl.apple]);

  fakeSystem.hasBrowser = false;
  await tap('Manage subscription');
  expect(
    screen.getByText(`No app could open ${subscriptionsUrl.apple}`),
  ).toBeOnTheScreen();
});
