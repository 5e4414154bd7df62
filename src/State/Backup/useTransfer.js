import { useRef, useState } from 'react';

import { createPacer } from '../../Model/MusicXml/createPacer';
import { isDamage } from '../../Storage/isDamage';

function causeOf(error) {
  return error.refusal ?? (isDamage(error) ? 'damaged' : 'failed');
}

/**
 * Runs one saving or restoring at a time.
 *
 * @returns `start(kind, work)` calls `work({pace, onProgress, onDamage})`.
 *   `status` is null, or `kind` ('save', 'restore' or 'repair') with a
 *   `percent`, an `outcome`, the `cause` of a failure, or a count `leftOut` and
 *   `goOn()`, which the work waits for. `dismiss()` cancels the work or clears
 *   the status.
 */
export function useTransfer() {
  const running = useRef(null);
  const [status, setStatus] = useState(null);

  async function start(kind, work) {
    if (running.current) {
      return;
    }
    running.current = new AbortController();
    let shown = null;

    function onProgress(share) {
      const percent = Math.floor(100 * share);
      if (percent !== shown) {
        shown = percent;
        setStatus({ kind, percent });
      }
    }

    const { signal } = running.current;
    const pace = createPacer(signal);

    async function onDamage(leftOut) {
      await pace();
      await new Promise((goOn) => {
        signal.addEventListener('abort', goOn);
        setStatus({ kind, leftOut, goOn });
      });
      await pace();
      setStatus({ kind, percent: shown });
    }

    try {
      const outcome = await work({ pace, onProgress, onDamage });
      setStatus(outcome ? { kind, outcome } : null);
    } catch (error) {
      setStatus(error.isCancelled ? null : { kind, cause: causeOf(error) });
    } finally {
      running.current = null;
    }
  }

  function dismiss() {
    if (running.current) {
      running.current.abort();
    } else {
      setStatus(null);
    }
  }

  return { status, start, dismiss };
}
