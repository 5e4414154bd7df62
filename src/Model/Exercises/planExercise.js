import { fifthsOf } from '../Music/keys.js';
import { scaleFrom } from '../Music/scales.js';
import { planScore } from './planScore.js';
import { randomMelody } from './randomMelody.js';

const TIME = [4, 4];
const BAR_LENGTH = 4;

function spellingsOf({ type, params }) {
  if (type === 'scale') {
    return scaleFrom(params.key + params.startOctave, params);
  }
  return params.notes ?? randomMelody(params);
}

/** Sets notes of one length in bars of 4/4, and fills the last with a rest. */
function barsOf(spellings, noteValue, fifths) {
  const bars = [];
  spellings.forEach((spelling, index) => {
    const start = index * noteValue;
    if (start % BAR_LENGTH === 0) {
      const number = bars.length + 1;
      const length = BAR_LENGTH;
      bars.push({ number, start, length, time: TIME, fifths, events: [] });
    }
    const event = { start, duration: noteValue, pitches: [spelling] };
    bars[bars.length - 1].events.push(event);
  });

  const end = spellings.length * noteValue;
  const duration = bars.length * BAR_LENGTH - end;
  if (duration > 0) {
    bars[bars.length - 1].events.push({ start: end, duration, pitches: [] });
  }
  return bars;
}

/** The plan of a scale, a random-note exercise or a drill; see planScore. */
export function planExercise(exercise) {
  const { key, mode, level, bpm, noteValue = 1 } = exercise.params;
  const score = {
    instrument: exercise.instrument,
    level,
    tempos: [{ at: 0, bpm }],
    bars: barsOf(spellingsOf(exercise), noteValue, fifthsOf(key, mode)),
  };
  return planScore(score, { exercise });
}
