// Further out than a wrong sharp or flat would put it, a note is another one.
const STRAY_CENTS = 150;
// With this many strays among so many played notes, the place is lost.
const STRAYS = 3;
const AMONG = 5;

/**
 * Sets `isAdrift` from the first to the last stray note of every stretch in
 * which the player has lost the place.
 *
 * @param {object[]} verdicts In order. They are left as they are.
 */
export function markAdrift(verdicts) {
  const played = verdicts.filter(({ verdict }) => verdict !== 'missed');
  const adrift = new Set();
  played.forEach((_, i) => {
    const stretch = played.slice(i, i + AMONG);
    const strays = stretch.filter((v) => Math.abs(v.centsOffset) > STRAY_CENTS);
    if (strays.length >= STRAYS && strays[0] === stretch[0]) {
      const last = stretch.indexOf(strays[strays.length - 1]);
      stretch.slice(0, last + 1).forEach((verdict) => adrift.add(verdict));
    }
  });
  return verdicts.map((v) => (adrift.has(v) ? { ...v, isAdrift: true } : v));
}
