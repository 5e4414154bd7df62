import {
  asHomework,
  homeworkIndex,
  MOST_HOMEWORK,
} from '../../Model/Routine/homework';
import { useChoices } from '../Setup/useChoices';

/** The params of the pinned scales, and the ways to pin and remove one. */
export function useHomework() {
  const [{ homework = [] }, choose] = useChoices('routine');

  function without(exercise) {
    const index = homeworkIndex(homework, exercise);
    return homework.filter((_, other) => other !== index);
  }

  return {
    homework,
    /** Whether it is pinned just as it is, tempo and all. */
    isPinned(exercise) {
      const pinned = homework[homeworkIndex(homework, exercise)];
      return Object.entries(asHomework(exercise)).every(
        ([name, value]) => pinned?.[name] === value,
      );
    },
    hasRoomFor: (exercise) => without(exercise).length < MOST_HOMEWORK,
    /** Replaces the same scale at another tempo. */
    pin: (exercise) =>
      choose({ homework: [...without(exercise), asHomework(exercise)] }),
    remove: (exercise) => choose({ homework: without(exercise) }),
  };
}
