import { noteName } from '../Model/Music/noteNames';
import { DAY_MS } from '../Model/Statistics/days';

const NOTHING = '—';
const MINUS = '−';

const HALF_YEAR_MS = 180 * DAY_MS;
const DAY = { day: 'numeric', month: 'short' };

const formatters = new Map();

let region = {};

/**
 * Makes dates and times follow the device, whatever the language.
 * @param {{country?: string, uses24Hours?: boolean}} deviceRegion
 */
export function setRegion(deviceRegion) {
  region = deviceRegion;
}

function clockOptions() {
  const { uses24Hours } = region;
  if (uses24Hours === undefined) {
    return { hour: 'numeric', minute: '2-digit' };
  }
  return uses24Hours
    ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };
}

/** Intl formatters are slow to make on phones, so each is made once. */
function formatter(kind, language, options) {
  const key = JSON.stringify([kind, language, options]);
  if (!formatters.has(key)) {
    formatters.set(key, new Intl[kind](language, options));
  }
  return formatters.get(key);
}

/** Writes numbers, dates and notes as a language does. Null reads as a dash. */
export function formatsFor(language) {
  function write(value, options) {
    return value === null
      ? NOTHING
      : formatter('NumberFormat', language, options).format(value);
  }

  function number(value, digits = 0) {
    return write(value, {
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
  }

  function date(time, options = DAY) {
    const locale = region.country ? `${language}-${region.country}` : language;
    return formatter('DateTimeFormat', locale, options).format(time);
  }

  return {
    language,
    number,
    date,
    /** As it would be typed: no rounding and no thousands separator. */
    exact: (value) => write(value, { useGrouping: false }),
    /** @param {?number} value From 0 to 100. */
    percent: (value) =>
      write(value === null ? null : value / 100, { style: 'percent' }),
    signed(value, digits = 0) {
      if (value === null) {
        return NOTHING;
      }
      const size = Number(Math.abs(value).toFixed(digits));
      const sign = value > 0 ? '+' : MINUS;
      return (size === 0 ? '' : sign) + number(size, digits);
    },
    time: (time) => date(time, clockOptions()),
    /** Within half a year, a date can't be taken for another year's. */
    dateTime(time) {
      const year =
        Math.abs(Date.now() - time) > HALF_YEAR_MS ? { year: 'numeric' } : {};
      return date(time, { ...DAY, ...year, ...clockOptions() });
    },
    note: (spelling, options) => noteName(spelling, language, options),
  };
}
