// What checkHermes.mjs runs on both engines. It may use only what a phone has.
import base64 from 'base64-js';

import { defaultExercise } from '../../src/Model/Exercises/defaultExercise.js';
import { planExercise } from '../../src/Model/Exercises/planExercise.js';
import { INSTRUMENTS } from '../../src/Model/Instruments/instruments.js';
import { createPieceReader } from '../../src/Model/MusicXml/createPieceReader.js';
import { engraveBar } from '../../src/Model/Notation/engrave.js';
import { layoutScore } from '../../src/Model/Notation/layoutScore.js';
import { pieceExercise } from '../../src/Model/Pieces/pieceExercise.js';
import { planPiece } from '../../src/Model/Pieces/planPiece.js';
import { readBundledPiece } from '../../src/Model/Pieces/readBundledPiece.js';
import { decodePcm } from '../../src/Model/Pitch/pcm.js';
import { firstSettings } from '../../src/Model/Settings/settings.js';
import {
  loopFor,
  runLoop,
} from '../../src/Model/Timing/testing/simulateLoop.js';

const ENSEMBLE = 'ensemble-bach-air';

function planFor(type, instrument, choices) {
  const settings = { ...firstSettings('en'), instrument, level: 'advanced' };
  return planExercise(defaultExercise(type, settings, choices));
}

function readPiece(bytes) {
  const reader = createPieceReader();
  reader.push(bytes);
  return reader.finish();
}

function engrave({ score }) {
  const layout = layoutScore(score);
  return layout.bars.map((_, index) => engraveBar(layout, index));
}

/** The two sessions that the scorer is given, from `loopFor`. */
export function loops() {
  const piece = readBundledPiece(ENSEMBLE);
  const exercise = pieceExercise(piece, 'orchestra', 'violin', {
    barFrom: 1,
    barTo: 3,
  });
  const plans = [
    planFor('scale', 'cello', { octaves: 1, bpm: 120, pacing: 'timed' }),
    planPiece(piece, exercise, 'advanced'),
  ];
  return plans.map((plan) =>
    loopFor(plan, {
      played: plan.notes.map((note, index) => ({
        ...note,
        cents: [0, 30, -30][index % 3],
      })),
    }),
  );
}

/**
 * @param {string[]} input.recordings Base64 PCM, one for each of `loops()`.
 * @param {string[]} input.files Base64 MusicXML files.
 */
export function workload({ recordings, files }) {
  const sessions = loops();
  const exercises = Object.keys(INSTRUMENTS).flatMap((instrument) => [
    planFor('scale', instrument, {
      key: 'G#',
      mode: 'melodicMinor',
      direction: 'upDown',
    }),
    planFor('random', instrument, { seed: 1234 }),
  ]);
  return {
    'the exercise planner': exercises,
    'the scorer': sessions.map(
      (loop, index) => runLoop(loop, decodePcm(recordings[index])).verdicts,
    ),
    'the engraver': [...exercises, sessions[1].plan].map(engrave),
    'the MusicXML reader': files.map((file) =>
      readPiece(base64.toByteArray(file)),
    ),
  };
}

// A Metro bundle exports nothing, so this is the way into it.
globalThis.workload = workload;
