import { secondsOf } from '../../../Model/Routine/dayItems';
import { describeExercise } from '../../../Translations/describeExercise';
import { scaleName, stepName } from '../../../Translations/describeRoutine';

function scalesName(role, items, t, language) {
  const names = items
    .filter(({ isRepeat }) => !isRepeat)
    .map(({ exercise }) => scaleName(exercise, t, language));
  const scales = new Set(names).size;
  return t('routine.named', {
    role: t(`routine.roles.${role}`),
    name: scales > 1 ? t('routine.scales', { scales }) : names[0],
  });
}

function nameOf(role, items, place, t, language) {
  switch (role) {
    case 'step':
      return stepName(place.current, t, language);
    case 'homework':
    case 'review':
      return scalesName(role, items, t, language);
    case 'drill':
    case 'random':
      return describeExercise(items[0].exercise, t, language).title;
    default:
      return t(`routine.roles.${role}`);
  }
}

/** A day from `loadDay` as one line for each role, in the order of playing. */
export function dayLines({ items, place }, t, language) {
  return [...new Set(items.map(({ role }) => role))].map((role) => {
    const own = items.filter((item) => item.role === role);
    return {
      role,
      name: nameOf(role, own, place, t, language),
      isMain: role === 'step',
      secondsLeft: secondsOf(own.filter(({ isDone }) => !isDone)),
      isSkipped: own.every(({ isSkipped }) => isSkipped),
    };
  });
}
