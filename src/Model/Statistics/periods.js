import { groupsOf, meanOf, sumOf } from './samples.js';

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

function figuresOf(dayTotals) {
  function total(field) {
    return sumOf(dayTotals, (day) => day[field]);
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

/** Points that end on `lastDay` and cover every day, practised or not. */
function chartOf(dayTotals, firstDay, lastDay) {
  const days = lastDay - firstDay + 1;
  const span =
    POINT_SPANS.find((length) => days / length <= MAX_POINTS) ??
    Math.ceil(days / MAX_POINTS);
  const count = Math.ceil(days / span);
  const groups = groupsOf(dayTotals, ({ day }) =>
    Math.floor((lastDay - day) / span),
  );
  const points = Array.from({ length: count }, (_, index) => {
    const back = count - 1 - index;
    const to = lastDay - back * span;
    const from = Math.max(firstDay, to - span + 1);
    const figures = figuresOf(groups.get(back) ?? []);
    const minutesADay = figures.minutes / (to - from + 1);
    return { from, to, ...figures, minutesADay };
  });
  return { span, points };
}

/**
 * A period's figures and chart, and the figures of the period before it
 * (null if there is none, or nothing was played in it).
 *
 * @param dayTotals in order, from the start of the period before
 */
export function summarisePeriod(dayTotals, period, today) {
  const firstDay =
    firstDayOf(period, today) ??
    Math.min(dayTotals[0]?.day ?? today, firstDayOf('week', today));
  const inside = dayTotals.filter(({ day }) => day >= firstDay);
  const before = dayTotals.filter(({ day }) => day < firstDay);
  // After a flight west, or a clock set back, a session can lie in tomorrow.
  const lastDay = Math.max(today, inside[inside.length - 1]?.day ?? today);
  return {
    figures: figuresOf(inside),
    before: before.length > 0 ? figuresOf(before) : null,
    ...chartOf(inside, firstDay, lastDay),
  };
}
