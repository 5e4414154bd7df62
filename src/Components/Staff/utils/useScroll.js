import { useEffect, useMemo, useState } from 'react';
import {
  Easing,
  interpolate,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const GLIDE = { duration: 260, easing: Easing.out(Easing.cubic) };
// Rounding must not leave a note that is on the play line just short of its cue.
const CUE_SLACK = 0.01;

/**
 * Follows the music on the UI thread: by `position` (plan ms), or when waiting
 * by gliding to the target. React hears only when a cue is passed.
 *
 * @returns {{x: object, cueIndex: number}} `x` is a shared value: the point of
 *   the layout that is on the play line.
 */
export function useScroll(track, { isWaiting, position, targetIndex }) {
  const { times, xs, noteXs, cues } = track;
  const targetX = noteXs[targetIndex];
  const glide = useSharedValue(targetX ?? xs[0]);
  const [cueIndex, setCueIndex] = useState(0);
  const [cueXs, cueIndices] = useMemo(
    () => [cues.map((cue) => cue.x - CUE_SLACK), cues.map((_, index) => index)],
    [cues],
  );

  useEffect(
    function glideToTarget() {
      if (isWaiting && targetX !== undefined) {
        glide.value = withTiming(targetX, GLIDE);
      }
    },
    [glide, isWaiting, targetX],
  );

  const x = useDerivedValue(() =>
    isWaiting ? glide.value : interpolate(position.value, times, xs, 'clamp'),
  );

  useAnimatedReaction(
    () =>
      cueXs.length > 1
        ? Math.floor(interpolate(x.value, cueXs, cueIndices, 'clamp'))
        : 0,
    (index, previous) => {
      if (index !== previous) {
        scheduleOnRN(setCueIndex, index);
      }
    },
  );

  return { x, cueIndex: Math.min(cueIndex, cues.length - 1) };
}
