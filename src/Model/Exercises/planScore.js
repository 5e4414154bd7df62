import { targetPitches, tuningInEffect } from '../Instruments/targetPitch.js';
import { midiOf, spellAs } from '../Music/spelling.js';
import { beatsOf, offBeatStart } from './beats.js';
import { addFingering, notesOf, strokesOf, timed } from './strokes.js';
import { tempoMap } from './tempoMap.js';

/**
 * One line of written music. Times are in quarter notes from its start.
 *
 * @typedef {object} Score
 * @property {string} instrument
 * @property {string} level
 * @property {boolean} [isExercise] Not a piece.
 * @property {{at: number, bpm: number}[]} tempos
 * @property {{number: number, start: number, length: number, time: number[],
 *   fifths: number, events: Event[]}[]} bars Events fill a bar without a gap.
 *
 * @typedef {object} Event
 * @property {number} start
 * @property {number} duration 0 for a grace note.
 * @property {string[]} pitches Spellings: none for a rest, several for a chord.
 * @property {boolean} [tie] Tied to the next event.
 * @property {boolean} [slurred] Under one slur with the previous event.
 * @property {boolean} [grace]
 * @property {{actual: number, normal: number}} [tuplet]
 * @property {object} [place] A fingering that is fixed; see fingerLine.
 *
 * @typedef {object} Plan Everything that a session needs.
 * @property {import('./kinds.js').Exercise} exercise
 * @property {Score} score Its events have their fingering and, if scored, their
 *   `noteIndex` in `notes`.
 * @property {PlannedNote[]} notes The scored ones.
 * @property {Sound[]} unscored
 * @property {Sound[]} accompaniment
 * @property {?{midi: number, targetCents: number}} drone The tonic, at or
 *   under the first note.
 * @property {string} tuning The one in effect.
 * @property {object[]} beats See beatsOf.
 * @property {'timed'|'waiting'} pacing
 * @property {boolean} metronome
 * @property {number} bpm At the start.
 * @property {number} durationMs
 * @property {number} countInBars
 * @property {?number} sightBars How many bars ahead may be seen.
 *
 * @typedef {{midi: number, targetCents: number, onsetMs: number,
 *   durationMs: number}} Sound `targetCents` is its pitch: 6900 is the reference A.
 * @typedef {Sound & {index: number, spelling: string, start: number,
 *   string: number, finger: number, position: number, shifted: boolean}}
 *   PlannedNote On an open string, `position` is where the hand waits.
 */

/**
 * A copy of the score that planning may write into. When the music starts off
 * the beat, `lead` quarters of rest go before it, so that time 0 is a beat.
 */
function copyWithLead(score, lead) {
  const bars = score.bars.map((bar) => ({
    ...bar,
    start: bar.start + lead,
    events: bar.events.map((event) => ({
      ...event,
      start: event.start + lead,
    })),
  }));
  if (lead > 0) {
    bars[0].start = 0;
    bars[0].length += lead;
    bars[0].events.unshift({ start: 0, duration: lead, pitches: [] });
  }
  const tempos = score.tempos.map(({ at, bpm }) => ({
    at: at > 0 ? at + lead : 0,
    bpm,
  }));
  return { ...score, tempos, bars };
}

function droneFor({ drone, key }, [first], pitchOf) {
  if (!drone || !key || !first) {
    return null;
  }
  const midi = first.midi - ((first.midi - midiOf(`${key}0`)) % 12);
  return { midi, targetCents: pitchOf({ spelling: spellAs(key, midi) }) };
}

function endOf(sounds) {
  return sounds.reduce(
    (end, { onsetMs, durationMs }) => Math.max(end, onsetMs + durationMs),
    0,
  );
}

/**
 * Works out when each note and beat falls, how it is fingered, and which are
 * scored. Chords, grace notes, repeats under a slur, and notes that are out of
 * range or too short to hear are listed under `unscored`. The plan ends with
 * its last sound, so closing rests keep nobody waiting.
 *
 * @param {Score} written Left as it is.
 * @param {object} options
 * @param {import('./kinds.js').Exercise} options.exercise
 * @param {string} [options.run] See fingerLine.
 * @param {number} [options.countInBars] By default one, or none when waiting.
 * @param {number|null} [options.sightBars]
 * @param {{midi: number, spelling: string, start: number,
 *   duration: number}[]} [options.accompaniment] In quarters.
 * @returns {Plan}
 */
export function planScore(
  written,
  { exercise, run, countInBars = 1, sightBars = null, accompaniment = [] },
) {
  const { pacing = 'timed', metronome, position } = exercise.params;
  const isTimed = pacing === 'timed';
  const lead = offBeatStart(written.bars[0]);
  const score = copyWithLead(written, lead);
  const msAt = tempoMap(score.tempos);

  const strokes = strokesOf(score.bars);
  const avoidShifts = score.level === 'beginner' && !run;
  addFingering(strokes, score.instrument, { position, avoidShifts, run });
  const pitchOf = targetPitches(score.instrument, exercise.params);
  const { notes, unscored } = notesOf(strokes, msAt, pitchOf);
  const backing = accompaniment.map(({ midi, spelling, start, duration }) => ({
    midi,
    targetCents: pitchOf({ spelling }),
    ...timed(msAt, start + lead, start + lead + duration),
  }));

  const lastBar = score.bars[score.bars.length - 1];
  const durationMs =
    Math.max(endOf(notes), endOf(unscored), endOf(backing)) ||
    msAt(lastBar.start + lastBar.length);

  return {
    exercise,
    score,
    pacing,
    metronome: isTimed && Boolean(metronome),
    bpm: score.tempos[0].bpm,
    durationMs,
    countInBars: isTimed ? countInBars : 0,
    sightBars,
    notes,
    unscored,
    beats: beatsOf(score.bars, msAt).filter(({ ms }) => ms < durationMs - 1),
    accompaniment: backing,
    drone: droneFor(exercise.params, notes, pitchOf),
    tuning: tuningInEffect(score.instrument, exercise.params),
  };
}
