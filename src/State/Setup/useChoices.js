import { useSetting, useUpdateSettings } from '../settings';

const NO_CHOICES = {};

function withoutNulls(values) {
  return Object.fromEntries(
    Object.entries(values).filter(([, value]) => value !== null),
  );
}

function setupForm(type, { instrument, level }) {
  return `${type}.${instrument}.${level}`;
}

function withChange(choices, form, change) {
  return { ...choices, [form]: withoutNulls({ ...choices[form], ...change }) };
}

/**
 * What has been chosen on a form. A field that was never touched goes on
 * following the settings.
 *
 * @param {string} form Its name among the saved choices.
 * @returns {[object, (change: object) => void]} A field set to null is
 *   forgotten.
 */
export function useChoices(form) {
  const choices = useSetting('choices');
  const updateSettings = useUpdateSettings();

  function choose(change) {
    updateSettings((settings) => ({
      choices: withChange(settings.choices, form, change),
    }));
  }

  return [choices[form] ?? NO_CHOICES, choose];
}

/**
 * The choices of an exercise's setup. Each instrument and level keeps its own,
 * so one pupil doesn't inherit another's.
 *
 * @param {'scale'|'random'} type
 */
export function useSetupChoices(type) {
  const instrument = useSetting('instrument');
  const level = useSetting('level');
  return useChoices(setupForm(type, { instrument, level }));
}

/**
 * @returns {() => void} Has this player's forms follow the default tempo again,
 *   also those where a tempo was chosen.
 */
export function useFollowDefaultTempo() {
  const updateSettings = useUpdateSettings();
  return () =>
    updateSettings((settings) => ({
      choices: [
        'metronome',
        setupForm('scale', settings),
        setupForm('random', settings),
      ]
        .filter((form) => settings.choices[form])
        .reduce(
          (choices, form) => withChange(choices, form, { bpm: null }),
          settings.choices,
        ),
    }));
}
