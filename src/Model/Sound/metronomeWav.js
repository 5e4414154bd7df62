import { clickWav } from './clickWav.js';

// The lowest rate that every player takes. It keeps the file under 10 MB.
const SAMPLE_RATE = 8000;

// Android leaves a gap where a sound loops, so the loop is long.
const LOOP_MS = 10 * 60 * 1000;

const ACCENT = { lowHz: 2000, highHz: 3600, gain: 0.95, seed: 1 };
const BEAT = { lowHz: 900, highHz: 2400, gain: 0.75, seed: 2 };
const SUBDIVISION = { ...BEAT, gain: 0.3 };

/**
 * Whole bars of clicks, to be played in a loop.
 *
 * @param {object} metronome
 * @param {boolean} metronome.accent Whether a bar's first beat stands out.
 * @param {number} metronome.subdivision Clicks in a beat.
 * @returns {Wav}
 */
export function metronomeWav({ bpm, beatsPerBar, accent, subdivision }) {
  const stepMs = 60000 / bpm / subdivision;
  const stepsInBar = beatsPerBar * subdivision;
  const steps = stepsInBar * Math.ceil(LOOP_MS / (stepsInBar * stepMs));

  function clickAt(step) {
    if (step % subdivision !== 0) {
      return SUBDIVISION;
    }
    return accent && step % stepsInBar === 0 ? ACCENT : BEAT;
  }

  function* listClicks() {
    for (let step = 0; step < steps; step++) {
      yield { ms: step * stepMs, click: clickAt(step) };
    }
  }

  return clickWav({
    sampleRate: SAMPLE_RATE,
    durationMs: steps * stepMs,
    listClicks,
  });
}

/**
 * The beat of the bar at a time in `metronomeWav`, or null before the first. A
 * bar of one beat has none in its second half, so that a light for it blinks.
 */
export function beatAt(ms, { bpm, beatsPerBar }) {
  const beats = (ms * bpm) / 60000;
  const isDark = beats < 0 || (beatsPerBar === 1 && beats % 1 > 0.5);
  return isDark ? null : Math.floor(beats) % beatsPerBar;
}

/** The time in a new metronome with the same place in the bar as in the old. */
export function carriedOverMs(ms, before, after) {
  const beats = ((ms * before.bpm) / 60000) % before.beatsPerBar;
  return ((beats % after.beatsPerBar) * 60000) / after.bpm;
}
