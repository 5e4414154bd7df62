// A plucked note is loudest at its start, and then fades under whatever else
// sounds. So it is followed from its attack by its own partials.
import { medianOf } from '../../numbers.js';
import { slot } from '../createTrace.js';
import { centsApart } from '../samePitch.js';
import { sustainOf } from '../sustain.js';
import { meanDb } from './frames.js';
import { NEAR_CENTS } from './landings.js';
import { partialsOf } from './partials.js';

const { abs, max } = Math;

// It is read every 120 ms, from 60 ms after the attack and for 3 s.
const ATTACK_FRAMES = 3;
const STEP_FRAMES = 6;
const MOST_READINGS = 25;
// It has faded at this share of its first power, and was damped if it keeps less
// than the second from one reading to the next.
const FADED = 0.002;
const DAMPED = 0.15;
// It is no word if four of its first twelve readings agree, and it falls to this
// share of its greatest power.
const SURE_READINGS = 4;
const EARLY_READINGS = 12;
const STEADY_CENTS = 4;
const FADING = 0.6;
// Words may cover some of the readings that make its landing.
const LANDING_READINGS = 5;
// To pass, two in a row must be in tune and no further apart than this.
const HELD_CENTS = 16;
// It is surely out of tune only with this share of the strongest partial's power.
const OUT_SHARE = 0.5;
// A note a fourth or a fifth away has some of the same partials.
const FOURTH_CENTS = 500;

/**
 * @typedef {object} Pluck
 * @property {number} first The frame of its attack.
 * @property {?object} landing Its Landing, once it has proved to be a string.
 * @property {boolean} isInTune Whether its last 240 ms were.
 * @property {boolean} isOut Whether it is clearly out of tune now.
 * @property {function(number)} follow Brings it up to a frame.
 */

/** @returns {Pluck} */
export function createPluck(hearing, first, nearCents, { targetCents }, rules) {
  const { trace, background } = hearing;
  const read = partialsOf(hearing, first, nearCents);
  const readings = [];
  let isReplaced = false;
  const pluck = { first, landing: null, isInTune: false, isOut: false, follow };

  function ringsOn(recent) {
    return recent.every(
      ({ power }, i) =>
        power > FADED * readings[0].power &&
        (i === 0 || power > DAMPED * recent[i - 1].power),
    );
  }

  function isString() {
    const powers = readings.map(({ power }) => power);
    const agreeingWith = ({ cents }) =>
      readings.filter((other) => abs(other.cents - cents) <= STEADY_CENTS);
    return (
      readings.length <= EARLY_READINGS &&
      powers[powers.length - 1] < FADING * max(...powers) &&
      ringsOn(readings) &&
      readings.some((each) => agreeingWith(each).length >= SURE_READINGS)
    );
  }

  function landingUntil(last) {
    const cents =
      isString() &&
      medianOf(readings.slice(0, LANDING_READINGS).map((each) => each.cents));
    const onsetMs = trace.centreOf(first - 1);
    const sustain = cents && sustainOf(trace, { first, last, cents, onsetMs });
    if (!sustain) {
      return null;
    }
    const db = meanDb(trace, [first + STEP_FRAMES, first + 2 * STEP_FRAMES]);
    return { first, isString: true, db, sustain: { ...sustain, cents } };
  }

  /** Whether frame `n` is a new note that shares partials with the target. */
  function isRelativeAt(n) {
    const cents = centsApart(trace.cents[slot(n)], targetCents);
    const hasRisen = trace.db[slot(n)] > trace.db[slot(n - 2 * STEP_FRAMES)];
    return (
      abs(cents - FOURTH_CENTS) < NEAR_CENTS &&
      hasRisen &&
      trace.played[slot(n)] === 1 &&
      !background.has(n)
    );
  }

  function isInTune() {
    const recent = readings.slice(-2);
    const [early, late] = recent.map(({ cents }) => cents - targetCents);
    return (
      ringsOn(recent) &&
      abs(early - late) <= HELD_CENTS &&
      max(abs(early), abs(late)) <= rules.toleranceCents
    );
  }

  function isOut() {
    const { cents, share } = readings[readings.length - 1];
    return (
      readings.length < MOST_READINGS &&
      share > OUT_SHARE &&
      abs(cents - targetCents) > rules.toleranceCents + STEADY_CENTS
    );
  }

  function follow(n) {
    const from = first + ATTACK_FRAMES + STEP_FRAMES * readings.length;
    if (from + STEP_FRAMES <= n + 1 && readings.length < MOST_READINGS) {
      readings.push(read(from, from + STEP_FRAMES - 1));
      pluck.landing ??= landingUntil(n);
      isReplaced ||= pluck.landing !== null && isRelativeAt(n);
      pluck.isInTune = !isReplaced && isInTune();
      pluck.isOut = isOut();
    }
  }

  return pluck;
}
