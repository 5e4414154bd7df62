import { spokenNoteName } from '../../Translations/musicWords';
import { signedCents } from '../../Translations/verdictWords';

// Further off than a slipped finger. Cents are counted from the target's nearest
// octave, so from here "go lower" might lead away from the target.
const OTHER_NOTE_CENTS = 150;

/** What to do. A bad level comes first: it spoils the pitch. */
function adviceFor({ pitch, level }, zone, t, format) {
  if (level === 'quiet' || level === 'loud') {
    return t(`tuner.level.${level}`);
  }
  if (!pitch) {
    return null;
  }
  if (pitch.advice) {
    return pitch.advice;
  }
  if (pitch.awaited) {
    return t('session.play', { note: format.note(pitch.awaited) });
  }
  if (Math.abs(pitch.cents) > OTHER_NOTE_CENTS) {
    return t('tuner.needle.wrongNote', { note: format.note(pitch.target) });
  }
  if (zone === 'inTune') {
    return t('tuner.needle.inTune');
  }
  return t(pitch.cents > 0 ? 'tuner.needle.sharp' : 'tuner.needle.flat');
}

/**
 * A read-out in words. `spoken` is all of it, for screen readers.
 * @returns `{note, cents, hz, advice}` with a pitch, or else `listening` and
 *   either `advice` or a `hint`
 */
export function describeReadout(readout, bands, t, format) {
  const { zone, toleranceCents, inTuneCents } = bands;
  const { pitch, isOpening } = readout;
  const label = t('tuner.needle.label');
  const advice = adviceFor(readout, zone, t, format);
  if (!pitch) {
    const listening = t(`tuner.needle.${isOpening ? 'opening' : 'listening'}`);
    const band = inTuneCents < toleranceCents ? 'within' : 'tolerance';
    return {
      listening,
      advice,
      hint: advice
        ? undefined
        : t(`tuner.needle.${band}`, { cents: inTuneCents }),
      spoken: `${label}, ${advice ?? listening}`,
    };
  }
  const cents = signedCents(pitch.cents, t, format);
  const name = spokenNoteName(pitch.spelling, t, format.language);
  return {
    note: format.note(pitch.spelling),
    cents,
    hz: `${format.number(pitch.hz, 1)} ${t('common.units.hz')}`,
    advice,
    spoken: [label, name, cents, advice].join(', '),
  };
}
