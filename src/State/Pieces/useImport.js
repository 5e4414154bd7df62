import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { pickFile } from '../../Device/files';
import { useRepository } from '../repository';
import { useSetting } from '../settings';
import { importPiece } from './importPiece';
import { refreshPieces } from './library';

// Each step of the progress shown costs a render.
const PERCENT_STEP = 5;

function causeOf(error) {
  return error.refusal ?? (error.isNotSaved ? 'notSaved' : 'unavailable');
}

/**
 * Imports one file at a time, and gives up when the screen closes.
 * @returns {object} `start()` shows the picker, and resolves to the new entry
 *   or to null. `percent` is null unless a file is being read. `failure` is
 *   null or a cause: a refusal, 'notSaved' or 'unavailable'. `dismiss()`
 *   cancels the import or clears the failure.
 */
export function useImport() {
  const repository = useRepository();
  const queryClient = useQueryClient();
  const instrument = useSetting('instrument');
  const running = useRef(null);
  const [percent, setPercent] = useState(null);
  const [failure, setFailure] = useState(null);

  useEffect(function cancelOnClosing() {
    return () => running.current?.abort();
  }, []);

  async function start() {
    // A cancelled import may still be waiting for a download.
    if (running.current?.signal.aborted === false) {
      return null;
    }
    running.current = new AbortController();
    const { signal } = running.current;

    function onProgress(share) {
      if (!signal.aborted) {
        setPercent(PERCENT_STEP * Math.floor((100 * share) / PERCENT_STEP));
      }
    }

    try {
      const picked = await pickFile();
      if (!picked) {
        return null;
      }
      setFailure(null);
      onProgress(0);
      const options = { instrument, signal, onProgress };
      const entry = await importPiece(repository, picked, options);
      await refreshPieces(queryClient);
      return entry;
    } catch (error) {
      if (!signal.aborted) {
        setFailure(causeOf(error));
      }
      return null;
    } finally {
      if (running.current?.signal === signal) {
        running.current = null;
        setPercent(null);
      }
    }
  }

  function dismiss() {
    running.current?.abort();
    setPercent(null);
    setFailure(null);
  }

  return { start, percent, failure, dismiss };
}
