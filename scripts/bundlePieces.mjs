// Parses assets/pieces/*.musicxml into modules, so that no phone has to.
// With --check it writes nothing, and fails if the modules are out of date.
import { deflateSync, strToU8 } from 'fflate';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename } from 'node:path';

import {
  createElementStream,
  ROLE,
} from '../src/Model/MusicXml/createElementStream.js';
import { attributeOf, nameOf, textOf } from '../src/Model/MusicXml/elements.js';
import { readMusicXml } from '../src/Model/MusicXml/readMusicXml.js';
import { sourceOf } from '../src/Model/MusicXml/sourceOf.js';
import { instrumentsFor } from '../src/Model/Pieces/lines.js';

const ASSETS = new URL('../assets/pieces/', import.meta.url);
const MODULES = new URL('../src/Model/Pieces/', import.meta.url);
const BANNER = '// Made from assets/pieces by `npm run pieces`. Do not edit.';

const HEADER_VOCABULARY = {
  roots: ['score-partwise'],
  roles: new Map([
    ['score-partwise', ROLE.container],
    ['work', ROLE.container],
    ['identification', ROLE.container],
    ['miscellaneous', ROLE.container],
    ['work-number', ROLE.plain],
    ['rights', ROLE.plain],
    ['source', ROLE.plain],
    ['miscellaneous-field', ROLE.withAttributes],
  ]),
};

/** What only bundled files say of themselves, by element or field name. */
function headerOf(bytes) {
  const header = {};
  createElementStream(HEADER_VOCABULARY, (element) => {
    header[attributeOf(element, 'name') ?? nameOf(element)] = textOf(element);
  }).push(bytes);
  return header;
}

/** "violin 0, viola -7" as {violin: 0, viola: -7}. */
function playsOf(text) {
  const pairs = text.split(', ').map((pair) => pair.split(' '));
  return Object.fromEntries(
    pairs.map(([kind, shift]) => [kind, Number(shift)]),
  );
}

async function describe(name) {
  const id = basename(name, '.musicxml');
  const bytes = readFileSync(new URL(name, ASSETS));
  const header = headerOf(bytes);
  const piece = await readMusicXml(sourceOf(bytes));
  const { title, composer, parts } = piece;
  const arranged = parts.map((part) => ({
    ...part,
    plays: playsOf(header[`plays-${part.partId}`]),
  }));
  const score = strToU8(JSON.stringify({ ...piece, id, parts: arranged }));
  return {
    entry: {
      id,
      title,
      composer,
      opus: header['work-number'],
      source: 'bundled',
      kind: header.kind,
      instrumentKinds: instrumentsFor({ parts: arranged }),
      difficulty: Number(header.difficulty),
      parts: arranged.map(({ partId, name: partName, plays }) => ({
        partId,
        name: partName,
        plays,
      })),
      isEnsemble: header.kind === 'ensemble',
    },
    credit: {
      title,
      composer,
      source: header.source,
      licence: header.rights,
      changes: header.changes,
    },
    score: [id, Buffer.from(deflateSync(score)).toString('base64')],
  };
}

function moduleText(name, value) {
  return `${BANNER}\nexport const ${name} = ${JSON.stringify(value, null, 2)};\n`;
}

const pieces = await Promise.all(readdirSync(ASSETS).sort().map(describe));
const all = (field) => pieces.map((piece) => piece[field]);
const modules = {
  catalogue: moduleText('BUNDLED_PIECES', all('entry')),
  credits: moduleText('PIECE_CREDITS', all('credit')),
  scores: moduleText('DEFLATED_SCORES', Object.fromEntries(all('score'))),
};

for (const [name, text] of Object.entries(modules)) {
  const file = new URL(`${name}.generated.js`, MODULES);
  if (!process.argv.includes('--check')) {
    writeFileSync(file, text);
  } else if (readFileSync(file, 'utf8') !== text) {
    console.error(`${name}.generated.js is out of date: run npm run pieces.`);
    process.exitCode = 1;
  }
}
