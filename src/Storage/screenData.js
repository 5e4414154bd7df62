import { adviceFor } from '../Model/Advice/adviceFor.js';
import { instrumentOf } from '../Model/Settings/profiles.js';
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

/** The advice on a result, stored or not; null if it has no notes. */
async function loadAdvice(repository, result) {
  return result.notes.length > 0
    ? adviceFor(result, await repository.runsBefore(result))
    : null;
}

/** The advice on a profile's newest session up to today; null if it has none. */
export async function loadCurrentAdvice(repository, profileId, today) {
  const newest = await repository.lastSession(profileId, latestDay(today));
  return (
    newest && loadAdvice(repository, await repository.getSession(newest.id))
  );
}

/** A result set against the sessions before it. */
export async function loadReview(repository, result) {
  const [trend, advice] = await Promise.all([
    repository.trendBefore(result),
    loadAdvice(repository, result),
  ]);
  return { result, trend, advice };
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
  const { profileId, type, period, tuning } = choice;
  const filter = { profileId, type, ...daysOf(period, today) };
  const [summary, before, daysInARow, noteTotals, keyTotals] =
    await Promise.all([
      loadPeriod(repository, filter, period, today),
      loadPeriodBefore(repository, filter, period),
      repository.daysInARow(profileId, today),
      repository.noteTotals(filter),
      repository.keyTotals(filter),
    ]);
  const instrument = instrumentOf(profileId);
  const weakNotes = weakestNotes(noteTotals, { instrument, tuning });
  return {
    ...choice,
    instrument,
    today,
    hasSessions:
      summary.figures.sessions > 0 ||
      (await repository.lastSession(profileId)) !== null,
    daysInARow,
    ...summary,
    before,
    weakNotes,
    weakKeys: weakest(keyTotals),
    tendencies: tendencyMap(noteTotals, weakNotes),
  };
}
