import { secondsOf } from '../../Model/Routine/dayItems';
import {
  MORE_MINUTES,
  routineChoices,
} from '../../Model/Routine/routineChoices';
import { useSetting } from '../settings';
import { useChoices } from '../Setup/useChoices';

/** The player's `routineChoices` on a day, and the ways to change them. */
export function useRoutineChoices(day) {
  const level = useSetting('level');
  const [stored, choose] = useChoices('routine');
  const choices = routineChoices(stored, level, day);
  const { minutes, today } = choices;
  const changeToday = (change) => choose({ today: { ...today, ...change } });

  return {
    choices,
    setMinutes: (chosen) =>
      choose({ minutes: chosen, today: { ...today, extraMinutes: 0 } }),
    moveTo: ({ id }) => choose({ moved: { id, level, atMs: Date.now() } }),
    skip: ({ key }) => changeToday({ skipped: [...today.skipped, key] }),
    unskip: (key) =>
      changeToday({ skipped: today.skipped.filter((some) => some !== key) }),
    /** Lengthens a day whose `items` are all done. */
    addMinutes(items) {
      const over = Math.ceil(secondsOf(items) / 60) - minutes;
      const extraMinutes = Math.max(over, today.extraMinutes) + MORE_MINUTES;
      changeToday({ extraMinutes });
    },
  };
}
