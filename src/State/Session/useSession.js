import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { atom, useRecoilCallback, useRecoilValue } from 'recoil';

import { createSessionRecorder } from '../History/createSessionRecorder';
import { useMeter } from '../Microphone/useMeter';
import { useRepository } from '../repository';
import { settingsState, useUpdateSettings } from '../settings';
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
 * @returns null at first; then `createSession`'s state, its `controls`, the
 *   needle's `meter` and the staff's `position` (a shared value in plan ms)
 */
export function useSession(plan) {
  const repository = useRepository();
  const queryClient = useQueryClient();
  const updateSettings = useUpdateSettings();
  const meter = useMeter('session');
  const position = useSharedValue(0);
  const state = useRecoilValue(sessionState);
  const [controls, setControls] = useState(null);

  const open = useRecoilCallback(
    ({ set, snapshot }) =>
      () => {
        const settings = snapshot.getLoadable(settingsState).getValue();
        const playhead = createPlayhead(position);
        let isShown = true;

        const session = createSession({
          plan,
          settings,
          recorder: createSessionRecorder({
            repository,
            queryClient,
            exercise: plan.exercise,
            settings,
          }),
          display: {
            onState: (next) => isShown && set(sessionState, next),
            onBeat: (beat) => set(beatState, beat),
            onTime: playhead.follow,
            onReading: meter.show,
            onHalt(resumeMs) {
              playhead.rest(resumeMs);
              meter.clear();
              set(beatState, null);
            },
          },
          onDelayMeasured: (audioDelayMs) => updateSettings({ audioDelayMs }),
        });
        setControls(session);

        return function close() {
          isShown = false;
          session.stop();
          set(sessionState, (last) => (last?.plan === plan ? null : last));
        };
      },
    [plan, repository, queryClient, updateSettings, meter, position],
  );

  useEffect(open, [open]);

  return controls && state?.plan === plan
    ? { ...state, controls, meter, position }
    : null;
}
