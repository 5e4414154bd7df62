import { INSTRUMENTS } from '../../Model/Instruments/instruments.js';
import { HAND_OVER_SECONDS } from '../../Model/Routine/dayItems.js';
import { routineChoices } from '../../Model/Routine/routineChoices.js';
import { summarise } from '../../Model/Scoring/summarise.js';
import { settingsForLevel } from '../../Model/Settings/settings.js';
import { noonOf } from '../../Model/Statistics/days.js';
import { loadDay, loadDayOutcome, loadDayPlan } from '../routineData.js';
import { resultOf } from './practiceHistory.js';
import { simulatedPupil } from './simulatedPupil.js';

/** 5 January 2026, a Monday. */
export const FIRST_DAY = 20458;

/** A player as routineData.js takes one, on a day counted from 0. */
export function playerOn(day, { instrument, level, ...chosen }) {
  return {
    profileId: instrument,
    instrument,
    tuning: 'equal',
    isTuned: true,
    ...settingsForLevel(level),
    ...routineChoices(chosen, level, FIRST_DAY + day),
  };
}

async function practiseDay(repository, player, pupil, day) {
  const { instrument, profileId, level, toleranceCents } = player;
  const plan = await loadDayPlan(repository, player);
  const runs = [];
  let seconds = INSTRUMENTS[instrument].strings.length * pupil.tuningSec;
  let state = await loadDay(repository, player, plan);
  while (state.next) {
    const { exercise } = state.next;
    const played = pupil.play(exercise, day);
    const { notes, durationSec } = played;
    const startedAt = noonOf(FIRST_DAY + day) + 1000 * seconds;
    const more = { profileId, level, toleranceCents, durationSec };
    await repository.finishSession(resultOf(exercise, notes, startedAt, more));
    runs.push({ ...state.next, ...played, ...summarise(notes) });
    seconds += durationSec + HAND_OVER_SECONDS;
    state = await loadDay(repository, player, plan);
  }
  const outcome = await loadDayOutcome(repository, player, state);
  return { day, step: plan.place.current, runs, seconds, ...outcome };
}

/**
 * A simulated pupil follows the routine through the real storage and planner.
 *
 * @param choices `instrument`, `level`, and any of `routineChoices`.
 * @returns For each day played: its `day`, `step`, `runs`, `seconds` and outcome.
 */
export async function practiseDays(repository, { kind, days, seed }, choices) {
  const pupil = simulatedPupil(kind, playerOn(0, choices), seed);
  const diary = [];
  for (let day = 0; day < days; day++) {
    if (pupil.playsOn(day)) {
      const player = playerOn(day, choices);
      diary.push(await practiseDay(repository, player, pupil, day));
    }
  }
  return diary;
}
