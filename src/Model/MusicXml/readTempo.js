import {
  attributeOf,
  childrenNamed,
  childrenOf,
  fieldsOf,
  textOf,
} from './elements.js';

const QUARTERS = new Map([
  ['long', 16],
  ['breve', 8],
  ['whole', 4],
  ['half', 2],
  ['quarter', 1],
  ['eighth', 1 / 2],
  ['16th', 1 / 4],
  ['32nd', 1 / 8],
  ['64th', 1 / 16],
]);

// The count is free text, such as "c. 108" or "100-112".
const FIRST_NUMBER = /\d+(?:\.\d+)?/;

function beatQuarters(element) {
  const dots = childrenNamed(element, 'beat-unit-dot').length;
  const unit = QUARTERS.get(textOf(fieldsOf(element)['beat-unit']));
  return childrenNamed(element, 'beat-unit-tied').reduce(
    (sum, tied) => sum + beatQuarters(tied),
    unit * (2 - 2 ** -dots),
  );
}

function markedBpm(metronome) {
  const count = FIRST_NUMBER.exec(textOf(fieldsOf(metronome)['per-minute']));
  return Number(count?.[0]) * beatQuarters(metronome);
}

function isTempo(bpm) {
  return bpm > 0 && Number.isFinite(bpm);
}

/**
 * The tempo that a <direction> or a <sound> sets, in quarter notes a minute.
 * @returns {{bpm: number, isMark: boolean} | null} `isMark` says that it comes
 *   from a printed metronome mark, which a <sound> overrides.
 */
export function readTempo(element) {
  const sound = 'sound' in element ? element : fieldsOf(element).sound;
  const sounding = Number(attributeOf(sound, 'tempo'));
  if (isTempo(sounding)) {
    return { bpm: sounding, isMark: false };
  }
  const marked = childrenOf(element)
    .filter((child) => 'direction-type' in child)
    .flatMap((type) => childrenNamed(type, 'metronome'))
    .map(markedBpm)
    .find(isTempo);
  return marked ? { bpm: marked, isMark: true } : null;
}
