import {
  attributeOf,
  childrenNamed,
  fieldsOf,
  numberOf,
  textOf,
} from './elements.js';
import { readKey, readTime, readTranspose } from './readAttributes.js';
import { readMarks, readPitch, readTuplet } from './readNote.js';
import { readTempo } from './readTempo.js';
import { refusal } from './refusal.js';

const AS_WRITTEN = { semitones: 0, fifths: 0 };
const MAX_STAVES = 32;
// Notation programs have four voices a staff. Any further ones share the last.
const LAST_VOICE = 15;
// Sixty-four whole notes; a longer one comes from a damaged number.
const MAX_NOTE_QUARTERS = 256;
// Fine enough to tell whether the notes of two voices begin together.
const ONSETS_PER_QUARTER = 48;

function staffNumber(text) {
  const number = Number(text || 1);
  if (!Number.isInteger(number) || number < 0 || number > MAX_STAVES) {
    throw refusal('badValue');
  }
  return number;
}

/**
 * Builds one part from the children of its measures.
 * @returns {object} `part` (see `createPieceReader`), `startBar(number)`, and
 *   `read`, a function for each element name.
 */
export function createPartReader(partId, name) {
  const part = { partId, name, staves: {}, bars: [], notes: [], tempos: [] };
  const staffTranspositions = new Map();
  const slurVoices = new Map();
  const voiceNumbers = new Map();
  const firstAtOnset = new Map();
  let transposition = AS_WRITTEN;
  let divisions = 1;
  let writtenKey = 0;
  let time = [4, 4];
  let bar = null;
  let position = 0;
  let chordAt = 0;
  let isChordSlurred = false;

  function staffOf(number) {
    return (part.staves[number] ??= {
      isTab: false,
      voices: {},
      clashCount: 0,
    });
  }

  function voiceNumber(text) {
    if (!voiceNumbers.has(text)) {
      voiceNumbers.set(text, Math.min(voiceNumbers.size, LAST_VOICE));
    }
    return voiceNumbers.get(text);
  }

  function count(staff, voice, midi) {
    const facts = staffOf(staff);
    const pitchCounts = (facts.voices[voice] ??= {});
    pitchCounts[midi] = (pitchCounts[midi] ?? 0) + 1;
    const onset =
      Math.round(chordAt * ONSETS_PER_QUARTER) * (MAX_STAVES + 1) + staff;
    const first = firstAtOnset.get(onset);
    if (!first) {
      firstAtOnset.set(onset, { voice, midi });
    } else if (first.voice !== voice && first.midi !== midi) {
      facts.clashCount += 1;
    }
  }

  function soundingKey() {
    return writtenKey + (staffTranspositions.get(1) ?? transposition).fifths;
  }

  function quartersOf(duration) {
    const quarters = numberOf(duration, 0) / divisions;
    if (!(quarters >= 0 && quarters <= MAX_NOTE_QUARTERS)) {
      throw refusal('badValue');
    }
    return quarters;
  }

  function reach(end) {
    bar.length = Math.max(bar.length, end);
  }

  function attributes(element) {
    const fields = fieldsOf(element);
    divisions = numberOf(fields.divisions, divisions);
    if (fields.key) {
      writtenKey = readKey(childrenNamed(element, 'key')[0]);
    }
    if (fields.time) {
      time = readTime(fields.time) ?? time;
    }
    childrenNamed(element, 'clef').forEach((clef) => {
      staffOf(staffNumber(attributeOf(clef, 'number'))).isTab =
        textOf(fieldsOf(clef).sign) === 'TAB';
    });
    childrenNamed(element, 'transpose').forEach((transpose) => {
      const staff = attributeOf(transpose, 'number');
      if (staff) {
        staffTranspositions.set(staffNumber(staff), readTranspose(transpose));
      } else {
        staffTranspositions.clear();
        transposition = readTranspose(transpose);
      }
    });
    // A signature in mid-bar shows from the next bar on.
    if (position === 0) {
      Object.assign(bar, { time, fifths: soundingKey() });
    }
  }

  function isUnderSlur(voice) {
    return slurVoices.size > 0 && [...slurVoices.values()].includes(voice);
  }

  function addNote(element, fields, duration) {
    const staff = staffNumber(textOf(fields.staff));
    const voice = voiceNumber(textOf(fields.voice) || '1');
    const { midi, fifths } = readPitch(
      fields.pitch,
      staffTranspositions.get(staff) ?? transposition,
    );
    const marks = readMarks(element);
    if (!fields.chord) {
      isChordSlurred = isUnderSlur(voice);
    }
    marks.slurStops.forEach((number) => slurVoices.delete(number));
    marks.slurStarts.forEach((number) => slurVoices.set(number, voice));

    if (duration > 0) {
      count(staff, voice, midi);
    }
    const modification = fields['time-modification'];
    part.notes.push({
      bar: part.bars.length - 1,
      at: chordAt,
      duration,
      midi,
      fifths,
      staff,
      voice,
      // Undefined rather than false, which keeps them out of the stored JSON.
      tie: marks.tie || undefined,
      tieStop: marks.tieStop || undefined,
      slurred: isChordSlurred || undefined,
      isHarmonic: marks.isHarmonic || undefined,
      tuplet: modification && readTuplet(modification),
    });
  }

  function note(element) {
    const fields = fieldsOf(element);
    const duration = fields.grace ? 0 : quartersOf(fields.duration);
    if (!fields.chord) {
      chordAt = position;
      position += duration;
    }
    reach(chordAt + duration);
    if (fields.pitch && !fields.cue) {
      addNote(element, fields, duration);
    }
  }

  function backup(element) {
    const quarters = numberOf(fieldsOf(element).duration, 0) / divisions;
    if (!(quarters >= 0)) {
      throw refusal('badValue');
    }
    position = Math.max(0, position - quarters);
  }

  function forward(element) {
    position += quartersOf(fieldsOf(element).duration);
    reach(position);
  }

  function direction(element) {
    const tempo = readTempo(element);
    if (tempo) {
      part.tempos.push({ bar: part.bars.length - 1, at: position, ...tempo });
    }
  }

  return {
    part,
    read: { attributes, note, backup, forward, direction, sound: direction },
    startBar(number) {
      bar = { number, length: 0, time, fifths: soundingKey() };
      part.bars.push(bar);
      firstAtOnset.clear();
      position = 0;
      chordAt = 0;
    },
  };
}
