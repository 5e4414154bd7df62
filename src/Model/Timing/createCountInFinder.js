import { createBaseband } from './createBaseband.js';
import { matchClick, WINDOW } from './matchClick.js';

// The search runs from this long before the polled start, which can be late.
const EARLIEST_MS = 90;

// The search advances by one step for every 20 ms of sound.
const STEP_MS = 20;

// The evidence of several clicks must add up at one lag. One click's share is
// capped below what is needed, so that no single accident is ever a match.
const MOST_FROM_ONE = 22;
const NEEDED = 24;
const NEEDED_FOR_EACH = 4.5;

/** Adds one click's evidence to the totals, and returns the best lag. */
function addEvidence(totals, evidence) {
  let best = 0;
  for (let i = 0; i < WINDOW; i++) {
    totals[i] += evidence[i] < MOST_FROM_ONE ? evidence[i] : MOST_FROM_ONE;
    if (totals[i] > totals[best]) {
      best = i;
    }
  }
  return best;
}

/**
 * Listens for the count-in's clicks, to learn when the backing really reaches
 * the microphone. It stops working once it is sure, or the count-in is over.
 *
 * @param {object} options
 * @param {object} options.anchor The playback's, which says where to look.
 * @param {(streamMs: number) => void} options.onFound Called at most once,
 *   with the stream time at which the backing's start was heard.
 */
export function createCountInFinder({ backing, sampleRate, anchor, onFound }) {
  const baseband = createBaseband(sampleRate);
  const perMs = baseband.rate / 1000;

  function* search() {
    while (!anchor.isTrusted()) {
      yield;
    }
    const earliestMs = anchor.startMs() - EARLIEST_MS;
    const totals = new Float32Array(WINDOW);
    let needed = NEEDED;
    for (const { ms, click } of backing.countIn) {
      const first = Math.round((earliestMs + ms - backing.startMs) * perMs);
      const evidence = yield* matchClick(click, baseband, first);
      const best = addEvidence(totals, evidence);
      needed += NEEDED_FOR_EACH;
      if (totals[best] >= needed) {
        onFound(earliestMs + best / perMs);
        return;
      }
    }
  }

  const steps = search();
  let isDone = false;
  let owedMs = 0;

  function push(chunk) {
    if (isDone) {
      return;
    }
    baseband.push(chunk);
    owedMs += (1000 * chunk.length) / sampleRate;
    if (owedMs >= STEP_MS) {
      owedMs = 0;
      isDone = steps.next().done;
    }
  }

  return { push };
}
