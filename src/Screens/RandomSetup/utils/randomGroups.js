import {
  disabledRow,
  field,
  keyRow,
  labelled,
  modeRow,
  paceGroup,
} from '../../../Components/ExerciseSetup/utils/sharedRows';
import {
  NOTE_COUNT,
  RANDOM_MODES,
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

/** The groups of rows of Random notes setup, each as the props of `Rows`. */
export function randomGroups(form, drawSeed) {
  const { params, t } = form;
  return [
    {
      title: t('setup.notes'),
      rows: [
        seedRow(form, drawSeed),
        params.mode === 'chromatic'
          ? disabledRow(keyRow(form), undefined, t('setup.reasons.noKey'))
          : keyRow(form),
        modeRow(form, RANDOM_MODES),
        { kind: 'number', ...field(form, 'count'), limit: NOTE_COUNT },
      ],
    },
    {
      title: t('setup.range'),
      note: `${t('setup.reasons.tooNarrow')} ${t(`setup.leaps.${params.level}`)}`,
      rows: [rangeRow(form, 'low'), rangeRow(form, 'high')],
    },
    paceGroup(form),
  ];
}
