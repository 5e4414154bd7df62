import { Note } from 'tonal';

import { INSTRUMENTS } from '../Instruments/instruments.js';
import { letterStepOf, midiOf } from '../Music/spelling.js';

// The letters (C is 0) in the order that a key signature sharpens them.
const ORDER_OF_SHARPS = [3, 0, 4, 1, 5, 2, 6];

function writtenPitch(spelling, shift) {
  const spelt = Note.get(spelling);
  // There is no sign for a triple sharp or flat.
  const { name, step, alt } =
    Math.abs(spelt.alt) > 2 ? Note.get(Note.simplify(spelling)) : spelt;
  return {
    letter: step,
    alter: alt,
    degree: letterStepOf(name) + (7 * shift) / 12,
    midi: midiOf(name) + shift,
  };
}

/**
 * The heads of a note or chord as the instrument reads them, lowest first.
 * `degree` counts letters from C0, so each is half a staff space.
 */
export function writtenHeads(pitches, instrument) {
  const { writtenShift } = INSTRUMENTS[instrument];
  return pitches
    .map((spelling) => writtenPitch(spelling, writtenShift))
    .sort((a, b) => a.degree - b.degree)
    .filter((head, i, all) => i === 0 || head.degree !== all[i - 1].degree);
}

function alterInKey(letter, fifths) {
  const rank = ORDER_OF_SHARPS.indexOf(letter);
  if (rank < fifths) {
    return 1;
  }
  return 6 - rank < -fifths ? -1 : 0;
}

/** Marks the heads that a tie carries on, and drops ties that lead nowhere. */
export function linkTies(symbols) {
  let previous = null;
  for (const symbol of symbols) {
    if (symbol.isGrace) {
      continue;
    }
    if (previous?.tie) {
      for (const head of previous.heads) {
        const next = symbol.heads.find(({ midi }) => midi === head.midi);
        if (next) {
          head.tiedTo = symbol;
          next.isHeld = true;
        }
      }
    }
    previous = symbol;
  }
}

/**
 * Sets `accidental` (semitones, 0 for a natural) on the heads that need one.
 * A sign lasts to the barline, in its own octave. A letter that was last seen
 * with another sign, in this bar or the one before, gets a reminder.
 */
export function markAccidentals(bars) {
  let before = [];
  bars.forEach(({ symbols, fifths }, index) => {
    const inForce = new Map();
    const lastSeen = [];
    const reminders = bars[index - 1]?.fifths === fifths ? before : [];
    for (const { heads } of symbols) {
      for (const head of heads) {
        const { letter, degree, alter } = head;
        const expected = inForce.get(degree) ?? alterInKey(letter, fifths);
        const recent = lastSeen[letter] ?? reminders[letter] ?? alter;
        if (!head.isHeld && (alter !== expected || alter !== recent)) {
          head.accidental = alter;
          inForce.set(degree, alter);
        }
        lastSeen[letter] = alter;
      }
    }
    before = lastSeen;
  });
}
