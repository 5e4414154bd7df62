import { midiToHz } from '../Music/frequency.js';

/**
 * The accompaniment is an organ with three octaves a note. Few partials, which
 * the voices often share, are quick to render and can be taken out of what the
 * microphone hears.
 */
const DRAWBARS = [0, 12, 24, 36, 48];
const DRAWBAR_GAINS = [1, 0.55, 0.25];

// Phones' speakers give nothing below C3; above B7 the file's rate ends.
const LOWEST_MIDI = 48;
const HIGHEST_MIDI = 107;

// The player's strongest harmonics are kept free, in semitones above the note.
const KEPT_FREE = [0, 12, 19];

// Free from early enough for the room's echo to fade, until a late player ends.
export const FREE_BEFORE_MS = 200;
const FREE_AFTER_MS = 60;
const SHORTEST_MS = 80;

const PEAK = 0.8;

const endOf = ({ onsetMs, durationMs }) => onsetMs + durationMs;

function drawbarsOf({ midi }) {
  return DRAWBARS.map((interval) => midi + interval)
    .filter((pitch) => pitch >= LOWEST_MIDI && pitch <= HIGHEST_MIDI)
    .slice(0, DRAWBAR_GAINS.length);
}

/** For each pitch, the player's notes that need it kept free, in order. */
function claimsOf(notes) {
  const claims = new Map();
  for (const note of notes) {
    for (const interval of KEPT_FREE) {
      const midi = note.midi + interval;
      if (!claims.has(midi)) {
        claims.set(midi, []);
      }
      claims.get(midi).push({
        fromMs: note.onsetMs - FREE_BEFORE_MS,
        toMs: endOf(note) + FREE_AFTER_MS,
      });
    }
  }
  return claims;
}

/**
 * What is left of a stretch of time once the claims are cut out of it.
 * Stretches come in order, so claims that are over are dropped from the list.
 */
function unclaimed(fromMs, toMs, claims = []) {
  while (claims[0]?.toMs <= fromMs) {
    claims.shift();
  }
  const spans = [];
  let onsetMs = fromMs;
  for (let i = 0; i < claims.length && claims[i].fromMs < toMs; i++) {
    if (claims[i].toMs > onsetMs) {
      spans.push({ onsetMs, durationMs: claims[i].fromMs - onsetMs });
      onsetMs = claims[i].toMs;
    }
  }
  spans.push({ onsetMs, durationMs: toMs - onsetMs });
  return spans.filter(({ durationMs }) => durationMs >= SHORTEST_MS);
}

/** The most that the gains ever add up to. */
function loudestOf(partials) {
  let sounding = [];
  let loudest = 0;
  for (const partial of partials) {
    sounding = sounding.filter((other) => endOf(other) > partial.onsetMs + 1);
    sounding.push(partial);
    loudest = Math.max(
      loudest,
      sounding.reduce((sum, { gain }) => sum + gain, 0),
    );
  }
  return loudest;
}

/**
 * The sinusoids of a plan's accompaniment from `fromMs` on, thinned out where
 * they would double the player.
 *
 * @param {Plan} plan Its notes and accompaniment are in order of onset.
 * @returns {Partial[]} In plan time, in order of onset.
 */
export function accompanimentPartials(plan, { fromMs, referenceHz }) {
  const claims = claimsOf(plan.notes);
  const partials = [];
  for (const note of plan.accompaniment) {
    const onsetMs = Math.max(fromMs, note.onsetMs);
    const detuned = note.targetCents / 100 - note.midi;
    drawbarsOf(note).forEach((midi, drawbar) => {
      const hz = midiToHz(midi + detuned, referenceHz);
      for (const span of unclaimed(onsetMs, endOf(note), claims.get(midi))) {
        partials.push({ hz, gain: DRAWBAR_GAINS[drawbar], ...span });
      }
    });
  }
  partials.sort((a, b) => a.onsetMs - b.onsetMs);
  const scale = PEAK / loudestOf(partials);
  partials.forEach((partial) => (partial.gain *= scale));
  return partials;
}
