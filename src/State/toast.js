import { useCallback } from 'react';
import { atom, useSetRecoilState } from 'recoil';

/** `{ message, action }` while a toast shows, else null. */
export const toastState = atom({ key: 'toast', default: null });

/**
 * @returns {(message: string, action?: {label, onPress}) => void} Shows a
 *   message briefly or, if it has an action, until it is answered.
 */
export function useToast() {
  const setToast = useSetRecoilState(toastState);
  return useCallback(
    (message, action) => setToast({ message, action }),
    [setToast],
  );
}
