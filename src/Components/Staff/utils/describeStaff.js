import { placeName, spokenNoteName } from '../../../Translations/musicWords';

// A preview reads out this many notes.
const SPOKEN_NOTES = 16;

/** What a screen reader says for a preview: the notes that it starts with. */
export function describeScore({ bars }, t, language) {
  const names = bars
    .slice(0, SPOKEN_NOTES)
    .flatMap(({ events }) => events)
    .flatMap(({ pitches }) => pitches)
    .slice(0, SPOKEN_NOTES)
    .map((spelling) => spokenNoteName(spelling, t, language));
  return names.length > 0
    ? t('staff.preview', { notes: names.join(', ') })
    : t('staff.name');
}

/** What a screen reader says in a session: the target, and the note after. */
export function describeTarget({ notes, score }, targetIndex, t, language) {
  const target = notes[targetIndex];
  if (!target) {
    return describeScore(score, t, language);
  }
  const next = notes[targetIndex + 1];
  const now = t('staff.target', {
    number: targetIndex + 1,
    total: notes.length,
    note: spokenNoteName(target.spelling, t, language),
    place: placeName({ ...target, instrument: score.instrument }, t, language),
  });
  return next
    ? `${now} ${t('staff.next', { note: spokenNoteName(next.spelling, t, language) })}`
    : now;
}
