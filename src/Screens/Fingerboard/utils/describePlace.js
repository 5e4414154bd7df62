import { placeName, stringName } from '../../../Translations/musicWords';

/** How a note is played: "second finger on the D string (stretch)". */
export function describePlace(note, instrument, t, language) {
  if (note.finger === undefined) {
    return t('fingerboard.outOfPosition', {
      string: stringName(instrument, note.string, t, language),
    });
  }
  const place = placeName({ ...note, instrument }, t, language);
  return note.stretch ? t('fingerboard.stretch', { place }) : place;
}
