// Leaves room for one more step, and a garbage collection, within 50 ms.
const WORK_MS = 12;

/**
 * Keeps long work from blocking the screen. Await the returned function
 * between short steps: it yields to the event loop after WORK_MS of work,
 * and throws an error with `isCancelled` once the signal is aborted.
 * @param {{aborted: boolean}} [signal]
 */
export function createPacer(signal) {
  let turnStartedAt = Date.now();
  return async function pace() {
    if (Date.now() - turnStartedAt >= WORK_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      turnStartedAt = Date.now();
    }
    if (signal?.aborted) {
      throw Object.assign(new Error('Cancelled'), { isCancelled: true });
    }
  };
}
