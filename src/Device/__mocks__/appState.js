import { fakeSystem } from '../testing/fakeSystem';

function join(listeners, listener) {
  listeners.add(listener);
  return function leave() {
    listeners.delete(listener);
  };
}

export function onBackground(listener) {
  return join(fakeSystem.backgroundListeners, listener);
}

export function onForeground(listener) {
  return join(fakeSystem.foregroundListeners, listener);
}
