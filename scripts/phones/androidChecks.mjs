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

function checkBackups() {
  const { application } = readXml(join(MAIN, 'AndroidManifest.xml')).manifest;
  assert.equal(application.dataExtractionRules, '@xml/data_extraction_rules');
  assert.equal(application.fullBackupContent, '@xml/backup_rules');
  const rulesIn = (path, root) => readXml(join(MAIN, 'res', path))[root];
  const newest = rulesIn(
    'xml/data_extraction_rules.xml',
    'data-extraction-rules',
  );
  const [oldest, middle] = ['xml', 'xml-v28'].map((folder) =>
    rulesIn(`${folder}/backup_rules.xml`, 'full-backup-content'),
  );
  const domainsOf = (rules) => rules.map(({ domain }) => domain);
  for (const { include, exclude } of [newest['cloud-backup'], oldest]) {
    assert.equal(include, undefined, 'Cloud backups are on');
    assert.match(String(domainsOf(exclude)), /root,file,database/);
  }
  middle.include.forEach(({ requireFlags }) =>
    assert.equal(requireFlags, 'deviceToDeviceTransfer'),
  );
  assert.ok(domainsOf(newest['device-transfer'].include).includes('database'));
}

function checkRelease() {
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
  'Android passes data to a new phone, never to the cloud': checkBackups,
  'an Android release has no debug key': checkRelease,
  'every Android resource parses and resolves': checkResources,
};
