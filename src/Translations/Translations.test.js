import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

import { formatsFor, setRegion } from './formatsFor';
import i18next, { LANGUAGES } from './index';

const PLURAL = /_(zero|one|two|few|many|other)$/;

function flatten(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flatten(value, `${prefix}${key}.`),
  );
}

function textsOf(language) {
  return new Map(flatten(i18next.getResourceBundle(language, 'translation')));
}

function placeholdersOf(text) {
  return [...new Set(text.match(/{{[^}]+}}/g))].sort();
}

const english = textsOf('en');

describe.each(Object.keys(LANGUAGES))('%s', (language) => {
  const texts = textsOf(language);

  test('has every key, in each of its plural forms, and no other', () => {
    const forms = new Intl.PluralRules(language).resolvedOptions()
      .pluralCategories;
    const expected = [...english.keys()].flatMap((key) =>
      PLURAL.test(key)
        ? forms.map((form) => key.replace(PLURAL, `_${form}`))
        : key,
    );
    expect(new Set(texts.keys())).toEqual(new Set(expected));
  });

  test('has the placeholders of the English, and no empty text', () => {
    const faulty = [...texts].filter(([key, text]) => {
      const original =
        english.get(key) ?? english.get(key.replace(PLURAL, '_other'));
      return (
        text.trim() === '' ||
        String(placeholdersOf(text)) !== String(placeholdersOf(original ?? ''))
      );
    });
    expect(faulty).toEqual([]);
  });
});

test('every key that the code spells out exists', () => {
  const root = join(__dirname, '..');
  const used = readdirSync(root, { recursive: true })
    .filter((path) => /(?<!\.test)\.js$/.test(path))
    .flatMap((path) => [
      ...readFileSync(join(root, path), 'utf8').matchAll(/\bt\(\s*'([\w.]+)'/g),
    ])
    .map(([, key]) => key);
  expect(used.length).toBeGreaterThan(100);
  expect(used.filter((key) => !i18next.exists(key, { count: 2 }))).toEqual([]);
});

test('a value that looks like a placeholder stays as it was typed', () => {
  const label = '{{label}} $t(common.back) <b>&';
  expect(i18next.t('common.increase', { label })).toBe(`Increase: ${label}`);
});

test('numbers and dates follow the language', () => {
  const german = formatsFor('de');
  expect(german.exact(442.5)).toBe('442,5');
  expect(german.signed(-3.26, 1)).toBe('−3,3');
  expect(german.signed(-0.2)).toBe('0');
  expect(german.percent(87.5)).toBe('88\u00a0%');
  expect(german.percent(null)).toBe('—');
  expect(formatsFor('fr').date(new Date(2027, 0, 6))).toBe('6 janv.');
});

test.each([
  ['en', 'GB', true, '6 Jan 2020, 15:04'],
  ['en', 'US', false, 'Jan 6, 2020, 3:04 PM'],
  ['en', 'US', true, 'Jan 6, 2020, 15:04'],
  ['de', 'AT', true, '6. Jän. 2020, 15:04'],
])(
  'dates in %s follow the region %s',
  (language, country, uses24Hours, text) => {
    setRegion({ country, uses24Hours });
    const format = formatsFor(language);
    const time = new Date(2020, 0, 6, 15, 4).getTime();
    expect(format.dateTime(time).replace(/\s/g, ' ')).toBe(text);
    expect(format.dateTime(time)).toContain(format.time(time));
    setRegion({});
  },
);
