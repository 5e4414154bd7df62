import { remedyFor } from '../Model/Advice/remedyFor.js';
import { dayGains } from '../Model/Routine/dayGains.js';
import { easyNotes } from '../Model/Routine/easyNotes.js';
import { followDay, isDrillAhead } from '../Model/Routine/followDay.js';
import { isGood } from '../Model/Routine/grades.js';
import { movedStep, placeOnPath } from '../Model/Routine/placeOnPath.js';
import { planDay } from '../Model/Routine/planDay.js';
import { stepsOf } from '../Model/Routine/steps.js';
import { LONG_BREAK_DAYS } from '../Model/Routine/stepTempo.js';
import { latestDay } from '../Model/Statistics/periods.js';
import { loadCurrentAdvice } from './screenData.js';

// The path and the day are worked out from the sessions, and never stored. So
// they follow when a session is deleted or a backup is restored. A `player` is
// `{profileId, instrument, level, defaultBpm, tuning}` with `routineChoices`,
// and `isTuned` once the Tuner has ticked every string that day.

// The easy exercise is chosen by today's notes and those of so many days before.
const RECENT_DAYS = 3;

/** The player's `placeOnPath`, by the sessions up to a day. */
export async function loadPlace(repository, player, toDay) {
  const { profileId, instrument, moved } = player;
  const path = stepsOf(instrument);
  const identities = path.map(({ identity }) => identity);
  const chosen = movedStep(path, player)?.identity;
  const filter = { profileId, toDay };
  const [records, sinceMove] = await Promise.all([
    repository.stepRecords(identities, filter),
    chosen &&
      repository.stepRecords([chosen], { ...filter, fromMs: moved.atMs }),
  ]);
  return placeOnPath(path, player, records, sinceMove?.[chosen]);
}

/** What is fixed for the day: the `place` at its start, and what is `planned`. */
export async function loadDayPlan(repository, player) {
  const { homework, today } = player;
  const { day } = today;
  const place = await loadPlace(repository, player, day - 1);
  const minutes = player.minutes + today.extraMinutes;
  const planned = planDay({ place, settings: player, homework, minutes, day });
  return { place, planned, minutes };
}

async function loadDrill(repository, profileId, day) {
  const advice = await loadCurrentAdvice(repository, profileId, day);
  if (!advice || day - advice.day > LONG_BREAK_DAYS) {
    return null;
  }
  // A step may be above the player's level, and so is the drill on its notes.
  const { level = advice.level } = advice.source.params;
  const { exercise } = remedyFor({ ...advice, level });
  return exercise?.type === 'drill' ? exercise : null;
}

/** Nothing, once a run has been good or before any has been played. */
async function loadEasy(repository, player, { place, runs }) {
  if (runs.length === 0 || runs.some(isGood)) {
    return [];
  }
  const { profileId, today } = player;
  const { day } = today;
  const leans = await repository.fingerLeans(
    profileId,
    day - RECENT_DAYS,
    latestDay(day),
  );
  return easyNotes(place.steps, player, { day, runs, leans });
}

/**
 * How far a plan from `loadDayPlan` has got.
 * @returns Its `place`, the `items` from `followDay`, and the `next` or null.
 */
export async function loadDay(repository, player, plan) {
  const { profileId, isTuned, today } = player;
  const { day, skipped } = today;
  const { place } = plan;
  const runs = await repository.runsFrom(profileId, day);
  const sofar = { ...plan, runs, skipped, isTuned };
  const drill = isDrillAhead(sofar)
    ? await loadDrill(repository, profileId, day)
    : null;
  const easy = await loadEasy(repository, player, sofar);
  const items = followDay({ ...sofar, drill, easy }, player);
  return { place, items, next: items.find(({ isDone }) => !isDone) ?? null };
}

/** What a day from `loadDay` has brought, and the step that it leads to. */
export async function loadDayOutcome(repository, player, { place, items }) {
  const after = await loadPlace(
    repository,
    player,
    latestDay(player.today.day),
  );
  return {
    gains: dayGains(items, place),
    passed: after.steps.filter(
      ({ isPassed, index }) => isPassed && !place.steps[index].isPassed,
    ),
    tomorrow: after.current,
    goesBack: after.entry < place.entry,
  };
}
