import { hzToMidi } from '../Music/frequency.js';

// A reading needs this share of the power that the notches removed. The
// accompaniment avoids the note that is due, so a reading of it needs less.
const LEFT_OVER = 0.7;
const LEFT_OVER_ON_TARGET = 0.3;
const ON_TARGET_SEMITONES = 0.55;
const TARGET_LINGERS_MS = 80;

// A reading of the due note needs still less if it is clearer than a speaker's
// distortion can be, or continues the last reading, as a fading pluck does.
const LEFT_OVER_WHEN_SURE = 0.05;
const SURE_CLARITY = 0.988;
// Distortion fakes the root of a chord, far below its notes. From middle C up,
// a less clear reading is therefore sure.
const HIGH_MIDI = 59.5;
const SURE_CLARITY_WHEN_HIGH = 0.9;
const CARRIES_ON_MS = 70;
const CARRIES_ON_SEMITONES = 0.35;

// The removed power decays no faster than a room with an RT60 of 0.75 s.
const FALL_DB_PER_MS = 0.08;
const SMOOTHING_MS = 20;

/**
 * Tells the player from what the notches leave of the accompaniment, by its
 * level beside what they took out. That ratio doesn't depend on the volume.
 *
 * @param {object[]} notes The player's, in order.
 */
export function createEchoGate(notes, referenceHz) {
  let oldestNote = 0;
  let nowMs = 0;
  let smoothedPower = 0;
  let echoPower = 0;
  let lastPlayedMs = -Infinity;
  let lastPlayedMidi = 0;

  /** Takes the power, as a share of full scale, removed between plan times. */
  function update(removedPower, fromMs, toMs) {
    const kept = Math.exp((fromMs - toMs) / SMOOTHING_MS);
    const fall = 10 ** ((FALL_DB_PER_MS * (fromMs - toMs)) / 10);
    smoothedPower = kept * smoothedPower + (1 - kept) * removedPower;
    echoPower = Math.max(smoothedPower, fall * echoPower);
    nowMs = toMs;
  }

  function isOver(note) {
    return note && note.onsetMs + note.durationMs + TARGET_LINGERS_MS < nowMs;
  }

  function isTarget(midi) {
    while (isOver(notes[oldestNote])) {
      oldestNote += 1;
    }
    for (let i = oldestNote; notes[i]?.onsetMs < nowMs; i++) {
      if (Math.abs(midi - notes[i].midi) < ON_TARGET_SEMITONES) {
        return true;
      }
    }
    return false;
  }

  function leftOverAt(midi, clarity) {
    if (!isTarget(midi)) {
      return LEFT_OVER;
    }
    const carriesOn =
      nowMs - lastPlayedMs < CARRIES_ON_MS &&
      Math.abs(midi - lastPlayedMidi) < CARRIES_ON_SEMITONES;
    const sure = midi > HIGH_MIDI ? SURE_CLARITY_WHEN_HIGH : SURE_CLARITY;
    return carriesOn || clarity > sure
      ? LEFT_OVER_WHEN_SURE
      : LEFT_OVER_ON_TARGET;
  }

  /** Whether a frame of the cleaned sound is the player's. Ask in order. */
  function admits({ hz, rms, clarity }) {
    const midi = hzToMidi(hz, referenceHz);
    const isPlayed = rms ** 2 >= leftOverAt(midi, clarity) * echoPower;
    if (isPlayed) {
      lastPlayedMs = nowMs;
      lastPlayedMidi = midi;
    }
    return isPlayed;
  }

  return { update, admits };
}
