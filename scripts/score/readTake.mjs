// Reads and checks a recording and the exercise beside it.
import { readFileSync } from 'node:fs';
import { basename, resolve } from 'node:path';
import wavefile from 'wavefile';
import { INSTRUMENTS } from '../../src/Model/Instruments/instruments.js';
import { targetPitches } from '../../src/Model/Instruments/targetPitch.js';
import { keysOf, MODES } from '../../src/Model/Music/keys.js';
import { spellInKey } from '../../src/Model/Music/scales.js';
import { midiOf, spellMidi } from '../../src/Model/Music/spelling.js';
import { TUNINGS } from '../../src/Model/Music/tunings.js';

const MIN_SAMPLE_RATE = 16000;
const PACINGS = ['timed', 'waiting'];

function insist(condition, message) {
  if (!condition) {
    throw new Error(message);
  }
}

function insistOneOf(field, value, allowed) {
  insist(
    allowed.includes(value),
    `"${field}" must be one of ${allowed.join(', ')}`,
  );
}

function isPositive(value) {
  return Number.isFinite(value) && value > 0;
}

/** Runs `parse` on a file's bytes, naming the file in any failure. */
function read(path, parse) {
  try {
    // npm runs scripts from the project's root, not from where it was called.
    return parse(readFileSync(resolve(process.env.INIT_CWD ?? '', path)));
  } catch (error) {
    const reason = error.code === 'ENOENT' ? 'no such file' : error.message;
    throw new Error(`${path}: ${reason}`);
  }
}

/** The first channel as 16-bit samples. */
function parseWav(bytes) {
  const wav = new wavefile.WaveFile();
  try {
    wav.fromBuffer(bytes);
    if (wav.bitDepth !== '16') {
      wav.toBitDepth('16');
    }
  } catch (error) {
    throw new Error(`not a readable WAV file (${error.message})`);
  }
  const { sampleRate, numChannels } = wav.fmt;
  insist(
    sampleRate >= MIN_SAMPLE_RATE,
    `the sample rate must be at least ${MIN_SAMPLE_RATE} Hz`,
  );
  const channels = wav.getSamples(false, Int16Array);
  const samples = numChannels > 1 ? channels[0] : channels;
  insist(samples.length > 0, 'holds no sound');
  return { sampleRate, samples };
}

function parseNote({ midi, onsetMs, durationMs, skipAtMs }, index, pacing) {
  if (pacing === 'waiting') {
    insist(isPositive(midi), `note ${index} needs "midi"`);
    insist(
      skipAtMs === undefined || Number.isFinite(skipAtMs),
      `"skipAtMs" of note ${index} must be a number`,
    );
    return { midi, skipAtMs };
  }
  insist(
    isPositive(midi) && Number.isFinite(onsetMs) && isPositive(durationMs),
    `note ${index} needs "midi", "onsetMs" and a positive "durationMs"`,
  );
  return { midi, onsetMs, durationMs };
}

/** Gives a note of the exercise its pitch in the exercise's tuning. */
function tunerOf({ instrument, tuning = 'equal', key, mode = 'major' }) {
  insistOneOf('tuning', tuning, TUNINGS);
  if (tuning === 'equal') {
    return ({ midi }) => 100 * midi;
  }
  insistOneOf('mode', mode, MODES);
  if (key !== undefined) {
    insistOneOf('key', key, keysOf(mode));
  }
  const pitchOf = targetPitches(instrument, { tuning, key, mode });
  return ({ midi, spelling, finger }, index) => {
    insist(Number.isInteger(midi), `"midi" of note ${index} must be whole`);
    const name =
      spelling ?? (key ? spellInKey(midi, key, mode) : spellMidi(midi));
    insist(
      typeof name === 'string' && midiOf(name) === midi,
      `"spelling" of note ${index} must name its "midi", as "F#4" does 66`,
    );
    const string = INSTRUMENTS[instrument].strings.indexOf(midi);
    insist(finger !== 0 || string >= 0, `note ${index} is no open string`);
    return pitchOf({ spelling: name, string, finger });
  };
}

function parseExercise(bytes) {
  const exercise = JSON.parse(bytes.toString()) ?? {};
  const { instrument, referenceHz, toleranceCents } = exercise;
  const { notes, clicksMs = [], pacing = 'timed' } = exercise;
  insistOneOf('instrument', instrument, Object.keys(INSTRUMENTS));
  insistOneOf('pacing', pacing, PACINGS);
  insist(isPositive(referenceHz), '"referenceHz" must be a positive number');
  insist(
    isPositive(toleranceCents),
    '"toleranceCents" must be a positive number',
  );
  insist(Array.isArray(notes), '"notes" must be a list');
  insist(
    Array.isArray(clicksMs) && clicksMs.every(Number.isFinite),
    '"clicksMs" must be a list of numbers',
  );
  const pitchOf = tunerOf(exercise);
  return {
    instrument,
    referenceHz,
    toleranceCents,
    clicksMs: clicksMs.toSorted((a, b) => a - b),
    pacing,
    notes: notes.map((note, index) => ({
      ...parseNote(note ?? {}, index, pacing),
      targetCents: pitchOf(note, index),
    })),
  };
}

/** @throws An error that names the file and its fault. */
export function readTake(path) {
  const stem = path.replace(/\.wav$/i, '');
  return {
    name: basename(stem),
    ...read(path, parseWav),
    exercise: read(`${stem}.json`, parseExercise),
  };
}
