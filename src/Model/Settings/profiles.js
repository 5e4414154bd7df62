import { firstProfile } from './settings.js';

// A profile is one player on one instrument: `{profileId, name, instrument}`
// and the settings of `firstProfile`. Lists of them are in the order of use,
// the active one last.

export const MAX_NAME_LENGTH = 30;

/** A profile's id is its instrument, or begins with that and a hyphen. */
export function instrumentOf(profileId) {
  return profileId.split('-')[0];
}

/** The part of the settings that belongs to the active profile. */
export function profileOf(settings) {
  const names = ['profileId', 'name', 'instrument'];
  return Object.fromEntries(
    [...names, ...Object.keys(firstProfile())].map((name) => [
      name,
      settings[name],
    ]),
  );
}

/** A profile with the first settings, under an id that none of `profiles` has. */
export function newProfile(profiles, name, instrument) {
  const isFirst =
    name === '' && profiles.every(({ profileId }) => profileId !== instrument);
  const suffix = Math.random().toString(36).slice(2, 10);
  const profileId = isFirst ? instrument : `${instrument}-${suffix}`;
  return { profileId, name, instrument, ...firstProfile() };
}

/** The active player's profile for an instrument. A new one keeps their level. */
export function profileOnInstrument(profiles, instrument) {
  const active = profiles[profiles.length - 1];
  const own = profiles.filter(
    (profile) =>
      profile.name === active.name && profile.instrument === instrument,
  );
  const { profileId } = newProfile(profiles, active.name, instrument);
  return own.pop() ?? { ...active, profileId, instrument, choices: {} };
}

/**
 * The profiles to offer. Looking through the instruments makes a profile for
 * each, so one without sessions shows only while it is active, or while it is
 * the last used of a player who has no sessions at all.
 *
 * @param {string[]} played The ids of the profiles that have sessions.
 */
export function offeredProfiles(profiles, played) {
  const hasPlayed = ({ profileId }) => played.includes(profileId);
  return profiles.filter((profile, place) => {
    const own = profiles.filter(({ name }) => name === profile.name);
    return (
      hasPlayed(profile) ||
      place === profiles.length - 1 ||
      (profile === own[own.length - 1] && !own.some(hasPlayed))
    );
  });
}

/** A profile that has forgotten what it has practised, but not its choices. */
export function withoutPractice(profile) {
  const { routine, ...choices } = profile.choices;
  if (routine) {
    choices.routine = { ...routine, today: undefined, moved: undefined };
  }
  return { ...profile, choices };
}
