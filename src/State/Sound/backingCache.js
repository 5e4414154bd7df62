import { LOOP_MS } from '../../Device/speaker';
import { backingFor, hasBacking } from '../../Model/Sound/backingFor';
import { SETTLE_MS, startLoading } from './startLoading';

// How long a backing outlives its screen, so that the session can take it.
export const KEEP_MS = 3000;

/** The one backing that has been rendered ahead, with its plan. */
let slot = null;
let timer = null;
let latestRequest = null;

function emptySlot() {
  slot?.loading.discard();
  slot = null;
}

function fillSlot(plan, { fromMs, referenceHz }) {
  clearTimeout(timer);
  if (
    slot?.plan === plan &&
    (plan.pacing === 'waiting' || slot.backing.fromMs === fromMs) &&
    slot.referenceHz === referenceHz
  ) {
    return;
  }
  emptySlot();
  const backing = backingFor(plan, { fromMs, referenceHz, loopMs: LOOP_MS });
  const loading = startLoading(backing.wav);
  slot = { plan, referenceHz, backing, loading };
  // A failure is only reported when the sound is taken, after a fresh try.
  loading.loaded.catch(() => {
    if (slot?.loading === loading) {
      slot = null;
    }
  });
}

/**
 * Renders a plan's backing ahead, in place of any other, so that its session
 * starts at once. It may be called on every change of a form.
 *
 * @param {?Plan} plan From `usePlan`. With none, or one that has no backing, the
 *   held backing is released.
 * @param {number} [fromMs] Where a paused session will resume.
 * @returns {() => void} Releases it soon, unless it is taken or asked for again.
 */
export function prepareBacking(plan, referenceHz, fromMs = 0) {
  const request = {};
  latestRequest = request;
  clearTimeout(timer);
  if (plan && hasBacking(plan)) {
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
