import {
  earGroup,
  field,
  keyRow,
  labelled,
  paceGroup,
  pickerRow,
  timingGroup,
} from '../../../Components/ExerciseSetup/utils/sharedRows';
import { SCALE_RHYTHMS } from '../../../Model/Exercises/scaleRhythms';
import { INSTRUMENTS } from '../../../Model/Instruments/instruments';
import { noteName } from '../../../Model/Music/noteNames';
import { firstNoteOf, PATTERNS } from '../../../Model/Music/patterns';
import { spellMidi } from '../../../Model/Music/spelling';
import { positionName, spokenNoteName } from '../../../Translations/musicWords';

const DIRECTIONS = ['up', 'upDown'];
const NOTE_VALUE_NAMES = {
  4: 'whole',
  2: 'half',
  1: 'quarter',
  0.5: 'eighth',
  0.25: 'sixteenth',
};

function ruledOut(options) {
  return options.filter(({ reason }) => reason).map(({ value }) => value);
}

/** A row whose change starts again from the lowest note in the position. */
function restarting(row, { choose }) {
  return {
    ...row,
    onChange: (value) => choose({ [row.id]: value, startOctave: null }),
  };
}

/** No row where a pattern has one mode, and plain "Minor" where it has one. */
function modeRow(form) {
  const { modes } = PATTERNS[form.params.pattern];
  const row = pickerRow(form, 'mode', modes, 'music.modes');
  if (modes.length === 2) {
    row.options[1].label = form.t('music.modes.minor');
  }
  return modes.length > 1 && row;
}

function rhythmRow(form) {
  return {
    ...pickerRow(form, 'rhythm', Object.keys(SCALE_RHYTHMS), 'setup.rhythms'),
    onChange: (rhythm) => form.choose({ rhythm, noteValue: null }),
  };
}

function octavesRow(form) {
  const { instrument, options, t, language } = form;
  const [count] = ruledOut(options.octaves);
  const note = noteName(spellMidi(INSTRUMENTS[instrument].high), language);
  return {
    kind: 'choice',
    ...field(form, 'octaves'),
    options: labelled(options.octaves, ({ value }) => String(value)),
    detail: count && t('setup.reasons.aboveRange', { count, note }),
  };
}

function directionRow(form) {
  return {
    kind: 'choice',
    ...field(form, 'direction'),
    options: DIRECTIONS.map((value) => ({
      value,
      label: form.t(`setup.directions.${value}`),
    })),
  };
}

function positionRow(form) {
  const { options, t } = form;
  return {
    kind: 'picker',
    ...field(form, 'position'),
    options: labelled(options.position, ({ value }) => positionName(value, t)),
  };
}

function startOctaveRow(form) {
  const { params, options, t, language } = form;
  const noteIn = (startOctave) => firstNoteOf({ ...params, startOctave });
  const nameOf = (octave) => noteName(noteIn(octave), language);
  const notes = ruledOut(options.startOctave).map(nameOf).join(', ');
  return {
    kind: 'choice',
    ...field(form, 'startOctave'),
    options: labelled(options.startOctave, ({ value }) => nameOf(value)).map(
      (option) => ({
        ...option,
        spoken: spokenNoteName(noteIn(option.value), t, language),
      }),
    ),
    detail: notes && t('setup.reasons.outsidePosition', { notes }),
  };
}

function noteValueName(value, t) {
  return t(`setup.noteValues.${NOTE_VALUE_NAMES[value]}`);
}

function noteValueRow(form) {
  return {
    kind: 'picker',
    ...field(form, 'noteValue'),
    options: labelled(form.options.noteValue, ({ value }) =>
      noteValueName(value, form.t),
    ),
  };
}

function whyNotShorter({ options, t }) {
  return options.noteValue
    .filter(({ reason }) => reason)
    .map(({ value, fastestBpm: bpm }) =>
      t('setup.reasons.tooShort', { value: noteValueName(value, t), bpm }),
    )
    .join(' ');
}

function whyNotEveryPosition({ params, options, t, language }) {
  const note = noteName(firstNoteOf(params), language, { octave: false });
  return (
    ruledOut(options.position).length > 0 &&
    t('setup.reasons.noTonicInPosition', { note })
  );
}

/** The groups of rows of Scale setup, each as the props of `Rows`. */
export function scaleGroups(form) {
  const patterns = Object.keys(PATTERNS);
  const notes = [
    restarting(keyRow(form), form),
    modeRow(form),
    pickerRow(form, 'pattern', patterns, 'setup.patterns'),
    octavesRow(form),
    directionRow(form),
  ];
  return [{ title: form.t('setup.notes'), rows: notes }, paceGroup(form)];
}

/** The groups under More choices. */
export function foldedGroups(form) {
  const hand = {
    title: form.t('setup.hand'),
    note: whyNotEveryPosition(form),
    rows: [restarting(positionRow(form), form), startOctaveRow(form)],
  };
  const timed = [rhythmRow(form), noteValueRow(form)];
  return [timingGroup(form, timed, whyNotShorter(form)), earGroup(form), hand];
}
