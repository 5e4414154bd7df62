/**
 * Sets notes in groups that each last two note values. The last note has a
 * group to itself, so any that are left over before it share theirs evenly.
 */
function inGroups(group) {
  return (spellings) => {
    const leftOver = (spellings.length - 1) % group.length;
    const grouped = spellings.length - 1 - leftOver;
    return spellings.map((_, index) => {
      if (index < grouped) {
        return group[index % group.length];
      }
      return index < spellings.length - 1 ? 2 / leftOver : 2;
    });
  };
}

/**
 * Holds the first note of each octave for long enough that the next octave
 * starts on a strong beat: twice as long as the others, in a scale.
 */
function longTonic(spellings, perOctave) {
  const long = 2 + ((4 - ((perOctave + 1) % 4)) % 4);
  return spellings.map((_, index) => {
    const isLong = index % perOctave === 0 || index === spellings.length - 1;
    // Nothing follows the close, so it needs no tie to lead on.
    const isClosing = index >= spellings.length - 2;
    const held = isClosing ? Math.min(long, 4) : long;
    return isLong ? held : 1;
  });
}

const NOTE_VALUES = [4, 2, 1, 0.5, 0.25];
const USUAL = { noteValues: NOTE_VALUES.slice(1), usualValue: 1, shortest: 1 };

/**
 * The rhythms of a scale. Note values are in quarters; the other lengths are
 * in note values.
 *
 * - `lengths(spellings, perOctave)`: one for each note.
 * - `shortest`: the least of those.
 */
export const SCALE_RHYTHMS = {
  even: {
    ...USUAL,
    noteValues: NOTE_VALUES,
    lengths: (spellings) => spellings.map(() => 1),
  },
  // In half notes, one tonic would last up to ten beats.
  longTonic: { ...USUAL, noteValues: NOTE_VALUES.slice(2), lengths: longTonic },
  dotted: { ...USUAL, shortest: 1 / 2, lengths: inGroups([3 / 2, 1 / 2]) },
  triplets: {
    ...USUAL,
    usualValue: 0.5,
    shortest: 2 / 3,
    lengths: inGroups([2 / 3, 2 / 3, 2 / 3]),
  },
};
