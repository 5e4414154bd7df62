export const DAY_MS = 24 * 60 * 60 * 1000;

/**
 * The device's calendar date at a time, as days since 1970-01-01. Dates that
 * follow each other differ by 1, however long daylight saving makes them.
 */
export function localDay(timeMs) {
  const date = new Date(timeMs);
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY_MS;
}

/** Local noon of a day, in ms since 1970, for writing its date. */
export function noonOf(day) {
  return new Date(1970, 0, 1 + day, 12).getTime();
}
