import { useCallback, useEffect, useMemo, useState } from 'react';

import { onForeground } from '../../Device/appState';
import { checkMicrophone, requestMicrophone } from '../../Device/permissions';

/**
 * The microphone permission, checked again whenever the player comes back to
 * the app, perhaps from the system's settings.
 * @returns {{status: 'checking'|'granted'|'denied'|'blocked',
 *   isMissing: boolean, request: Function, recheck: Function}}
 */
export function useMicrophonePermission() {
  const [status, setStatus] = useState('checking');

  const recheck = useCallback(() => checkMicrophone().then(setStatus), []);
  const request = useCallback(() => requestMicrophone().then(setStatus), []);

  useEffect(
    function followPermission() {
      recheck();
      return onForeground(recheck);
    },
    [recheck],
  );

  return useMemo(() => {
    const isMissing = status === 'denied' || status === 'blocked';
    return { status, isMissing, request, recheck };
  }, [status, request, recheck]);
}
