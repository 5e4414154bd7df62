import { hzToMidi } from '../Music/frequency.js';

// The accompaniment alone leaves less than this share of its power behind.
const MOST_KEPT = 0.25;
// More than this in one pitch class is one note, which could be the player's.
const MOST_IN_ONE_NAME = 0.8;
const NAMES = 12;
// Longer than a played note rings on under the next.
const NEEDED_MS = 400;
// Evidence is lost at this share of the rate at which it is gained.
const FORGETTING = 0.1;

/**
 * Notices a loudspeaker whose count-in was not heard: it was drowned out, or
 * the volume was raised later. Its sign is that the notches take out nearly
 * all the sound, on more than one note at a time.
 *
 * @returns {function(number, number): boolean} Takes the share of a chunk's
 *   power that the notches kept, and its length in ms. True once it is sure.
 */
export function createSpeakerWatch(notches, referenceHz) {
  const byName = new Float64Array(NAMES);
  let evidenceMs = 0;

  function addPower(hz, power) {
    byName[Math.round(hzToMidi(hz, referenceHz)) % NAMES] += power;
  }

  function isChord() {
    byName.fill(0);
    notches.forEachPower(addPower);
    const total = byName.reduce((sum, power) => sum + power);
    return Math.max(...byName) < MOST_IN_ONE_NAME * total;
  }

  return function hearsSpeaker(keptShare, lengthMs) {
    const weight = keptShare < MOST_KEPT && isChord() ? 1 : -FORGETTING;
    evidenceMs = Math.max(0, evidenceMs + weight * lengthMs);
    return evidenceMs >= NEEDED_MS;
  };
}
