import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { RecoilRoot } from 'recoil';

import i18next from '../Translations';
import { useOfferRepair } from './Backup/useOfferRepair';
import { entitlementState } from './Pro/entitlement';
import { useFollowBilling } from './Pro/useFollowBilling';
import { otherProfilesState } from './profiles';
import { RepositoryProvider } from './repository';
import { settingsState, useSetting } from './settings';

// The database is on the device and only this app writes to it. So queries run
// offline, and stay fresh until a write invalidates them.
const LOCAL_DATA = {
  queries: { networkMode: 'always', retry: false, staleTime: Infinity },
  mutations: { networkMode: 'always' },
};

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
  children,
}) {
  const [queryClient] = useState(
    () => new QueryClient({ defaultOptions: LOCAL_DATA }),
  );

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
