import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { atom, useRecoilState, useSetRecoilState } from 'recoil';

import { createSessionRecorder } from '../History/createSessionRecorder';
import { useMeter } from '../Microphone/useMeter';
import { useRepository } from '../repository';
import { useSettings } from '../settings';
import { useKeepDelays } from '../Sound/useOutputDelay';
import { createPlayhead } from './createPlayhead';
import { createSession } from './createSession';

// Recoil would otherwise freeze the whole plan in debug builds.
const UNFROZEN = { default: null, dangerouslyAllowMutability: true };

const sessionState = atom({ key: 'session', ...UNFROZEN });

/** The beat being heard, `{beat, beatsInBar}`, or null. */
export const beatState = atom({ key: 'beat', ...UNFROZEN });

/**
 * Holds a session for as long as the caller is mounted, and stops it after.
 * The caller renders when a phase or a note changes, never for a reading.
 *
 * @returns `createSession`'s state, its `controls`, the needle's `meter` and
 *   the staff's `position` (a shared value in plan ms)
 */
export function useSession(plan, isHandsFree) {
  const repository = useRepository();
  const queryClient = useQueryClient();
  // A session is judged throughout by the settings that it began with.
  const [settings] = useState(useSettings());
  const keepDelays = useKeepDelays();
  const meter = useMeter('session');
  const position = useSharedValue(0);
  const [stored, setStored] = useRecoilState(sessionState);
  const setBeat = useSetRecoilState(beatState);

  const session = useMemo(() => {
    const playhead = createPlayhead(position);
    const { exercise } = plan;
    const created = createSession({
      plan,
      settings,
      isHandsFree,
      recorder: createSessionRecorder({
        repository,
        queryClient,
        exercise,
        settings,
      }),
      display: {
        onState: (state) => setStored({ controls: created.controls, state }),
        onBeat: setBeat,
        onTime: playhead.follow,
        onReading: meter.show,
        onHalt(resumeMs) {
          playhead.rest(resumeMs);
          meter.clear();
          setBeat(null);
        },
      },
      keepDelays,
    });
    return created;
  }, [
    plan,
    isHandsFree,
    settings,
    repository,
    queryClient,
    keepDelays,
    meter,
    position,
    setStored,
    setBeat,
  ]);

  useEffect(
    function closeWithScreen() {
      return session.close;
    },
    [session],
  );

  // The atom may still hold the session before this one.
  const state =
    stored?.controls === session.controls ? stored.state : session.firstState;
  return useMemo(
    () => ({ ...state, controls: session.controls, meter, position }),
    [state, session, meter, position],
  );
}
