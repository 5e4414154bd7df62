/**
 * The notes to listen for, in order, each with `isScored` and `leapsOctave`.
 * By default a scored note's `index` is its position, and a note's
 * `targetCents` is equal-tempered.
 */
export function targetsOf(notes, unscored = []) {
  return [
    ...notes.map((note, index) => ({ index, ...note, isScored: true })),
    ...unscored.map((note) => ({ ...note, isScored: false })),
  ]
    .sort((a, b) => a.onsetMs - b.onsetMs)
    .map((note, i, all) => {
      const leap = i > 0 ? note.midi - all[i - 1].midi : 0;
      const leapsOctave = leap !== 0 && leap % 12 === 0;
      return { targetCents: 100 * note.midi, ...note, leapsOctave };
    });
}
