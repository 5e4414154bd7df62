// Installs the dependencies unless they are up to date, so that one command is
// enough on a fresh clone or after a pull. Each install runs it with --record.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';

const inRoot = (path) => new URL(`../${path}`, import.meta.url);
const RECORD = inRoot('node_modules/.installed-from');
// `npm pack` leaves the lock file out.
const hasLock = existsSync(inRoot('package-lock.json'));

const wanted = readdirSync(inRoot('patches'))
  .map((name) => `patches/${name}`)
  .concat(hasLock ? 'package-lock.json' : 'package.json')
  .reduce(
    (hash, path) => hash.update(readFileSync(inRoot(path))),
    createHash('sha1'),
  )
  .digest('hex');

if (process.argv.includes('--record')) {
  writeFileSync(RECORD, wanted);
} else if (!existsSync(RECORD) || readFileSync(RECORD, 'utf8') !== wanted) {
  const { status } = spawnSync(
    `npm ${hasLock ? 'ci' : 'install'} --include=dev --no-audit --no-fund`,
    {
      cwd: inRoot(''),
      shell: true,
      // Standard output belongs to the command that follows.
      stdio: ['ignore', process.stderr, process.stderr],
    },
  );
  process.exit(status ?? 1);
}
