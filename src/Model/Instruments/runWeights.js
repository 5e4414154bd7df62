import { midiOf } from '../Music/spelling.js';
import { EFFORT_WEIGHTS } from './effortWeights.js';
import { HANDS } from './hands.js';
import { INSTRUMENTS } from './instruments.js';

/** @typedef {'steps'|'chromatic'|'thirds'|'leaps'} Run How a line moves. */

// What scale books do differently from a player who reads at sight. The weights
// give the usual fingerings, which scaleFingering.test.js holds.
const STEPS = {
  loneNote: 12,
  loneFirstNote: 3,
  crossingAgainstTheLine: 8,
  skippedString: 4,
};
const CHROMATIC = { ...STEPS, loneFirstNote: 0, pastNextString: 8 };
const LEAPS = {
  loneNote: 1.5,
  crossingAgainstTheLine: 8,
  perSemitoneOfLongShift: 2,
};
// Where a hand spans a third, it takes the nearest finger to the next note.
const WIDE_LEAPS = { ...LEAPS, perSemitoneShifted: 0.3 };

const VIOLIN = {
  steps: STEPS,
  chromatic: { ...CHROMATIC, slideByFourth: 6 },
  leaps: { ...LEAPS, shiftUpOntoOther: 2, evenPosition: 0 },
  // The hand moves along the string between the two notes of a third.
  thirds: {
    ...LEAPS,
    shiftWithoutFirstFinger: 0,
    slide: 1,
    respelled: 3,
    crossing: 0.6,
  },
};

const RUN_WEIGHTS = {
  violin: VIOLIN,
  viola: VIOLIN,
  cello: {
    steps: {
      ...STEPS,
      shiftUpOntoOther: 8,
      shiftWithoutFirstFinger: 4,
      shiftWithCrossing: 0,
      highBackwardExtension: 1,
    },
    chromatic: {
      ...CHROMATIC,
      shiftUpOntoOther: 8,
      shiftByLowerFinger: [0, 3, 2, 0, 0, 0],
      fourthFinger: 4,
      openStringsUpTo: 2,
    },
    leaps: {
      ...WIDE_LEAPS,
      loneNote: 4,
      thumb: 0,
      shiftWithoutFirstFinger: 0.8,
      slide: 2,
      shiftUpOntoOther: 0.5,
      highBackwardExtension: 1,
    },
  },
  doubleBass: {
    steps: { ...STEPS, perSemitoneFromHome: 0.2 },
    chromatic: CHROMATIC,
    leaps: { ...WIDE_LEAPS, perSemitoneFromHome: 0.2 },
  },
  guitar: {
    steps: { ...STEPS, stretch: 3, slide: 6, shiftWithCrossing: 0 },
    chromatic: CHROMATIC,
    leaps: {
      ...WIDE_LEAPS,
      stretch: 3,
      bar: 0.5,
      skippedString: 2,
      shiftWithoutFirstFinger: 0.8,
    },
  },
};

// The frets from the first finger to the top note, with one shift between.
const FRETS_WITH_ONE_SHIFT = 8;

/** Whether a run reaches three octaves above its first note. */
export function spansThreeOctaves(spellings) {
  return spellings.some((note) => midiOf(note) - midiOf(spellings[0]) >= 36);
}

/**
 * Three octaves do some of their shifting before the top string. This is the
 * lowest base that the hand should have there: two positions up on the violin
 * and viola, and one shift from the top on the guitar.
 */
function topStringFrom(instrument, spellings, home) {
  const { strings, fretted } = INSTRUMENTS[instrument];
  if (fretted) {
    const top = Math.max(...spellings.map(midiOf));
    return top - strings[strings.length - 1] - FRETS_WITH_ONE_SHIFT;
  }
  const isTwoUp = ({ position }) => position === Math.ceil(home) + 2;
  const isViolin = RUN_WEIGHTS[instrument] === VIOLIN;
  return isViolin ? HANDS[instrument].find(isTwoUp).base : 0;
}

/**
 * The weights for a run that starts in the position `home`.
 * @param {Run} run
 */
export function runWeights(instrument, run, spellings, home) {
  const shiftsEarly = run !== 'chromatic' && spansThreeOctaves(spellings);
  const byRun = RUN_WEIGHTS[instrument];
  return {
    ...EFFORT_WEIGHTS[instrument],
    ...(byRun[run] ?? byRun.leaps),
    topStringFrom: shiftsEarly ? topStringFrom(instrument, spellings, home) : 0,
  };
}
