import { THUMB } from '../../../Model/Instruments/hands';
import { INSTRUMENTS } from '../../../Model/Instruments/instruments';
import { placementsWithPivots } from '../../../Model/Instruments/placements';
import { FIRST_POSITION } from '../../../Model/Instruments/positions';
import {
  placeName,
  positionName,
  stringName,
} from '../../../Translations/musicWords';

// Each finger's place in first position, in semitones above the open string. A
// violinist's second finger has no home: it is always called low or high.
const VIOLIN_HOMES = { 1: 2, 2: 3.5, 3: 5, 4: 7 };
const HOME_STOPS = {
  violin: VIOLIN_HOMES,
  viola: VIOLIN_HOMES,
  cello: { 1: 2, 2: 3, 3: 4, 4: 5 },
};

function isPivot(instrument, { spelling, string, finger, position }) {
  return placementsWithPivots(instrument, spelling).some(
    (way) =>
      way.pivot &&
      way.string === string &&
      way.finger === finger &&
      way.hand.position === position,
  );
}

function wordingFor(instrument, note, stop) {
  const { finger, position } = note;
  if (INSTRUMENTS[instrument].fretted) {
    return 'fret';
  }
  if (finger === THUMB) {
    return 'thumb';
  }
  if (isPivot(instrument, note)) {
    return finger === 1 ? 'low' : 'high';
  }
  const home = position === FIRST_POSITION && HOME_STOPS[instrument]?.[finger];
  if (!home || stop === home) {
    return 'finger';
  }
  return stop < home ? 'low' : 'high';
}

/** Where a planned note lies, as a teacher says it: "D string, low 2". */
export function describePlace(instrument, note, t, language) {
  const { midi, string, finger, position } = note;
  const stop = midi - INSTRUMENTS[instrument].strings[string];
  const words =
    finger === 0
      ? placeName({ instrument, string, finger }, t, language)
      : t(`session.place.${wordingFor(instrument, note, stop)}`, {
          string: stringName(instrument, string, t, language),
          finger,
          fret: stop,
        });
  const place = words[0].toUpperCase() + words.slice(1);
  const needsPosition =
    finger !== 0 &&
    position !== FIRST_POSITION &&
    !INSTRUMENTS[instrument].fretted;
  return needsPosition ? `${place} · ${positionName(position, t)}` : place;
}
