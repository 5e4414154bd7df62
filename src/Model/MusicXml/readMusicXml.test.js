import fc from 'fast-check';

import { createPacer } from './createPacer.js';
import { createPieceReader } from './createPieceReader.js';
import { MAX_FILE_BYTES, MAX_UNPACKED_BYTES } from './refusal.js';
import { read } from './testing/read.js';
import {
  archive,
  bytesOf,
  DUO,
  longScore,
  mxl,
  note,
  score,
} from './testing/writeMusicXml.js';

const ROOT = '<score-partwise';

function withDoctype(subset, xml = DUO) {
  return xml.replace(ROOT, `<!DOCTYPE score-partwise [${subset}]>${ROOT}`);
}

function declaring(encoding) {
  return DUO.replace('UTF-8', encoding);
}

/** Overwrites the unpacked size that an archive declares for its last entry. */
function declaringSize(bytes, size) {
  const buffer = Buffer.from(bytes);
  buffer.writeUInt32LE(size, buffer.lastIndexOf('PK\x01\x02') + 24);
  return buffer;
}

const DECORATED = withDoctype(
  `<!-- it's ]> --><!ENTITY % more SYSTEM "more.mod"><!ENTITY a "&#224;">`,
  DUO.replace('à deux', '&a;<![CDATA[ de]]><!-- </work> -->u&#x78;')
    .replace('<note>', `<?edit it's <note> ?><note id='a>b' >`)
    .replace('</note>', '</note\n>'),
);

describe('the same piece is read', () => {
  test.each([
    ['with a UTF-8 mark', `\ufeff${DUO}`],
    ['in UTF-16', Buffer.from(`\ufeff${declaring('UTF-16')}`, 'utf16le')],
    [
      'in big-endian UTF-16',
      Buffer.from(`\ufeff${declaring('UTF-16')}`, 'utf16le').swap16(),
    ],
    ['in Latin-1', Buffer.from(declaring('ISO-8859-1'), 'latin1')],
    ['in UTF-8 that claims to be UTF-16', declaring('UTF-16')],
    ['with Windows line ends', DUO.replace(/></g, '>\r\n<')],
    ['with padded values', DUO.replace(/>(\w+)</g, '>\n $1 <')],
    ['with comments, CDATA, entities and instructions', DECORATED],
    [
      'in a namespace',
      DUO.replace(/<(\/?)(\w)/g, '<$1m:$2').replace(
        ' version="4',
        ' xmlns:m="urn:m"$&',
      ),
    ],
    [
      'past foreign elements',
      DUO.replace('<note>', '<x:note><note/></x:note>$&'),
    ],
    [
      'past a long comment',
      DUO.replace('<part ', `<!--${'<'.repeat(1e5)}-->$&`),
    ],
    ['from an archive', mxl(DUO)],
    [
      'from the file that the container names',
      mxl(DUO, 'Noten/Stück.musicxml', { 'other.xml': longScore(9000) }),
    ],
    [
      'from an archive zipped by hand',
      archive({ '__MACOSX/a/._duo.xml': 'x'.repeat(9000), 'a/duo.XML': DUO }),
    ],
    [
      'from an archive with a damaged container',
      archive({ 'META-INF/container.xml': '<container', 'duo.xml': DUO }),
    ],
  ])('%s', async (_, content) => {
    expect(await read(content)).toEqual(await read(DUO));
  });

  test('wherever the bytes are cut', async () => {
    const bytes = bytesOf(DECORATED);
    const expected = await read(DUO);
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 120 }), (size) => {
        const reader = createPieceReader();
        const declarationEnd = DECORATED.indexOf('\n');
        reader.push(bytes.subarray(0, declarationEnd));
        for (let at = declarationEnd; at < bytes.length; at += size) {
          reader.push(bytes.subarray(at, at + size));
        }
        expect(reader.finish()).toEqual(expected);
      }),
      { seed: 1 },
    );
  });
});

test.each([
  ['empty', ''],
  ['tooLarge', new Uint8Array(MAX_FILE_BYTES + 1)],
  ['cutOff', DUO.slice(0, -20)],
  ['cutOff', DUO.replace('<note>', '<!-- $&')],
  ['malformed', DUO.replace('</note>', '</nose>')],
  ['malformed', DUO.replace('number="1"', 'number=1')],
  ['malformed', DUO + DUO],
  ['tooDeep', DUO.replace('<note>', '<a>'.repeat(1e5))],
  ['entities', withDoctype('<!ENTITY a "ha"><!ENTITY b "&a;&a;">')],
  ['entities', withDoctype('<!ENTITY part SYSTEM "part.xml">')],
  ['entities', withDoctype(`<!ENTITY a "${'ha'.repeat(500)}">`)],
  [
    'malformed',
    withDoctype(
      `<!ENTITY a "${'ha'.repeat(100)}">`,
      DUO.replace('deux', '&a;'.repeat(100)),
    ),
  ],
  ['notMusicXml', '<html><body>Not found</html>'],
  ['notMusicXml', '%PDF-1.7'],
  ['noParts', score({})],
  ['badValue', score({ Violin: [note('H4')] })],
  ['badValue', score({ Violin: [note('C4', -1)] })],
  ['badValue', score({ Violin: [note('C4', 1e9)] })],
  ['badValue', DUO.replace('<divisions>12', '<divisions>0')],
  ['tooComplex', score({ Violin: [note('C4', 1, '<chord/>'.repeat(9000))] })],
  ['badArchive', mxl(DUO).subarray(0, 400)],
  ['badArchive', declaringSize(mxl(DUO), 100)],
  ['noScoreInArchive', archive({ 'readme.txt': 'Hello' })],
  ['noScoreInArchive', mxl(DUO, '../score.xml')],
  ['unpacksTooLarge', mxl(new Uint8Array(MAX_UNPACKED_BYTES + 1))],
])('refusal %#: %s', async (refusal, content) => {
  await expect(read(content)).rejects.toMatchObject({ refusal });
});

test('progress rises to the end', async () => {
  const shares = [];
  await read(longScore(200000), { onProgress: (share) => shares.push(share) });
  expect(shares.length).toBeGreaterThan(2);
  expect(shares).toEqual([...shares].sort());
  expect(shares.pop()).toBe(1);
});

test('reading gives way to a timer, which can cancel it', async () => {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 0);
  await expect(
    read(longScore(MAX_FILE_BYTES), { pace: createPacer(controller.signal) }),
  ).rejects.toMatchObject({ isCancelled: true });
});
