import { SPACE } from './units.js';

/** The note on each clef's top line, in letters from C0. */
export const TOP_DEGREES = {
  treble: 38,
  treble8: 38,
  alto: 32,
  tenor: 30,
  bass: 26,
};

// Each instrument's clefs from its home clef up, with the written MIDI note
// above which the next one is easier to read.
const LADDERS = {
  violin: [{ clef: 'treble' }],
  viola: [{ clef: 'alto' }, { clef: 'treble', above: 76 }],
  cello: [
    { clef: 'bass' },
    { clef: 'tenor', above: 64 },
    { clef: 'treble', above: 71 },
  ],
  doubleBass: [
    { clef: 'bass' },
    { clef: 'tenor', above: 67 },
    { clef: 'treble', above: 72 },
  ],
  guitar: [{ clef: 'treble8' }],
};

// A clef changes only for a run of this many notes.
const RUN = 4;
// A higher clef is kept until the line is this many semitones under its
// threshold, so that a tune that hovers there doesn't flip to and fro.
const STAY_SEMITONES = 7;
// Three ledger lines under a borrowed clef, or five above any, are too many
// even for one note.
const TOO_LOW_Y = 7 * SPACE;
const TOO_HIGH_Y = -5 * SPACE;

/** Where a written pitch sits on a staff with this clef. */
export function yOf(degree, clef) {
  return ((TOP_DEGREES[clef] - degree) * SPACE) / 2;
}

function rungFor(ladder, midi) {
  return ladder.filter(({ above }) => midi > above).length;
}

function nextRung(ladder, rung, run, isSettled) {
  const midis = run.map(({ heads }) => heads[0].midi);
  const lowest = Math.min(...midis);
  const forLowest = rungFor(ladder, lowest);
  const forHighest = rungFor(ladder, Math.max(...midis));
  if (isSettled && run.length === RUN) {
    if (forLowest > rung) {
      // A clef that the run would soon outgrow is passed over.
      const isOutgrown = run.some(
        ({ heads }) =>
          yOf(heads[0].degree, ladder[forLowest].clef) <= TOO_HIGH_Y,
      );
      return isOutgrown ? forHighest : forLowest;
    }
    if (forHighest < rung && lowest <= ladder[rung].above - STAY_SEMITONES) {
      return forHighest;
    }
  }
  const y = yOf(run[0].heads[0].degree, ladder[rung].clef);
  return y >= TOO_LOW_Y || y <= TOO_HIGH_Y ? rungFor(ladder, midis[0]) : rung;
}

/**
 * Gives each symbol its `clef`, and each head its `y`. Beginners stay in the
 * instrument's home clef. A change never parts a tie, or a grace note from the
 * note that it leads to.
 */
export function assignClefs(symbols, { instrument, level }) {
  const ladder = LADDERS[instrument];
  if (level !== 'beginner' && ladder.length > 1) {
    const attacks = symbols.filter(
      ({ isRest, isGrace, heads }) =>
        !isRest && !isGrace && !heads.some(({ isHeld }) => isHeld),
    );
    let rung = 0;
    let changedAt = -RUN;
    attacks.forEach((symbol, index) => {
      const run = attacks.slice(index, index + RUN);
      const next = nextRung(ladder, rung, run, index - changedAt >= RUN);
      changedAt = next === rung ? changedAt : index;
      rung = next;
      symbol.clef = ladder[rung].clef;
    });
  }
  for (let i = symbols.length - 2; i >= 0; i--) {
    if (symbols[i].isGrace) {
      symbols[i].clef = symbols[i + 1].clef;
    }
  }
  let clef = symbols.find((symbol) => symbol.clef)?.clef ?? ladder[0].clef;
  for (const symbol of symbols) {
    clef = symbol.clef ?? clef;
    symbol.clef = clef;
    for (const head of symbol.heads) {
      head.y = yOf(head.degree, clef);
    }
  }
}
