import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { createPlayAlong } from '../../../Model/Timing/playAlong';
import { followBacking } from '../../../State/Session/followBacking';
import { useSetting, useUpdateSettings } from '../../../State/settings';

const IDLE = { isRunning: false };

/**
 * Runs the play-along and saves the delay that it finds.
 * @returns `start`, `stop` and `isRunning`; while it runs, `isCountIn`; after
 *   it, `createPlayAlong`'s answer or the `trouble` that cut it short
 */
export function usePlayAlong(plan, { recheck }) {
  const referenceHz = useSetting('referenceHz');
  const updateSettings = useUpdateSettings();
  const [state, setState] = useState(IDLE);
  const playback = useRef(null);

  const stop = useCallback(() => {
    playback.current?.close();
    setState(IDLE);
  }, []);
  useFocusEffect(useCallback(() => stop, [stop]));

  function start() {
    stop();
    setState({ isRunning: true, isCountIn: true });
    playback.current = followBacking({
      plan,
      referenceHz,
      createRun: (devices) =>
        createPlayAlong({ ...devices, plan, referenceHz }),
      // No beat is shown: the eye would lead the player ahead of the sound.
      onBeat: (_beat, isCountIn) => setState({ isRunning: true, isCountIn }),
      onEnd(run) {
        const answer = run.finish();
        if (answer.delayMs !== null) {
          updateSettings({ audioDelayMs: answer.delayMs });
        }
        setState({ ...IDLE, ...answer });
      },
      onTrouble(trouble) {
        setState({ ...IDLE, trouble });
        recheck();
      },
    });
  }

  return { ...state, start, stop };
}
