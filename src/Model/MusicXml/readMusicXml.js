import { createElementStream, ROLE } from './createElementStream.js';
import { createPacer } from './createPacer.js';
import { createPieceReader } from './createPieceReader.js';
import { attributeOf } from './elements.js';
import { MAX_FILE_BYTES, MAX_UNPACKED_BYTES, refusal } from './refusal.js';

// On Hermes, a read takes about 3 ms to decode and a slice up to 6 ms to parse.
const READ_BYTES = 64 * 1024;
const SLICE_BYTES = 4 * 1024;

const ZIP_SIGNATURE = [0x50, 0x4b];
const CONTAINER_PATH = 'META-INF/container.xml';
const CONTAINER_VOCABULARY = {
  roots: ['container'],
  roles: new Map([
    ['container', ROLE.container],
    ['rootfiles', ROLE.container],
    ['rootfile', ROLE.withAttributes],
  ]),
};
const SCORE_NAME = /\.(xml|musicxml)$/i;
const NOT_A_SCORE = /(^|\/)(META-INF\/|__MACOSX\/|\._)/i;
const LEAVES_ITS_FOLDER = /^[/\\]|^[a-z]:|(^|[/\\])\.\.([/\\]|$)/i;

async function feed(source, reader, pace, onProgress) {
  for (let from = 0; from < source.size; from += READ_BYTES) {
    const bytes = await source.read(
      from,
      Math.min(READ_BYTES, source.size - from),
    );
    for (let at = 0; at < bytes.length; at += SLICE_BYTES) {
      await pace();
      reader.push(bytes.subarray(at, at + SLICE_BYTES));
    }
    onProgress?.((from + bytes.length) / source.size);
  }
  return reader.finish();
}

function failAsBadArchive(error) {
  throw error.refusal ? error : refusal('badArchive');
}

async function unpack(file, entry) {
  if (entry.size > MAX_UNPACKED_BYTES) {
    throw refusal('unpacksTooLarge');
  }
  const source = await file.unpack(entry).catch(failAsBadArchive);
  if (source.size !== entry.size) {
    throw refusal('badArchive');
  }
  return source;
}

/** The paths that the container names. A damaged one names none. */
async function rootPaths(source, pace) {
  const paths = [];
  const stream = createElementStream(CONTAINER_VOCABULARY, (element) =>
    paths.push(attributeOf(element, 'full-path')),
  );
  try {
    await feed(source, stream, pace);
  } catch (error) {
    if (!error.refusal) {
      throw error;
    }
  }
  return paths.filter(Boolean);
}

function comparable(path) {
  return path
    .replace(/\\/g, '/')
    .replace(/^\.?\//, '')
    .toLowerCase();
}

/**
 * The score is the container's first root file. Archives zipped by hand lack
 * the container, or spell the name differently: there, the largest XML file.
 */
async function unpackScore(file, pace) {
  const entries = (await file.listEntries().catch(failAsBadArchive)).filter(
    ({ path }) => !LEAVES_ITS_FOLDER.test(path),
  );
  const entryAt = (wanted) =>
    entries.find(({ path }) => comparable(path) === comparable(wanted));
  const container = entryAt(CONTAINER_PATH);
  const [rootPath] = container
    ? await rootPaths(await unpack(file, container), pace)
    : [];
  const score =
    (rootPath && !/\.pdf$/i.test(rootPath) && entryAt(rootPath)) ||
    entries
      .filter(({ path }) => SCORE_NAME.test(path) && !NOT_A_SCORE.test(path))
      .sort((a, b) => b.size - a.size)[0];
  if (!score) {
    throw refusal('noScoreInArchive');
  }
  return unpack(file, score);
}

/**
 * Reads a MusicXML file, plain or compressed, whatever its name says.
 * @param {object} file A source (see `sourceOf`). An archive also needs
 *   `listEntries()`, for [{path, size}], and `unpack(entry)`, for a source.
 * @param {object} [options] `pace` from `createPacer`, and `onProgress`, which
 *   is called with the share read, from 0 to 1.
 * @returns {Promise<object>} The piece, as `createPieceReader` describes it.
 *   Rejects with a refusal.
 */
export async function readMusicXml(
  file,
  { pace = createPacer(), onProgress } = {},
) {
  if (file.size > MAX_FILE_BYTES) {
    throw refusal('tooLarge');
  }
  const head = file.size > 2 ? await file.read(0, 2) : [];
  const isArchive = ZIP_SIGNATURE.every((byte, at) => head[at] === byte);
  const source = isArchive ? await unpackScore(file, pace) : file;
  return feed(source, createPieceReader(), pace, onProgress);
}
