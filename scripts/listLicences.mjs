// Collects the licence notices that the Licences screen shows. It runs after
// every install, so the list always matches what is in the build.
import { existsSync, readFileSync, readdirSync, writeFileSync } from 'node:fs';

const root = new URL('..', import.meta.url);
const OUTPUT = new URL('src/Screens/Licences/licences.generated.json', root);

// Libraries depend on these only to build or debug, so they don't ship.
// `check:phones` fails if a release bundle has a package that is not listed.
const TOOLS = [
  /^@babel\/(?!runtime$)|^babel-plugin-|^@jridgewell\/|^@types\//,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(commander|convert-source-map|hermes-compiler|metro-source-map)$/,
  /^(react-devtools-core|tinyglobby|ws|yargs)$/,
];

// Where a package has no notice, the licence's text comes from another one.
const HAS_THE_TEXT = {
  MIT: 'react',
  ISC: 'semver',
  'Apache-2.0': '@playwright/test',
};
const TERMS =
  /Permission (is hereby granted|to use)[^]*|Apache License[^]*END OF TERMS AND CONDITIONS/;
const README_SECTION = /^#+ *licen[cs]e *\n([^]*?)(?=^#|$(?![^]))/im;

// The notices of what a package wraps, which open one of its files.
const WRAPPED = { '@sqlite.org/sqlite-wasm': 'sqlite-wasm/jswasm/sqlite3.mjs' };

function readManifest(folder) {
  return JSON.parse(readFileSync(new URL('package.json', folder), 'utf8'));
}

function readMatching(folder, pattern) {
  const file = readdirSync(folder).find((each) => pattern.test(each));
  return file ? readFileSync(new URL(file, folder), 'utf8') : '';
}

/** The folder of a package as Node finds it from another's. */
function folderOf(name, from = root) {
  const folder = new URL(`node_modules/${name}/`, from);
  return existsSync(folder) || from.href === root.href
    ? folder
    : folderOf(name, new URL('..', from));
}

/** Joins a notice's wrapped lines, so that a narrow screen can wrap them. */
function unwrap(text) {
  return text
    .trim()
    .split(/\s*\n\s*\n\s*/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' '))
    .join('\n\n');
}

function ownNotice(folder) {
  return readMatching(folder, /^(mit-)?licen[cs]e/i);
}

/** A notice from a package's README and author, and its licence's terms. */
function assembledNotice(folder, { name, license, author }) {
  const [, section = ''] =
    README_SECTION.exec(readMatching(folder, /^readme/i)) ?? [];
  if (TERMS.test(section)) {
    return section;
  }
  if (!HAS_THE_TEXT[license]) {
    throw new Error(`${name} has no notice for its licence, ${license}.`);
  }
  const [terms] = TERMS.exec(ownNotice(folderOf(HAS_THE_TEXT[license])));
  return [license, author?.name ?? author, terms].filter(Boolean).join('\n\n');
}

function wrappedNotice(folder, name) {
  const source = readFileSync(new URL(WRAPPED[name], folder), 'utf8');
  return source.slice(2, source.indexOf('*/')).replace(/^ ?\*\*/gm, '');
}

function describe(folder) {
  const manifest = readManifest(folder);
  const { name, license } = manifest;
  const notices = [
    name in WRAPPED ? wrappedNotice(folder, name) : '',
    ownNotice(folder) || assembledNotice(folder, manifest),
  ];
  return { name, licence: license, notice: unwrap(notices.join('\n\n')) };
}

/** Adds the folders of all that a package needs, however indirectly. */
function addDependencies(folder, found = new Set()) {
  Object.keys(readManifest(folder).dependencies ?? {})
    .filter((name) => !TOOLS.some((tool) => tool.test(name)))
    .map((name) => folderOf(name, folder))
    .forEach((dependency) => {
      if (!found.has(dependency.href)) {
        addDependencies(dependency, found.add(dependency.href));
      }
    });
  return found;
}

const shipped = [...addDependencies(root)].map((href) =>
  describe(new URL(href)),
);
const byName = new Map(shipped.map((library) => [library.name, library]));
const libraries = [...byName.keys()].sort().map((name) => byName.get(name));
// VexFlow carries the font's outlines without its notice.
const font = [
  { ...describe(folderOf('@vexflow-fonts/bravura')), name: 'Bravura' },
];

writeFileSync(OUTPUT, JSON.stringify({ font, libraries }));
