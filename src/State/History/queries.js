import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import { daysOf, latestDay } from '../../Model/Statistics/periods';
import { loadProgress, loadReview } from '../../Storage/screenData';
import { PAGE_SIZE } from '../../Storage/sessionReader';
import { useRepository } from '../repository';
import { useSetting } from '../settings';
import { keepForProfile } from './keepForProfile';
import { HISTORY, refreshHistory } from './refreshHistory';
import { useToday } from './useToday';

/** Reads a profile's newest session, or null. */
export function lastSessionQuery(repository, profileId, today) {
  return {
    queryKey: [HISTORY, 'last', profileId, today],
    queryFn: () => repository.lastSession(profileId, latestDay(today)),
  };
}

export function useLastSession(today) {
  const profileId = useSetting('profileId');
  return useQuery(lastSessionQuery(useRepository(), profileId, today));
}

function useKeepForProfile(profileId) {
  return useMemo(() => keepForProfile(profileId), [profileId]);
}

/**
 * The query of the statistics that Progress shows.
 * @param {boolean} isShown While false, changes wait to be read.
 */
export function useProgress({ period, type }, isShown) {
  const repository = useRepository();
  const profileId = useSetting('profileId');
  const today = useToday();
  const tuning = useSetting('tuning');
  const choice = { profileId, period, type, tuning };
  return useQuery({
    queryKey: [HISTORY, 'progress', choice, today],
    queryFn: () => loadProgress(repository, choice, today),
    placeholderData: useKeepForProfile(profileId),
    enabled: isShown,
  });
}

/** The query of the sessions behind some of those statistics, by the page. */
export function useSessions({ profileId, period, type, today }, isShown) {
  const repository = useRepository();
  const filter = { profileId, type, ...daysOf(period, today) };
  return useInfiniteQuery({
    queryKey: [HISTORY, 'sessions', filter],
    queryFn: ({ pageParam }) => repository.listSessions(filter, pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page[PAGE_SIZE - 1],
    select: flatten,
    placeholderData: useKeepForProfile(profileId),
    enabled: isShown,
  });
}

function flatten({ pages }) {
  return pages.flat();
}

/**
 * The query behind Session result, for a stored session's id or for a result
 * that isn't stored. Its data is null if the session is gone.
 */
export function useReview({ sessionId, result: unsaved }) {
  const repository = useRepository();

  async function load() {
    if (unsaved) {
      // A database that failed to write may fail to read; show what is known.
      const alone = { result: unsaved, trend: [], advice: null };
      return loadReview(repository, unsaved).catch(() => alone);
    }
    const result = await repository.getSession(sessionId);
    return result && loadReview(repository, result);
  }

  // Read once for each visit, so that deleting doesn't blank a closing screen.
  return useQuery({
    queryKey: ['review', sessionId ?? unsaved.id],
    queryFn: load,
    gcTime: 0,
  });
}

function useHistoryWrite(write) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: write,
    onSuccess: () => refreshHistory(queryClient),
    gcTime: 0,
  });
}

/** A mutation that takes a result whose first save failed. */
export function useSaveResult() {
  return useHistoryWrite(useRepository().finishSession);
}

/** A mutation that takes a session's id. */
export function useDeleteSession() {
  return useHistoryWrite(useRepository().deleteSession);
}
