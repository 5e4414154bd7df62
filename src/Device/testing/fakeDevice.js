// The controls of the fakes that src/Device/__mocks__ puts in the app's hands.
import { createStandIn } from '../InAppBilling/createStandIn';
import { fakeDatabase } from './fakeDatabase';
import { fakeFiles } from './fakeFiles';
import { fakeMicrophone } from './fakeMicrophone';
import { fakePermissions } from './fakePermissions';
import { fakeSpeaker } from './fakeSpeaker';
import { fakeSystem } from './fakeSystem';

export const fakeBilling = createStandIn();

export {
  fakeDatabase,
  fakeFiles,
  fakeMicrophone,
  fakePermissions,
  fakeSpeaker,
  fakeSystem,
};

/** Back to a fresh install, with the microphone allowed. */
export function resetDevice() {
  [
    fakeDatabase,
    fakeFiles,
    fakeMicrophone,
    fakePermissions,
    fakeSpeaker,
    fakeBilling,
    fakeSystem,
  ].forEach((fake) => fake.reset());
}
