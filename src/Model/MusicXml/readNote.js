import {
  attributeOf,
  childrenOf,
  fieldsOf,
  numberOf,
  textOf,
} from './elements.js';
import { refusal } from './refusal.js';

const STEPS = new Map([
  ['C', { semitones: 0, fifths: 0 }],
  ['D', { semitones: 2, fifths: 2 }],
  ['E', { semitones: 4, fifths: 4 }],
  ['F', { semitones: 5, fifths: -1 }],
  ['G', { semitones: 7, fifths: 1 }],
  ['A', { semitones: 9, fifths: 3 }],
  ['B', { semitones: 11, fifths: 5 }],
]);

// MusicXML lets sixteen slurs be open at once.
const SLUR_NUMBERS = 0xf;

// B9, the top of MusicXML's octaves.
const HIGHEST_MIDI = 131;

/**
 * The sounding pitch of a <pitch>. Microtones go to the nearest semitone.
 * @returns {{midi: number, fifths: number}} `fifths` is the spelling, as a
 *   place on the line of fifths: F is -1, C is 0, F sharp is 6.
 */
export function readPitch(pitch, transposition) {
  const fields = fieldsOf(pitch);
  const step = STEPS.get(textOf(fields.step).toUpperCase());
  const alter = Math.round(numberOf(fields.alter, 0));
  const octave = numberOf(fields.octave);
  const midi =
    12 * (octave + 1) + step?.semitones + alter + transposition.semitones;
  if (!Number.isInteger(octave) || !(midi >= 0 && midi <= HIGHEST_MIDI)) {
    throw refusal('badValue');
  }
  return { midi, fifths: step.fifths + 7 * alter + transposition.fifths };
}

/** A <time-modification> as {actual, normal}, unless it changes nothing. */
export function readTuplet(modification) {
  const fields = fieldsOf(modification);
  const actual = numberOf(fields['actual-notes']);
  const normal = numberOf(fields['normal-notes']);
  const isRatio = [actual, normal].every((n) => Number.isInteger(n) && n > 0);
  // Two-note tremolos are written as 2 in the time of 1.
  return isRatio && actual % normal !== 0 ? { actual, normal } : undefined;
}

/**
 * The marks of a <note>. Slurs are listed by their number. `isHarmonic` is for
 * one written at its touching pitch or as its string, and not as it sounds.
 */
export function readMarks(note) {
  const marks = { tie: false, tieStop: false, slurStarts: [], slurStops: [] };
  let isAsSounding = false;

  function read(element) {
    const inner = element.notations ?? element.technical ?? element.harmonic;
    if (inner) {
      inner.forEach(read);
    } else if (element['sounding-pitch']) {
      isAsSounding = true;
    } else if (element['touching-pitch'] || element['base-pitch']) {
      marks.isHarmonic = true;
    } else if (element.notehead) {
      marks.isHarmonic ||= textOf(element) === 'diamond';
    } else if (element.tie || element.tied) {
      const type = attributeOf(element, 'type');
      marks.tie ||= type === 'start' || type === 'continue';
      marks.tieStop ||= type === 'stop';
    } else if (element.slur) {
      const type = attributeOf(element, 'type');
      const number = (attributeOf(element, 'number') ?? 1) & SLUR_NUMBERS;
      if (type === 'start') {
        marks.slurStarts.push(number);
      } else if (type === 'stop') {
        marks.slurStops.push(number);
      }
    }
  }

  childrenOf(note).forEach(read);
  marks.isHarmonic &&= !isAsSounding;
  return marks;
}
