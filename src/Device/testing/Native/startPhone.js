import { createDisk } from './disk';
import { createPlayers } from './players';
import { createRecorder } from './recorder';
import { createSqlite } from './sqlite';

export const PLATFORMS = ['ios', 'android'];

/**
 * Starts a fresh JavaScript runtime over fakes of the native modules, which
 * behave as their source does. What is required afterwards runs the libraries'
 * real JavaScript. Time passes as the recorder hears samples.
 *
 * @param {'ios'|'android'} platform
 * @param {object} [modules] Further native modules, by name.
 */
export function startPhone(platform, modules = {}) {
  jest.resetModules();
  jest.dontMock('react-native/Libraries/AppState/AppState');
  const {
    DeviceEventEmitter,
    NativeModules,
    Platform,
  } = require('react-native');
  Platform.OS = platform;

  const emit = (name, body) => DeviceEventEmitter.emit(name, body);
  const disk = createDisk();
  const players = createPlayers(platform, disk);
  const recorder = createRecorder(emit, players.advance);
  const sqlite = createSqlite(platform, disk);

  Object.assign(NativeModules, {
    AppState: {
      getConstants: () => ({ initialAppState: 'active' }),
      getCurrentAppState() {},
      addListener() {},
      removeListeners() {},
    },
    ReactNativeFs: disk.module,
    RNAudioRecord: recorder.module,
    RNSound: players.module,
    SQLite: sqlite.module,
    ...modules,
  });

  return {
    disk,
    players,
    recorder,
    sqlite,
    emit,
    turn: (state) => emit('appStateDidChange', { app_state: state }),
  };
}
