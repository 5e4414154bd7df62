// So many steps before a player's entry are taken as known, and reviewed.
const KNOWN_STEPS = 6;
// A known step that was never played counts as left alone for this long.
const UNPLAYED_DAYS = 5;
// A step this far behind waits twice as long as the latest one.
const STEPS_TO_DOUBLE = 5;

/** The steps that may be reviewed on a day, the most overdue first. */
export function reviewsDue({ steps, entry, current }, day) {
  const reached = current?.index ?? steps.length;

  function urgency({ index, record }) {
    const idleDays = record ? day - record.last.day : UNPLAYED_DAYS;
    return idleDays / (1 + Math.abs(reached - index) / STEPS_TO_DOUBLE);
  }

  function isKnown({ index }) {
    return index < entry && index >= entry - KNOWN_STEPS;
  }

  // A teacher who moves a pupil back doesn't want the harder steps meanwhile.
  return steps
    .slice(0, reached)
    .filter((step) => step.isPassed || isKnown(step))
    .sort((a, b) => urgency(b) - urgency(a));
}
