import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { createPlayAlong } from '../../../Model/Timing/playAlong';
import { followBacking } from '../../../State/Session/followBacking';
import { useSetting } from '../../../State/settings';
import { useKeepDelays } from '../../../State/Sound/useOutputDelay';

const IDLE = { isRunning: false };

/**
 * Runs the play-along and keeps the delay that it finds for the output in use.
 * @returns `start`, `stop` and `isRunning`; while it runs, `isCountIn`; after
 *   it, `createPlayAlong`'s answer or the `trouble` that cut it short
 */
export function usePlayAlong(plan, { recheck }) {
  const referenceHz = useSetting('referenceHz');
  const keepDelays = useKeepDelays();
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
    let kind = null;
    playback.current = followBacking({
      plan,
      referenceHz,
      createRun(devices) {
        kind = devices.output.kind;
        return createPlayAlong({ ...devices, plan, referenceHz });
      },
      // No beat is shown: the eye would lead the player ahead of the sound.
      onBeat: (_beat, isCountIn) => setState({ isRunning: true, isCountIn }),
      onEnd(run) {
        const answer = run.finish();
        if (answer.delayMs !== null) {
          keepDelays({ [kind]: answer.delayMs });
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
