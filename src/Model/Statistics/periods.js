import { groupsOf } from '../groupsOf.js';
import { sumOf } from '../numbers.js';
import { meanOf } from './samples.js';

/** The length of each period in days, today included; null is all time. */
export const PERIOD_DAYS = { week: 7, month: 30, all: null };

/** Days that one point of a chart may stand for, and the most points that fit. */
const POINT_SPANS = [1, 7, 28, 91, 364];
const MAX_POINTS = 70;

/** The first day of a period, or null for all time. */
export function firstDayOf(period, today) {
  const length = PERIOD_DAYS[period];
  return length === null ? null : today - length + 1;
}

/**
 * The last day whose sessions count as recent. After a flight west a session
 * can lie in tomorrow; one dated later still was made under a wrong clock.
 */
export function latestDay(today) {
  return today + 1;
}

/** A period as `{fromDay, toDay}`. All time has neither. */
export function daysOf(period, today) {
  const fromDay = firstDayOf(period, today);
  return { fromDay, toDay: fromDay === null ? null : latestDay(today) };
}

/** Sessions, minutes and means of some `spanTotals` together. */
export function figuresOf(totals) {
  function total(field) {
    return sumOf(totals, (row) => row[field]);
  }
  return {
    sessions: total('sessions'),
    minutes: total('seconds') / 60,
    accuracyPct: meanOf({
      count: total('accuracyCount'),
      sum: total('accuracySum'),
    }),
    meanAbsCents: meanOf({
      count: total('centsCount'),
      sum: total('centsSum'),
    }),
  };
}

/**
 * The days that a period's charts cover, and how many of them make a point.
 *
 * @param played the `first` and `last` day with practice; null if there is none
 * @returns `{firstDay, lastDay, span}`
 */
export function chartDays(played, period, today) {
  const firstDay =
    firstDayOf(period, today) ??
    Math.min(played.first ?? today, firstDayOf('week', today));
  const lastDay = Math.max(today, played.last ?? today);
  const days = lastDay - firstDay + 1;
  const span =
    POINT_SPANS.find((length) => days / length <= MAX_POINTS) ??
    Math.ceil(days / MAX_POINTS);
  return { firstDay, lastDay, span };
}

/**
 * A period's figures, and points that cover its every day, practised or not.
 *
 * @param totals of the spans with practice, each so many spans `back`
 * @param days from `chartDays`
 */
export function summarisePeriod(totals, { firstDay, lastDay, span }) {
  const count = Math.ceil((lastDay - firstDay + 1) / span);
  const groups = groupsOf(totals, ({ back }) => back);
  const points = Array.from({ length: count }, (_, index) => {
    const back = count - 1 - index;
    const to = lastDay - back * span;
    const from = Math.max(firstDay, to - span + 1);
    const figures = figuresOf(groups.get(back) ?? []);
    const minutesADay = figures.minutes / (to - from + 1);
    return { from, to, ...figures, minutesADay };
  });
  return { figures: figuresOf(totals), span, points };
}
