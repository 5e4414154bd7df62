import { act } from '@testing-library/react-native';

import { settle } from '../../../../jest/render';
import { fakeMicrophone } from '../../../Device/testing/fakeDevice';

/** Plays samples into the microphone of a rendered screen. */
export async function hear(samples) {
  await act(() => fakeMicrophone.feed(samples));
  await settle();
}
