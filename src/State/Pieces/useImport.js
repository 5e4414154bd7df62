import { useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { atom, useRecoilState } from 'recoil';

import { pickFile } from '../../Device/files';
import { useRepository } from '../repository';
import { useSetting } from '../settings';
import { importPiece } from './importPiece';
import { refreshPieces } from './library';

// Each step of the progress shown costs a render.
const PERCENT_STEP = 5;

/** `{percent, cancel}` while a file is being read, else null. */
const readingState = atom({ key: 'importReading', default: null });

function causeOf(error) {
  return error.refusal ?? (error.isNotSaved ? 'notSaved' : 'unavailable');
}

/**
 * Imports one file at a time. An import goes on when its screen is closed.
 * @returns {object} `start()` shows the picker, and resolves to `{entry}`,
 *   `{failure}`, or `{}` if cancelled. `percent` is null unless a file is being
 *   read. A failure is a cause: a refusal, 'notSaved' or 'unavailable'.
 *   `cancel()` stops the import.
 */
export function useImport() {
  const repository = useRepository();
  const queryClient = useQueryClient();
  const instrument = useSetting('instrument');
  const [reading, setReading] = useRecoilState(readingState);
  const isPicking = useRef(false);

  async function pick() {
    isPicking.current = true;
    try {
      return await pickFile();
    } finally {
      isPicking.current = false;
    }
  }

  async function start() {
    if (reading || isPicking.current) {
      return {};
    }
    const controller = new AbortController();
    const { signal } = controller;
    let shown = null;

    function cancel() {
      controller.abort();
      setReading(null);
    }

    function onProgress(share) {
      const percent = PERCENT_STEP * Math.floor((100 * share) / PERCENT_STEP);
      if (!signal.aborted && percent !== shown) {
        shown = percent;
        setReading({ percent, cancel });
      }
    }

    try {
      const picked = await pick();
      if (!picked) {
        return {};
      }
      onProgress(0);
      const options = { instrument, signal, onProgress };
      const entry = await importPiece(repository, picked, options);
      await refreshPieces(queryClient);
      return { entry };
    } catch (error) {
      return signal.aborted ? {} : { failure: causeOf(error) };
    } finally {
      // A cancelled import may end late, after the next one has begun.
      if (!signal.aborted) {
        setReading(null);
      }
    }
  }

  return { start, percent: reading?.percent ?? null, cancel: reading?.cancel };
}
