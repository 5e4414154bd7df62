// Five seconds of polls: drift within them is under a millisecond.
const POLLS_KEPT = 50;

// The first few polls can be far out, while chunks are still arriving unevenly.
const POLLS_TO_TRUST = 5;

// Each poll gives an estimate of the start, which is too late by the poll's age.
// So an early estimate is taken, but not the earliest, which may be a glitch.
const QUANTILE = 0.2;

// The chunk that arrived soonest is looked for in the last one or two of these.
const PROMPTEST_OF_MS = 1000;

// The most that the wall clock may add; beyond it the microphone has stalled.
const MOST_BEHIND_MS = 400;

/**
 * Finds where in the microphone's stream a sound began to play, from polls of
 * the player's position, and follows it as the two clocks drift apart.
 *
 * Chunks arrive late and in bursts, so the count of samples received lags the
 * microphone. The wall clock bridges that: the recent chunk that arrived soonest
 * says how far the microphone has really got.
 *
 * @param {() => number} clock Wall time in ms.
 */
export function createPlaybackAnchor(clock) {
  const offsets = [];
  let streamMs = 0;
  let lead = -Infinity;
  let earlierLead = -Infinity;
  let leadSinceMs = 0;
  let lastPlayerMs = 0;
  let startMs = null;

  /** A chunk has arrived, which brings the stream to `ms`. */
  function reportStream(ms) {
    streamMs = ms;
    if (ms - leadSinceMs > PROMPTEST_OF_MS) {
      earlierLead = lead;
      lead = -Infinity;
      leadSinceMs = ms;
    }
    lead = Math.max(lead, ms - clock());
  }

  /** Positions that stand still say nothing: playback is yet to start, or over. */
  function reportPosition(playerMs) {
    if (!(playerMs > 0) || playerMs === lastPlayerMs || streamMs === 0) {
      return;
    }
    lastPlayerMs = playerMs;
    const behindMs = clock() + Math.max(lead, earlierLead) - streamMs;
    offsets.push(streamMs + Math.min(behindMs, MOST_BEHIND_MS) - playerMs);
    if (offsets.length > POLLS_KEPT) {
      offsets.shift();
    }
    const sorted = [...offsets].sort((a, b) => a - b);
    startMs = sorted[Math.floor(QUANTILE * sorted.length)];
  }

  return {
    reportStream,
    reportPosition,
    /** The stream time of the sound's start; null before the first position. */
    startMs: () => startMs,
    /** Whether it is near enough to search for the count-in by. */
    isTrusted: () => offsets.length >= POLLS_TO_TRUST,
    /** Whether more polls would no longer make it more exact. */
    isSettled: () => offsets.length === POLLS_KEPT,
  };
}
