import { soundingNotes } from '../Pieces/soundingNotes.js';
import { tempoChanges } from '../Pieces/timeline.js';
import { read } from './testing/read.js';
import {
  attributes,
  backup,
  DIVISIONS,
  note,
  quarters,
  score,
  TIE,
  time,
} from './testing/writeMusicXml.js';

const CHORD = '<chord/>';

function pieceOf(...bars) {
  return read(score({ Violin: bars }));
}

function listed(part) {
  return soundingNotes(part)
    .map(({ midi, start, duration }) => `${midi}@${start}+${duration}`)
    .join(' ');
}

function transpose(chromatic, more = '', staff = '') {
  return attributes(
    `<transpose ${staff}><chromatic>${chromatic}</chromatic>${more}</transpose>`,
  );
}

function metronome(unit, count) {
  return `<direction><direction-type><metronome>${unit}<per-minute>${count}</per-minute></metronome></direction-type></direction>`;
}

describe('notes, as midi@start+duration', () => {
  test.each([
    ['rests take time', [note(null) + note('F#4', 6)], '66@1+0.5'],
    ['a pickup stays short', [note('C4'), note('D4')], '60@0+1 62@1+1'],
    [
      'a chord takes the time of its first note',
      [note('E4') + note('C4', 24, CHORD) + note('G4')],
      '60@0+2 64@0+1 67@1+1',
    ],
    [
      'grace notes take no time and cue notes do',
      [note('B3', 6, '<grace/>') + note('C4', 12, '<cue/>') + note('D4')],
      '62@1+1',
    ],
    [
      'unpitched notes take time',
      [`<note><unpitched/><duration>12</duration></note>${note('D4')}`],
      '62@1+1',
    ],
    [
      'a backup stops at the barline',
      [note('C4'), note('D4') + backup(9999) + note('F4')],
      '60@0+1 62@1+1 65@1+1',
    ],
    [
      'a forward lengthens the bar',
      [`<forward><duration>24</duration></forward>${backup(24)}`, note('D4')],
      '62@2+1',
    ],
    [
      'divisions may change in a bar',
      [note('C4') + attributes('<divisions>2</divisions>') + note('D4', 1)],
      '60@0+1 62@1+0.5',
    ],
    [
      'a transposition may include octaves',
      [transpose(-2, '<octave-change>-1</octave-change>') + note('D5')],
      '60@0+1',
    ],
    [
      'a numbered transposition holds for its staff',
      [
        transpose(-12, '', 'number="1"') +
          note('C5') +
          note('C5', 12, '<staff>2</staff>'),
      ],
      '60@0+1 72@1+1',
    ],
    [
      'ties chain over barlines without a stop mark',
      [note('C4', 12, TIE), note('C4', 12, TIE), note('C4') + note('C4')],
      '60@0+3 60@3+1',
    ],
    [
      'a tie may be marked by <tied> alone',
      [
        note('C4', 12, '<notations><tied type="start"/></notations>') +
          note('C4'),
      ],
      '60@0+2',
    ],
    [
      'a tie to nothing is ignored',
      [note('C4', 12, TIE) + note(null) + note('C4')],
      '60@0+1 60@2+1',
    ],
    [
      'a tie prefers a marked note to its own voice',
      [
        note('C4', 12, TIE),
        note('C4') +
          backup(12) +
          note('C4', 24, '<tie type="stop"/><voice>2</voice>'),
      ],
      '60@0+3 60@1+1',
    ],
  ])('%s', async (_, bars, expected) => {
    expect(listed((await pieceOf(...bars)).parts[0])).toBe(expected);
  });
});

test.each([
  ['no mark', '', undefined],
  ['a sound', '<sound tempo="71.5"/>', 71.5],
  [
    'a dotted beat',
    metronome('<beat-unit>quarter</beat-unit><beat-unit-dot/>', 100),
    150,
  ],
  [
    'words round the count',
    metronome('<beat-unit>half</beat-unit>', 'c. 60'),
    120,
  ],
  [
    'a sound beside a mark',
    `${metronome('<beat-unit>quarter</beat-unit>', 60)}<sound tempo="66"/>`,
    66,
  ],
  ['a tempo of zero', '<sound tempo="0"/>', undefined],
])('the tempo with %s', async (_, mark, bpm) => {
  expect(tempoChanges(await pieceOf(mark + note('C4')))[0]?.bpm).toBe(bpm);
});

test.each([
  [time('3+2', 8), [5, 8]],
  [time(3, 8).replace('</time>', time(2, 4).replace('<time>', '')), [7, 8]],
  ['<time><senza-misura/></time>', [4, 4]],
  [time(4, 0), [4, 4]],
])('%s is counted as %j', async (written, expected) => {
  const { parts } = await pieceOf(attributes(written) + note('C4'));
  expect(parts[0].bars[0].time).toEqual(expected);
});

test('a timewise score keeps a part in step when a measure omits it', async () => {
  const { title, parts } = await read(`<score-timewise>
    <work><work-title>Suite</work-title></work>
    <movement-title>Air</movement-title>
    <part-list>
      <score-part id="A"><part-name>First\n violin</part-name></score-part>
      <score-part id="B"><part-name>Bass</part-name></score-part>
    </part-list>
    <measure number="1"><part id="A">${DIVISIONS}${note('C4')}</part></measure>
    <measure number="2">
      <part id="A">${note('D4')}</part>
      <part id="B">${DIVISIONS}${note('G2')}</part>
    </measure>
  </score-timewise>`);
  expect(title).toBe('Suite, Air');
  expect(parts.map(({ name }) => name)).toEqual(['First violin', 'Bass']);
  expect(listed(parts[0])).toBe('60@0+1 62@1+1');
  expect(parts[1].notes[0].bar).toBe(1);
});

test('a part without an id takes it from the part list', async () => {
  const xml = score({ Violin: [note('C4')] }).replace('<part id="P1"', '<part');
  expect((await read(xml)).parts).toMatchObject([
    { partId: 'P1', name: 'Violin' },
  ]);
});

test('the second half of a split bar keeps its number', async () => {
  const xml = score({ Violin: Array(4).fill(quarters('C4')) }, { firstBar: 0 });
  const { parts } = await read(xml.replace('"2"', '"X1" implicit="yes"'));
  expect(parts[0].bars.map(({ number }) => number)).toEqual([0, 1, 1, 2]);
});
