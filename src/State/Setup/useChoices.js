import { useSettings, useUpdateSettings } from '../settings';

const NO_CHOICES = {};

function withoutNulls(values) {
  return Object.fromEntries(
    Object.entries(values).filter(([, value]) => value !== null),
  );
}

/**
 * What the player has chosen on a form. Each instrument and level
 * keeps its own choices, so one pupil doesn't inherit another's, and a field
 * that was never touched goes on following the settings.
 *
 * @param {string} type Names the form, such as 'scale' or 'metronome'.
 * @returns {[object, (change: object) => void]} A field set to null is
 *   forgotten.
 */
export function useChoices(type) {
  const { instrument, level, choices } = useSettings();
  const updateSettings = useUpdateSettings();
  const form = `${type}.${instrument}.${level}`;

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
