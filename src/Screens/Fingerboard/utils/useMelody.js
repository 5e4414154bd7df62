import { useMemo, useState } from 'react';

import { MELODY_IDS, melodyFor } from './melodies';
import { describeSpot } from './neck';
import { usePlayback } from './usePlayback';

export const NO_MELODY = 'off';
export const OWN_MELODY = 'own';

const OWN_NOTE_MS = 500;
const MAX_OWN_NOTES = 16;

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
  const { instrument, position } = view;
  const { sounding, playNote, playMelody, stop } = usePlayback();
  const [id, setId] = useState(NO_MELODY);
  const [tapped, setTapped] = useState([]);
  const [due, setDue] = useState(0);
  const bundled = useMemo(
    () =>
      MELODY_IDS.includes(id) ? melodyFor(id, instrument, position) : null,
    [id, instrument, position],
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
    playNote(spot);
    if (!bundled) {
      const kept = id === OWN_MELODY ? MAX_OWN_NOTES : 1;
      setTapped((before) => [...before, spot].slice(-kept));
    } else if (spot.midi === bundled[step].midi) {
      setDue((step + 1) % bundled.length);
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
