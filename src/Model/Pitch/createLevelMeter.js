const QUIET_DB = -58;
// The level's name stays for half a second, long enough to be read.
const HOLD_FRAMES = 25;
const PEAK_FALL_DB = 0.1;

/**
 * Names the level of the playing. Talk does not count as playing.
 *
 * @returns {function(object, boolean)} Takes a frame and whether it clipped,
 *   and sets the frame's `level`.
 */
export function createLevelMeter() {
  let peakDb = -Infinity;
  let sincePitch = Infinity;
  let sinceClipping = Infinity;

  function name() {
    if (sinceClipping < HOLD_FRAMES) {
      return 'loud';
    }
    if (sincePitch >= HOLD_FRAMES) {
      return 'silent';
    }
    return peakDb < QUIET_DB ? 'quiet' : 'ok';
  }

  return function meter(frame, clipped) {
    const isPlayed = frame.sound !== null && frame.sound.isString;
    peakDb = Math.max(
      isPlayed ? frame.fullDb : -Infinity,
      peakDb - PEAK_FALL_DB,
    );
    sincePitch = isPlayed ? 0 : sincePitch + 1;
    // A click that clips is not the player's fault.
    sinceClipping = clipped && isPlayed ? 0 : sinceClipping + 1;
    frame.level = name();
  };
}
