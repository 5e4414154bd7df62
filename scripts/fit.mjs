// Fits the scorer's weights to takes with known truth: see docs/scoring.md.
import { readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import {
  repeatExamples,
  strokeExamples,
  voiceExamples,
} from './fit/examples.mjs';
import { fitLogistic } from './fit/logistic.mjs';
import { readTake } from './score/readTake.mjs';

const MODELS = {
  voices: voiceExamples,
  repeats: repeatExamples,
  strokes: strokeExamples,
};
const USAGE = `Usage: npm run -s fit -- ${Object.keys(MODELS).join('|')} FOLDER...

Each folder holds takes as the score command reads them, and beside each a
TAKE.truth.json.`;
const TRUTH = '.truth.json';

function readJson(path) {
  return JSON.parse(readFileSync(path, 'utf8'));
}

/** A take with its truth. Its notes keep their times, even in Wait for me. */
function readKnownTake(stem) {
  const take = readTake(`${stem}.wav`);
  const { notes } = readJson(`${stem}.json`);
  take.exercise.notes.forEach((note, i) => Object.assign(note, notes[i]));
  return { ...take, truth: readJson(stem + TRUTH) };
}

function examplesIn(folder, examplesOf) {
  const path = resolve(process.env.INIT_CWD ?? '', folder);
  return readdirSync(path)
    .filter((name) => name.endsWith(TRUTH))
    .map((name) => join(path, name.replace(TRUTH, '')))
    .flatMap((stem) => examplesOf(readKnownTake(stem)));
}

function fit(examplesOf, folders) {
  const examples = folders.flatMap((folder) => examplesIn(folder, examplesOf));
  const trues = examples.filter(({ isTrue }) => isTrue).length;
  if (trues === 0 || trues === examples.length) {
    throw new Error('the takes must hold examples both for and against');
  }
  console.log(`// ${trues} examples for, ${examples.length - trues} against`);
  for (const [name, weight] of Object.entries(fitLogistic(examples))) {
    console.log(`${name}: ${Number(weight.toFixed(2))},`);
  }
}

const [model, ...folders] = process.argv.slice(2);
if (!Object.hasOwn(MODELS, model) || folders.length === 0) {
  console.error(USAGE);
  process.exit(2);
}
try {
  fit(MODELS[model], folders);
} catch (error) {
  console.error(`fit: ${error.message}`);
  process.exitCode = 1;
}
