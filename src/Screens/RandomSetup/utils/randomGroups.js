import {
  disabledRow,
  earGroup,
  field,
  keyRow,
  labelled,
  paceGroup,
  pickerRow,
  timingGroup,
} from '../../../Components/ExerciseSetup/utils/sharedRows';
import {
  NOTE_COUNT,
  RANDOM_MODES,
  RANDOM_RHYTHMS,
  SEED,
} from '../../../Model/Exercises/randomSetup';
import { noteName } from '../../../Model/Music/noteNames';

function seedRow(form, drawSeed) {
  const { t } = form;
  return {
    kind: 'number',
    ...field(form, 'seed'),
    limit: SEED,
    detail: t('setup.seedDetail'),
    action: { icon: 'shuffle', label: t('setup.newSeed'), onPress: drawSeed },
  };
}

function rangeRow(form, end) {
  return {
    kind: 'picker',
    ...field(form, end),
    options: labelled(form.options[end], ({ spelling }) =>
      noteName(spelling, form.language),
    ),
  };
}

function whyNoKey({ params, t }) {
  return params.mode === 'chromatic' && t('setup.reasons.noKey');
}

/** The groups of rows of Random notes setup, each as the props of `Rows`. */
export function randomGroups(form, drawSeed) {
  const noKey = whyNoKey(form);
  const notes = [
    seedRow(form, drawSeed),
    noKey ? disabledRow(keyRow(form), undefined, noKey) : keyRow(form),
    pickerRow(form, 'mode', RANDOM_MODES, 'music.modes'),
    { kind: 'number', ...field(form, 'count'), limit: NOTE_COUNT },
  ];
  return [{ title: form.t('setup.notes'), rows: notes }, paceGroup(form)];
}

/** The groups under More choices. */
export function foldedGroups(form) {
  const { params, t } = form;
  const rhythm = pickerRow(form, 'rhythm', RANDOM_RHYTHMS, 'setup.rhythms');
  const range = {
    title: t('setup.range'),
    note: `${t('setup.reasons.tooNarrow')} ${t(`setup.leaps.${params.level}`)}`,
    rows: [rangeRow(form, 'low'), rangeRow(form, 'high')],
  };
  return [range, timingGroup(form, [rhythm]), earGroup(form, whyNoKey(form))];
}
