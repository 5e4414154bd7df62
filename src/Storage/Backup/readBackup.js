import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

import { backupRefusal, FORMAT, MAX_BACKUP_BYTES, VERSION } from './format.js';

// About a hundred sessions, which are written in one transaction.
const READ_BYTES = 384 * 1024;
const END_BYTES = 1024;

// The largest score that can be imported makes a shorter line.
const MAX_LINE_LENGTH = 64 * 1024 * 1024;

/** Null for a line that is not JSON. */
function parse(line) {
  try {
    return JSON.parse(line);
  } catch {
    return null;
  }
}

const isFilled = (line) => /\S/.test(line);

async function linesAt(file, from) {
  const bytes = await file.read(from, Math.min(END_BYTES, file.size - from));
  return new TextDecoder().decode(bytes).split('\n').filter(isFilled);
}

/** Refuses a file by its size and its two ends; else counts its records. */
async function countRecords(file) {
  if (file.size > MAX_BACKUP_BYTES) {
    throw backupRefusal('tooLarge');
  }
  const [first = ''] = file.size > 0 ? await linesAt(file, 0) : [];
  const header = parse(first);
  if (header?.format !== FORMAT || !Number.isInteger(header.version)) {
    const isBegun = JSON.stringify({
      format: FORMAT,
      version: VERSION,
    }).startsWith(first);
    throw backupRefusal(isBegun ? 'cutOff' : 'foreign');
  }
  if (header.version > VERSION) {
    throw backupRefusal('newer');
  }
  const last = await linesAt(file, Math.max(0, file.size - END_BYTES));
  const ending = parse(last.pop());
  if (ending?.end !== FORMAT || !Number.isInteger(ending.records)) {
    throw backupRefusal('cutOff');
  }
  return ending.records;
}

/**
 * Hands a backup's records over, a few at a time and unchecked.
 *
 * @param file `{size, read(from, length)}`
 * @param {(records: object[]) => Promise} take
 * @returns How many of its records were missing or not JSON.
 */
export async function readBackup(file, take, { onProgress }) {
  let unread = await countRecords(file);
  const decoder = new TextDecoder();
  let unfinished = '';
  for (let from = 0; from < file.size; from += READ_BYTES) {
    const length = Math.min(READ_BYTES, file.size - from);
    const bytes = await file.read(from, length);
    const lines = decoder.decode(bytes, { stream: true }).split('\n');
    lines[0] = unfinished + lines[0];
    unfinished = lines.pop();
    if (unfinished.length > MAX_LINE_LENGTH) {
      throw backupRefusal('tooLarge');
    }
    const records = lines.map(parse).filter((value) => value?.table);
    unread -= records.length;
    await take(records);
    onProgress((from + length) / file.size);
  }
  return Math.max(0, unread);
}
