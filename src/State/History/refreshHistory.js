/** The first part of the key of every query that reads the history. */
export const HISTORY = 'history';

/** Call after a write that changes sessions, so that screens show it. */
export function refreshHistory(queryClient) {
  return queryClient.invalidateQueries({ queryKey: [HISTORY] });
}
