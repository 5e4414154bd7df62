import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  withTiming,
} from 'react-native-reanimated';

// The sample clock moves in uneven steps. To smooth them, the playhead is
// animated toward the clock's future value, and re-aimed a few times a second.
const AIM_EVERY_MS = 200;
const GLIDE = {
  duration: 600,
  easing: Easing.linear,
  // The staff must scroll even with Reduce Motion on.
  reduceMotion: ReduceMotion.Never,
};

/** Keeps a shared value, in plan ms, moving evenly with a session's clock. */
export function createPlayhead(position) {
  let aimedAtMs = -Infinity;

  return {
    /** Waits at `fromMs` until the count-in is over. */
    follow(nowMs, fromMs) {
      if (nowMs >= fromMs && nowMs - aimedAtMs >= AIM_EVERY_MS) {
        aimedAtMs = nowMs;
        position.value = withTiming(nowMs + GLIDE.duration, GLIDE);
      }
    },

    /** Stops where it is, or glides to `ms` and stops there. */
    rest(ms) {
      aimedAtMs = -Infinity;
      if (ms === undefined) {
        cancelAnimation(position);
      } else {
        position.value = withTiming(ms);
      }
    },
  };
}
