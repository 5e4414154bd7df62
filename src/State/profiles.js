import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  atom,
  useRecoilCallback,
  useRecoilState,
  useRecoilValue,
  useSetRecoilState,
} from 'recoil';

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

/** Reads the ids of the profiles that have sessions. */
export function playedProfilesQuery(repository) {
  return {
    queryKey: [HISTORY, 'playedProfiles'],
    queryFn: () => repository.playedProfiles(),
  };
}

/** The profiles to choose from, by name. Until they are known, the active one. */
export function useProfiles() {
  const repository = useRepository();
  const active = useActiveProfile();
  const others = useRecoilValue(otherProfilesState);
  const { data: played } = useQuery(playedProfilesQuery(repository));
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

/** @returns {() => Promise} Shows the database anew, after much of it changed. */
export function useReloadProfiles() {
  const repository = useRepository();
  const queryClient = useQueryClient();
  const update = useUpdateSettings();
  const setOthers = useSetRecoilState(otherProfilesState);
  return async function reload() {
    const profiles = await repository.listProfiles();
    // If damage took them all, this saves the settings that are in use.
    update(profiles.pop() ?? {});
    setOthers(profiles);
    queryClient.resetQueries();
  };
}

/**
 * Mutations of the active profile: `renaming` takes a name, and `deleting`
 * switches to the last used of the rest. Its player's profiles that aren't
 * offered go too, or they would appear in its place.
 */
export function useEditProfile() {
  const repository = useRepository();
  const queryClient = useQueryClient();
  const active = useActiveProfile();
  const offeredIds = useProfiles().map(({ profileId }) => profileId);
  const [others, setOthers] = useRecoilState(otherProfilesState);
  const update = useUpdateSettings();

  const isUnseen = ({ name, profileId }) =>
    name === active.name && !offeredIds.includes(profileId);
  const unseenIds = others.filter(isUnseen).map(({ profileId }) => profileId);
  const rest = others.filter((profile) => !isUnseen(profile));

  const renaming = useMutation({
    async mutationFn(name) {
      await repository.deleteProfiles(unseenIds);
      setOthers(rest);
      update({ name });
    },
  });
  const deleting = useMutation({
    async mutationFn() {
      await repository.deleteProfiles([active.profileId, ...unseenIds]);
      const next = rest
        .filter(({ profileId }) => offeredIds.includes(profileId))
        .pop();
      setOthers(rest.filter((profile) => profile !== next));
      update(next);
      // A later profile may get the same id, and must not see this cached history.
      queryClient.resetQueries({ queryKey: [HISTORY] });
    },
  });
  return { renaming, deleting };
}
