import { read } from '../MusicXml/testing/read.js';
import { note, score } from '../MusicXml/testing/writeMusicXml.js';
import { importedEntry } from './importedEntry.js';

async function entryOf({ title = '', header = '', bar = note('A4') }) {
  const xml = score({ Violin: [bar] }, { title }).replace(
    '</work>',
    `</work>${header}`,
  );
  return importedEntry(await read(xml), 'Lesson 3.mxl', 'violin');
}

function credit(type, words) {
  return `<credit page="1"><credit-type>${type}</credit-type><credit-words>${words}</credit-words></credit>`;
}

test.each([
  ['Titles and names', '', 'Titles and names'],
  ['Unbenannte Partitur', '', 'Lesson 3'],
  ['Untitled score', '<movement-title>Gigue</movement-title>', 'Gigue'],
  [
    'Untitled score',
    credit('subtitle', 'Slow') + credit('title', 'Air'),
    'Air',
  ],
  ['', credit('title', 'Title') + credit('composer', 'Sor'), 'Lesson 3'],
  ['&lt;b&gt;{{a}} &amp;amp; $t(b)', '', '<b>{{a}} &amp; $t(b)'],
])(
  'the title "%s" with "%s" is listed as "%s"',
  async (title, header, listed) => {
    expect((await entryOf({ title, header })).title).toBe(listed);
  },
);

test("a program's stand-in for the composer is left out", async () => {
  const header = '<creator type="composer">Composer / arranger</creator>';
  expect((await entryOf({ header })).composer).toBe('');
});

test.each([
  ['rests', note(null)],
  ['grace notes', note('A4', 0, '<grace/>')],
  ['notes without a duration', note('A4', '')],
  ['percussion', '<note><unpitched/><duration>12</duration></note>'],
])('a score of only %s is refused', async (_, bar) => {
  await expect(entryOf({ bar })).rejects.toMatchObject({ refusal: 'noNotes' });
});
