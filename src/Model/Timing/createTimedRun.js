import { createEchoFilter } from '../Echo/createEchoFilter.js';
import { withoutDrone } from '../Echo/withoutDrone.js';
import { createScorer } from '../Scoring/createScorer.js';
import { SAME_MS } from '../Sound/countIn.js';
import { createCountInFinder } from './createCountInFinder.js';
import { createPlaybackAnchor } from './createPlaybackAnchor.js';

/** How often the player's position should be reported. */
export const POLL_MS = 100;

// Longer chunks are split, so that the origin and the notches update promptly.
const LONGEST_CHUNK = 1024;

/**
 * Scores a plan against its backing, from one start or resume until the next
 * pause. It works out when the backing's beats reach the microphone, and
 * judges the player against that.
 *
 * @param {object} options Besides these, the scorer's `sampleRate`,
 *   `referenceHz`, `toleranceCents`, `onReading` and `onVerdict`.
 * @param {Output} options.output
 * @param {number} options.storedDelayMs Used unless the count-in is heard.
 * @param {(ms: number) => void} [options.onDelayMeasured] Called at most once.
 * @param {() => number} [options.clock] Wall time in ms.
 */
export function createTimedRun({
  plan,
  backing,
  output,
  storedDelayMs,
  onDelayMeasured,
  clock = Date.now,
  ...scoring
}) {
  const { sampleRate, referenceHz } = scoring;
  const { partials } = backing;
  const isAhead = ({ onsetMs }) => onsetMs >= backing.fromMs - SAME_MS;
  const anchor = createPlaybackAnchor(clock);
  let samples = 0;
  let delayMs = storedDelayMs;
  // Where in the stream the backing was heard to begin, until the delay is final.
  let heardStartMs = null;
  let originMs = null;
  const echo =
    partials.length > 0
      ? createEchoFilter({
          partials,
          sampleRate,
          notes: plan.notes,
          referenceHz,
          output,
          longestChunk: LONGEST_CHUNK,
        })
      : null;

  const scorer = withoutDrone(createScorer, {
    ...scoring,
    output,
    drone: plan.drone,
    instrument: plan.exercise.instrument,
    notes: plan.notes.filter(isAhead),
    unscored: plan.unscored.filter(isAhead),
    clicksMs: backing.clicksMs,
    isOwnSound: echo?.isOwnSound,
  });
  scorer.setOrigin(Infinity);

  const finder = createCountInFinder({
    backing,
    sampleRate,
    anchor,
    onFound(startMs) {
      heardStartMs = startMs;
      echo?.engage();
      placeOrigin();
    },
  });

  const streamMs = () => (1000 * samples) / sampleRate;

  function fixDelay() {
    if (heardStartMs !== null) {
      heardStartMs = null;
      onDelayMeasured?.(Math.round(delayMs));
    }
  }

  // The origin is the anchor plus the delay. Early polls still correct the
  // anchor, so the delay is recomputed to keep the origin where the count-in
  // was heard. Later the delay is fixed, and the anchor follows clock drift.
  function placeOrigin() {
    if (heardStartMs !== null) {
      delayMs = heardStartMs - anchor.startMs();
    }
    originMs = anchor.startMs() + delayMs - backing.startMs;
    scorer.setOrigin(originMs);
    if (anchor.isSettled()) {
      fixDelay();
    }
  }

  function push(chunk) {
    anchor.reportStream((1000 * (samples + chunk.length)) / sampleRate);
    for (let at = 0; at < chunk.length; at += LONGEST_CHUNK) {
      const piece = chunk.subarray(at, at + LONGEST_CHUNK);
      finder.push(piece);
      const heard =
        echo && originMs !== null
          ? echo.clean(piece, streamMs() - originMs)
          : piece;
      samples += piece.length;
      scorer.push(heard);
    }
  }

  function reportPosition(playerMs) {
    anchor.reportPosition(playerMs);
    if (anchor.startMs() !== null) {
      placeOrigin();
    }
  }

  function finish() {
    scorer.finish();
    fixDelay();
  }

  return {
    push,
    reportPosition,
    /** Plan time as the microphone hears it; null until playback has begun. */
    nowMs: () => (originMs === null ? null : streamMs() - originMs),
    finish,
  };
}
