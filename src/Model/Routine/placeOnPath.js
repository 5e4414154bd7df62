/**
 * What the completed runs in time say of one step.
 *
 * @typedef {object} StepRecord
 * @property {0|1|2} goodDays Days with a good run; two stands for any more.
 * @property {boolean} hasFlawless Only known below two good days.
 * @property {number} days Days with any run; likewise.
 * @property {{day, bpm, accuracyPct, rhythmPct}} last
 */

// A player who has not passed their entry after so many days goes back so far.
const TOO_MANY_DAYS = 7;
const STEPS_BACK = 4;

function isPassed(record) {
  return Boolean(record && (record.hasFlawless || record.goodDays >= 2));
}

/** The step that a player or teacher chose. A change of level undoes that. */
export function movedStep(steps, { level, moved }) {
  return moved?.level === level
    ? steps.find(({ id }) => id === moved.id)
    : undefined;
}

/** The first step of a level, or an earlier one if that has proved too hard. */
function entryOf(steps, level) {
  const isTooHard = (step) =>
    !step.isPassed && step.record?.days >= TOO_MANY_DAYS;
  let entry = steps.findIndex((step) => step.level === level);
  while (entry > 0 && isTooHard(steps[entry])) {
    entry = Math.max(0, entry - STEPS_BACK);
  }
  return entry;
}

/**
 * Where a player stands.
 *
 * @param {Step[]} path
 * @param {{level: string, moved?: {id: string, level: string}}} player
 * @param {Object<string, StepRecord>} records By identity.
 * @param {StepRecord} [sinceMove] Of the chosen step, since it was chosen. It
 *   must be passed anew.
 * @returns `{steps, entry, current, next}`. Each step gains `record`, `isPassed`
 *   and `goodDays`. `current` and `next` are null beyond the end.
 */
export function placeOnPath(path, player, records, sinceMove) {
  const moved = movedStep(path, player);
  const steps = path.map((step) => {
    const record = records[step.identity];
    const counted = step === moved ? sinceMove : record;
    const goodDays = counted?.goodDays ?? 0;
    return { ...step, record, goodDays, isPassed: isPassed(counted) };
  });
  const entry = moved?.index ?? entryOf(steps, player.level);
  const [current = null, next = null] = steps
    .slice(entry)
    .filter((step) => !step.isPassed);
  return { steps, entry, current, next };
}
