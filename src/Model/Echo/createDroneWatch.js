import { sumOf } from '../numbers.js';

// A player as loud as the drone doubles its power.
const MOST_ALONE = 1.7;
// A partial with less of the drone's power says too little about its volume.
const TELLING = 0.03;

// A softer player shows as twice the usual power between the drone's partials,
// while one of them is as it was. A change of volume alters them all.
const LEAST_BETWEEN = 0.01;
const UNTOUCHED = 0.01;
const SAME_VOLUME = 1.25;
// This much between them is a player in any case, so one who was once mistaken
// for the drone is heard again on the next note.
const SURE_BETWEEN = 0.25;

// The shares by which the drone is first recognised, in any room and through a
// speaker that distorts: of the whole sound, and of its lowest, odd and high
// partials among themselves.
const LEAST_PURITY = 0.6;
const MOST_LOW = 0.6;
const LEAST_ODD = 0.015;
const LEAST_HIGH = 0.1;

// A few low notes of a viola or cello have those shares too. So they count only
// as the drone begins, or when they have been steadier than a player can be.
const OPENING_MS = 1500;
const STEADY_MS = 250;
// Its phases move for this long, while the room fills with it.
const FILLING_MS = 300;

// If its partials wavered for so long, with this share of the sound, before it was
// heard alone, a player began with it. They would pass for distortion, so the
// drone must then be purer, or steady for longer than a note.
const HEARD_PURITY = 0.3;
const ACCOMPANIED_MS = 100;
const ACCOMPANIED_PURITY = 0.85;
const LONGEST_NOTE_MS = 3000;

function hasDroneShares(powers) {
  const [low, odd, ...high] = powers;
  const total = sumOf(powers);
  return (
    low < MOST_LOW * total &&
    odd > LEAST_ODD * total &&
    sumOf(high) > LEAST_HIGH * total
  );
}

function isSameVolume(power, other) {
  return power < SAME_VOLUME * other && other < SAME_VOLUME * power;
}

/**
 * Decides, block by block, whether the microphone hears the drone and no player.
 *
 * While the drone is alone and steady, the power of each partial is noted. A
 * played note adds to some partials, and the volume buttons raise all alike. So
 * the partial that has risen least says how loud the drone can now be.
 *
 * @param {boolean} isOnSpeaker If so the drone is awaited until it is heard, as
 *   the volume may be turned up late.
 * @returns `isKnown`, for whether it has been noted yet, and `isAlone`. That
 *   takes a block's `lengthMs` and `power`; for each partial the power `heard`
 *   there and the part that is `unexplained` by the drone as last learnt; and
 *   whether their phases were `isSteady`.
 */
export function createDroneWatch(isOnSpeaker) {
  // `between` is distortion and noise, as a share of the partials' `total`.
  let noted = null;
  let elapsedMs = 0;
  let accompaniedMs = 0;
  let steadyMs = 0;
  let unsteadyMs = 0;

  function note({ power, heard }) {
    const total = sumOf(heard);
    const isSame = noted !== null && isSameVolume(total, noted.total);
    const between = Math.max(0, power / total - 1);
    noted = {
      heard,
      total,
      between: isSame ? Math.min(between, noted.between) : between,
    };
  }

  const isTelling = (power) => power > TELLING * noted.total;

  /** The most power that the drone's partials can have now. */
  function mostOfDrone(heard) {
    const rises = noted.heard.map((before, i) =>
      isTelling(before) ? heard[i] / before : Infinity,
    );
    return Math.max(1, Math.min(...rises)) * noted.total;
  }

  function hasSofterPlayer({ power, heard, unexplained }) {
    const isUntouched = (before, i) =>
      isTelling(before) &&
      isSameVolume(heard[i], before) &&
      unexplained[i] < UNTOUCHED * before;
    const added =
      (power - sumOf(heard)) / mostOfDrone(heard) - 2 * noted.between;
    return (
      added > SURE_BETWEEN ||
      (added > LEAST_BETWEEN && noted.heard.some(isUntouched))
    );
  }

  function isNewDrone({ heard, unexplained, isSteady, lengthMs }) {
    if (!hasDroneShares(noted ? unexplained : heard)) {
      return false;
    }
    const isAwaited = !noted && (isOnSpeaker || elapsedMs < OPENING_MS);
    unsteadyMs += isSteady ? 0 : lengthMs;
    return (
      steadyMs > STEADY_MS ||
      (isAwaited && (isSteady || unsteadyMs < FILLING_MS))
    );
  }

  function leastPurity() {
    return accompaniedMs > ACCOMPANIED_MS && steadyMs < LONGEST_NOTE_MS
      ? ACCOMPANIED_PURITY
      : LEAST_PURITY;
  }

  function isAlone(block) {
    elapsedMs += block.lengthMs;
    steadyMs = block.isSteady ? steadyMs + block.lengthMs : 0;
    const purity = sumOf(block.heard) / block.power;
    const isPure = purity > leastPurity();
    const isSoft =
      noted !== null && block.power <= MOST_ALONE * mostOfDrone(block.heard);
    const answer = isSoft
      ? !hasSofterPlayer(block)
      : isPure && isNewDrone(block);
    if (answer && isPure && steadyMs > STEADY_MS) {
      note(block);
    }
    if (!noted && !answer && purity > HEARD_PURITY && !block.isSteady) {
      accompaniedMs += block.lengthMs;
    }
    return answer;
  }

  return { isAlone, isKnown: () => noted !== null };
}
