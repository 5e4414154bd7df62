import { noteName } from '../Model/Music/noteNames';

const NOTHING = '—';
const MINUS = '−';

const formatters = new Map();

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

  function date(time, options = { day: 'numeric', month: 'short' }) {
    return formatter('DateTimeFormat', language, options).format(time);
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
    dateTime: (time) =>
      date(time, {
        day: 'numeric',
        month: 'short',
        year: 'numeric',
        hour: 'numeric',
        minute: '2-digit',
      }),
    note: (spelling, options) => noteName(spelling, language, options),
  };
}
