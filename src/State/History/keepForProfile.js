/**
 * A `placeholderData` that shows the old data while a changed choice loads, unless
 * it is another profile's. The third part of the query's key has the `profileId`.
 */
export function keepForProfile(profileId) {
  return (data, query) =>
    query?.queryKey[2].profileId === profileId ? data : undefined;
}
