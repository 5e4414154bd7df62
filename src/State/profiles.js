import { useQuery } from '@tanstack/react-query';
import { atom, useRecoilCallback, useRecoilValue } from 'recoil';

import {
  offeredProfiles,
  profileOf,
  profileOnInstrument,
} from '../Model/Settings/profiles';
import { HISTORY } from './History/refreshHistory';
import { useRepository } from './repository';
import { settingsState, useSetting, useUpdateSettings } from './settings';

/** Every profile but the active one, which is part of the settings. */
export const otherProfilesState = atom({ key: 'otherProfiles' });

/** The active profile's `{profileId, name, instrument}`. */
export function useActiveProfile() {
  return {
    profileId: useSetting('profileId'),
    name: useSetting('name'),
    instrument: useSetting('instrument'),
  };
}

/** The profiles to choose from, by name. Until they are known, the active one. */
export function useProfiles() {
  const repository = useRepository();
  const active = useActiveProfile();
  const others = useRecoilValue(otherProfilesState);
  const { data: played } = useQuery({
    queryKey: [HISTORY, 'playedProfiles'],
    queryFn: () => repository.playedProfiles(),
  });
  const offered = played
    ? offeredProfiles([...others, active], played)
    : [active];
  return offered.sort(
    (a, b) =>
      a.name.localeCompare(b.name) || a.profileId.localeCompare(b.profileId),
  );
}

/**
 * @returns {(choose: (profiles) => object) => void} Makes the profile active
 *   that `choose` picks from all of them, or makes anew.
 */
export function useSwitchProfile() {
  const update = useUpdateSettings();
  return useRecoilCallback(
    ({ transact_UNSTABLE: transact }) =>
      function switchProfile(choose) {
        let chosen;
        transact(({ get, set }) => {
          const active = profileOf(get(settingsState));
          const all = [...get(otherProfilesState), active];
          chosen = choose(all);
          set(
            otherProfilesState,
            all.filter(({ profileId }) => profileId !== chosen.profileId),
          );
        });
        update(chosen);
      },
    [update],
  );
}

/** @returns {(instrument: string) => void} Goes to the player's profile for it. */
export function useChangeInstrument() {
  const switchProfile = useSwitchProfile();
  return (instrument) =>
    switchProfile((profiles) => profileOnInstrument(profiles, instrument));
}
