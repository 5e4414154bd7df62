// Runs the app's code on a Hermes VM, which interprets it as a phone does.
import babel from '@babel/core';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'vite';

const ROOT = fileURLToPath(new URL('..', import.meta.url));
const BINARIES = {
  linux: 'linux64-bin/hermes',
  darwin: 'osx-bin/hermes',
  win32: 'win64-bin/hermes.exe',
};
const VM = join(
  ROOT,
  'node_modules/hermes-engine-cli',
  BINARIES[process.platform],
);

async function bundle(entry) {
  const [{ output }] = await build({
    root: ROOT,
    configFile: false,
    logLevel: 'error',
    define: { 'process.env.NODE_ENV': '"production"' },
    // As Metro does: a package's browser build may need what Hermes lacks.
    resolve: { mainFields: ['module', 'main'], conditions: ['react-native'] },
    build: {
      write: false,
      minify: false,
      lib: { entry, name: 'entry', formats: ['iife'] },
    },
  });
  return output[0].code;
}

// The second pass is for this VM, which is older than the phone's.
const PASSES = [
  {
    presets: [
      ['module:@react-native/babel-preset', { enableBabelRuntime: false }],
    ],
  },
  {
    plugins: [
      '@babel/plugin-transform-classes',
      '@babel/plugin-transform-block-scoping',
    ],
  },
];

function transform(code, pass) {
  return babel.transformSync(code, {
    cwd: ROOT,
    filename: 'bundle.js',
    babelrc: false,
    configFile: false,
    compact: true,
    sourceType: 'script',
    ...pass,
  }).code;
}

/**
 * Calls a module's default export on Hermes.
 *
 * @param {URL} entry The module. Its default export is a function.
 * @param {*} [data] The function's argument, as JSON: the VM reads no files.
 * @returns {Promise<*>} What the function returned or resolved to, through JSON.
 */
export async function runOnHermes(entry, data = null) {
  const code = PASSES.reduce(transform, await bundle(fileURLToPath(entry)));
  const argument = `JSON.parse(${JSON.stringify(JSON.stringify(data))})`;
  const call = `Promise.resolve((entry.default || entry)(${argument})).then(
    (result) => print(JSON.stringify([result])),
    (error) => setTimeout(() => { throw error; }, 0));`;
  const folder = mkdtempSync(join(tmpdir(), 'hermes-'));
  try {
    const file = join(folder, 'bundle.js');
    writeFileSync(file, `${code}\n${call}`);
    const output = execFileSync(VM, ['-O', '-w', file], {
      encoding: 'utf8',
      maxBuffer: Infinity,
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    return JSON.parse(output.trimEnd().split('\n').at(-1))[0];
  } finally {
    rmSync(folder, { recursive: true });
  }
}
