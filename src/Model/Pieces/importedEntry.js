import { refusal } from '../MusicXml/refusal.js';
import { sumOf } from '../numbers.js';
import { instrumentsFor, likeliestLine, linesFor, linesOf } from './lines.js';
import { MODERATE_BPM } from './timeline.js';

export const MAX_TITLE_LENGTH = 120;

// Notes a second from which a piece counts as difficulty 2, 3, 4 and 5.
const DIFFICULTY_STEPS = [1.5, 2.5, 4, 6];

// What notation programs put in when the user gives no title or composer,
// in the app's languages. A movement's title may follow the work's.
const NO_TITLE =
  /^(untitled( score)?|title|tit(el|olo|re)|título|unbenannte partitur|partitura (senza titolo|sin título)|partition sans titre)(, |$)/i;
const NO_COMPOSER = /^(composer|komponist|composit(ore?|eur))( ?\/ ?arr\S+)?$/i;

function shortened(text) {
  return [...text].slice(0, MAX_TITLE_LENGTH).join('');
}

/** A rough guide, from how fast the notes of the player's line go by. */
function difficultyOf(piece, instrument) {
  const line = likeliestLine(linesFor(piece, instrument), instrument);
  const { bars } = piece.parts.find(({ partId }) => partId === line.partId);
  const quarters = sumOf(bars, ({ length }) => length);
  const bpm =
    piece.parts.find(({ tempos }) => tempos.length > 0)?.tempos[0].bpm ??
    MODERATE_BPM;
  const perSecond = ((line.noteCount / quarters) * bpm) / 60;
  return 1 + DIFFICULTY_STEPS.filter((step) => perSecond >= step).length;
}

/**
 * What the library lists of a piece that has just been read.
 * @throws A refusal if the player's instrument has nothing to play.
 */
export function importedEntry(piece, fileName, instrument) {
  const staves = linesOf(piece);
  if (staves.length === 0) {
    throw refusal('noNotes');
  }
  const instrumentKinds = instrumentsFor(piece);
  if (!instrumentKinds.includes(instrument)) {
    throw refusal('outOfRange');
  }
  const title =
    piece.title.replace(NO_TITLE, '') ||
    piece.printedTitle.replace(NO_TITLE, '') ||
    fileName.replace(/(.)\.[^.]*$/, '$1');
  return {
    title: shortened(title),
    composer: shortened(piece.composer.replace(NO_COMPOSER, '')),
    instrumentKinds,
    difficulty: difficultyOf(piece, instrument),
    parts: piece.parts.map(({ partId, name }) => ({ partId, name })),
    isEnsemble: new Set(staves.map(({ part }) => part)).size > 1,
  };
}
