// What a fingering costs, in arbitrary units; an ordinary shift is about 3.
// Those that are 0 here count for some instruments, or in runWeights.js.
const COMMON = {
  // For a note:
  fourthFinger: 0, // against an open string or a stronger finger
  thumb: 1,
  stretch: 1,
  extension: 0.35,
  pivot: 8, // dearer than a shift that two notes follow
  respelled: 0.9,
  evenPosition: 0,
  openStringInPosition: 6, // it defeats the purpose of practising a position
  openStringsUpTo: 1, // the last home position that is not such practice
  highBackwardExtension: 0, // above first position
  awayFromHome: 0.25,
  perSemitoneFromHome: 0.04,
  perSemitoneUpLowString: 0.2, // past the octave, where they sound dull
  lowStretch: 0, // of the fourth finger, among the widest frets
  pastNextString: 0, // staying on a string where the next could take over
  lateOnTopString: 8, // with the hand under `topStringFrom`
  topStringFrom: 0,
  // From one note to the next:
  crossing: 0.2,
  skippedString: 0.8,
  crossingAgainstTheLine: 3,
  slide: 2.5, // one finger for two notes on a string
  slideByFourth: 0,
  hop: 1.5, // one finger for two notes on different strings
  bar: 0.5, // the same, straight across
  barByFourth: 0,
  reshape: 0.3,
  creep: 12, // reshaping under the upper fingers, in place of a shift
  // For a shift:
  shift: 3,
  shiftOverOpenString: 2,
  perSemitoneShifted: 0.12,
  perSemitoneOfLongShift: 0,
  shiftWithCrossing: 1,
  shiftAgainstTheLine: 2,
  shiftWithoutFirstFinger: 2,
  shiftByLowerFinger: [0, 0, 0, 0, 0, 0],
  shiftUpOntoOther: 0, // landing on the second, third or fourth finger
  loneNote: 0, // only one note follows it
  loneFirstNote: 0, // only one note comes before it
  // For a run that comes back to its first note in a higher position:
  endingAway: 6,
};

const VIOLIN = {
  ...COMMON,
  fourthFinger: 0.3,
  perSemitoneUpLowString: 0.6,
  evenPosition: 0.35, // players learn, and find, the odd ones first
  slide: 2,
  shift: 2.5,
  shiftOverOpenString: 4,
  shiftWithCrossing: 2,
  shiftByLowerFinger: [0, 0.6, 0, 1.2, 3],
};

const LARGE_BOWED = {
  ...COMMON,
  perSemitoneUpLowString: 1,
  hop: 3,
  bar: 1,
  slide: 5,
};

export const EFFORT_WEIGHTS = {
  violin: VIOLIN,
  viola: VIOLIN,
  cello: { ...LARGE_BOWED, thumb: 4, slide: 8, perSemitoneFromHome: 0.1 },
  doubleBass: {
    ...LARGE_BOWED,
    shiftWithoutFirstFinger: 0.8,
  },
  guitar: {
    ...COMMON,
    fourthFinger: 0.1,
    bar: 1,
    skippedString: 0.2,
    lowStretch: 8,
  },
};
