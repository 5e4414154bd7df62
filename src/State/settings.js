import {
  atom,
  selectorFamily,
  useRecoilCallback,
  useRecoilValue,
} from 'recoil';

import i18next from '../Translations';
import { useRepository } from './repository';
import { toastState } from './toast';

export const settingsState = atom({ key: 'settings' });

const settingState = selectorFamily({
  key: 'setting',
  get:
    (name) =>
    ({ get }) =>
      get(settingsState)[name],
  cachePolicy_UNSTABLE: { eviction: 'most-recent' },
});

/** All of the player's settings. */
export function useSettings() {
  return useRecoilValue(settingsState);
}

/** One setting, for a component that shouldn't render when others change. */
export function useSetting(name) {
  return useRecoilValue(settingState(name));
}

/**
 * @returns {(change: object | (settings) => object) => void} Merges a change
 *   into the settings, which applies at once and is then saved.
 */
export function useUpdateSettings() {
  const repository = useRepository();
  return useRecoilCallback(
    ({ set, transact_UNSTABLE: transact }) =>
      function update(change) {
        function offerRetry() {
          set(toastState, {
            message: i18next.t('common.settingsNotSaved'),
            action: {
              label: i18next.t('common.retry'),
              onPress: () => update({}),
            },
          });
        }

        let settings;
        transact((state) => {
          const before = state.get(settingsState);
          const changed =
            typeof change === 'function' ? change(before) : change;
          settings = { ...before, ...changed };
          state.set(settingsState, settings);
        });
        repository.saveSettings(settings).catch(offerRetry);
      },
    [repository],
  );
}
