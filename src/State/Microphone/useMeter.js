import { useMemo } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { atomFamily, useSetRecoilState } from 'recoil';

import { createReadout, NOTHING_HEARD } from './createReadout';

/** The needle rests against its stop beyond this many cents either way. */
export const NEEDLE_RANGE_CENTS = 50;

// Long enough to join the readings up, too short to be seen as lag.
const SWING = { duration: 60, easing: Easing.linear };
const FALL_BACK = { duration: 250 };

const readoutStates = atomFamily({ key: 'readout', default: NOTHING_HEARD });

/**
 * Carries readings to a `Needle` without rendering the caller.
 * @param {string} name One for each screen with a needle.
 * @returns `{cents, readoutState}` for the needle, and `createReadout`'s
 *   `show` and `clear` for whatever listens
 */
export function useMeter(name) {
  const cents = useSharedValue(0);
  const readoutState = readoutStates(name);
  const setReadout = useSetRecoilState(readoutState);

  return useMemo(() => {
    const readout = createReadout((next) => {
      setReadout(next);
      if (!next.pitch) {
        cents.value = withTiming(0, FALL_BACK);
      }
    });

    function show(reading, pitch) {
      readout.show(reading, pitch);
      if (pitch) {
        const reach = Math.min(Math.abs(pitch.cents), NEEDLE_RANGE_CENTS);
        cents.value = withTiming(Math.sign(pitch.cents) * reach, SWING);
      }
    }

    return { cents, readoutState, show, clear: readout.clear };
  }, [cents, readoutState, setReadout]);
}
