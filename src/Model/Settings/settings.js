import { LEVELS } from '../Instruments/levels.js';

/** The settings that choosing a level sets. */
export function settingsForLevel(level) {
  const { toleranceCents, bpm } = LEVELS[level];
  return { level, toleranceCents, defaultBpm: bpm };
}

/** The settings of a player who has chosen nothing yet. */
export function firstSettings(language) {
  return {
    onboarded: false,
    instrument: 'violin',
    ...settingsForLevel('beginner'),
    language,
    referenceHz: 440,
    audioDelayMs: null,
    choices: {},
  };
}
