const { abs, acos, atan, cos, max, min, round, sin, sqrt, PI } = Math;

/**
 * A lag at which a sound repeats.
 *
 * @typedef {object} Peak
 * @property {number} lag In samples, with its fraction.
 * @property {number} height How exactly the sound repeats, from 0 to 1.
 * @property {number} slack Grows with what the height may have lost by falling
 *   between two samples, which only a sharp peak does.
 */

/** @returns {Peak} */
export function createPeak() {
  return { lag: 0, height: 0, slack: 0 };
}

export function copyPeak(from, to) {
  to.lag = from.lag;
  to.height = from.height;
  to.slack = from.slack;
}

/** How alike the newest `length` (even) samples are to those `lag` before. */
export function likeness({ samples, energy, end }, lag, length) {
  const from = end - length;
  let sum = 0;
  for (let i = from, j = from - lag; i < end; i += 2, j += 2) {
    sum += samples[i] * samples[j] + samples[i + 1] * samples[j + 1];
  }
  const now = energy[end] - energy[from];
  const before = energy[end - lag] - energy[from - lag];
  return now * before > 0 ? sum / sqrt(now * before) : 0;
}

/**
 * Climbs to the peak nearest to `lag`, comparing `length` samples, and writes
 * it into `peak`. Its height is 0 if there is none within `reach`.
 */
export function findPeak(sound, lag, reach, length, peak) {
  const even = length & ~1;
  let at = round(lag);
  let left = likeness(sound, at - 1, even);
  let middle = likeness(sound, at, even);
  let right = likeness(sound, at + 1, even);
  while ((left > middle || right > middle) && abs(at - lag) <= reach) {
    if (right > left) {
      at += 1;
      left = middle;
      middle = right;
      right = likeness(sound, at + 1, even);
    } else {
      at -= 1;
      right = middle;
      middle = left;
      left = likeness(sound, at - 1, even);
    }
  }
  const cosine = (left + right) / (2 * middle);
  if (middle <= 0 || left > middle || right > middle || !(cosine < 1)) {
    peak.lag = lag;
    peak.height = 0;
    peak.slack = 0;
    return;
  }
  // A cosine through the three points finds the top even of a period of four
  // samples, where a parabola is out by many cents.
  const turn = acos(max(-0.9, cosine));
  const angle = atan((right - left) / (2 * middle * sin(turn)));
  const shift = angle / turn;
  peak.lag = at + shift;
  peak.height = min(1, middle / cos(angle));
  peak.slack = max(0, turn ** 2 - ((2 * PI) / peak.lag) ** 2) * shift ** 2;
}
