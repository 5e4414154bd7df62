import { midiOf } from '../Music/spelling.js';
import { EFFORT_WEIGHTS } from './effortWeights.js';
import { HANDS } from './hands.js';
import { INSTRUMENTS } from './instruments.js';

/** @typedef {'steps'|'chromatic'|'thirds'|'leaps'} Run How a line moves. */

// What scale books do differently from a player who reads at sight. The weights
// give the usual fingerings, which scaleFingering.test.js holds.
const STEPS = {
  loneFirstNote: 3,
  pivot: 30,
  crossingAgainstTheLine: 8,
  skippedString: 4,
};
const CHROMATIC = { ...STEPS, loneFirstNote: 0, pastNextString: 8 };
const LEAPS = {
  crossingAgainstTheLine: 8,
  perSemitoneOfLongShift: 2,
};
// Where a hand spans a third, it takes the nearest finger to the next note.
const WIDE_LEAPS = { ...LEAPS, perSemitoneShifted: 0.3 };

const CELLO_LEAPS = {
  ...WIDE_LEAPS,
  thumb: 0.5,
  shiftWithoutFirstFinger: 0.8,
  slide: 2,
  highBackwardExtension: 1,
};
const BASS_LEAPS = { ...WIDE_LEAPS, perSemitoneFromHome: 0.2 };

const VIOLIN = {
  // Only the fourth finger slides, to reach the top note.
  steps: { ...STEPS, slide: 6, slideByFourth: -4 },
  chromatic: { ...CHROMATIC, slideByFourth: 6 },
  leaps: {
    ...LEAPS,
    shiftUpOntoOther: 2,
    evenPosition: 0,
    hop: 3,
    respelled: 2,
    perSemitoneUpLowString: 0.2,
  },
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
      thumb: 12,
      shiftUpOntoOther: 8,
      shiftWithoutFirstFinger: 4,
      shiftWithCrossing: 0,
      shiftByLowerFinger: [0, 0, 0, 0.05, 0.05, 0], // 1-2 1-2 1-2-3 at the top
      highBackwardExtension: 1,
    },
    chromatic: {
      ...CHROMATIC,
      thumb: 12,
      extension: 20,
      shiftUpOntoOther: 20,
      shiftByLowerFinger: [0, 3, 2, 0, 0, 0],
      fourthFinger: 4,
      openStringsUpTo: 2,
    },
    leaps: { ...CELLO_LEAPS, shiftUpOntoOther: 8 },
    thirds: { ...CELLO_LEAPS, shiftUpOntoOther: 0.5 },
  },
  doubleBass: {
    steps: { ...STEPS, perSemitoneFromHome: 0.2 },
    chromatic: CHROMATIC,
    // A closing fourth lies across two strings, so the hand may step back to one.
    leaps: { ...BASS_LEAPS, crossingAgainstTheLine: 6, pastNextString: 1 },
    thirds: BASS_LEAPS,
  },
  guitar: {
    steps: { ...STEPS, stretch: 3, slide: 6, shiftWithCrossing: 0 },
    chromatic: CHROMATIC,
    leaps: {
      ...WIDE_LEAPS,
      stretch: 3,
      bar: 0.5,
      barByFourth: 1.5,
      skippedString: 2,
      shiftWithoutFirstFinger: 0.8,
    },
  },
};

// Outweighs any other way of playing a note.
const LONE_NOTE = 100;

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
    loneNote: LONE_NOTE,
    ...(byRun[run] ?? byRun.leaps),
    topStringFrom: shiftsEarly ? topStringFrom(instrument, spellings, home) : 0,
  };
}
