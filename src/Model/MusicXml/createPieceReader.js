import { createElementStream } from './createElementStream.js';
import { createPartReader } from './createPartReader.js';
import { attributeOf, fieldsOf, nameOf, textOf } from './elements.js';
import { refusal } from './refusal.js';
import { SCORE_VOCABULARY } from './vocabulary.js';

// Well above an opera's, and low enough to keep memory in bounds.
const MAX_PARTS = 256;
const MAX_BARS_OF_ALL_PARTS = 200000;

function lineOf(element) {
  return textOf(element).replace(/\s+/g, ' ').trim();
}

/**
 * Counts bars on from the first printed number. The second half of a split
 * bar keeps the number of the first, as it does in print.
 */
function barNumber(measure, previous) {
  const printed = attributeOf(measure, 'number') ?? '';
  const isImplicit = attributeOf(measure, 'implicit') === 'yes';
  if (previous !== undefined) {
    return isImplicit ? previous : previous + 1;
  }
  if (/^\d{1,4}$/.test(printed)) {
    return Number(printed);
  }
  return isImplicit ? 0 : 1;
}

/**
 * Reads uncompressed MusicXML, partwise or timewise, from slices of bytes.
 * `push(bytes)` and `finish()` throw a refusal; `finish()` returns the piece,
 * {title, printedTitle, composer, parts}, as plain data. `printedTitle` is
 * the heading of the first page. Each part has:
 * - `partId` and `name`;
 * - `staves`: {[number]: {isTab, voices: {[voice]: {[midi]: count}},
 *   clashCount}}, which counts notes that begin with another voice's;
 * - `bars`: [{number, length, time, fifths}];
 * - `notes`, in the file's order: [{bar (index), at, duration (0 for a grace
 *   note), midi, fifths, staff, voice, tie, tieStop, slurred, isHarmonic,
 *   tuplet}];
 * - `tempos`: [{bar, at, bpm, isMark}].
 * Times are quarter notes from the start of the bar. Pitches and keys are as
 * they sound.
 */
export function createPieceReader() {
  const header = { work: '', movement: '', printed: '', composer: '' };
  const partNames = new Map();
  const readers = new Map();
  const timewiseNumbers = [];
  let isTimewise = false;
  let isTitleCredit = false;
  let partsInMeasure = 0;
  let barCount = 0;
  let reader = null;

  function readerOf(partId) {
    if (!readers.has(partId)) {
      const name = partNames.get(partId) ?? '';
      readers.set(partId, createPartReader(partId, name));
    }
    if (readers.size > MAX_PARTS) {
      throw refusal('tooComplex');
    }
    return readers.get(partId);
  }

  function startBar(number) {
    barCount += 1;
    if (barCount > MAX_BARS_OF_ALL_PARTS) {
      throw refusal('tooComplex');
    }
    reader.startBar(number);
  }

  function startPart(element) {
    const place = isTimewise ? partsInMeasure++ : readers.size;
    const partId =
      attributeOf(element, 'id') ??
      [...partNames.keys()][place] ??
      `P${place + 1}`;
    const isTaken = !isTimewise && readers.has(partId);
    reader = readerOf(isTaken ? `${partId}-${place + 1}` : partId);
    // A timewise part catches up on the measures that left it out.
    while (reader.part.bars.length < timewiseNumbers.length) {
      startBar(timewiseNumbers[reader.part.bars.length]);
    }
  }

  function startMeasure(element) {
    if (isTimewise) {
      const previous = timewiseNumbers[timewiseNumbers.length - 1];
      timewiseNumbers.push(barNumber(element, previous));
      partsInMeasure = 0;
      reader = null;
    } else if (reader) {
      const { bars } = reader.part;
      startBar(barNumber(element, bars[bars.length - 1]?.number));
    }
  }

  function listPart(element) {
    const name = lineOf(fieldsOf(element)['part-name']);
    if (partNames.set(attributeOf(element, 'id'), name).size > MAX_PARTS) {
      throw refusal('tooComplex');
    }
  }

  const read = {
    'score-timewise': () => (isTimewise = true),
    'work-title': (element) => (header.work = lineOf(element)),
    'movement-title': (element) => (header.movement = lineOf(element)),
    creator(element) {
      if (attributeOf(element, 'type') === 'composer') {
        header.composer ||= lineOf(element);
      }
    },
    credit: () => (isTitleCredit = false),
    'credit-type': (element) => (isTitleCredit ||= textOf(element) === 'title'),
    'credit-words'(element) {
      if (isTitleCredit) {
        header.printed ||= lineOf(element);
      }
    },
    'score-part': listPart,
    part: startPart,
    measure: startMeasure,
  };

  const stream = createElementStream(SCORE_VOCABULARY, (element) => {
    const name = nameOf(element);
    if (read[name]) {
      read[name](element);
    } else if (reader?.part.bars.length > 0) {
      reader.read[name]?.(element);
    }
  });

  return {
    push: stream.push,
    finish() {
      stream.finish();
      if (readers.size === 0) {
        throw refusal('noParts');
      }
      const titles = new Set([header.work, header.movement].filter(Boolean));
      return {
        title: [...titles].join(', '),
        printedTitle: header.printed,
        composer: header.composer,
        parts: [...readers.values()].map(({ part }) => part),
      };
    },
  };
}
