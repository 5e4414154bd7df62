import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { basename, dirname, join, parse } from 'node:path';

import { XMLParser } from 'fast-xml-parser';

import { linkedLibraries } from './libraryChecks.mjs';
import { inProject, readText } from './project.mjs';

const MAIN = inProject('android/app/src/main');

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (name) => name === 'uses-permission',
});

function readXml(path) {
  return parser.parse(readFileSync(path, 'utf8'), true);
}

function filesUnder(folder, pattern) {
  return readdirSync(folder, { recursive: true })
    .filter((path) => pattern.test(path))
    .map((path) => join(folder, path));
}

function checkPermissions() {
  const declared = [
    MAIN,
    ...linkedLibraries().map(({ platforms }) =>
      join(platforms.android.sourceDir, 'src/main'),
    ),
  ]
    .flatMap((folder) => filesUnder(folder, /^AndroidManifest\w*\.xml$/))
    .flatMap((path) => readXml(path).manifest['uses-permission'] ?? []);
  const merged = new Set(declared.map(({ name }) => name));
  declared
    .filter(({ node }) => node === 'remove')
    .forEach(({ name }) => merged.delete(name));
  assert.deepEqual([...merged], ['android.permission.RECORD_AUDIO']);
}

function checkRelease() {
  const { application } = readXml(join(MAIN, 'AndroidManifest.xml')).manifest;
  assert.equal(application.allowBackup, 'false', 'Backups are on');
  const [, release] = /^ {8}release \{([^}]*)\}/m.exec(
    readText('android/app/build.gradle'),
  );
  assert.doesNotMatch(release, /debug/);
}

function resourcesIn(path) {
  const [kind] = basename(dirname(path)).split('-');
  if (kind !== 'values') {
    return [`@${kind}/${parse(path).name}`];
  }
  return Object.entries(readXml(path).resources).flatMap(([tag, values]) =>
    [values].flat().map(({ name }) => `@${tag}/${name}`),
  );
}

function checkResources() {
  const defined = filesUnder(join(MAIN, 'res'), /\.(xml|png)$/).flatMap(
    resourcesIn,
  );
  for (const path of filesUnder(MAIN, /\.xml$/)) {
    const used = JSON.stringify(readXml(path)).match(/@[a-z]+\/\w+/g) ?? [];
    // Names that begin with abc_ are AppCompat's.
    const missing = used.filter(
      (name) => !defined.includes(name) && !name.includes('/abc_'),
    );
    assert.deepEqual(missing, [], `${path} uses ${missing}`);
  }
}

export const androidChecks = {
  'Android asks only for the microphone': checkPermissions,
  'an Android release has no backups and no debug key': checkRelease,
  'every Android resource parses and resolves': checkResources,
};
