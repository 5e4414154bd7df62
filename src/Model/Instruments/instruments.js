function describe({ strings, tops, ...rest }) {
  return {
    strings,
    tops,
    low: strings[0],
    high: tops.advanced,
    positions: 7,
    fretted: false,
    writtenShift: 0,
    ...rest,
  };
}

/**
 * The instruments, with all pitches as sounding MIDI numbers.
 *
 * - `strings`: the open strings, lowest first.
 * - `low`, `high`: the whole range.
 * - `tops`: the highest note that each level is usually asked for.
 * - `positions`: the highest numbered position on offer.
 * - `writtenShift`: semitones from the sounding note to the printed one.
 */
export const INSTRUMENTS = {
  violin: describe({
    kind: 'violin',
    strings: [55, 62, 69, 76],
    tops: { beginner: 83, intermediate: 88, advanced: 103 },
  }),
  viola: describe({
    kind: 'viola',
    strings: [48, 55, 62, 69],
    tops: { beginner: 76, intermediate: 81, advanced: 95 },
  }),
  cello: describe({
    kind: 'cello',
    strings: [36, 43, 50, 57],
    tops: { beginner: 62, intermediate: 69, advanced: 84 },
  }),
  doubleBass: describe({
    kind: 'doubleBass',
    strings: [28, 33, 38, 43],
    tops: { beginner: 50, intermediate: 55, advanced: 67 },
    writtenShift: 12,
  }),
  guitar: describe({
    kind: 'guitar',
    strings: [40, 45, 50, 55, 59, 64],
    tops: { beginner: 68, intermediate: 76, advanced: 83 },
    positions: 12,
    fretted: true,
    writtenShift: 12,
  }),
};
