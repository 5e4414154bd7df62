import { noonOf } from '../../../Model/Statistics/days';

const WEEK = 7;
const AXIS_LABELS = 4;

/** Beyond this many days, a date needs its year more than its day. */
const LONG_DAYS = 300;

function daysCovered(points) {
  return points[points.length - 1].to - points[0].from + 1;
}

/** A label for some of a chart's points: each day of a week, else a few dates. */
export function axisLabels(points, format) {
  const days = daysCovered(points);
  if (days <= WEEK) {
    return points.map(({ to }) =>
      format.date(noonOf(to), { weekday: 'short' }),
    );
  }
  const options =
    days > LONG_DAYS ? { month: 'short', year: 'numeric' } : undefined;
  const every = Math.ceil(points.length / AXIS_LABELS);
  return points.map(({ to }, index) =>
    (points.length - 1 - index) % every === 0
      ? format.date(noonOf(to), options)
      : undefined,
  );
}

/** The first day of each point in full, for screen readers. */
export function spokenDates(points, format) {
  const year = daysCovered(points) > LONG_DAYS ? { year: 'numeric' } : {};
  const options = { day: 'numeric', month: 'long', ...year };
  return points.map(({ from }) => format.date(noonOf(from), options));
}
