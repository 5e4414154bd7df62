// Collects the licence notices that the Licences screen shows. It runs after
// every install, so the list always matches what is in the build.
import { readFileSync, readdirSync, writeFileSync } from 'node:fs';

const root = new URL('..', import.meta.url);
const OUTPUT = new URL('src/Screens/Licences/licences.generated.json', root);

function readManifest(folder) {
  return JSON.parse(readFileSync(new URL('package.json', folder), 'utf8'));
}

/** Joins a notice's wrapped lines, so that a narrow screen can wrap them. */
function unwrap(text) {
  return text
    .trim()
    .split(/\s*\n\s*\n\s*/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' '))
    .join('\n\n');
}

function describe(name) {
  const folder = new URL(`node_modules/${name}/`, root);
  const { license, homepage = '' } = readManifest(folder);
  const file = readdirSync(folder).find((each) => /^licen[cs]e/i.test(each));
  const notice = file
    ? unwrap(readFileSync(new URL(file, folder), 'utf8'))
    : `${license}\n\n${homepage}`;
  return { name, licence: license, notice };
}

writeFileSync(
  OUTPUT,
  JSON.stringify({
    // VexFlow carries the font's outlines without its notice.
    font: [{ ...describe('@vexflow-fonts/bravura'), name: 'Bravura' }],
    libraries: Object.keys(readManifest(root).dependencies).map(describe),
  }),
);
