import { useQuery } from '@tanstack/react-query';

import { routineChoices } from '../../Model/Routine/routineChoices';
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

/** All that the path and the day depend on, besides the sessions. */
function playerOf(settings, day) {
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
    ...routineChoices(settings.choices.routine, level, day),
  };
}

/** While a changed choice loads the old data stays, but never another's. */
function playerQuery(name, player, load) {
  return {
    queryKey: [HISTORY, name, player],
    queryFn: load,
    placeholderData: (data, query) =>
      query?.queryKey[2].profileId === player.profileId ? data : undefined,
  };
}

/** Reads a day, from `loadDay`, with its `outcome` once it is done. */
export function dayQuery(repository, settings, day) {
  const player = playerOf(settings, day);
  return playerQuery('day', player, async function load() {
    const plan = await loadDayPlan(repository, player);
    const loaded = await loadDay(repository, player, plan);
    return loaded.next
      ? loaded
      : {
          ...loaded,
          outcome: await loadDayOutcome(repository, player, loaded),
        };
  });
}

export function useDay(day, isShown = true) {
  const query = dayQuery(useRepository(), useSettings(), day);
  return useQuery({ ...query, enabled: isShown });
}

/** The query of the player's `placeOnPath`, today's sessions included. */
export function usePlace(day, isShown = true) {
  const repository = useRepository();
  const { profileId, instrument, level, moved } = playerOf(useSettings(), day);
  const player = { profileId, instrument, level, moved };
  const load = () => loadPlace(repository, player, latestDay(day));
  return useQuery({ ...playerQuery('place', player, load), enabled: isShown });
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
