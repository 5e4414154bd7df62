// Runs the core of the app, as Metro bundles it, on a Hermes VM, and compares
// the results with Node's. A global that phones lack fails here.
import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';

import { microphoneSound } from '../src/Model/Timing/testing/simulateLoop.js';
import { runOnHermes } from './hermes.mjs';
import {
  inScratch,
  readText,
  releaseBundle,
  runChecks,
} from './phones/project.mjs';
import { loops, workload } from './phones/workload.mjs';

// The engines' sines and logarithms differ in their last digits.
const TOLERANCE = 1e-3;

function inEachEncoding() {
  const xml = readText(
    'assets/pieces/solo-bach-cello-3-bourree.musicxml',
  ).replace(/^<\?xml.*?\?>/, '');
  const declaring = (name) => `<?xml version="1.0" encoding="${name}"?>${xml}`;
  return [
    Buffer.from(declaring('UTF-8')),
    Buffer.from(`\ufeff${declaring('UTF-16')}`, 'utf16le'),
    Buffer.from(declaring('ISO-8859-1'), 'latin1'),
  ];
}

function hermesEntry() {
  const { file } = releaseBundle('scripts/phones/workload.mjs', 'android');
  const entry = inScratch('entry.mjs');
  writeFileSync(
    entry,
    `${readFileSync(file, 'utf8')}\nexport default globalThis.workload;`,
  );
  return pathToFileURL(entry);
}

/** Compares two JSON values, and returns how many plain values they hold. */
function compare(actual, expected, path) {
  if (expected !== null && typeof expected === 'object') {
    assert.deepEqual(
      Object.keys(actual ?? {}),
      Object.keys(expected),
      `The keys of ${path} differ`,
    );
    return Object.keys(expected).reduce(
      (count, key) =>
        count + compare(actual[key], expected[key], `${path}.${key}`),
      0,
    );
  }
  const areNumbers = [actual, expected].every(Number.isFinite);
  assert.ok(
    areNumbers ? Math.abs(actual - expected) < TOLERANCE : actual === expected,
    `${path} is ${actual} on Hermes and ${expected} on Node`,
  );
  return 1;
}

const input = {
  recordings: loops().map((loop) =>
    Buffer.from(microphoneSound(loop).buffer).toString('base64'),
  ),
  files: inEachEncoding().map((file) => file.toString('base64')),
};
const onNode = JSON.parse(JSON.stringify(workload(input)));
const onHermes = await runOnHermes(hermesEntry(), input);

await runChecks(
  Object.fromEntries(
    Object.keys(onNode).map((part) => [
      `${part} gives the same on Hermes as on Node`,
      () => `${compare(onHermes[part], onNode[part], 'result')} values`,
    ]),
  ),
);
