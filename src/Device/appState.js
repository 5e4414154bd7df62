import { AppState } from 'react-native';

// iOS passes through 'inactive', as in the app switcher. That counts as away.
function isInFront(state) {
  return state !== 'background' && state !== 'inactive';
}

function onTurning(toFront, listener) {
  let wasInFront = isInFront(AppState.currentState);
  const subscription = AppState.addEventListener('change', (state) => {
    const hasTurned = isInFront(state) !== wasInFront;
    wasInFront = isInFront(state);
    if (hasTurned && wasInFront === toFront) {
      listener();
    }
  });
  return () => subscription.remove();
}

/** Calls back each time the player leaves the app. Returns the way to stop. */
export function onBackground(listener) {
  return onTurning(false, listener);
}

/** Calls back each time the player comes back. Returns the way to stop. */
export function onForeground(listener) {
  return onTurning(true, listener);
}
