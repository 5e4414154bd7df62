import { instrumentOf } from '../Model/Settings/profiles.js';
import { drillOutcome } from '../Model/Statistics/drillOutcome.js';
import { findingFor } from '../Model/Statistics/findingFor.js';
import {
  chartDays,
  daysOf,
  figuresOf,
  latestDay,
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
export async function loadHome(repository, profileId, today) {
  const [newest, keyTotals] = await Promise.all([
    repository.lastSession(profileId, latestDay(today)),
    repository.keyTotals({ profileId, ...daysOf('month', today) }),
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

async function loadPeriod(repository, filter, period, today) {
  const days = chartDays(await repository.playedDays(filter), period, today);
  return summarisePeriod(await repository.spanTotals(filter, days), days);
}

/** Null if there is no period before, or nothing was played in it. */
async function loadPeriodBefore(repository, filter, period) {
  const span = PERIOD_DAYS[period];
  if (span === null) {
    return null;
  }
  const totals = await repository.spanTotals(
    { ...filter, fromDay: filter.fromDay - span },
    { lastDay: filter.fromDay - 1, span },
  );
  return totals.length > 0 ? figuresOf(totals) : null;
}

/** What Progress shows above its list of sessions. */
export async function loadProgress(repository, choice, today) {
  const { profileId, type, period } = choice;
  const filter = { profileId, type, ...daysOf(period, today) };
  const [summary, before, last, daysInARow, noteTotals, keyTotals] =
    await Promise.all([
      loadPeriod(repository, filter, period, today),
      loadPeriodBefore(repository, filter, period),
      repository.lastSession(profileId),
      repository.daysInARow(profileId, today),
      repository.noteTotals(filter),
      repository.keyTotals(filter),
    ]);
  return {
    ...choice,
    instrument: instrumentOf(profileId),
    today,
    hasSessions: last !== null,
    daysInARow,
    ...summary,
    before,
    weakNotes: weakestNotes(noteTotals),
    weakKeys: weakest(keyTotals),
    tendencies: tendencyMap(noteTotals),
  };
}
