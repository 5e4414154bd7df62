import { useQuery } from '@tanstack/react-query';

import { noonOf } from '../../Model/Statistics/days';
import { latestDay } from '../../Model/Statistics/periods';
import { todaysTuning } from '../../Model/Tuner/todaysTuning';
import {
  loadDay,
  loadDayOutcome,
  loadDayPlan,
  loadPlace,
} from '../../Storage/routineData';
import { loadAdvice } from '../../Storage/screenData';
import { HISTORY } from '../History/refreshHistory';
import { useRepository } from '../repository';
import { useSettings } from '../settings';
import { useRoutineChoices } from './useRoutineChoices';

/** All that the path and the day depend on, besides the sessions. */
function usePlayer(day) {
  const settings = useSettings();
  const { choices } = useRoutineChoices(day);
  const { profileId, instrument, level, defaultBpm, tuning } = settings;
  // The ticks of a day that runs past midnight still hold.
  const isTuned = [noonOf(day), Date.now()].some((atMs) =>
    todaysTuning(settings, atMs).every((string) => string?.isTicked),
  );
  return {
    profileId,
    instrument,
    level,
    defaultBpm,
    tuning,
    isTuned,
    ...choices,
  };
}

/** While a changed choice loads the old data stays, but never another's. */
function usePlayerQuery(name, player, load, enabled) {
  return useQuery({
    queryKey: [HISTORY, name, player],
    queryFn: load,
    placeholderData: (data, query) =>
      query?.queryKey[2].profileId === player.profileId ? data : undefined,
    enabled,
  });
}

/** The query of a day, from `loadDay`, with its `outcome` once it is done. */
export function useDay(day, isShown = true) {
  const repository = useRepository();
  const player = usePlayer(day);

  async function load() {
    const plan = await loadDayPlan(repository, player);
    const loaded = await loadDay(repository, player, plan);
    return loaded.next
      ? loaded
      : {
          ...loaded,
          outcome: await loadDayOutcome(repository, player, loaded),
        };
  }

  return usePlayerQuery('day', player, load, isShown);
}

/** The query of the player's `placeOnPath`, today's sessions included. */
export function usePlace(day, isShown = true) {
  const repository = useRepository();
  const { profileId, instrument, level, moved } = usePlayer(day);
  const player = { profileId, instrument, level, moved };
  const load = () => loadPlace(repository, player, latestDay(day));
  return usePlayerQuery('place', player, load, isShown);
}

/** The advice on a result that has just been played, or null. */
export function useAdviceOn(result) {
  const repository = useRepository();
  return useQuery({
    queryKey: ['advice', result?.id],
    queryFn: () => result && loadAdvice(repository, result),
    gcTime: 0,
  }).data;
}
