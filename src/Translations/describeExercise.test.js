import { defaultExercise } from '../Model/Exercises/defaultExercise';
import { drillFor } from '../Model/Exercises/drillFor';
import { describeExercise } from './describeExercise';
import i18next from './index';

const PLAYER = { instrument: 'violin', level: 'intermediate', defaultBpm: 72 };

function words(exercise, language = 'en') {
  const t = i18next.getFixedT(language);
  const { title, detail } = describeExercise(exercise, t, language);
  return `${title}: ${detail}`.replaceAll('\u00a0', ' ');
}

test('names a scale, with German minor keys in lower case', () => {
  const choices = { key: 'B', mode: 'harmonicMinor', octaves: 2, position: 2 };
  const scale = defaultExercise('scale', PLAYER, choices);
  expect(words(scale)).toBe(
    'B harmonic minor: 2 octaves from B3 · 2nd position · 72 BPM',
  );
  expect(words(scale, 'de')).toMatch(
    /^h-Moll harmonisch: 2 Oktaven ab H3 · 2. Lage/,
  );
});

test('spells the range of random notes in their key', () => {
  const choices = { key: 'F', low: 58, high: 70, pacing: 'waiting' };
  expect(words(defaultExercise('random', PLAYER, choices))).toBe(
    'Random notes in F major: 16 notes · B♭3–B♭4 · Wait for me',
  );
});

test('names a drill by its weak notes', () => {
  const drill = drillFor({ ...PLAYER, focus: [{ spelling: 'A#4' }], bpm: 60 });
  expect(words(drill)).toBe('Drill on A♯4: 12 notes · 60 BPM');
});

test('names a piece by its title and bars', () => {
  const params = { title: 'Air', barFrom: 1, barTo: 6, bpm: 31.5 };
  expect(words({ type: 'orchestra', params })).toBe(
    'Air: Orchestra mode · Bars 1–6 · 32 BPM',
  );
});
