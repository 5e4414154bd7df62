import { noonOf } from '../../../Model/Statistics/days';

const WEEK = 7;

/** Beyond this many days, a date needs its year more than its day. */
const LONG_DAYS = 300;

function daysCovered(points) {
  return points[points.length - 1].to - points[0].from + 1;
}

/** Each day of a week by name, else the first, middle and last date. */
export function axisLabels(points, format) {
  const days = daysCovered(points);
  if (days <= WEEK) {
    return points.map(({ to }) =>
      format.date(noonOf(to), { weekday: 'short' }),
    );
  }
  const options =
    days > LONG_DAYS ? { month: 'short', year: 'numeric' } : undefined;
  const last = points.length - 1;
  const labelled = [0, Math.round(last / 2), last];
  return points.map(({ from, to }, index) =>
    labelled.includes(index)
      ? format.date(noonOf(index === 0 ? from : to), options)
      : undefined,
  );
}

/** The first day of each point in full, for screen readers. */
export function spokenDates(points, format) {
  const year = daysCovered(points) > LONG_DAYS ? { year: 'numeric' } : {};
  const options = { day: 'numeric', month: 'long', ...year };
  return points.map(({ from }) => format.date(noonOf(from), options));
}
