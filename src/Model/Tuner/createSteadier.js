import { hzToMidi, midiToHz } from '../Music/frequency.js';
import { spellMidi } from '../Music/spelling.js';
import { meanBy } from '../numbers.js';

// Long enough to average a bow's wobble, short enough to follow a turning peg.
const WINDOW_MS = 400;
// In semitones. A reading this far from the average is ignored as a detector
// error, unless several in a row are: then it is a new note.
const JUMP = 0.6;
const JUMPS_TO_BELIEVE = 3;

function meanMidi(readings) {
  return meanBy(readings, ({ midi }) => midi);
}

/**
 * Steadies the tuner's readings, and measures them against the nearest note.
 * @returns {(reading: Object) => ?{hz, cents, spelling}}
 */
export function createSteadier(referenceHz) {
  let recent = [];
  let jumps = 0;

  return function steady({ atMs, hz }) {
    if (hz === null) {
      return null;
    }
    const midi = hzToMidi(hz, referenceHz);
    recent = recent.filter((each) => atMs - each.atMs < WINDOW_MS);
    const hasJumped =
      recent.length > 0 && Math.abs(midi - meanMidi(recent)) > JUMP;
    jumps = hasJumped ? jumps + 1 : 0;
    if (jumps >= JUMPS_TO_BELIEVE) {
      recent = [];
      jumps = 0;
    }
    if (jumps === 0) {
      recent.push({ atMs, midi });
    }
    const mean = meanMidi(recent);
    const nearest = Math.round(mean);
    return {
      hz: midiToHz(mean, referenceHz),
      cents: 100 * (mean - nearest),
      spelling: spellMidi(nearest),
    };
  };
}
