import { render, screen } from '@testing-library/react-native';

import App from '../App';
import { installPlayer, settle } from './render';

/** Launches the whole app on whatever the fake device holds. */
export async function launchApp() {
  render(<App />);
  await screen.findAllByRole('button');
  await settle();
}

/** Quits the app and launches it again. */
export async function restartApp() {
  screen.unmount();
  await launchApp();
}

/** Launches the whole app for a player past onboarding; see `installPlayer`. */
export async function renderApp(player) {
  const repository = await installPlayer(player);
  await launchApp();
  return { repository };
}
