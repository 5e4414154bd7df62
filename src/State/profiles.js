import { atom, useRecoilCallback } from 'recoil';

import { profileOf, profileOnInstrument } from '../Model/Settings/profiles';
import { settingsState, useUpdateSettings } from './settings';

/** Every profile but the active one, which is part of the settings. */
export const otherProfilesState = atom({ key: 'otherProfiles' });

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
