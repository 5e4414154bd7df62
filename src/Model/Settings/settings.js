import { LEVELS } from '../Instruments/levels.js';

/** The settings that choosing a level sets. */
export function settingsForLevel(level) {
  const { toleranceCents, bpm } = LEVELS[level];
  return { level, toleranceCents, defaultBpm: bpm };
}

/** The settings that all players share, as they start. */
export function firstDevice(language) {
  return { onboarded: false, language, audioDelays: {} };
}

/** The settings that each profile has for itself, as they start. */
export function firstProfile() {
  return {
    ...settingsForLevel('beginner'),
    referenceHz: 440,
    tuning: 'equal',
    choices: {},
  };
}

/** The settings of a player who has chosen nothing yet. */
export function firstSettings(language, instrument = 'violin') {
  return {
    ...firstDevice(language),
    profileId: instrument,
    name: '',
    instrument,
    ...firstProfile(),
  };
}
