export const DAY_MINUTES = [5, 10, 15, 20];
/** What "more practice" adds to a day. */
export const MORE_MINUTES = 5;

const USUAL_MINUTES = { beginner: 5, intermediate: 10, advanced: 15 };

/**
 * What a player has chosen for the routine, as it applies on a day.
 *
 * @param {object} [stored] `settings.choices.routine`.
 * @returns `minutes`; `homework`, the params of pinned scales; `moved`, the
 *   `{id, level, atMs}` of a chosen step; and `today`, with the keys of the
 *   items that were `skipped`, and any `extraMinutes`.
 */
export function routineChoices(stored, level, day) {
  const today =
    stored?.today?.day === day
      ? stored.today
      : { day, skipped: [], extraMinutes: 0 };
  return {
    minutes: USUAL_MINUTES[level],
    homework: [],
    moved: null,
    ...stored,
    today,
  };
}
