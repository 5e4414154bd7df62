import { newProfile } from './profiles.js';

/** Who on this device each restored profile is, by its id. */
function matchesOf(local, restored, { played, homes }) {
  const isUnused = ({ profileId }) => !played.includes(profileId);
  const tests = [
    (own, other) => own.profileId === homes.get(other.profileId),
    (own, other) =>
      own.profileId === other.profileId && own.name === other.name,
    // Every device has a 'violin', but the longer ids are never made twice.
    (own, other) =>
      own.profileId === other.profileId && own.profileId !== own.instrument,
    (own, other) => own.name === other.name,
    (own, other) =>
      own.profileId === other.profileId &&
      isUnused(own) &&
      !(own.name && other.name),
  ];
  const matches = new Map();
  const free = new Set(local);
  for (const isSame of tests) {
    for (const other of restored.filter(
      ({ profileId }) => !matches.has(profileId),
    )) {
      const own = [...free].find(
        (profile) =>
          profile.instrument === other.instrument && isSame(profile, other),
      );
      if (own) {
        matches.set(other.profileId, own);
        free.delete(own);
      }
    }
  }
  return matches;
}

/** `first`, with the forms that only `second` has. */
function filledIn(first, second) {
  return {
    ...first,
    choices: { ...second.choices, ...first.choices },
  };
}

/**
 * What each restored profile becomes on this device. A player who is already
 * here keeps their settings, unless the backup brings their first sessions.
 *
 * @param facts.played The ids of the local profiles that have sessions.
 * @param facts.bringing The ids of the restored profiles with new sessions.
 * @param {Map} facts.homes For a restored id, the local profile that already
 *   has one of its sessions.
 * @returns {Map} By restored id, the profile to store.
 */
export function mergeProfiles(local, restored, facts) {
  const matches = matchesOf(local, restored, facts);

  function merge(other) {
    const own = matches.get(other.profileId);
    if (!own) {
      const isTaken = local.some(
        ({ profileId }) => profileId === other.profileId,
      );
      const { profileId } = isTaken
        ? newProfile(local, other.name, other.instrument)
        : other;
      return { ...other, profileId };
    }
    const isFirstHistory =
      !facts.played.includes(own.profileId) &&
      facts.bringing.includes(other.profileId);
    return isFirstHistory
      ? {
          ...filledIn(other, own),
          profileId: own.profileId,
          name: own.name || other.name,
        }
      : filledIn(own, other);
  }

  return new Map(restored.map((other) => [other.profileId, merge(other)]));
}

/**
 * The profiles that only onboarding made, on a device where nobody has played.
 * A backup's profiles take their place.
 */
export function blankProfiles(local, played) {
  return local.filter(
    ({ name, choices }) =>
      played.length === 0 && name === '' && Object.keys(choices).length === 0,
  );
}
