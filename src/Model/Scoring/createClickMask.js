const STEP_MS = 20;
const STEPS = 25;
const CLICK_MS = 25;
const EARLY_MS = 5;
const MIN_FALL_DB = 6;
const MARGIN_DB = 3.7;

export function createClickMask(clicksMs, firstNoteMs, windowMs) {
  const learnt = new Float32Array(STEPS).fill(-Infinity);
  const heard = new Float32Array(STEPS).fill(-Infinity);
  const mask = { covers: false, disturbs: false, update };
  let next = 0;

  function learn() {
    const peak = Math.max(...heard.subarray(0, 4));
    const after = Math.ceil((CLICK_MS + windowMs) / STEP_MS) + 1;
    if (heard[after] < peak - MIN_FALL_DB) {
      for (let step = 0; step < STEPS; step++) {
        const db = Math.max(heard[step], heard[step + 1] ?? -Infinity);
        const most = peak - MIN_FALL_DB - (step - after) * 1;
        learnt[step] = Math.max(learnt[step], Math.min(db, most));
      }
    }
    heard.fill(-Infinity);
  }

  function update(ms, db) {
    while (next < clicksMs.length && clicksMs[next] - EARLY_MS <= ms) {
      if (next > 0 && clicksMs[next - 1] < firstNoteMs) {
        learn();
      }
      next += 1;
    }
    const sinceMs = next ? ms - clicksMs[next - 1] + EARLY_MS : Infinity;
    const step = Math.floor(sinceMs / STEP_MS);
    const near = step >= 0 && step < STEPS;
    if (near && ms < firstNoteMs) {
      heard[step] = db;
    }
    mask.covers = near && db < learnt[step] + 3.7;
    mask.disturbs = near && sinceMs < 25 + windowMs && db < learnt[step] + 20;
  }

  return mask;
}
