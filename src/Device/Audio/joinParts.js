// A batch ends at whichever comes first. The time keeps the screen responsive,
// and the size bounds what crosses to the native side in one call.
const BATCH_MS = 8;
const BATCH_CHARACTERS = 512 * 1024;

/**
 * Joins a WAV's base64 parts into fewer, larger ones. Parts are made as they
 * are read, so a caller that waits between batches never blocks for long.
 */
export function* joinParts(wav) {
  let batch = '';
  let startedAt = Date.now();
  for (const part of wav) {
    batch += part;
    const isDue = Date.now() - startedAt >= BATCH_MS;
    if (isDue || batch.length >= BATCH_CHARACTERS) {
      yield batch;
      batch = '';
      startedAt = Date.now();
    }
  }
  if (batch) {
    yield batch;
  }
}
