// A rule is a function that says whether it accepts a value. It may also throw
// on a value that it doesn't accept: `accepts` takes that for a no.

export const flag = (value) => typeof value === 'boolean';

export const number = (min, max) => (value) =>
  typeof value === 'number' && value >= min && value <= max;

export const whole = (min, max) => (value) =>
  Number.isInteger(value) && value >= min && value <= max;

export const text = (maxLength) => (value) =>
  typeof value === 'string' && value.length <= maxLength;

export const matching = (pattern) => (value) =>
  typeof value === 'string' && pattern.test(value);

export const oneOf = (values) => (value) => values.includes(value);

export const optional = (rule) => (value) =>
  value === null || value === undefined || rule(value);

export const listOf = (rule, maxLength) => (value) =>
  Array.isArray(value) && value.length <= maxLength && value.every(rule);

export function isObject(value) {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** An object whose fields meet their rules. It may have others. */
export function shaped(rules) {
  const entries = Object.entries(rules);
  return (value) =>
    isObject(value) && entries.every(([name, rule]) => rule(value[name]));
}

/** An object whose keys are whole numbers, and whose values all meet a rule. */
export const byNumber = (rule) => (value) =>
  isObject(value) &&
  Object.entries(value).every(
    ([key, item]) => /^\d{1,3}$/.test(key) && rule(item),
  );

// Android can't read a row of more than 2 MB.
const storable = text(500000);

/** A text of JSON whose value meets a rule. */
export const json = (rule) => (value) =>
  storable(value) && rule(JSON.parse(value));

export function accepts(rule, value) {
  try {
    return Boolean(rule(value));
  } catch {
    return false;
  }
}

/** Ids also name files, so they hold nothing that a path could read. */
export const id = matching(/^[\w-]{1,64}$/);
export const midi = whole(0, 131);
export const spelling = matching(/^[A-G](#{0,3}|b{0,3})(-[12]|\d|10)$/);

/** Ms since 1970, within the years that a date can be written for. */
export const time = number(0, Date.UTC(9999, 0));
