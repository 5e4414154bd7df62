// Fits the scorer's weights to takes with known truth: see docs/scoring.md.
import { readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { repeatExamples, voiceExamples } from './fit/examples.mjs';
import { fitLogistic } from './fit/logistic.mjs';
import { readTake } from './score/readTake.mjs';

const MODELS = { voices: voiceExamples, repeats: repeatExamples };
const USAGE = `Usage: npm run -s fit -- ${Object.keys(MODELS).join('|')} FOLDER...

Each folder holds takes as the score command reads them, and beside each a
TAKE.truth.json.`;
const TRUTH = '.truth.json';

function examplesIn(folder, examplesOf) {
  const path = resolve(process.env.INIT_CWD ?? '', folder);
  return readdirSync(path)
    .filter((name) => name.endsWith(TRUTH))
    .flatMap((name) =>
      examplesOf({
        ...readTake(join(path, name.replace(TRUTH, '.wav'))),
        truth: JSON.parse(readFileSync(join(path, name), 'utf8')),
      }),
    );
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
