import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { startMsOf } from '../../../State/Session/startTimedLeg';
import { prepareBacking } from '../../../State/Sound/backingCache';

/** Starts and pauses a session with its screen, and reports its outcome. */
export function useSessionFlow(session, permission, onFinish) {
  const { status, isMissing, recheck } = permission;
  const isReported = useRef(false);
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
    function recheckPermission() {
      if (trouble) {
        recheck();
      }
    },
    [trouble, recheck],
  );

  useEffect(
    function leaveTroubleToPermissionCard() {
      if (trouble && isMissing) {
        controls.dismissTrouble();
      }
    },
    [controls, trouble, isMissing],
  );

  useEffect(
    function reportOutcome() {
      if (outcome && isFocused && !isReported.current) {
        isReported.current = true;
        onFinish(outcome);
      }
    },
    [outcome, isFocused, onFinish],
  );
}
