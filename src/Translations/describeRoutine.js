import { FIRST_POSITION } from '../Model/Instruments/positions';
import { noteName } from '../Model/Music/noteNames';
import { firstNoteOf } from '../Model/Music/patterns';
import { HALF_NOTES } from '../Model/Routine/dayExercises';
import { isGood } from '../Model/Routine/grades';
import { describeExercise } from './describeExercise';
import { positionName } from './musicWords';

/** A scale's title with what sets it apart: "G major, 2 octaves, triplets". */
export function scaleName(exercise, t, language) {
  const { octaves, position, rhythm = 'even' } = exercise.params;
  return [
    describeExercise(exercise, t, language).title,
    octaves > 1 && t('routine.octaves', { octaves }),
    octaves === 1 && position > FIRST_POSITION && positionName(position, t),
    rhythm !== 'even' && t(`music.exercise.rhythms.${rhythm}`),
  ]
    .filter(Boolean)
    .join(', ');
}

/** "Step 9: G major, 2 octaves". */
export function stepName({ index, hasTwin, exercise }, t, language) {
  const name = scaleName(exercise, t, language);
  const note = noteName(firstNoteOf(exercise.params), language);
  return t('routine.named', {
    role: t('routine.roles.step', { number: index + 1 }),
    name: hasTwin ? t('routine.path.from', { name, note }) : name,
  });
}

/** What a step that is not passed still needs, after a day that began at a place. */
export function stepNeeds({ id, record, goodDays }, place, t) {
  if (goodDays > 0) {
    return t('routine.path.oneMore');
  }
  if (record) {
    return t('routine.path.keepAt');
  }
  return t(
    id === place.current?.id ? 'routine.path.needsBeat' : 'routine.path.isNew',
  );
}

/** Why the next item of a day from `loadDay` comes, in a few words. */
export function reasonForNext({ items, next, place }, t) {
  const { key, role, isRepeat, exercise } = next;
  if (isRepeat) {
    return t(`routine.again.${exercise.params.pacing}`);
  }
  if (role !== 'step') {
    return t(`routine.roles.${role}`);
  }
  if (exercise.params.noteValue === HALF_NOTES) {
    return t('routine.longNotes');
  }
  // Only the step itself, up and down, can pass it.
  if (exercise.params.direction !== place.current.exercise.params.direction) {
    return t('routine.variation');
  }
  const before = items[items.findIndex((item) => item.key === key) - 1];
  const followsWaiting =
    before.role === 'step' && before.exercise.params.pacing === 'waiting';
  return followsWaiting
    ? t('routine.nowInTime')
    : t('routine.roles.step', { number: place.current.index + 1 });
}

/** Minutes to the nearest half, and never none: "½", "2", "2½". */
export function halfMinutes(seconds) {
  const halves = Math.max(1, Math.round(seconds / 30));
  return `${Math.floor(halves / 2) || ''}${halves % 2 ? '½' : ''}`;
}

/** "7 exercises played · 5 went well". */
export function playedCount(items, t) {
  const runs = items.flatMap(({ run }) => run ?? []);
  if (runs.length === 0) {
    return t('routine.done.nothing');
  }
  const played = t('routine.done.played', { count: runs.length });
  const count = runs.filter(isGood).length;
  return count > 0
    ? `${played} · ${t('routine.done.good', { count })}`
    : played;
}

const STANDING_ICONS = {
  passed: 'checkmark-circle',
  current: 'arrow-forward-circle',
};

function standingOf({ id, isPassed }, place) {
  return isPassed
    ? 'passed'
    : ['current', 'next'].find((name) => place[name]?.id === id);
}

/** A step as the props of a row: how it stands, and its last score until it is passed. */
export function stepRow(step, place, t, format) {
  const standing = standingOf(step, place);
  // A weak review would make a step look passed by less than the rule asks.
  const last = step.isPassed ? undefined : step.record?.last;
  const detail = [
    standing && t(`routine.path.${standing}`),
    // The score alone would make a run that was off the beat look passed.
    last?.rhythmPct < last?.accuracyPct &&
      `${t('result.rhythm')} ${format.percent(last.rhythmPct)}`,
  ];
  return {
    icon: STANDING_ICONS[standing] ?? 'ellipse-outline',
    label: stepName(step, t, format.language),
    detail: detail.filter(Boolean).join(' · '),
    color: standing === 'current' ? 'accent' : undefined,
    value: last && format.percent(last.accuracyPct),
  };
}
