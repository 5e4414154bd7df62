import { THUMB } from '../../../Model/Instruments/hands';
import { INSTRUMENTS } from '../../../Model/Instruments/instruments';
import { FIRST_POSITION } from '../../../Model/Instruments/positions';
import { placeName, stringName } from '../../../Translations/musicWords';

// A violinist's fingers in first position, in semitones above the open string.
// The second finger has no home: it is always called low or high.
const HOME_STOPS = { 1: 2, 2: 3.5, 3: 5, 4: 7 };

function wordingFor(instrument, { finger, position }, stop) {
  if (INSTRUMENTS[instrument].fretted) {
    return 'fret';
  }
  if (finger === THUMB) {
    return 'thumb';
  }
  const hasLowAndHigh =
    ['violin', 'viola'].includes(instrument) && position === FIRST_POSITION;
  if (!hasLowAndHigh || stop === HOME_STOPS[finger]) {
    return 'finger';
  }
  return stop < HOME_STOPS[finger] ? 'low' : 'high';
}

/** Where a planned note lies, as a teacher says it: "D string, low 2". */
export function describePlace(instrument, note, t, language) {
  const { midi, string, finger } = note;
  const stop = midi - INSTRUMENTS[instrument].strings[string];
  const words =
    finger === 0
      ? placeName({ instrument, string, finger }, t, language)
      : t(`session.place.${wordingFor(instrument, note, stop)}`, {
          string: stringName(instrument, string, t, language),
          finger,
          fret: stop,
        });
  return words[0].toUpperCase() + words.slice(1);
}
