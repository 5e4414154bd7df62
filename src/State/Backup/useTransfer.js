import { useRef, useState } from 'react';

import { createPacer } from '../../Model/MusicXml/createPacer';
import { isDamage } from '../../Storage/isDamage';

function causeOf(error) {
  return error.refusal ?? (isDamage(error) ? 'damaged' : 'failed');
}

/**
 * Runs one saving or restoring at a time.
 *
 * @returns `start(kind, work)` calls `work({pace, onProgress})`. `status` is
 *   null, or `kind` ('save', 'restore' or 'repair') with a `percent`, an
 *   `outcome` or the `cause` of a failure. `dismiss()` cancels the work or
 *   clears the status.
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

    try {
      const pace = createPacer(running.current.signal);
      const outcome = await work({ pace, onProgress });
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
