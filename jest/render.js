import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import Toast from '../src/Components/Toast';
import { fakeDatabase, fakeBilling } from '../src/Device/testing/fakeDevice';
import { firstSettings } from '../src/Model/Settings/settings';
import { launch } from '../src/State/launch';
import StateProvider from '../src/State/StateProvider';
import { openRepository } from '../src/Storage/openRepository';
import { TextsProvider } from '../src/Translations/useTexts';

const Stack = createStackNavigator();

/** The repository behind the app under test, for arranging and checking. */
export async function testRepository() {
  return openRepository(await fakeDatabase.open());
}

/** Stores a player who is past onboarding. */
export async function installPlayer({ settings, isPro = false } = {}) {
  const repository = await testRepository();
  await repository.saveSettings({
    ...firstSettings('en', settings?.instrument),
    onboarded: true,
    ...settings,
  });
  if (isPro) {
    fakeBilling.set({ isPro });
  }
  return repository;
}

/** Lets the queries and saves that are under way finish. */
export async function settle() {
  // What the first wait renders starts timers and queries of its own.
  for (const ms of [10, 40]) {
    await act(() => jest.advanceTimersByTimeAsync(ms));
  }
}

/** Renders a component that needs the texts, but no state and no navigator. */
export function renderAlone(element) {
  return render(element, { wrapper: TextsProvider });
}

function Elsewhere() {
  return null;
}

/**
 * Renders one screen or component with the app's real state and database.
 * @param {string[]} [options.leadsTo] Routes that it may navigate to.
 * @returns `route()` is the current route.
 */
export async function renderScreen(
  Screen,
  { params, leadsTo = [], ...player } = {},
) {
  const repository = await installPlayer(player);
  const navigation = createRef();
  renderAlone(
    <StateProvider {...await launch()}>
      <NavigationContainer ref={navigation}>
        <Stack.Navigator screenOptions={{ animation: 'none' }}>
          <Stack.Screen
            name="Subject"
            component={Screen}
            initialParams={params}
          />
          {leadsTo.map((name) => (
            <Stack.Screen key={name} name={name} component={Elsewhere} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
      <Toast />
    </StateProvider>,
  );
  await settle();
  return {
    repository,
    navigation: navigation.current,
    route: () => navigation.current.getCurrentRoute(),
  };
}

/** Taps the button, or other role, of that name once it is there. */
export async function tap(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await settle();
}

/** Opens a picker row and turns its wheel to an option. */
export async function pick(label, option) {
  const row = await screen.findByRole('button', {
    name: new RegExp(`^${label}`),
  });
  fireEvent.press(row);
  const wheel = screen.UNSAFE_getByType('RNCPicker');
  const newIndex = wheel.props.items.findIndex((item) => item.label === option);
  expect(newIndex).not.toBe(-1);
  fireEvent(wheel, 'change', {
    nativeEvent: { newIndex, newValue: wheel.props.items[newIndex].value },
  });
  fireEvent.press(row);
  await settle();
}

/** Types into the field of that label, and leaves it. */
export async function enter(label, text) {
  const field = await screen.findByLabelText(label);
  for (let length = 1; length <= text.length; length++) {
    fireEvent.changeText(field, text.slice(0, length));
  }
  fireEvent(field, 'blur');
  await settle();
}
