// Metro evaluates VexFlow at the first use of one of these names, so none is
// used at the top level: it would load the font at launch.
import {
  Accidental,
  Beam,
  Dot,
  GraceNote,
  ModifierContext,
  Stave,
  StaveNote,
  TickContext,
} from 'vexflow/bravura';

import { TOP_DEGREES } from './clefs.js';
import { createPen } from './createPen.js';
import { MAX_BEAM_RISE } from './heights.js';
import { GRACE_SCALE, MIDDLE_LINE, SPACE } from './units.js';

const ACCIDENTALS = { '-2': 'bb', '-1': 'b', 0: 'n', 1: '#', 2: '##' };

const MAX_BEAM_SLOPE = 0.25;

let sharedStave;

/** The layout has settled the clefs, so VexFlow sees only a treble staff. */
function keyAt(y) {
  const degree = TOP_DEGREES.treble - (2 * y) / SPACE;
  const octave = Math.floor(degree / 7);
  return `${'cdefgab'[degree - 7 * octave]}/${octave}`;
}

function createNote({ heads, value, dots, stem, isRest, isGrace, isBeamed }) {
  const restY = value === 4 ? SPACE : MIDDLE_LINE;
  const note = new (isGrace ? GraceNote : StaveNote)({
    keys: isRest ? [keyAt(restY)] : heads.map(({ y }) => keyAt(y)),
    duration: value === 8 ? '1/2' : String(4 / value),
    type: isRest ? 'r' : 'n',
    dots,
    stem_direction: stem,
    slash: !isBeamed,
  });
  heads.forEach(({ accidental }, index) => {
    if (accidental !== undefined) {
      note.addModifier(new Accidental(ACCIDENTALS[accidental]), index);
    }
  });
  for (let dot = 0; dot < dots; dot++) {
    Dot.buildAndAttach([note], { all: true });
  }
  sharedStave ??= new Stave(0, 0, 0, { space_above_staff_ln: 0 });
  return note.setStave(sharedStave);
}

function createBeam(notes, group) {
  const beam = new Beam(notes);
  const span = group[group.length - 1].x - group[0].x;
  const slope = Math.min(MAX_BEAM_SLOPE, MAX_BEAM_RISE / span);
  beam.render_options.max_slope = slope;
  beam.render_options.min_slope = -slope;
  if (group[0].isGrace) {
    beam.render_options.beam_width *= GRACE_SCALE;
  }
  return beam;
}

function placeNote(note, { x, centring = 0 }) {
  note.addToModifierContext(new ModifierContext());
  const column = new TickContext().addTickable(note).preFormat();
  column.setX(x + centring - note.getAbsoluteX());
}

/**
 * Draws a rest, a note, or the notes under one beam. Each symbol has a pen of
 * its own, stem included, so that it can be coloured alone.
 *
 * @param {object[]} group The symbols.
 * @param {object} frame The pen for the beam, unless all its notes are muted.
 * @returns {object[]} A pen for each symbol.
 */
export function engraveGroup(group, frame) {
  const notes = group.map(createNote);
  const beam = group.length > 1 ? createBeam(notes, group) : null;
  notes.forEach((note, index) => placeNote(note, group[index]));
  beam?.postFormat();
  const pens = notes.map((note) => {
    const pen = createPen();
    note.setContext(pen).draw();
    if (beam) {
      note.getStem().setContext(pen).draw();
    }
    return pen;
  });
  beam?.drawBeamLines(group.every(({ isMuted }) => isMuted) ? pens[0] : frame);
  return pens;
}
