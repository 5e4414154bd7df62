import 'react-native-gesture-handler/jestSetup';

import { resetDevice } from '../src/Device/testing/fakeDevice';
import { prepareBacking } from '../src/State/Sound/backingCache';
import '../src/Translations';

jest.mock('../src/Device/KeepAwake');
jest.mock('../src/Device/appState');
jest.mock('../src/Device/billing');
jest.mock('../src/Device/database');
jest.mock('../src/Device/files');
jest.mock('../src/Device/links');
jest.mock('../src/Device/locale');
jest.mock('../src/Device/microphone');
jest.mock('../src/Device/permissions');
jest.mock('../src/Device/speaker');

// The stack navigator touches a deprecated API, which would warn in every file.
jest.mock('react-native/Libraries/Utilities/warnOnce');

jest.mock('react-native/Libraries/Modal/Modal', () => require('./StrictModal'));

// Views that need a native screen to measure, as their libraries supply them.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
require('@shopify/flash-list/jestSetup');

require('@testing-library/react-native').configure({ asyncUtilTimeout: 20000 });

// No test sleeps: `settle` and the library's `find` queries move the clock.
beforeEach(() => jest.useFakeTimers());
beforeEach(resetDevice);
afterEach(() => prepareBacking(null));
