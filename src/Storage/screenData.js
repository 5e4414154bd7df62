import { drillOutcome } from '../Model/Statistics/drillOutcome.js';
import { findingFor } from '../Model/Statistics/findingFor.js';
import {
  firstDayOf,
  PERIOD_DAYS,
  summarisePeriod,
} from '../Model/Statistics/periods.js';
import {
  tendencyMap,
  weakest,
  weakestNotes,
} from '../Model/Statistics/weakSpots.js';

// All that each screen reads, in one place for the app and the benchmark.

/** What Practice home needs; `last` is null before the first session. */
export async function loadHome(repository, instrument, today) {
  const [newest, keyTotals] = await Promise.all([
    repository.lastSession(instrument),
    repository.keyTotals({ instrument, fromDay: firstDayOf('month', today) }),
  ]);
  const [last, earlier] = newest
    ? await Promise.all([
        repository.getSession(newest.id),
        repository.digestsBefore(newest),
      ])
    : [null];
  return {
    today,
    last,
    finding: last && findingFor(last, earlier),
    weakKeys: weakest(keyTotals),
  };
}

/** A result set against the sessions before it. */
export async function loadReview(repository, result) {
  const [trend, earlier] = await Promise.all([
    repository.trendBefore(result),
    repository.digestsBefore(result),
  ]);
  return {
    result,
    trend,
    finding: findingFor(result, earlier),
    drill: drillOutcome(result, earlier),
  };
}

/** What Progress shows above its list of sessions. */
export async function loadProgress(repository, choice, today) {
  const { instrument, type, period } = choice;
  const fromDay = firstDayOf(period, today);
  const filter = { instrument, type, fromDay };
  const withPeriodBefore = {
    ...filter,
    fromDay: fromDay === null ? null : fromDay - PERIOD_DAYS[period],
  };
  const [last, daysInARow, dayTotals, noteTotals, keyTotals] =
    await Promise.all([
      repository.lastSession(instrument),
      repository.daysInARow(instrument, today),
      repository.dayTotals(withPeriodBefore),
      repository.noteTotals(filter),
      repository.keyTotals(filter),
    ]);
  return {
    ...choice,
    today,
    hasSessions: last !== null,
    daysInARow,
    ...summarisePeriod(dayTotals, period, today),
    weakNotes: weakestNotes(noteTotals),
    weakKeys: weakest(keyTotals),
    tendencies: tendencyMap(noteTotals),
  };
}
