import { useQuery } from '@tanstack/react-query';

import { adviceToTell } from '../../Model/Routine/adviceToTell';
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
import { describeAdvice } from '../../Translations/describeAdvice';
import { useTexts } from '../../Translations/useTexts';
import { keepForProfile } from '../History/keepForProfile';
import { HISTORY } from '../History/refreshHistory';
import { useRepository } from '../repository';
import { useBarOf } from '../Session/useBarOf';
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

function playerQuery(name, player, load) {
  return {
    queryKey: [HISTORY, name, player],
    queryFn: load,
    placeholderData: keepForProfile(player.profileId),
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

/** `adviceToTell` on a result that has just been played, with its `bar`. */
export function useAdviceOn(result) {
  const repository = useRepository();
  const { t, format } = useTexts();
  const headlineOf = (advice) => describeAdvice(advice, t, format).headline;

  async function load() {
    const earlier = await repository.runsBefore(result);
    return adviceToTell(result, earlier, headlineOf);
  }

  const { data: advice } = useQuery({
    queryKey: ['advice', result?.id],
    queryFn: () => (result?.notes.length > 0 ? load() : null),
    gcTime: 0,
  });
  const bar = useBarOf(advice?.source, advice?.note);
  return bar === undefined ? advice : { ...advice, bar };
}
