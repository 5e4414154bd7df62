/**
 * The notes to listen for, in order, each with `isScored` and `leapsOctave`.
 * A scored note without an `index` gets its position.
 */
export function targetsOf(notes, unscored = []) {
  return [
    ...notes.map((note, index) => ({ index, ...note, isScored: true })),
    ...unscored,
  ]
    .sort((a, b) => a.onsetMs - b.onsetMs)
    .map(({ index, midi, onsetMs, durationMs, isScored = false }, i, all) => {
      const leap = i > 0 ? midi - all[i - 1].midi : 0;
      const leapsOctave = leap !== 0 && leap % 12 === 0;
      return { index, midi, onsetMs, durationMs, isScored, leapsOctave };
    });
}
