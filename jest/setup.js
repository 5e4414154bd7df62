import 'react-native-gesture-handler/jestSetup';

import { timeoutManager } from '@tanstack/react-query';

import { resetDevice } from '../src/Device/testing/fakeDevice';
import { prepareBacking } from '../src/State/Sound/backingCache';
import '../src/Translations';

jest.mock('../src/Device/KeepAwake');
jest.mock('../src/Device/appState');
jest.mock('../src/Device/billing');
jest.mock('../src/Device/database');
jest.mock('../src/Device/files');
jest.mock('../src/Device/locale');
jest.mock('../src/Device/microphone');
jest.mock('../src/Device/permissions');
jest.mock('../src/Device/speaker');

// The stack navigator touches a deprecated API, which would warn in every file.
jest.mock('react-native/Libraries/Utilities/warnOnce');

// Views that need a native screen to measure, as their libraries supply them.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
require('@shopify/flash-list/jestSetup');

require('@testing-library/react-native').configure({ asyncUtilTimeout: 20000 });

// A query is dropped minutes after its last use, which Jest must not wait for.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, ms) => setTimeout(callback, ms).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, ms) => setInterval(callback, ms),
  clearInterval: (timer) => clearInterval(timer),
});

beforeEach(resetDevice);
afterEach(() => prepareBacking(null));
