import { layoutScore } from './layoutScore.js';
import { scoreOf } from './testing/scores.js';
import { DOWN, UP } from './units.js';

const SIGNS = { '-2': 'bb', '-1': 'b', 0: 'n', 1: '#', 2: 'x' };

function barsOf(lines, options) {
  return layoutScore(scoreOf(lines, options)).bars;
}

/** A word for each symbol, with `|` between bars. */
function spell(lines, word, options) {
  return barsOf(lines, options)
    .map(({ symbols }) => symbols.map(word).join(' '))
    .join(' | ');
}

function quarters(notes) {
  return [notes.replace(/\S+/g, '$&:1')];
}

describe('note values', () => {
  const value = (symbol) =>
    (symbol.isRest ? 'r' : '') +
    4 / symbol.value +
    '.'.repeat(symbol.dots) +
    (symbol.tuplet ? `/${symbol.tuplet.actual}` : '') +
    (symbol.heads[0]?.tiedTo ? '~' : '');

  test.each([
    ['dots', ['C5:3/2 C5:1/2 C5:7/4 C5:1/4'], '4. 8 4.. 16'],
    ['a length with no symbol', ['C5:5/2 r:3/2'], '2~ 8 r8 r4'],
    ['a rest, by the beats', ['C5:1 r:3'], '4 r4 r2'],
    ['a rest in 6/8', ['6/8 C5:1/2 r:5/2'], '8 r8 r8 r4.'],
    ['a long note in 9/8', ['9/8 C5:9/2'], '2.~ 4.'],
    ['a silent bar', ['3/4 r:1 r:2'], 'r1'],
    ['a silent pickup', ['r:1', 'C5:4'], 'r4 | 1'],
    ['triplets that are not marked', ['1/4 C5:2/3 r:1/3'], '4/3 r8/3'],
    ['a tie over a barline', ['C5:4~', 'C5:4'], '1~ | 1'],
    ['no tie to another pitch', ['C5:4~', 'D5:4~'], '1 | 1'],
  ])('show %s', (_, lines, expected) => {
    expect(spell(lines, value)).toBe(expected);
  });
});

describe('accidentals', () => {
  const sign = ({ heads }) => SIGNS[heads[0].accidental] ?? '-';

  test.each([
    ['are not repeated from the key', ['k2 F#4:2 C#5:2'], '- -'],
    ['last to the barline', ['G#4:2 G#4:2', 'G#4:4'], '# - | #'],
    ['are cancelled', ['k-1 B4:2 Bb4:2'], 'n b'],
    ['hold for one octave', ['F#4:2 F#5:2'], '# #'],
    [
      'remind in the next bar only',
      ['F#4:2 G#4:2', 'F4:4', 'G4:4'],
      '# # | n | -',
    ],
    ['remind in another octave', ['F#4:2 F5:2'], '# n'],
    [
      'skip a held note, but not the next',
      ['F#4:4~', 'F#4:2 F#4:2'],
      '# | - #',
    ],
    ['may be double', ['k5 F##5:2 F#5:1 Bbb4:1'], 'x # bb'],
    ['follow a change of key', ['k1 F#4:4', 'k0 F4:2 F#4:2'], '- | - #'],
  ])('%s', (_, lines, expected) => {
    expect(spell(lines, sign)).toBe(expected);
  });
});

describe('clefs', () => {
  const clefs = (notes, instrument, level) =>
    spell(quarters(notes), ({ clef }) => clef.slice(0, 2), {
      instrument,
      level,
    });

  test.each([
    ['violin', 'B4', 'treble', 20],
    ['viola', 'C4', 'alto', 20],
    ['cello', 'D3', 'bass', 20],
    ['doubleBass', 'D2', 'bass', 20],
    ['guitar', 'B3', 'treble8', 20],
    ['violin', 'B#3', 'treble', 55],
  ])('the %s reads %s in %s clef at y %d', (instrument, note, clef, y) => {
    const [symbol] = barsOf(quarters(note), { instrument })[0].symbols;
    expect([symbol.clef, symbol.heads[0].y]).toEqual([clef, y]);
  });

  test('change for a run of four high notes, not for three', () => {
    expect(clefs('E5 F5 G5 A5 B5', 'viola')).toBe('al tr tr tr tr');
    expect(clefs('E5 F5 G5 A5 E5', 'viola')).toBe('al al al al al');
  });

  test('go straight to treble for an arpeggio that climbs past tenor', () => {
    expect(clefs('E4 A4 C#5 E5 A5', 'cello')).toBe('ba tr tr tr tr');
  });

  test('never change for a beginner', () => {
    expect(clefs('F4 G4 A4 B4', 'cello', 'beginner')).toBe('ba ba ba ba');
  });

  test('go by written pitch on the double bass', () => {
    expect(clefs('G3 A3 B3 C4 A3', 'doubleBass')).toBe('ba te te te te');
  });

  test('stay while a tune hovers, and return when it falls', () => {
    expect(clefs('F4 G4 A4 G4 E4 D4 E4 D4', 'cello')).not.toContain('ba');
    expect(clefs('F4 G4 A4 G4 C4 B3 A3 G3', 'cello')).toBe(
      'te te te te ba ba ba ba',
    );
  });

  test('change for one note that would drown in ledger lines', () => {
    expect(clefs('C3 A5 C2', 'cello')).toBe('ba tr ba');
  });
});

describe('beams', () => {
  const times = (count, length) => Array(count).fill(`C5:${length}`).join(' ');

  test.each([
    ['4/4 eighths in fours', [times(8, '1/2')], [4, 4]],
    ['3/4 eighths in one', [`3/4 ${times(6, '1/2')}`], [6]],
    ['6/8 eighths in threes', [`6/8 ${times(6, '1/2')}`], [3, 3]],
    ['7/8 with its three last', [`7/8 ${times(7, '1/2')}`], [2, 2, 3]],
    ['sixteenths by the beat', [`2/4 ${times(8, '1/4')}`], [4, 4]],
    ['triplets apart', [`2/4 ${times(6, '1/3')}`], [3, 3]],
    ['a pickup back from its barline', [times(3, '1/2')], [1, 2]],
    ['nothing over a rest', ['3/8 C5:1/2 r:1/2 C5:1/2'], [1, 1, 1]],
  ])('join %s', (_, lines, sizes) => {
    expect(barsOf(lines)[0].groups.map(({ length }) => length)).toEqual(sizes);
  });

  test('stems turn down at the middle line, and follow the farthest head', () => {
    const [bar] = barsOf(['A4:1 B4:1 C5:1/2 D4:1/2']);
    expect(bar.symbols.map(({ stem }) => stem)).toEqual([UP, DOWN, UP, UP]);
  });
});

describe('signs', () => {
  const codes = ({ glyphs }) =>
    glyphs.map(({ code }) => code.replace(/accidental|timeSig/, '')).join(' ');

  test('show a metre when it changes, and cancel what a new key drops', () => {
    const bars = barsOf(['k3 C5:4', 'C5:4', 'k1 C5:4', 'k-1 3/4 C5:3']);
    expect(bars.map(codes)).toEqual([
      '4 4',
      '',
      'Natural Natural Sharp',
      'Natural Flat 3 4',
    ]);
  });

  test('put the next bar’s clef before the barline', () => {
    const bars = barsOf(['C4:4', 'F5:1 G5:1 A5:1 B5:1'], {
      instrument: 'viola',
    });
    expect(bars.map(codes)).toEqual(['4 4 gClef', '']);
  });
});

test('a finger is not repeated on a held or repeated note', () => {
  const lines = ['B4:1:1 B4:1:1 C5:1:2~ C5:1'];
  expect(spell(lines, ({ finger }) => finger ?? '-')).toBe('1 - 2 -');
});

test('a scale in quarters is evenly spaced across barlines', () => {
  const bars = barsOf(['C4:1 D4:1 E4:1 F4:1', 'G4:1 A4:1 B4:1 C5:1']);
  const xs = bars.flatMap((bar) => bar.symbols.map(({ x }) => bar.x + x));
  expect(new Set(xs.slice(1).map((x, i) => x - xs[i])).size).toBe(1);
});

test('a cadenza is divided into bars that a phone can draw', () => {
  const bars = barsOf([Array(200).fill('C5:1/4').join(' ')]);
  expect(bars.flatMap(({ symbols }) => symbols)).toHaveLength(200);
  expect(Math.max(...bars.map(({ width }) => width))).toBeLessThan(600);
});
