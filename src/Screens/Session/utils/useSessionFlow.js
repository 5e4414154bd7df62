import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { startMsOf } from '../../../State/Session/startTimedLeg';
import { prepareBacking } from '../../../State/Sound/backingCache';

/** Starts, pauses and leaves a session as the screen around it changes. */
export function useSessionFlow(session, { status, isMissing, recheck }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { controls, phase, trouble, outcome } = session;
  const { plan, referenceHz, targetIndex } = session;

  useEffect(
    function startOnceAllowed() {
      if (phase === 'ready' && status === 'granted' && isFocused) {
        controls.play();
      }
    },
    [controls, phase, status, isFocused],
  );

  useEffect(
    function pauseWhenHidden() {
      if (!isFocused || isMissing) {
        controls.pause();
      }
    },
    [controls, isFocused, isMissing],
  );

  useEffect(
    function prepareToResume() {
      return phase === 'paused' && isFocused
        ? prepareBacking(plan, referenceHz, startMsOf(plan, targetIndex))
        : undefined;
    },
    [phase, isFocused, plan, referenceHz, targetIndex],
  );

  useEffect(
    function suspectPermission() {
      if (trouble) {
        recheck();
      }
    },
    [trouble, recheck],
  );

  useEffect(
    function showResult() {
      if (outcome && isFocused) {
        const { sessionId, result } = outcome;
        navigation.replace(
          'SessionResult',
          sessionId ? { sessionId } : { result },
        );
      }
    },
    [outcome, isFocused, navigation],
  );
}
