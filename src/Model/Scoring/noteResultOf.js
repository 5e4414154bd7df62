/**
 * A judged note: its verdict, with every field of the planned note.
 *
 * @typedef {object} NoteResult
 * @property {number} index Its place in `plan.notes`.
 * @property {'inTune'|'sharp'|'flat'|'late'|'missed'} verdict
 * @property {?number} detectedHz Null if missed, as is `centsOffset`.
 * @property {?number} centsOffset From the nearest octave of the target.
 * @property {?number} onsetErrorMs Positive if late; null in Wait for me.
 * @property {number} targetMidi The note's `midi`.
 * @property {number} targetOnsetMs The note's `onsetMs`.
 */

/** @returns {NoteResult} */
export function noteResultOf(verdict, { midi, onsetMs, ...note }) {
  return { ...note, ...verdict, targetMidi: midi, targetOnsetMs: onsetMs };
}
