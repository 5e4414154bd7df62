/**
 * How alike the newest `length` samples are to those `lag` before: -1 to 1.
 * `length` is even.
 */
function likeness({ samples, energy, end }, lag, length) {
  const from = end - length;
  let sum = 0;
  for (let i = from, j = from - lag; i < end; i += 2, j += 2) {
    sum += samples[i] * samples[j] + samples[i + 1] * samples[j + 1];
  }
  const now = energy[end] - energy[from];
  const before = energy[end - lag] - energy[from - lag];
  return sum / (Math.sqrt(now * before) + 1e-12);
}

/**
 * Climbs to the peak of likeness nearest to `lag`, and writes its `lag` and
 * `height` into `peak`. The height is 0 if there is none within `reach`.
 * A cosine through three points finds the top even of a period of 4 samples,
 * where a parabola is out by many cents.
 */
export function findPeak(band, lag, reach, length, peak) {
  const even = length & ~1;
  let at = Math.round(lag);
  let left = likeness(band, at - 1, even);
  let middle = likeness(band, at, even);
  let right = likeness(band, at + 1, even);
  while ((left > middle || right > middle) && Math.abs(at - lag) <= reach) {
    if (right > left) {
      at += 1;
      left = middle;
      middle = right;
      right = likeness(band, at + 1, even);
    } else {
      at -= 1;
      right = middle;
      middle = left;
      left = likeness(band, at - 1, even);
    }
  }
  const cosine = (left + right) / (2 * middle);
  if (middle <= 0 || left > middle || right > middle || !(cosine < 1)) {
    peak.lag = lag;
    peak.height = 0;
    return;
  }
  const turn = Math.acos(Math.max(-0.9, cosine));
  const shift = Math.atan((right - left) / (2 * middle * Math.sin(turn)));
  peak.lag = at + shift / turn;
  peak.doubt =
    Math.max(0, turn * turn - (6.283 / at) ** 2) * (shift / turn) ** 2;
  peak.height = Math.min(1, middle / Math.cos(shift));
}
