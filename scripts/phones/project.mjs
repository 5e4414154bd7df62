import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));

export function inProject(...parts) {
  return join(ROOT, ...parts);
}

export function readText(...parts) {
  return readFileSync(inProject(...parts), 'utf8');
}

const SCRATCH = mkdtempSync(join(tmpdir(), 'phones-'));
process.on('exit', () => rmSync(SCRATCH, { recursive: true }));

/** A path in a temporary folder that goes when the script ends. */
export function inScratch(name) {
  return join(SCRATCH, name);
}

/** Runs React Native's command line, and returns what it printed. */
export function reactNative(...args) {
  const cli = inProject('node_modules/react-native/cli.js');
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [cli, ...args],
    {
      cwd: ROOT,
      encoding: 'utf8',
      maxBuffer: Infinity,
    },
  );
  if (status !== 0) {
    throw new Error(`react-native ${args[0]} failed:\n${stderr}`);
  }
  return stdout;
}

/**
 * Bundles for a release, as the Xcode and Gradle builds do.
 *
 * @returns {{file: string, sources: string[]}} The bundle and its modules.
 */
export function releaseBundle(entry, platform) {
  const file = inScratch(`${platform}.bundle.js`);
  reactNative(
    'bundle',
    `--entry-file=${entry}`,
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${file}`,
    `--sourcemap-output=${file}.map`,
  );
  const { sources } = JSON.parse(readFileSync(`${file}.map`, 'utf8'));
  return { file, sources };
}

/** Runs checks, given by name, and fails the script if any of them throws. */
export async function runChecks(checks) {
  for (const [name, check] of Object.entries(checks)) {
    try {
      const detail = await check();
      console.log(`ok    ${name}${detail ? ` (${detail})` : ''}`);
    } catch (error) {
      console.log(`FAIL  ${name}\n${error.message}\n`);
      process.exitCode = 1;
    }
  }
}
