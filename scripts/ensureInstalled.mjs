// Installs the dependencies unless they are there, so that one command is
// enough on a fresh clone.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

const root = new URL('..', import.meta.url);
const has = (path) => existsSync(new URL(path, root));

if (!has('node_modules/.package-lock.json')) {
  // `npm pack` leaves the lock file out.
  const verb = has('package-lock.json') ? 'ci' : 'install';
  const { status } = spawnSync(
    `npm ${verb} --include=dev --no-audit --no-fund`,
    {
      cwd: root,
      shell: true,
      // Standard output belongs to the command that follows.
      stdio: ['ignore', process.stderr, process.stderr],
    },
  );
  process.exit(status ?? 1);
}
