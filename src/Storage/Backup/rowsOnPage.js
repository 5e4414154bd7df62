import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// Reads rows straight from a file's pages, for when SQLite can't find its way to
// them. The format is at https://www.sqlite.org/fileformat2.html.

const TABLE_LEAF = 13;
const HEADER_BYTES = 8;
const MOST_ROWS = 1000;
const INTEGER_BYTES = [0, 1, 2, 3, 4, 6, 8];
const CONSTANTS = { 0: null, 8: 0, 9: 1 };
const REAL = 7;
const FIRST_TEXT = 13;

/** The values of the row at a place in a page. Throws if it isn't all there. */
function rowAt(page, place) {
  let at = place;

  function nextVarint() {
    let value = 0;
    do {
      value = value * 128 + (page.getUint8(at) % 128);
    } while (page.getUint8(at++) >= 128);
    return value;
  }

  function take(length) {
    at += length;
    return at - length;
  }

  function nextValue(type) {
    if (type in CONSTANTS) {
      return CONSTANTS[type];
    }
    if (type === REAL) {
      return page.getFloat64(take(8));
    }
    if (type >= FIRST_TEXT) {
      const length = (type - FIRST_TEXT) / 2;
      const text = new Uint8Array(page.buffer, take(length), length);
      return new TextDecoder().decode(text);
    }
    let value = page.getInt8(take(1));
    for (let count = 1; count < INTEGER_BYTES[type]; count++) {
      value = value * 256 + page.getUint8(take(1));
    }
    return value;
  }

  // The row's size and its rowid come first.
  nextVarint();
  nextVarint();
  const typesEnd = at + nextVarint();
  const types = [];
  while (at < typesEnd) {
    types.push(nextVarint());
  }
  return types.map(nextValue);
}

/**
 * The rows of any table on the page that some bytes begin with, each as a list
 * of its values. A row that is damaged, or goes on over further pages, is left
 * out or comes out garbled.
 */
export function rowsOnPage(bytes) {
  if (bytes[0] !== TABLE_LEAF) {
    return [];
  }
  const page = new DataView(Uint8Array.from(bytes).buffer);
  const length = Math.min(page.getUint16(3), MOST_ROWS);
  return Array.from({ length }).flatMap((_, index) => {
    try {
      return [rowAt(page, page.getUint16(HEADER_BYTES + 2 * index))];
    } catch {
      return [];
    }
  });
}
