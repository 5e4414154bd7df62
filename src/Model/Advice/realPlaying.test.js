import { INSTRUMENTS } from '../Instruments/instruments.js';
import { playNotes } from '../Pitch/testing/player.js';
import { noteResultOf } from '../Scoring/noteResultOf.js';
import { scoreTake } from '../Scoring/testing/takes.js';
import { adviceFor } from './adviceFor.js';
import { fairOffsets } from './fairTunings.js';
import { planOf, sessionOf } from './testing/pupils.js';

// Faults played as sound, so that the advice meets what the scorer really says.

const LEAD_MS = 1000;
const BPM = 80;
const BEAT_MS = 60000 / BPM;

/** @param change Turns the plan's notes into those that are played. */
function adviceOn(plan, change) {
  const notes = plan.notes.map((note) => ({
    ...note,
    onsetMs: LEAD_MS + note.onsetMs,
  }));
  const { instrument } = plan.exercise;
  const decayMs = INSTRUMENTS[instrument].fretted ? 900 : Infinity;
  const played = change(notes.map((note) => ({ ...note, decayMs })));
  const { toleranceCents } = sessionOf(plan);
  const verdicts = scoreTake(playNotes(played), notes, {
    instrument,
    toleranceCents,
  });
  // A later verdict on a note corrects an earlier one.
  const last = new Map(verdicts.map((verdict) => [verdict.index, verdict]));
  const results = plan.notes.map((note) =>
    noteResultOf(last.get(note.index), note),
  );
  return adviceFor(sessionOf(plan, results));
}

const each = (change) => (notes) =>
  notes.map((note) => ({ ...note, ...change(note, notes) }));
const ifStopped = (change) => each((note) => note.finger > 0 && change(note));
const later = (ms) => each(({ onsetMs }) => ({ onsetMs: onsetMs + ms }));

const FAULTS = [
  ['well, with vibrato', 'clean', ifStopped(() => ({ vibratoCents: 30 }))],
  [
    'with F and C',
    'wrongNote',
    each(({ spelling }) => ({ cents: -100 * spelling.includes('#') })),
  ],
  [
    'with a finger 60 cents flat',
    'finger|note',
    each(({ finger }, notes) => ({
      cents: -60 * (finger === notes[2].finger),
    })),
  ],
  ['240 ms late', 'late', later(240)],
  ['220 ms early', 'early', later(-220)],
  [
    'a beat behind from note 5',
    'place',
    (notes) => [...notes.slice(0, 4), ...later(BEAT_MS)(notes.slice(3))],
  ],
  [
    'from the top again after a stop',
    'place',
    (notes) => [
      ...notes.slice(0, 4),
      ...later(5 * BEAT_MS)(notes.slice(0, -5)),
    ],
  ],
  ['with the hand 20 cents flat', 'hand', ifStopped(() => ({ cents: -20 }))],
  [
    'with a hand that creeps flat',
    'drift',
    ifStopped(({ index }) => ({ cents: -3 * index })),
  ],
  [
    'sliding 70 cents into notes',
    'slide',
    ifStopped(() => ({ slideCents: -70, slideMs: 150 })),
  ],
  ['a fifth too high', 'transposed', each(({ midi }) => ({ midi: midi + 7 }))],
  [
    'only as far as note 8',
    'brokeOff',
    each(({ index }) => index >= 8 && { levelDb: -120 }),
  ],
  ['an octave too high', 'octave', each(({ midi }) => ({ midi: midi + 12 }))],
];

describe.each(Object.keys(INSTRUMENTS))('on the %s', (instrument) => {
  const plan = planOf('scale', instrument, 'intermediate', {
    key: 'D',
    direction: 'upDown',
    bpm: BPM,
  });

  test.each(FAULTS)(
    'D major played %s gets the advice "%s"',
    (_, kind, change) => {
      expect(adviceOn(plan, change)).toMatchObject({
        kind: expect.stringMatching(`^(${kind})$`),
        ...(kind === 'place' && { note: { index: 4 }, wereNotesRight: true }),
      });
    },
  );
});

test('Pythagorean E major at ±8 is recognised', () => {
  const plan = planOf('scale', 'violin', 'advanced', {
    key: 'E',
    direction: 'up',
    bpm: BPM,
  });
  const offsetsOf = fairOffsets(plan.exercise);
  const advice = adviceOn(
    plan,
    each((note) => ({ cents: offsetsOf(note).pythagorean })),
  );
  expect(advice).toMatchObject({ kind: 'temperament', tuning: 'pythagorean' });
});
