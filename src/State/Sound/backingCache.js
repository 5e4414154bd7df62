import { backingFor } from '../../Model/Sound/backingFor';
import { SETTLE_MS, startLoading } from './startLoading';

// A screen lets go of its backing just before the session takes it.
export const KEEP_MS = 3000;

/** The one backing that has been rendered ahead: `{key, backing, loading}`. */
let slot = null;
let timer = null;
let latestRequest = null;

// Setup and Session each build their own plan, so the two are matched by what
// can be heard of them.
function keyOf(plan, options) {
  const { beats, countInBars, durationMs, metronome, accompaniment } = plan;
  const doubled = accompaniment.length > 0 ? plan.notes : [];
  return JSON.stringify([
    [options.fromMs, options.referenceHz, countInBars, durationMs, metronome],
    beats,
    [...accompaniment, ...doubled].map((n) => [
      n.midi,
      n.onsetMs,
      n.durationMs,
    ]),
  ]);
}

function emptySlot() {
  slot?.loading.discard();
  slot = null;
}

function fillSlot(plan, options) {
  clearTimeout(timer);
  const key = keyOf(plan, options);
  if (slot?.key === key) {
    return;
  }
  emptySlot();
  const backing = backingFor(plan, options);
  const filled = { key, backing, loading: startLoading(backing.wav) };
  slot = filled;
  // A failure is only reported when the sound is taken, after a fresh try.
  filled.loading.loaded.catch(() => {
    if (slot === filled) {
      slot = null;
    }
  });
}

/**
 * Renders a plan's backing ahead, in place of any other, so that its session
 * starts at once. It may be called on every change of a form.
 *
 * @param {Plan | null} plan Null, or a plan that waits, releases what is held.
 * @param {number} [fromMs] Where a paused session will resume.
 * @returns {() => void} Releases it soon, unless it is taken or asked for again.
 */
export function prepareBacking(plan, referenceHz, fromMs = 0) {
  const request = {};
  latestRequest = request;
  clearTimeout(timer);
  if (plan?.pacing === 'timed') {
    timer = setTimeout(fillSlot, SETTLE_MS, plan, { fromMs, referenceHz });
  } else {
    emptySlot();
  }
  return function letGo() {
    if (latestRequest === request) {
      clearTimeout(timer);
      timer = slot && setTimeout(emptySlot, KEEP_MS);
    }
  };
}

/**
 * The plan's backing, as prepared or else rendered now.
 *
 * @returns {Promise<{backing, sound}>} The caller must release the sound.
 */
export async function takeBacking(plan, { fromMs = 0, referenceHz }) {
  fillSlot(plan, { fromMs, referenceHz });
  const { backing, loading } = slot;
  slot = null;
  return { backing, sound: await loading.loaded };
}
