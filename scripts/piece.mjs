// Prints what the app's reader makes of MusicXML files, a JSON line for each.
import { basename, resolve } from 'node:path';

import { openFile } from '../src/Device/files.node.js';
import { readMusicXml } from '../src/Model/MusicXml/readMusicXml.js';
import { soundingNotes } from '../src/Model/Pieces/soundingNotes.js';
import { tempoChanges } from '../src/Model/Pieces/timeline.js';

const USAGE = 'usage: npm run -s piece -- FILE...';

function rounded(quarters) {
  return Number(quarters.toFixed(6));
}

async function describe(path) {
  // npm runs scripts from the project's root, not from where it was called.
  const file = await openFile(resolve(process.env.INIT_CWD ?? '', path));
  const piece = await readMusicXml(file);
  return {
    title: piece.title,
    bpm: tempoChanges(piece)[0]?.bpm ?? null,
    parts: piece.parts.map((part) => ({
      partId: part.partId,
      name: part.name,
      notes: soundingNotes(part).map(({ midi, start, duration }) => ({
        midi,
        onset: rounded(start),
        duration: rounded(duration),
      })),
    })),
  };
}

const paths = process.argv.slice(2);
if (paths.length === 0 || paths.includes('--help')) {
  console.error(USAGE);
  process.exit(2);
}
for (const path of paths) {
  const result = await describe(path).catch(({ message }) => ({
    error: message,
  }));
  console.log(JSON.stringify({ file: basename(path), ...result }));
}
