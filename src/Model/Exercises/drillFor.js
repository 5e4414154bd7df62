import { INSTRUMENTS } from '../Instruments/instruments.js';
import { fifthsOf, keysOf } from '../Music/keys.js';
import { notesOfKey } from '../Music/scales.js';
import { midiOf } from '../Music/spelling.js';
import { completePlace, neighboursOf, openCheck } from './drillPlaces.js';

const TRIES_OF_ONE_NOTE = 6;
const TRIES_OF_EACH_OF_SEVERAL = 4;

/** The major key that has most of these notes, with the fewest accidentals. */
function keyFor(spellings, { low, high }) {
  const ranked = keysOf('major').map((key) => {
    const notes = new Set(notesOfKey({ key, mode: 'major', low, high }));
    const foreign = spellings.filter((note) => !notes.has(note)).length;
    return { key, rank: 10 * foreign + Math.abs(fifthsOf(key, 'major')) };
  });
  const { key } = ranked.reduce((a, b) => (b.rank < a.rank ? b : a));
  return { key, mode: 'major' };
}

/** What comes before each try of a place, in turn. */
function approachesTo(instrument, { from, ...known }, notesInKey) {
  const place = completePlace(instrument, known);
  const check = openCheck(instrument, place);
  const others = from
    ? [completePlace(instrument, from)]
    : neighboursOf(instrument, place, notesInKey);
  // The open string comes second and fourth, once the hand has found the note.
  return {
    place,
    approaches: check ? others.flatMap((other) => [other, check]) : others,
  };
}

/**
 * A short exercise on weak notes. Each comes at least four times on its own
 * string, finger and position: from its neighbours or over its shift, and after
 * the open string of the same name, if there is one.
 *
 * @param {object} request Any other field, such as `level`, `bpm`, `pacing` and
 *   `tuning`, becomes a parameter.
 * @param {import('./drillPlaces.js').Place[]} request.focus Different notes. Each
 *   needs only its spelling, and may have the place that a shift comes `from`.
 * @param {string} [request.key] With `mode`; by default the simplest that fits.
 * @param {string[]} [request.among] More notes for that default key to fit.
 * @param {object} [request.before] The record that the drill is compared with.
 */
export function drillFor({
  instrument,
  focus,
  key,
  mode,
  among = [],
  ...params
}) {
  const { low, high, tops } = INSTRUMENTS[instrument];
  const places = [...focus].sort(
    (a, b) => midiOf(a.spelling) - midiOf(b.spelling),
  );
  const spellings = places.map(({ spelling }) => spelling);
  const inKey =
    key && mode !== 'chromatic'
      ? { key, mode }
      : keyFor([...spellings, ...among], { low, high });
  // No neighbour takes the player higher than the level or a weak note does.
  const top = Math.max(tops[params.level], ...spellings.map(midiOf));
  const notesInKey = notesOfKey({ ...inKey, low, high: top });
  const tries =
    places.length === 1 ? TRIES_OF_ONE_NOTE : TRIES_OF_EACH_OF_SEVERAL;
  const line = places.flatMap((wanted) => {
    const { place, approaches } = approachesTo(instrument, wanted, notesInKey);
    return Array.from({ length: tries }, (_, turn) => [
      approaches[turn % approaches.length],
      place,
    ]).flat();
  });
  return {
    type: 'drill',
    instrument,
    params: {
      notes: line.map(({ spelling }) => spelling),
      places: line.map(({ string, finger, position }) => ({
        string,
        finger,
        position,
      })),
      focus: spellings.map(midiOf),
      ...inKey,
      metronome: true,
      ...params,
    },
  };
}
