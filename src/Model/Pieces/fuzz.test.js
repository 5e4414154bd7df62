import { seededRandom } from '../Music/random.js';
import { REFUSALS } from '../MusicXml/refusal.js';
import { read } from '../MusicXml/testing/read.js';
import {
  attributes,
  backup,
  bytesOf,
  mxl,
  note,
  quarters,
  score,
  TIE,
  time,
} from '../MusicXml/testing/writeMusicXml.js';
import { importedEntry } from './importedEntry.js';
import { linesFor } from './lines.js';
import { pieceExercise } from './pieceExercise.js';
import { planPiece } from './planPiece.js';
import { faultsOf } from './testing/faultsOf.js';

const RUNS = Number(process.env.FUZZ_RUNS ?? 1000);

const TRIPLET =
  '<time-modification><actual-notes>3</actual-notes><normal-notes>2</normal-notes></time-modification>';
const SLUR = '<notations><slur type="start"/></notations>';
const SIGNATURES = attributes(
  `<key><fifths>2</fifths></key>${time(3, 4)}<clef number="2"><sign>F</sign></clef>` +
    '<transpose><diatonic>-1</diatonic><chromatic>-2</chromatic></transpose>',
);
const ORIGINAL = score({
  Violin: [
    `${SIGNATURES}<sound tempo="90"/>${note('A4', 6, SLUR)}`,
    note('B4', 0, '<grace/>') + note('F#4', 4, TRIPLET).repeat(3),
    `${note('D5', 36, TIE)}${backup(24)}${note('Bb3', 12, '<staff>2</staff>')}`,
    `${note('D5') + note('G4', 12, '<chord/>')}<sound tempo="60"/>${note(null)}`,
  ],
  Viola: [note('G3', 6), quarters('A3 B3 C4'), note('D4', 36, TIE)],
});

const VALUES = [
  '',
  '0',
  '1',
  '3',
  '7',
  '-1',
  '0.001',
  '2.5',
  '999',
  '1e99',
  'x',
];

function mutators(random) {
  const below = (count) => Math.floor(random() * count);
  const oneOf = (items) => items[below(items.length)];
  const replacing = (pattern, change) => (xml) => {
    const { 0: found, index } = oneOf([...xml.matchAll(pattern)]);
    return (
      xml.slice(0, index) + change(found) + xml.slice(index + found.length)
    );
  };
  const ELEMENT = /<(note|backup|attributes|measure)[ >].*?<\/\1>/g;
  const edits = [
    replacing(/(?<=[>"])-?\d+(?=[<"])/g, () => oneOf(VALUES)),
    replacing(/(?<=<duration>)[^<]*/g, () => below(50)),
    replacing(/<([\w-]+)>[^<]*<\/\1>|<[^<>]*\/>/g, () => ''),
    replacing(ELEMENT, () => ''),
    replacing(ELEMENT, (element) => element + element),
  ];
  const edit = (xml) => oneOf(edits)(xml);
  const damage = (bytes) => {
    const at = below(bytes.length);
    const before = bytes.subarray(0, at);
    return Buffer.concat(
      oneOf([
        [before],
        [before, Uint8Array.of(below(256)), bytes.subarray(at + 1)],
        [before, bytes.subarray(below(bytes.length))],
      ]),
    );
  };
  return {
    values: () => edit(edit(edit(ORIGINAL))),
    bytes: () => damage(bytesOf(ORIGINAL)),
    archives: () => damage(mxl(ORIGINAL)),
  };
}

async function faultsOfImporting(content) {
  let piece;
  try {
    piece = await read(content);
    importedEntry(piece, 'file.xml', 'violin');
  } catch (error) {
    return error.refusal in REFUSALS ? [] : [error.stack];
  }
  return linesFor(piece, 'violin').flatMap((line) => {
    const exercise = pieceExercise(piece, 'orchestra', 'violin', line);
    return faultsOf(planPiece(piece, exercise, 'advanced'));
  });
}

test.each(['values', 'bytes', 'archives'])(
  'with mutated %s, a file is refused with a cause or can be played',
  async (kind) => {
    for (let seed = 0; seed < RUNS; seed++) {
      const content = mutators(seededRandom(seed))[kind]();
      const faults = await faultsOfImporting(content);
      expect({ seed, faults }).toEqual({ seed, faults: [] });
    }
  },
);
