import {
  field,
  keyRow,
  labelled,
  modeRow,
  paceGroup,
} from '../../../Components/ExerciseSetup/utils/sharedRows';
import { fastestBpm } from '../../../Model/Exercises/audibility';
import { INSTRUMENTS } from '../../../Model/Instruments/instruments';
import { MODES } from '../../../Model/Music/keys';
import { noteName } from '../../../Model/Music/noteNames';
import { midiOf, spellMidi } from '../../../Model/Music/spelling';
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
  const { options, choose, t } = form;
  return {
    kind: 'picker',
    ...field(form, 'position'),
    options: labelled(options.position, ({ value }) => positionName(value, t)),
    onChange: (position) => choose({ position, startOctave: null }),
  };
}

function startOctaveRow(form) {
  const { params, options, t, language } = form;
  const nameOf = (octave) => noteName(params.key + octave, language);
  const notes = ruledOut(options.startOctave).map(nameOf).join(', ');
  return {
    kind: 'choice',
    ...field(form, 'startOctave'),
    options: labelled(options.startOctave, ({ value }) => nameOf(value)).map(
      (option) => ({
        ...option,
        spoken: spokenNoteName(params.key + option.value, t, language),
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

function whyNotShorter({ params, options, t }) {
  const tonic = midiOf(params.key + params.startOctave);
  return ruledOut(options.noteValue)
    .map((value) =>
      t('setup.reasons.tooShort', {
        value: noteValueName(value, t),
        bpm: fastestBpm(tonic, value),
      }),
    )
    .join(' ');
}

function whyNotEveryPosition({ params, options, t, language }) {
  const note = noteName(params.key, language);
  return (
    ruledOut(options.position).length > 0 &&
    t('setup.reasons.noTonicInPosition', { note })
  );
}

/** The groups of rows of Scale setup, each as the props of `Rows`. */
export function scaleGroups(form) {
  const { choose, t } = form;
  const key = {
    ...keyRow(form),
    // A new key starts again from the lowest tonic in the position.
    onChange: (value) => choose({ key: value, startOctave: null }),
  };
  return [
    {
      title: t('setup.notes'),
      rows: [key, modeRow(form, MODES), octavesRow(form), directionRow(form)],
    },
    {
      title: t('setup.hand'),
      note: whyNotEveryPosition(form),
      rows: [positionRow(form), startOctaveRow(form)],
    },
    paceGroup(form, { rows: [noteValueRow(form)], note: whyNotShorter(form) }),
  ];
}
