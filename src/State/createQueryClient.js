import { QueryClient } from '@tanstack/react-query';

import { localDay } from '../Model/Statistics/days';
import { lastSessionQuery } from './History/queries';
import { playedProfilesQuery } from './profiles';
import { dayQuery } from './Routine/queries';

// The database is on the device and only this app writes to it. So queries run
// offline, and stay fresh until a write invalidates them.
const LOCAL_DATA = {
  queries: { networkMode: 'always', retry: false, staleTime: Infinity },
  mutations: { networkMode: 'always' },
};

/**
 * Makes the app's query client, holding what Practice home shows. That screen is
 * then drawn once, and nothing moves under a finger. It reads again what failed.
 */
export async function createQueryClient(repository, settings) {
  const queryClient = new QueryClient({ defaultOptions: LOCAL_DATA });
  if (settings.onboarded) {
    const today = localDay(Date.now());
    await Promise.all(
      [
        dayQuery(repository, settings, today),
        lastSessionQuery(repository, settings.profileId, today),
        playedProfilesQuery(repository),
      ].map((query) => queryClient.prefetchQuery(query)),
    );
  }
  return queryClient;
}
