import { INSTRUMENTS } from '../Instruments/instruments.js';
import { localDay } from '../Statistics/days.js';

function choiceName({ instrument }) {
  return `openStrings.${instrument}`;
}

/**
 * How each open string was last held today, lowest first.
 * @returns {(?{cents: number, isTicked: boolean, atMs: number})[]} Null for a
 *   string not heard today, or heard against another reference or tuning.
 */
export function todaysTuning(settings, nowMs) {
  const { instrument, referenceHz, tuning, choices } = settings;
  const kept = choices[choiceName(settings)];
  return INSTRUMENTS[instrument].strings.map((_, string) => {
    const heard = kept?.[string];
    const stillHolds =
      heard?.referenceHz === referenceHz &&
      heard.tuning === tuning &&
      localDay(heard.atMs) === localDay(nowMs);
    return stillHolds
      ? { cents: heard.cents, isTicked: heard.isTicked, atMs: heard.atMs }
      : null;
  });
}

/**
 * The settings' `choices` with a string as it was just held.
 * @param {{string, cents, isTicked}} held From `createStringCheck`.
 */
export function withHeldString(settings, { string, cents, isTicked }, atMs) {
  const { referenceHz, tuning, choices } = settings;
  const name = choiceName(settings);
  const heard =
    cents === null ? null : { cents, isTicked, atMs, referenceHz, tuning };
  return { ...choices, [name]: { ...choices[name], [string]: heard } };
}
