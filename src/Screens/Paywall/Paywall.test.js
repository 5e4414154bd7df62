import { act, fireEvent, screen } from '@testing-library/react-native';

import { installPlayer, tap } from '../../../jest/render';
import { launchApp, restartApp } from '../../../jest/renderApp';
import { fakeBilling, fakeSystem } from '../../Device/testing/fakeDevice';

const DAY_MS = 24 * 60 * 60 * 1000;
const NOW = Date.UTC(2027, 0, 6);
const MONTHLY = /a month/;

let repository;

function pass(ms) {
  return act(() => jest.advanceTimersByTimeAsync(ms));
}

async function openSettings() {
  await launchApp();
  await tap('Settings');
}

async function openPaywall() {
  await openSettings();
  await tap('Get PRO');
}

async function comeBackAt(time) {
  jest.setSystemTime(time);
  act(() => fakeSystem.toForeground());
  await pass(0);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW, advanceTimers: true });
  repository = await installPlayer();
});

afterEach(() => jest.useRealTimers());

test('buying returns to where the player came from, with PRO kept', async () => {
  await openPaywall();
  expect(screen.getByText(/nothing is charged/)).toBeOnTheScreen();
  await tap(MONTHLY);
  await pass(1000);
  expect(screen.queryByText('Practise your own music')).toBeNull();
  expect(screen.getByText('PRO is active')).toBeOnTheScreen();

  fakeBilling.set({ isDown: true });
  await restartApp();
  await tap('Settings');
  expect(screen.getByText('PRO is active')).toBeOnTheScreen();
});

test('a slow store shows a spinner, then a toast after 15 s', async () => {
  await openPaywall();
  fakeBilling.set({ delayMs: 60000 });
  fireEvent.press(await screen.findByRole('button', { name: MONTHLY }));
  await pass(12000);
  expect(screen.getByRole('button', { name: MONTHLY })).toBeBusy();
  await pass(3000);
  expect(screen.getByRole('button', { name: MONTHLY })).not.toBeBusy();
  expect(screen.getByRole('alert')).toHaveTextContent(/did not answer in time/);
});

test('a minute on the payment sheet is no timeout', async () => {
  await openPaywall();
  fakeBilling.set({ sheetMs: 60000 });
  await tap(MONTHLY);
  await pass(60000);
  expect(screen.getByRole('alert')).toHaveTextContent(/Thank you/);
});

test('cancelling is no error', async () => {
  await openPaywall();
  fakeBilling.set({ outcome: 'cancelled' });
  await tap(MONTHLY);
  expect(screen.queryByRole('alert')).toBeNull();
  expect(screen.getByRole('button', { name: MONTHLY })).toBeEnabled();
});

test('a pending purchase counts when it is approved', async () => {
  await openPaywall();
  fakeBilling.set({ outcome: 'pending' });
  await tap(MONTHLY);
  expect(screen.getByRole('alert')).toHaveTextContent(/waiting for approval/);

  act(() => fakeBilling.announce({ isPro: true }));
  await pass(1000);
  expect((await repository.loadEntitlement()).isPro).toBe(true);
  expect(screen.getByText('PRO is active')).toBeOnTheScreen();
});

test('products that fail to load can be loaded again', async () => {
  fakeBilling.set({ isDown: true });
  await openPaywall();
  expect(await screen.findByRole('alert')).toHaveTextContent(/not be reached/);
  fakeBilling.set({ isDown: false });
  await tap('Load the subscriptions again');
  expect(await screen.findByRole('button', { name: MONTHLY })).toBeEnabled();
});

test('restoring finds a purchase, or says that there is none', async () => {
  await openSettings();
  await tap('Restore purchases');
  expect(screen.getByRole('alert')).toHaveTextContent(/no subscription/);
  fakeBilling.set({ isPro: true });
  await tap('Restore purchases');
  expect(screen.getByText('PRO is active')).toBeOnTheScreen();
});

test('without the store, PRO lasts until 7 days past its expiry', async () => {
  const expiresAt = NOW + DAY_MS;
  fakeBilling.set({ isPro: true, expiresAt });
  await openSettings();
  const { lastCheckedAt } = await repository.loadEntitlement();
  fakeBilling.set({ isDown: true });

  await comeBackAt(expiresAt + 7 * DAY_MS - 60000);
  await tap('Restore purchases');
  expect(screen.getByRole('alert')).toHaveTextContent(/not be reached/);
  expect(screen.getByText('PRO is active')).toBeOnTheScreen();

  await comeBackAt(expiresAt + 7 * DAY_MS);
  expect(screen.getByText('Free')).toBeOnTheScreen();
  expect((await repository.loadEntitlement()).lastCheckedAt).toBe(
    lastCheckedAt,
  );
});

test('a store that answers ends an expired PRO at once', async () => {
  fakeBilling.set({ isPro: true, expiresAt: NOW + DAY_MS });
  await openSettings();
  await comeBackAt(NOW + 2 * DAY_MS);
  expect(screen.getByText('Free')).toBeOnTheScreen();
  const { lastCheckedAt } = await repository.loadEntitlement();
  expect(lastCheckedAt).toBeGreaterThanOrEqual(NOW + 2 * DAY_MS);
});

test.each([
  ['at its expiry', false, 0],
  ['7 days later without the store', true, 7 * DAY_MS],
])('an app left open ends PRO %s', async (_, isDown, graceMs) => {
  const expiresAt = NOW + 600000;
  fakeBilling.set({ isPro: true, expiresAt });
  await openSettings();
  fakeBilling.set({ isDown });
  await comeBackAt(expiresAt + graceMs - 60000);
  expect(screen.getByText('PRO is active')).toBeOnTheScreen();
  await pass(61000);
  expect(screen.getByText('Free')).toBeOnTheScreen();
});
