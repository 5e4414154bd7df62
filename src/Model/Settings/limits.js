/** What each number that a player can set may be. */
export const LIMITS = {
  bpm: { min: 30, max: 240, step: 1 },
  referenceHz: { min: 415, max: 466, step: 0.5 },
  toleranceCents: { min: 1, max: 20, step: 1 },
  audioDelayMs: { min: 0, max: 500, step: 1 },
};

/** Reads typed digits with a decimal comma or point. NaN for anything else. */
export function parseNumber(text) {
  return /^\s*\d+([.,]\d*)?\s*$/.test(text)
    ? Number(text.replace(',', '.'))
    : NaN;
}

/** Whether a number lies inside a limit and on one of its steps. */
export function isAllowed(number, { min, max, step }) {
  return number >= min && number <= max && Number.isInteger(number / step);
}
