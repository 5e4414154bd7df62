import { refusal } from '../MusicXml/refusal.js';
import { instrumentsFor, likeliestLine, linesFor, linesOf } from './lines.js';

export const MAX_TITLE_LENGTH = 120;

// Notes a second from which a piece counts as difficulty 2, 3, 4 and 5.
const DIFFICULTY_STEPS = [1.5, 2.5, 4, 6];
const ASSUMED_BPM = 100;

// What notation programs put in when the user gives no title.
const NO_TITLE = /^(untitled( score)?|title)?$/i;

function shortened(text) {
  return [...text].slice(0, MAX_TITLE_LENGTH).join('');
}

/** A rough guide, from how fast the notes of the player's line go by. */
function difficultyOf(piece, instrument) {
  const line = likeliestLine(linesFor(piece, instrument), instrument);
  const { bars } = piece.parts.find(({ partId }) => partId === line.partId);
  const quarters = bars.reduce((total, { length }) => total + length, 0);
  const bpm =
    piece.parts.find(({ tempos }) => tempos.length > 0)?.tempos[0].bpm ??
    ASSUMED_BPM;
  const perSecond = ((line.noteCount / quarters) * bpm) / 60;
  return 1 + DIFFICULTY_STEPS.filter((step) => perSecond >= step).length;
}

/**
 * What the library lists of a piece that has just been read.
 * @throws A refusal if no part is in the range of the player's instrument.
 */
export function importedEntry(piece, fileName, instrument) {
  const instrumentKinds = instrumentsFor(piece);
  if (!instrumentKinds.includes(instrument)) {
    throw refusal('outOfRange');
  }
  const title = NO_TITLE.test(piece.title)
    ? fileName.replace(/(.)\.[^.]*$/, '$1')
    : piece.title;
  return {
    title: shortened(title),
    composer: shortened(piece.composer),
    instrumentKinds,
    difficulty: difficultyOf(piece, instrument),
    parts: piece.parts.map(({ partId, name }) => ({ partId, name })),
    isEnsemble: new Set(linesOf(piece).map(({ part }) => part)).size > 1,
  };
}
