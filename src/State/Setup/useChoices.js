import { useSetting, useUpdateSettings } from '../settings';

const NO_CHOICES = {};

function withoutNulls(values) {
  return Object.fromEntries(
    Object.entries(values).filter(([, value]) => value !== null),
  );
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
      choices: {
        ...settings.choices,
        [form]: withoutNulls({ ...settings.choices[form], ...change }),
      },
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
  return useChoices(`${type}.${instrument}.${level}`);
}
