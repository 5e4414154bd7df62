import { unpackPiece } from '../../Model/Pieces/packPiece.js';
import {
  accepts,
  byNumber,
  flag,
  listOf,
  midi,
  number,
  oneOf,
  optional,
  shaped,
  text,
  whole,
} from './rules.js';

const count = whole(0, 1e7);
const quarters = number(0, 1e6);
const fifths = Number.isSafeInteger;

/** Seven fifths make a semitone, octaves aside. */
function isSpelt(note) {
  return (7 * note.fifths - note.midi) % 12 === 0;
}

function isPart(part) {
  const bar = whole(0, part.bars.length - 1);
  const isCounted = ({ staff, voice, duration, midi: pitch }) =>
    duration === 0 || part.staves[staff].voices[voice][pitch] > 0;
  const sounding = part.notes.filter(({ duration }) => duration > 0);
  const counted = Object.values(part.staves)
    .flatMap(({ voices }) => Object.values(voices))
    .flatMap(Object.values)
    .reduce((sum, notes) => sum + notes, 0);
  return (
    shaped({
      partId: text(1000),
      name: text(1e5),
      plays: (plays) => plays === undefined,
      staves: byNumber(shaped({ voices: byNumber(byNumber(count)) })),
      bars: listOf(
        shaped({
          number: count,
          length: quarters,
          time: (time) =>
            whole(1, 64)(time[0]) && oneOf([1, 2, 4, 8, 16, 32, 64])(time[1]),
          fifths,
        }),
        Infinity,
      ),
      notes: listOf(
        shaped({
          bar,
          at: quarters,
          duration: number(0, 256),
          midi,
          fifths,
          staff: count,
          voice: count,
          tuplet: optional(
            shaped({ actual: whole(1, Infinity), normal: whole(1, Infinity) }),
          ),
        }),
        Infinity,
      ),
      tempos: listOf(
        shaped({
          bar,
          at: quarters,
          bpm: number(1e-9, Infinity),
          isMark: flag,
        }),
        Infinity,
      ),
    })(part) &&
    part.notes.every(isSpelt) &&
    sounding.every(isCounted) &&
    counted === sounding.length
  );
}

/** Whether stored chunks make a piece such as the MusicXML reader gives. */
export async function isScore(chunks, pace) {
  const piece = await unpackPiece(chunks, pace).catch((error) => {
    if (error.isCancelled) {
      throw error;
    }
  });
  return accepts(({ parts }) => parts.length > 0 && parts.every(isPart), piece);
}
