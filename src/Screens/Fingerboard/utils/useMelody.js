import { useMemo, useState } from 'react';

import { targetPitches } from '../../../Model/Instruments/targetPitch';
import { useSetting } from '../../../State/settings';
import { useToast } from '../../../State/toast';
import { useTexts } from '../../../Translations/useTexts';
import { MELODY_IDS, melodyFor } from './melodies';
import { describeSpot } from './neck';
import { usePlayback } from './usePlayback';

export const NO_MELODY = 'off';
export const OWN_MELODY = 'own';

const OWN_NOTE_MS = 500;
// The melody is rendered as one sound when Listen is tapped.
const MAX_OWN_NOTES = 64;

/**
 * What the fingerboard sounds and points at. A tap plays its note. In the
 * player's own melody it also adds the note, and in a bundled one the right
 * note moves the highlight on.
 *
 * @param {{instrument, position, scale}} view
 * @returns {object} `current` is the note to highlight, and `step` its index
 *   in `notes`. Without a melody, `notes` holds the last tap.
 */
export function useMelody(view) {
  const { instrument, position, scale } = view;
  const { t } = useTexts();
  const toast = useToast();
  const tuning = useSetting('tuning');
  const [id, setId] = useState(NO_MELODY);
  const [tapped, setTapped] = useState([]);
  const [due, setDue] = useState(0);
  const bundled = useMemo(
    () =>
      MELODY_IDS.includes(id) ? melodyFor(id, instrument, position) : null,
    [id, instrument, position],
  );
  // The key filter says nothing of a bundled melody's key.
  const { sounding, playNote, playMelody, stop } = usePlayback(
    targetPitches(instrument, { tuning, ...(!bundled && scale) }),
  );
  const notes =
    bundled ??
    tapped.map((spot) => ({
      ...describeSpot(spot, view),
      durationMs: OWN_NOTE_MS,
    }));
  const step = sounding ?? (bundled ? due : notes.length - 1);

  function reset() {
    stop();
    setTapped([]);
    setDue(0);
  }

  function tap(spot) {
    playNote(describeSpot(spot, view));
    if (bundled) {
      if (spot.midi === bundled[step].midi) {
        setDue((step + 1) % bundled.length);
      }
    } else if (id === NO_MELODY) {
      setTapped([spot]);
    } else if (tapped.length < MAX_OWN_NOTES) {
      setTapped((before) => [...before, spot]);
    } else {
      toast(t('fingerboard.full', { notes: MAX_OWN_NOTES }));
    }
  }

  return {
    id,
    notes,
    step,
    current: notes[step],
    isBundled: bundled !== null,
    isPlaying: sounding !== null,
    choose(nextId) {
      reset();
      setId(nextId);
    },
    play: () => playMelody(notes),
    stop,
    reset,
    tap,
  };
}
