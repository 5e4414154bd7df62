// Digits that change faster than this can't be read.
const REFRESH_MS = 120;
// A bow change leaves a gap of a few readings, which shouldn't blank the dial.
const HOLD_MS = 300;

/** What the read-out shows while nothing is heard. */
export const NOTHING_HEARD = { pitch: null, level: 'silent' };

/**
 * Thins fifty readings a second down to what an eye can follow.
 * @param {(readout: {pitch: ?Object, level: string}) => void} onChange
 * @returns `show(reading, pitch)`, where pitch is null or `{hz, cents,
 *   spelling}`, with the `target`'s spelling in a session; and `clear()`, which
 *   must come before the stream's time restarts
 */
export function createReadout(onChange) {
  let shown = NOTHING_HEARD;
  let shownAtMs = 0;
  let heardAtMs = 0;

  function publish(readout) {
    shown = readout;
    onChange(readout);
  }

  return {
    show({ atMs, level }, pitch) {
      if (pitch) {
        heardAtMs = atMs;
        if (!shown.pitch || atMs - shownAtMs >= REFRESH_MS) {
          shownAtMs = atMs;
          publish({ pitch, level });
        }
      } else if (
        shown.pitch ? atMs - heardAtMs >= HOLD_MS : level !== shown.level
      ) {
        publish({ pitch: null, level });
      }
    },
    clear: () => publish(NOTHING_HEARD),
  };
}
