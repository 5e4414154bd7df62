import { exerciseIdentity } from '../Exercises/exerciseIdentity.js';
import { planExercise } from '../Exercises/planExercise.js';
import { scaleSetup } from '../Exercises/scaleSetup.js';
import { INSTRUMENTS } from '../Instruments/instruments.js';
import { settingsForLevel } from '../Settings/settings.js';
import { stepScale } from './dayExercises.js';
import { stepsOf } from './steps.js';

describe.each([
  ['violin', 'D A'],
  ['viola', 'D G'],
  ['cello', 'D G'],
  ['doubleBass', 'G'],
  ['guitar', 'C'],
])('the path of the %s', (instrument, firstKeys) => {
  const steps = stepsOf(instrument);
  const beginner = { instrument, ...settingsForLevel('beginner') };
  const all = steps.map(({ exercise }) => exercise.params);

  test(`starts on ${firstKeys} major, where setup starts too`, () => {
    const keys = firstKeys.split(' ');
    expect(all.slice(0, keys.length)).toMatchObject(
      keys.map((key) => ({ key, mode: 'major', octaves: 1 })),
    );
    const { key, startOctave } = scaleSetup(beginner).exercise.params;
    expect(all[0]).toMatchObject({ key, startOctave });
  });

  test('has about 40 different steps, up to three octaves and sevenths', () => {
    const identities = new Set(steps.map(({ identity }) => identity));
    expect(identities.size).toBe(steps.length);
    expect(Math.abs(steps.length - 40)).toBeLessThanOrEqual(2);
    expect(all.some(({ octaves }) => octaves === 3)).toBe(true);
    expect(all.some(({ pattern }) => /Seventh/.test(pattern))).toBe(true);
  });

  test('has only scales that setup offers as they are', () => {
    const settled = steps.map((step) => stepScale(step, beginner));
    expect(settled.map(exerciseIdentity)).toEqual(
      steps.map(({ identity }) => identity),
    );
  });

  test('starts where setup would, unless a step teaches a position', () => {
    const elsewhere = steps.filter(
      (step) =>
        exerciseIdentity(stepScale(step, beginner, { position: null })) !==
        step.identity,
    );
    expect(elsewhere.map(({ id }) => id).join()).toMatch(
      /^(\w+ major 1 position=[23])?$/,
    );
  });

  test('stays under the top of each level, with every note scored', () => {
    const { tops } = INSTRUMENTS[instrument];
    const unfit = steps.filter((step) => {
      const { notes, unscored } = planExercise(stepScale(step, beginner));
      return (
        unscored.length > 0 || notes.some(({ midi }) => midi > tops[step.level])
      );
    });
    expect(unfit.map(({ id }) => id)).toEqual([]);
  });
});
