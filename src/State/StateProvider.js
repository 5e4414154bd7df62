import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect } from 'react';
import { RecoilRoot } from 'recoil';

import i18next from '../Translations';
import { useOfferRepair } from './Backup/useOfferRepair';
import { entitlementState } from './Pro/entitlement';
import { useFollowBilling } from './Pro/useFollowBilling';
import { otherProfilesState } from './profiles';
import { RepositoryProvider } from './repository';
import { settingsState, useSetting } from './settings';

/** Renders nothing, so that what it follows doesn't render the app again. */
function Followers() {
  useFollowBilling();
  useOfferRepair();
  const language = useSetting('language');
  useEffect(
    function followLanguage() {
      if (i18next.language !== language) {
        i18next.changeLanguage(language);
      }
    },
    [language],
  );
  return null;
}

/** Gives the screens what `launch` has read. */
export default function StateProvider({
  repository,
  settings,
  otherProfiles,
  entitlement,
  queryClient,
  children,
}) {
  function initializeState({ set }) {
    set(settingsState, settings);
    set(otherProfilesState, otherProfiles);
    set(entitlementState, entitlement);
  }

  return (
    <QueryClientProvider client={queryClient}>
      <RecoilRoot initializeState={initializeState}>
        <RepositoryProvider repository={repository}>
          <Followers />
          {children}
        </RepositoryProvider>
      </RecoilRoot>
    </QueryClientProvider>
  );
}
