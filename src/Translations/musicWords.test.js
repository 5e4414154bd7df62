import i18next from './index';
import { placeName, positionName, spokenNoteName } from './musicWords';

test.each([
  ['en', 'violin', 1, 2, 'second finger on the D string'],
  ['en', 'guitar', 5, 0, 'open high E string'],
  ['de', 'guitar', 0, 3, 'dritter Finger auf der tiefen E-Saite'],
  ['de', 'guitar', 4, 0, 'leere H-Saite'],
  ['fr', 'cello', 3, 5, 'pouce sur la corde de La'],
])(
  '%s: %s string %d, finger %d',
  (language, instrument, string, finger, name) => {
    const t = i18next.getFixedT(language);
    expect(placeName({ instrument, string, finger }, t, language)).toBe(name);
  },
);

test.each([
  ['en', 'F##4', 'F double sharp 4'],
  ['de', 'Bb3', 'B 3'],
  ['it', 'Eb', 'Mi bemolle'],
  ['es', 'A4', 'La 4'],
])('%s: %s is spoken as "%s"', (language, spelling, spoken) => {
  const t = i18next.getFixedT(language);
  expect(spokenNoteName(spelling, t, language)).toBe(spoken);
});

test('names positions', () => {
  const t = i18next.getFixedT('en');
  expect([0.5, 3, 12].map((position) => positionName(position, t))).toEqual([
    'Half position',
    '3rd position',
    '12th position',
  ]);
});
