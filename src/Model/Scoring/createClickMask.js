import { slot } from './createTrace.js';

// A click and its reverberation are followed for this many frames.
const STEPS = 25;
// The click itself, with room for an origin that is a little out either way.
const CLICK_MS = 35;
const EARLY_MS = 5;
const LEARNT_CLICKS = 4;
// Learning waits for the last of the count-in, and for the origin to settle.
const LEARN_FROM_MS = -100;
const LEARN_UNTIL_MS = 2000;
const MOVED_MS = 10;
// What doesn't die away this fast is a player, not a click.
const MIN_DROP_DB = 6;
const MIN_FALL_DB = 1;
// Up to this far above the click's own level, a frame is the click's alone...
const COVERED_DB = 4;
// ...and up to this far, it is disturbed.
const DISTURBED_DB = 13;

/**
 * Knows where the clicks are, and learns from those before the first note how
 * loud they are and how long they ring. After `update`, `covers` says that the
 * frame holds nothing but a click, and `disturbs` that it holds one too.
 */
export function createClickMask(trace, clicksMs, firstNoteMs) {
  const countInMs = clicksMs
    .filter((ms) => ms < firstNoteMs + LEARN_FROM_MS)
    .slice(-LEARNT_CLICKS);
  const directMs = EARLY_MS + CLICK_MS + trace.windowMs;
  const directSteps = Math.ceil(directMs / trace.hopMs);
  const learntDb = new Float32Array(STEPS).fill(-Infinity);
  const mask = { covers: false, disturbs: false, update };
  let learntOriginMs = -Infinity;
  let next = 0;

  function learnClick(first) {
    const heardAt = (step) =>
      first + step < trace.count ? trace.db[slot(first + step)] : -Infinity;
    const peakDb = Math.max(heardAt(0), heardAt(1), heardAt(2));
    if (heardAt(directSteps) > peakDb - MIN_DROP_DB) {
      return;
    }
    for (let step = 0; step < STEPS; step++) {
      const db = Math.min(
        Math.max(heardAt(step), heardAt(step + 1)),
        peakDb - MIN_DROP_DB - (step - directSteps) * MIN_FALL_DB,
      );
      learntDb[step] = Math.max(learntDb[step], db);
    }
  }

  function learn(originMs) {
    learntOriginMs = originMs;
    learntDb.fill(-Infinity);
    for (const ms of countInMs) {
      const first = trace.frameAt(originMs + ms - EARLY_MS);
      if (first === trace.kept(first)) {
        learnClick(first);
      }
    }
  }

  function update(frame, originMs) {
    const ms = frame.atMs - originMs;
    if (
      ms >= firstNoteMs + LEARN_FROM_MS &&
      ms < firstNoteMs + LEARN_UNTIL_MS &&
      Math.abs(originMs - learntOriginMs) > MOVED_MS
    ) {
      learn(originMs);
    }
    while (next < clicksMs.length && clicksMs[next] <= ms + EARLY_MS) {
      next += 1;
    }
    while (next > 0 && clicksMs[next - 1] > ms + EARLY_MS) {
      next -= 1;
    }
    const sinceMs = next > 0 ? ms + EARLY_MS - clicksMs[next - 1] : Infinity;
    const step = Math.floor(sinceMs / trace.hopMs);
    const aboveDb = step < STEPS ? frame.db - learntDb[step] : Infinity;
    mask.covers = aboveDb < COVERED_DB;
    mask.disturbs = sinceMs < directMs || aboveDb < DISTURBED_DB;
  }

  return mask;
}
